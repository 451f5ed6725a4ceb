// Removes a status with its file, its viewers and its pointers: on request, at expiry, or in a purge.
import { limitAsync } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { collectionGroups, collections } from '@domain/paths';
import { releaseMedia } from '../media/release';
import type { Server } from '../platform/server';
import { deleteAll, drain, forEachDocument } from '../platform/sweep';
import { takeFromRings } from './rings';

// Each writes to hundreds of rings.
const REMOVALS_AT_ONCE = 10;

export async function removeStatus(server: Server, status: DocumentSnapshot): Promise<void> {
  if (!status.exists) return;
  const { db } = server;
  // From here nobody can read it, and the sweep finishes a removal that is cut short.
  await status.ref.set({ scene: FieldValue.delete(), expiresAt: new Date(0) }, { merge: true });
  await Promise.all([
    takeFromRings(db, String(status.get('authorId')), status.id),
    deleteAll(db.collection(collections.viewings(status.id))),
    releaseMedia(server, status.ref.path),
  ]);
  await status.ref.delete();
}

export function sweepStatuses(server: Server): Promise<void> {
  const statuses = server.db.collection(collections.statuses).select('authorId', 'expiresAt');
  return forEachDocument(
    statuses.where('expiresAt', '<=', new Date(server.now())),
    limitAsync((status: DocumentSnapshot) => removeStatus(server, status), REMOVALS_AT_ONCE),
  );
}

export async function purgeStatuses(server: Server, userId: string): Promise<void> {
  const { db } = server;
  const own = db.collection(collections.statuses).where('authorId', '==', userId);
  await drain(own, (status) => removeStatus(server, status));
  await deleteAll(db.collectionGroup(collectionGroups.viewings).where('viewerId', '==', userId));
}
