// Removes a deleted member's own book. Their pages in other books stay, as those of a non-member.
import { collectionGroups, paths } from '@domain/paths';
import type { Server } from '../platform/server';
import { unlinkAll } from './links';

export async function purgeDebts({ db }: Server, userId: string): Promise<void> {
  await unlinkAll(db.collectionGroup(collectionGroups.debtPages).where('customerId', '==', userId));
  await db.recursiveDelete(db.doc(paths.debtBook(userId)));
}
