// Opens a map at the member's position, and sends the point under its pin.
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GOVERNORATES } from '@domain/agents/governorates';
import { tidyPoint, type Point } from '@domain/point';
import { LocationDialog } from '@/components/chats/LocationDialog';
import { MAP_SPAN, PlaceMap } from '@/components/PlaceMap';
import { RefusalNotice } from '@/components/RefusalNotice';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useIsUnderAge } from '@/hooks/account/useIsUnderAge';
import { useSendContent } from '@/hooks/media/useSendContent';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { usePermissions } from '@/hooks/usePermissions';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { CentrePin } from './CentrePin';

export function PlacePickerScreen({ navigation, route }: ScreenProps<'PlacePicker'>): ReactNode {
  const { t, format } = useLocale();
  const hasMap = useDevice().MapView !== null;
  // Counted, so that finding the same position again still brings the map back to it.
  const [found, setFound] = useState<{ point: Point; times: number } | null>(null);
  const [pin, setPin] = useState<Point | null>(null);
  const locate = useAction(usePermissions().locate, {
    success(point) {
      setFound({ point, times: (found?.times ?? 0) + 1 });
      setPin(point);
    },
  });
  const send = useAction(useSendContent(route.params.chatId), { success: navigation.goBack });
  const isUnderAge = useIsUnderAge();
  const [isWarning, setWarning] = useState(false);
  const locateOnOpening = useEffectEvent(locate.run);
  useEffect(() => locateOnOpening(), []);

  function sendPin(): void {
    if (pin) send.run({ kind: 'location', ...tidyPoint(pin) });
  }

  return (
    <SubPage title={t('media.location')}>
      <View style={styles.page}>
        <RefusalNotice refusal={send.refusal ?? locate.refusal} />
        <PlaceMap
          key={found?.times}
          centre={found?.point ?? GOVERNORATES.baghdad}
          spanDegrees={found ? MAP_SPAN.street : MAP_SPAN.country}
          onMove={setPin}
          style={styles.fill}
        >
          <CentrePin />
        </PlaceMap>
        <View style={styles.row}>
          <View style={styles.fill}>
            {pin && <Text variant="title">{format.point(tidyPoint(pin))}</Text>}
            {hasMap && (
              <Text variant="subtitle" tone="secondary">
                {t('media.movePin')}
              </Text>
            )}
          </View>
          {locate.isBusy ? (
            <Spinner />
          ) : (
            <IconButton
              look="glass"
              icon="locate"
              label={t('media.myPosition')}
              onPress={() => locate.run()}
            />
          )}
        </View>
        <Button
          label={t('media.sendLocation')}
          disabled={!pin}
          isBusy={send.isBusy}
          onPress={isUnderAge ? () => setWarning(true) : sendPin}
        />
      </View>
      {isWarning && (
        <LocationDialog
          chatIds={[route.params.chatId]}
          onSend={sendPin}
          onClose={() => setWarning(false)}
        />
      )}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACE.betweenRows, padding: SPACE.listGutter },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET + SPACE.tight },
});
