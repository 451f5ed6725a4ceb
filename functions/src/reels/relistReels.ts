// Keeps a private account's reels off the public shelves, so that no feed pays to read and drop them.
import { FieldValue } from 'firebase-admin/firestore';
import { collections, paths } from '@domain/paths';
import { reelSchema } from '@domain/reels/reel';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decodeItem, readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';
import { listingOf } from './storedReel';

export function relistReels({ db }: Server, authorId: string): Promise<void> {
  const ready = db
    .collection(collections.reels)
    .where('authorId', '==', authorId)
    .where('state', '==', 'ready');
  // If the author changes their mind meanwhile, the last write fails and it all runs again.
  return commitOptimistically(db, async (writes) => {
    const [account] = await readAll(db, paths.account(authorId));
    const isPrivate = account.get('isPrivate') === true;
    await drain(ready, async (stored) => {
      const reel = decodeItem(stored, reelSchema);
      if (reel) await stored.ref.update(listingOf(reel, isPrivate));
    });
    writes.update(account.ref, { isRelistingDue: FieldValue.delete() }, unchangedSince(account));
  });
}

export function finishRelisting(server: Server): Promise<void> {
  const due = server.db.collection(collections.accounts).where('isRelistingDue', '==', true);
  return drain(due, ({ id }) => relistReels(server, id));
}
