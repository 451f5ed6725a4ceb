// Stands in for a list that is loading.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import { RowCard } from './RowCard';

interface Props {
  count?: number;
  style?: ViewProps['style'];
}

export function SkeletonLine({ width }: { width: `${number}%` | number }): ReactNode {
  return <View style={[styles.line, { width }]} />;
}

export function SkeletonRows({ count = 4, style }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={[styles.rows, style]}>
      {Array.from({ length: count }, (_, position) => (
        <RowCard key={position} leading={<View style={styles.avatar} />}>
          <SkeletonLine width="45%" />
          <SkeletonLine width="75%" />
        </RowCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.betweenRows },
  avatar: { width: 50, height: 50, borderRadius: CORNER.round, backgroundColor: INK.accentLine },
  line: {
    height: 11,
    marginVertical: 6,
    borderRadius: CORNER.round,
    backgroundColor: INK.accentLine,
  },
});
