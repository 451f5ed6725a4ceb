// A reel's document: what viewers get, and what only the server needs.
import { z } from 'zod';
import { NO_TOTALS } from '@domain/engagement/piece';
import { reelEditSchema } from '@domain/reels/edit';
import { hashtagsOf } from '@domain/reels/hashtags';
import { heatOf } from '@domain/reels/ranking';
import { reelSchema, type Reel } from '@domain/reels/reel';
import { shelf, shelvesOf } from '@domain/reels/shelves';
import { termsOf } from '@domain/searchTerms';

export const storedReelSchema = reelSchema.extend({
  /** processing → ready, or failed, from which a retry goes back to processing. */
  state: z.enum(['processing', 'ready', 'failed']),
  edit: reelEditSchema.optional(),
});
export type StoredReel = z.infer<typeof storedReelSchema>;

/** A private account's reel is found only through its author. */
export function listingOf(
  reel: Reel,
  isPrivate: boolean,
): Record<'searchTerms' | 'shelves', string[]> {
  if (isPrivate) return { shelves: [shelf.author(reel.authorId)], searchTerms: [] };
  return {
    shelves: shelvesOf(reel),
    searchTerms: [...new Set(hashtagsOf(reel.caption).flatMap(termsOf))],
  };
}

/** With the fields that feeds and search look for, which an unfinished reel lacks. */
export function asReadyDocument(reel: Reel, isPrivate = false): Record<string, unknown> {
  return {
    ...storedReelSchema.encode({ ...reel, state: 'ready' }),
    ...listingOf(reel, isPrivate),
    heat: heatOf(NO_TOTALS, reel.createdAt),
  };
}
