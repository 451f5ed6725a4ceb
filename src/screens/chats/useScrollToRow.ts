// Brings a row to the middle of the list. FlashList scrolls in steps, and two scrolls at once
// would leave it at neither place, so they take turns.
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

export function useScrollToRow<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  index: number,
): void {
  const scrolling = useRef(Promise.resolve());
  useEffect(() => {
    let isWanted = index >= 0;
    scrolling.current = scrolling.current.then(async () => {
      if (isWanted) await list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    });
    return () => {
      isWanted = false;
    };
  }, [list, index]);
}
