// Stands in for a grid, three across, that is loading.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';

const TILES = 6;

/** `aspect` is a tile's width over its height. */
export function SkeletonTiles({ aspect }: { aspect: number }): ReactNode {
  const { t } = useLocale();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.grid}>
      {Array.from({ length: TILES }, (_, position) => (
        <View key={position} style={styles.cell}>
          <View testID="skeleton-tile" style={[styles.tile, { aspectRatio: aspect }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.33%', padding: 2 },
  tile: { borderRadius: CORNER.small, backgroundColor: INK.accentLine },
});
