// Holds back older rows while FlashList makes its first scroll. For those 100 ms it does not keep
// its place, so rows added above would throw the reader to another part of the chat.
import { useMemo, useState } from 'react';
import type { MessageRow } from '@/services/chats/messageRows';

const FIRST_SCROLL_MS = 200;

export function useStableRows(rows: MessageRow[]): {
  stableRows: MessageRow[];
  isOpening: boolean;
  onLoad(): void;
} {
  const [topIdOnOpening, setTopIdOnOpening] = useState(rows[0]?.id);
  const stableRows = useMemo(() => {
    const addedAbove = rows.findIndex(({ id }) => id === topIdOnOpening);
    return addedAbove > 0 ? rows.slice(addedAbove) : rows;
  }, [rows, topIdOnOpening]);
  // On a busy phone, FlashList may still have a scroll to the old rows waiting on a timer.
  const releaseNext = (): unknown => setTimeout(() => setTopIdOnOpening(undefined));
  return {
    stableRows,
    isOpening: topIdOnOpening !== undefined,
    onLoad: () => setTimeout(releaseNext, FIRST_SCROLL_MS),
  };
}
