// The rings that the member has been sent, what they have seen, and the statuses fetched so far.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Ring, Status } from '@domain/statuses/status';
import type { Instant } from '@domain/time';

export interface StatusesState {
  /** By author. */
  rings: Record<string, Ring>;
  hasRings: boolean;
  /** When each was viewed, by status id. */
  seenStatuses: Record<string, Instant>;
  /** Null for one that has gone. */
  statuses: Record<string, Status | null>;
  /** Those that a newer build made, and this one cannot draw. */
  unsupportedIds: string[];
}
export type StatusesStore = StoreApi<StatusesState>;

export function createStatusesStore(): StatusesStore {
  return createStore<StatusesState>(() => ({
    rings: {},
    hasRings: false,
    seenStatuses: {},
    statuses: {},
    unsupportedIds: [],
  }));
}
