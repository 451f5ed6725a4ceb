// Removes a reel or a post with all that hangs from it. The commit that deletes it also notes the
// work that is left, so the sweep finishes a removal that was cut short.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { pieceSchema, type Piece } from '@domain/engagement/piece';
import { collectionGroups, collections, paths } from '@domain/paths';
import { releaseMedia } from '../media/release';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { deleteAll, drain } from '../platform/sweep';
import { clearEngagement } from './clearEngagement';

async function clearRemains(server: Server, piece: Piece): Promise<void> {
  const { db } = server;
  const gone = db.doc(paths.piece(piece));
  await Promise.all([
    releaseMedia(server, gone.path),
    clearEngagement(db, piece),
    deleteAll(gone.collection(collectionGroups.watchers)),
    deleteAll(db.collectionGroup(collectionGroups.saves).where('piecePath', '==', gone.path)),
  ]);
  await deleteAll(db.collection(collections.tallies(piece)));
  await db.doc(paths.removal(piece)).delete();
}

/** Safe to repeat. */
export async function removePiece(
  server: Server,
  piece: Piece,
  alsoWrite?: (writes: Writes, stored: DocumentSnapshot) => void,
): Promise<void> {
  const { db } = server;
  const hasRemains = await commitOptimistically(db, async (writes) => {
    const [stored, removal] = await readAll(db, paths.piece(piece), paths.removal(piece));
    if (!stored.exists) return removal.exists;
    writes.delete(stored.ref, unchangedSince(stored));
    writes.set(removal.ref, piece);
    alsoWrite?.(writes, stored);
    return true;
  });
  if (hasRemains) await clearRemains(server, piece);
}

export function finishRemovals(server: Server): Promise<void> {
  return drain(server.db.collection(collections.removals), (removal) =>
    clearRemains(server, pieceSchema.parse(removal.data())),
  );
}
