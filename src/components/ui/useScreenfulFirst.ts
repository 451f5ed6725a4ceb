// For rows that no list recycles: a screenful of new ones is drawn at once, and the rest after it.
import { useDeferredValue } from 'react';

const SCREENFUL = 12;

export function useScreenfulFirst<Item>(items: Item[] | null | undefined): Item[] {
  const drawnCount = useDeferredValue(items?.length ?? 0, 0);
  return items?.slice(0, drawnCount + SCREENFUL) ?? [];
}
