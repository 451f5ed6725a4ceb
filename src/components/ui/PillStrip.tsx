// A choice of pills on one line, which scrolls from edge to edge.
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/config/metrics';
import { PillChoice } from './PillChoice';

type Props<Option extends string> = ComponentProps<typeof PillChoice<Option>> & {
  /** Its parent already has a list's margins. */
  isInGutter?: boolean;
};

export function PillStrip<Option extends string>({
  isInGutter,
  ...choice
}: Props<Option>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, isInGutter && styles.toEdges]}
    >
      <PillChoice {...choice} style={styles.pills} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  toEdges: { marginHorizontal: -SPACE.listGutter, marginBottom: -SPACE.snug },
  pills: { flexWrap: 'nowrap', paddingHorizontal: SPACE.listGutter, paddingBottom: SPACE.snug },
});
