// A place that someone sent, on a map that can be moved.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpenInMapsButton } from '@/components/OpenInMapsButton';
import { MAP_SPAN, PlaceMap } from '@/components/PlaceMap';
import { SubPage } from '@/components/SubPage';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';

export function PlaceScreen({ route: { params: point } }: ScreenProps<'Place'>): ReactNode {
  const { t, format } = useLocale();
  return (
    <SubPage title={t('media.location')}>
      <View style={styles.page}>
        <PlaceMap
          centre={point}
          spanDegrees={MAP_SPAN.street}
          markers={[{ ...point, id: 'sent', label: t('media.location') }]}
          style={styles.map}
        />
        <Text align="center" selectable>
          {format.point(point)}
        </Text>
        <OpenInMapsButton point={point} />
      </View>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACE.betweenRows, padding: SPACE.listGutter },
  map: { flex: 1 },
});
