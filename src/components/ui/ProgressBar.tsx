// How much of a whole is filled. The words beside it give the figures.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/config/metrics';
import { usePalette } from '@/config/paletteContext';

export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const { glass, tones } = usePalette();
  const width = `${100 * Math.min(fraction, 1)}%` as const;
  return (
    <View style={[styles.bar, { backgroundColor: glass.borderEndColor }]}>
      <View style={[styles.bar, { width, backgroundColor: tones.link }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: CORNER.round },
});
