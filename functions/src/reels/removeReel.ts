// Removes reels with all that hangs from them, for an author, a moderator or a purge.
import { collectionGroups, collections, paths } from '@domain/paths';
import { removePiece } from '../engagement/removePiece';
import type { Server } from '../platform/server';
import { deleteAll, drain } from '../platform/sweep';

export function removeReel(server: Server, id: string): Promise<void> {
  return removePiece(server, { kind: 'reel', id });
}

export async function purgeReels(server: Server, userId: string): Promise<void> {
  const { db } = server;
  await Promise.all([
    drain(db.collection(collections.reels).where('authorId', '==', userId), ({ id }) =>
      removeReel(server, id),
    ),
    deleteAll(db.collectionGroup(collectionGroups.watchers).where('userId', '==', userId)),
    deleteAll(db.collection(collections.reelFeeds).where('viewerId', '==', userId)),
    db.doc(paths.taste(userId)).delete(),
  ]);
}
