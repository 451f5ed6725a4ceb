// Notices when someone is blocked, on this device or another, or turns out to have been deleted.
import type { StoreApi } from 'zustand/vanilla';
import type { PeopleState } from '@/stores/peopleStore';

type Listener = (userId: string) => void;

export function markedOnlyIn<Row>(
  rows: Record<string, Row>,
  others: Record<string, Row>,
  mark: keyof Row,
): string[] {
  if (rows === others) return [];
  return Object.keys(rows).filter((id) => rows[id]?.[mark] && !others[id]?.[mark]);
}

export function watchBlockedOrDeleted(store: StoreApi<PeopleState>, drop: Listener): void {
  store.subscribe(({ edges, people }, before) => {
    markedOnlyIn(edges, before.edges, 'isBlocked').forEach(drop);
    markedOnlyIn(people, before.people, 'isDeleted').forEach(drop);
  });
}

export function watchUnblocks(store: StoreApi<PeopleState>, onUnblock: Listener): void {
  store.subscribe(({ edges }, before) =>
    markedOnlyIn(before.edges, edges, 'isBlocked').forEach(onUnblock),
  );
}
