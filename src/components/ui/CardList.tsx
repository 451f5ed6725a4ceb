// A recycled list of cards, for anything that can grow long.
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';
import { ListCell } from './ListCell';

// New rows arrive at the top, where they should be seen rather than scrolled past.
const STAY_AT_TOP = { disabled: true };

/** Left alone, FlashList fills its first screen two rows at a time, measuring after each. */
const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 12 };

/** How far past the screen rows are drawn. Left alone, a browser draws twice as far as a phone. */
export const DRAW_DISTANCE = 250;

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

export function CardList<Item>(props: FlashListProps<Item>): ReactNode {
  // What stands in for the rows gets the room that they leave.
  const fill = !props.data?.length && styles.fill;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_TOP}
      contentContainerStyle={[styles.content, fill]}
      ListFooterComponentStyle={fill}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      overrideProps={SCREENFUL_AT_ONCE}
      drawDistance={DRAW_DISTANCE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.listGutter, paddingVertical: SPACE.snug },
  fill: { flexGrow: 1 },
  gap: { height: SPACE.betweenRows },
});
