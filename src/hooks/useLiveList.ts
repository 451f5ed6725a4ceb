// One of several live lists, for as long as it is on show.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { LiveLists } from '@/services/core/liveLists';

export interface ShownList<Item> {
  /** Undefined until the device has any of it. */
  items: Item[] | undefined;
  loadOlder?(): void;
}

export function useLiveList<Item>(lists: LiveLists<Item>, id: string): ShownList<Item> {
  const list = lists.listOf(id);
  useEffect(() => list.watch(), [list]);
  const listing = useStore(lists.store, (state) => state[list.field]);
  return { items: listing?.entries, loadOlder: listing?.hasOlder ? list.loadOlder : undefined };
}
