// What one pager's players are given, and how the reel on show is doing.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Refusal } from '@domain/result';

export interface PlayerSource {
  uri: string;
  startS: number;
  /** There is nothing to step down to if it stalls. */
  isSmallest: boolean;
}

export interface PagerState {
  /** By reel. */
  sources: Record<string, PlayerSource>;
  refusal: Refusal | null;
  isStalled: boolean;
  /** From 0 to 1. */
  played: number;
}

export function createPlaybackStore(): StoreApi<PagerState> {
  return createStore<PagerState>(() => ({
    sources: {},
    refusal: null,
    isStalled: false,
    played: 0,
  }));
}
