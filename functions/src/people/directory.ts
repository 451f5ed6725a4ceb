// Looks people up through the address and username indexes, which clients cannot read.
import type { Firestore } from 'firebase-admin/firestore';
import { profileSchema, type Person } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { ownerSchema } from '../account/addresses';
import { decodeItem, readAll } from '../platform/documents';

/** The person behind each index document, in the same order. */
export async function lookUpPeople(
  db: Firestore,
  indexPaths: string[],
): Promise<(Person | undefined)[]> {
  const indexes = await readAll(db, ...indexPaths);
  const userIds = indexes.map((index) => decodeItem(index, ownerSchema)?.userId);
  const profiles = await readAll(db, ...userIds.flatMap((id) => (id ? paths.profile(id) : [])));

  const people = new Map<string | undefined, Person>();
  for (const snapshot of profiles) {
    const profile = decodeItem(snapshot, profileSchema);
    if (profile) people.set(snapshot.id, { id: snapshot.id, ...profile });
  }
  return userIds.map((id) => people.get(id));
}
