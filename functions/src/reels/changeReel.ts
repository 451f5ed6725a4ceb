// What an author can change once their reel is published.
import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import type { Reel } from '@domain/reels/reel';
import { DONE, refuse, type Result } from '@domain/result';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { listingOf, storedReelSchema } from './storedReel';

function changeReel(
  db: Firestore,
  userId: string,
  { reelId, ...change }: { reelId: string } & Partial<Pick<Reel, 'allowsExport' | 'caption'>>,
): Promise<Result> {
  return commitOptimistically(db, async (writes) => {
    const [stored, author] = await readAll(db, paths.reel(reelId), paths.account(userId));
    const reel = decode(stored, storedReelSchema);
    if (reel?.state !== 'ready' || reel.authorId !== userId) return refuse('piece-gone');
    const listing = listingOf({ ...reel, ...change }, author.get('isPrivate') === true);
    writes.update(stored.ref, { ...change, ...listing }, unchangedSince(stored));
    return DONE;
  });
}

export const editReelCaption: Handler<'reels.editCaption'> = {
  rateLimit: perHour(120),
  run: ({ db }, { userId }, input) => changeReel(db, userId, input),
};

export const setAllowsExport: Handler<'reels.setAllowsExport'> = {
  rateLimit: perHour(120),
  allowsSuspended: true,
  run: ({ db }, { userId }, input) => changeReel(db, userId, input),
};
