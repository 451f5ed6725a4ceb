// A row of bars whose heights are a recording's loudness.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OPACITY } from '@/config/metrics';
import type { Tone } from '@/config/palette';
import { usePalette } from '@/config/paletteContext';

const [SHORTEST, TALLEST] = [3, 28];

interface Props {
  /** Each from 0 to 1. */
  heights: number[];
  /** The bars past this fraction are dimmed. */
  litUpTo: number;
  tone: Tone;
}

export function Bars({ heights, litUpTo, tone }: Props): ReactNode {
  const backgroundColor = usePalette().tones[tone];
  return (
    <View style={styles.bars}>
      {heights.map((height, position) => (
        <View
          key={position}
          style={[
            styles.bar,
            { backgroundColor, height: Math.max(SHORTEST, height * TALLEST) },
            position >= litUpTo * heights.length && styles.dim,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, pointerEvents: 'none' },
  bar: { flex: 1, borderRadius: 2 },
  dim: { opacity: OPACITY.disabled },
});
