// Whether a block stands between two members, whichever of them set it.
import { uniq } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { collectionGroups, paths } from '@domain/paths';
import { readExisting } from '../platform/documents';

/** Strangers have neither. */
export interface EdgePair {
  own?: DocumentSnapshot;
  theirs?: DocumentSnapshot;
}

/** What the member has decided about each of the others, and each about the member. */
export async function readEdgePairs(
  db: Firestore,
  userId: string,
  otherIds: string[],
): Promise<Map<string, EdgePair>> {
  const ids = uniq(otherIds).filter((id) => id !== userId);
  const edges = await readExisting(
    db,
    collectionGroups.edges,
    ids.flatMap((id) => [paths.edge(userId, id), paths.edge(id, userId)]),
  );
  return new Map(
    ids.map((id) => [
      id,
      { own: edges.get(paths.edge(userId, id)), theirs: edges.get(paths.edge(id, userId)) },
    ]),
  );
}

export function isBlock({ own, theirs }: EdgePair): boolean {
  return own?.get('isBlocked') === true || theirs?.get('isBlocked') === true;
}

export async function blockedAmong(
  db: Firestore,
  userId: string,
  otherIds: string[],
): Promise<Set<string>> {
  const pairs = await readEdgePairs(db, userId, otherIds);
  return new Set([...pairs].flatMap(([id, pair]) => (isBlock(pair) ? id : [])));
}

export async function isBlockedEitherWay(
  db: Firestore,
  userId: string,
  otherId: string,
): Promise<boolean> {
  return (await blockedAmong(db, userId, [otherId])).size > 0;
}
