// Whether a block stands between two members, whichever of them set it.
import { chunk, uniq } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import { readAll } from '../platform/documents';

export interface EdgePair {
  own: DocumentSnapshot;
  theirs: DocumentSnapshot;
}

/** What the member has decided about each of the others, and each about the member. */
export async function readEdgePairs(
  db: Firestore,
  userId: string,
  otherIds: string[],
): Promise<Map<string, EdgePair>> {
  const ids = uniq(otherIds).filter((id) => id !== userId);
  const edges = await readAll(
    db,
    ...ids.flatMap((id) => [paths.edge(userId, id), paths.edge(id, userId)]),
  );
  return new Map(
    chunk(edges, 2).flatMap(([own, theirs]) => (own && theirs ? [[own.id, { own, theirs }]] : [])),
  );
}

export function isBlock({ own, theirs }: EdgePair): boolean {
  return own.get('isBlocked') === true || theirs.get('isBlocked') === true;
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
