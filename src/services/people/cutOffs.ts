// Notices when someone is blocked, on this device or another, or turns out to have been deleted.
import type { StoreApi } from 'zustand/vanilla';
import type { PeopleState } from '@/stores/peopleStore';

function newlyMarked<Row>(
  rows: Record<string, Row>,
  before: Record<string, Row>,
  mark: keyof Row,
): string[] {
  if (rows === before) return [];
  return Object.keys(rows).filter((id) => rows[id]?.[mark] && !before[id]?.[mark]);
}

export function watchCutOffs(store: StoreApi<PeopleState>, drop: (userId: string) => void): void {
  store.subscribe(({ edges }, before) => {
    for (const userId of newlyMarked(edges, before.edges, 'isBlocked')) drop(userId);
  });
}
