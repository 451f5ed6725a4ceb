// Removes reels with all that hangs from them, for an author, a moderator or a purge.
import { collectionGroups, collections, paths } from '@domain/paths';
import { clearEngagement } from '../engagement/clearEngagement';
import { releaseMedia } from '../media/release';
import type { Server } from '../platform/server';
import { deleteAll, drain } from '../platform/sweep';

/** It is safe to repeat, and a repeat finishes a removal that was cut short. */
export async function removeReel(server: Server, id: string): Promise<void> {
  const { db } = server;
  const reel = db.doc(paths.reel(id));
  await reel.delete();
  await Promise.all([releaseMedia(server, reel.path), clearEngagement(db, { kind: 'reel', id })]);
  await db.recursiveDelete(reel);
}

export async function purgeReels(server: Server, userId: string): Promise<void> {
  const { db } = server;
  await Promise.all([
    drain(db.collection(collections.reels).where('authorId', '==', userId), async ({ id, ref }) => {
      // These go first, because a run that is resumed finds them only through the reel.
      await clearEngagement(db, { kind: 'reel', id });
      await deleteAll(ref.collection(collectionGroups.watchers));
      await removeReel(server, id);
    }),
    deleteAll(db.collectionGroup(collectionGroups.watchers).where('userId', '==', userId)),
    deleteAll(db.collection(collections.reelFeeds).where('viewerId', '==', userId)),
    db.doc(paths.taste(userId)).delete(),
  ]);
}
