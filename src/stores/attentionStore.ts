// Whether the member is looking at the app, and where a tap or a link has asked to take them.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Route } from '@/types/notifications';

interface AttentionState {
  /** The phone shows the app, if only its lock. */
  isOnScreen: boolean;
  /** On screen and unlocked. */
  isInForeground: boolean;
  /** It waits here through start-up and sign-in. */
  wantedRoute: Route | null;
}
export type AttentionStore = StoreApi<AttentionState>;

export function createAttentionStore(): AttentionStore {
  return createStore<AttentionState>(() => ({
    isOnScreen: true,
    isInForeground: true,
    wantedRoute: null,
  }));
}
