// What the member has changed in lists of reels that were already read.
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ReelsState {
  deletedIds: string[];
  /** "Don't show this account", by author, until the server has confirmed it. */
  hiding: Record<string, { isHidden: boolean }>;
}

export type ReelsStore = StoreApi<ReelsState>;

export function createReelsStore(): ReelsStore {
  return createStore<ReelsState>(() => ({ deletedIds: [], hiding: {} }));
}
