// The one record of each reel and post that a screen has met, by id. Null for one that has gone.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ShownPost } from '@domain/posts/post';
import type { ShownReel } from '@domain/reels/reel';

export interface ShownPieces {
  post: ShownPost;
  reel: ShownReel;
}

export type PiecesState = { [Kind in keyof ShownPieces]: Record<string, ShownPieces[Kind] | null> };

export function createPiecesStore(): StoreApi<PiecesState> {
  return createStore<PiecesState>(() => ({ post: {}, reel: {} }));
}
