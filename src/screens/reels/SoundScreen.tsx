// A sound's page: listen to it, use it, and see the reels that do.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Disc } from '@/components/ui/Disc';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useOfferedSound } from '@/hooks/reels/useSounds';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ListenButton } from './ListenButton';
import { ReelGrid } from './ReelGrid';

export function SoundScreen({ navigation, route }: ScreenProps<'Sound'>): ReactNode {
  const { id, title, artist } = route.params.sound;
  const { t, explain } = useLocale();
  const offered = useOfferedSound(id);
  const sound = offered?.ok ? offered.value : undefined;

  const header = (
    <View style={styles.header}>
      <RowCard
        leading={<Disc icon="musical-notes" size={64} isBlue />}
        action={sound && <ListenButton sound={sound} />}
      >
        <Text variant="cardTitle">{title}</Text>
        <Text tone="secondary">{artist}</Text>
      </RowCard>
      {offered?.ok === false ? (
        <Notice icon="information-circle-outline" text={explain(offered)} />
      ) : (
        <Button
          label={t('reels.useSound')}
          disabled={!sound}
          onPress={() => navigation.navigate('ReelComposer', { sound })}
        />
      )}
    </View>
  );

  return (
    <SubPage title={t('reels.sound')}>
      <ReelGrid key={id} feed={{ kind: 'sound', soundId: id }} header={header} />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.betweenRows, paddingTop: SPACE.tight, paddingBottom: SPACE.listGutter },
});
