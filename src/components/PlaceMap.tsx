// The handed-in map in a frame, or a note where the phone has none.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';
import type { MapProps } from '@/types/map';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

export const MAP_SPAN = { street: 0.01, city: 0.25, country: 10 } as const;

/** Children are drawn over the map. */
export function PlaceMap({
  style,
  children,
  ...map
}: PropsWithChildren<MapProps & Pick<ViewProps, 'style'>>): ReactNode {
  const { t } = useLocale();
  const { MapView } = useDevice();
  return (
    <View style={[styles.frame, map.isStill && styles.still, style]}>
      {MapView ? (
        <>
          <MapView key={[map.centre.lat, map.centre.lng, map.spanDegrees].join()} {...map} />
          {children}
        </>
      ) : (
        <>
          <Icon name="map-outline" size={40} />
          <Text variant="subtitle" tone="secondary" align="center">
            {t('media.noMap')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.snug,
    overflow: 'hidden',
    borderRadius: CORNER.field,
    backgroundColor: INK.accentLine,
  },
  still: { pointerEvents: 'none' },
});
