// The steps of a purge that belong to no one area.
import { FieldValue } from 'firebase-admin/firestore';
import { collectionGroups, collections, paths } from '@domain/paths';
import { destroyUpload } from '../media/release';
import { recordOf } from '../media/uploads';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';

export async function purgeSignIn({ auth }: Server, userId: string): Promise<void> {
  // Unlike `deleteUser`, this accepts a user who has gone already.
  const [failure] = (await auth.deleteUsers([userId])).errors;
  if (failure) throw failure.error;
}

/** A payment stays in the other person's list, as it does in their ledger, without its note. */
export function purgeActivity({ db }: Server, userId: string): Promise<void> {
  return drain(
    db.collectionGroup(collectionGroups.activity).where('actorId', '==', userId),
    (item) =>
      item.get('kind') === 'money' ? item.ref.update({ 'entry.note': '' }) : item.ref.delete(),
  );
}

/** Other people's devices follow their own edges, which is how they learn to forget the member. */
export function purgeEdges({ db }: Server, userId: string): Promise<void> {
  const edges = db.collectionGroup(collectionGroups.edges).where('otherId', '==', userId);
  return drain(edges, async (edge) => {
    if (edge.get('isDeleted')) return;
    await edge.ref.set({
      otherId: userId,
      isDeleted: true,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

export async function purgeOwnTrees({ db }: Server, userId: string): Promise<void> {
  await db.recursiveDelete(db.doc(paths.profile(userId)));
  await db.recursiveDelete(db.doc(paths.settings(userId)));
}

export function purgeUploads(server: Server, userId: string): Promise<void> {
  const { db } = server;
  return drain(
    db.collection(collections.uploads).where('ownerId', '==', userId),
    async (stored) => {
      const { key, shownIn } = recordOf(stored);
      // A group outlives the member who gave it its photo.
      const showing = shownIn ? await db.doc(shownIn).get() : null;
      if (showing?.get('photoKey') === key) await showing.ref.update({ photoKey: null });
      await destroyUpload(server, key);
    },
  );
}
