// The member's reels on their way out, and what they have changed in lists already read.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { reelFormSchema } from '@domain/reels/reel';
import type { Refusal } from '@domain/result';

export const reelDraftSchema = z.object({
  /** Of its video: a local key, or the server's for a reel that another device uploaded. */
  key: z.string(),
  form: reelFormSchema,
  /** Null until the upload is whole. */
  videoKey: z.string().nullable(),
});
export type ReelDraft = z.infer<typeof reelDraftSchema>;

export interface Publication extends ReelDraft {
  /** Why it has stopped. */
  refusal: Refusal | null;
}

export interface ReelsState {
  publications: Record<string, Publication>;
  /** How many have become ready since the app started. */
  publishedCount: number;
  deletedIds: string[];
  /** "Don't show this account", by author, until the server has confirmed it. */
  hiding: Record<string, { isHidden: boolean }>;
}

export type ReelsStore = StoreApi<ReelsState>;

export function createReelsStore(): ReelsStore {
  return createStore<ReelsState>(() => ({
    publications: {},
    publishedCount: 0,
    deletedIds: [],
    hiding: {},
  }));
}
