// Brings a row to the middle of the list. FlashList scrolls in steps, and two scrolls at once
// would leave it at neither place, so they take turns.
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

// The first aims by estimated heights, and the list shifts as those rows are measured.
const PASSES = 2;

export function useScrollToRow<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  index: number,
): void {
  const scrolling = useRef(Promise.resolve());
  useEffect(() => {
    let isWanted = index >= 0;
    scrolling.current = scrolling.current.then(async () => {
      for (let pass = 0; isWanted && pass < PASSES; pass += 1) {
        await list.current?.scrollToIndex({ index, viewPosition: 0.5 });
      }
    });
    return () => {
      isWanted = false;
    };
  }, [list, index]);
}
