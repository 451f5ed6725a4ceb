// What the server has learnt of a viewer: their interests, and the reels that they saw last.
import { uniq } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { paths } from '@domain/paths';
import { faded, taught, type Signal } from '@domain/reels/interests';
import { reelSchema } from '@domain/reels/reel';
import { subjectsOf } from '@domain/reels/shelves';
import { storedInstant, type Instant } from '@domain/time';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Server } from '../platform/server';

const MAX_SEEN = 300;

const tasteSchema = z.object({
  interests: z.record(z.string(), z.number()),
  /** Latest first. */
  seenIds: z.array(z.string()),
  dismissedIds: z.array(z.string()).default([]),
  asOf: storedInstant,
});
export type Taste = z.infer<typeof tasteSchema>;

function tasteAt(now: Instant, stored: DocumentSnapshot): Taste {
  const {
    interests = {},
    seenIds = [],
    dismissedIds = [],
    asOf = now,
  } = decode(stored, tasteSchema) ?? {};
  return { interests: faded(interests, now - asOf), seenIds, dismissedIds, asOf: now };
}

export async function readTaste({ db, now }: Server, userId: string): Promise<Taste> {
  return tasteAt(now(), await db.doc(paths.taste(userId)).get());
}

function latestOf(lessons: { reel: DocumentSnapshot }[], earlierIds: string[]): string[] {
  return uniq([...lessons.map(({ reel }) => reel.id), ...earlierIds]).slice(0, MAX_SEEN);
}

export function learn(
  { db, now }: Server,
  userId: string,
  lessons: { reel: DocumentSnapshot; signal: Signal }[],
): Promise<void> {
  return commitOptimistically(db, async (writes) => {
    const [stored] = await readAll(db, paths.taste(userId));
    const before = tasteAt(now(), stored);
    const after = tasteSchema.encode({
      ...before,
      interests: lessons.reduce(
        (interests, { reel, signal }) =>
          taught(interests, subjectsOf(reelSchema.parse(reel.data())), signal),
        before.interests,
      ),
      seenIds: latestOf(lessons, before.seenIds),
      dismissedIds: latestOf(
        lessons.filter(({ signal }) => signal === 'dismissed'),
        before.dismissedIds,
      ),
    });
    if (stored.exists) writes.update(stored.ref, after, unchangedSince(stored));
    else writes.create(stored.ref, after);
  });
}
