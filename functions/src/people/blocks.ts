// Whether a block stands between two members, whichever of them set it.
import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import { readAll } from '../platform/documents';

/** Those of `otherIds` with a block between them and the member, or whom the member has marked `orMarked`. */
export async function blockedAmong(
  db: Firestore,
  userId: string,
  otherIds: string[],
  orMarked?: 'isHidden',
): Promise<Set<string>> {
  const ids = uniq(otherIds).filter((id) => id !== userId);
  const edges = await readAll(
    db,
    ...ids.flatMap((id) => [paths.edge(userId, id), paths.edge(id, userId)]),
  );
  const isBlocked = (position: number): boolean => edges[position]?.get('isBlocked') === true;
  const isMarked = (position: number): boolean =>
    orMarked !== undefined && edges[position]?.get(orMarked) === true;
  return new Set(
    ids.filter(
      (_, index) => isBlocked(2 * index) || isBlocked(2 * index + 1) || isMarked(2 * index),
    ),
  );
}

export async function isBlockedEitherWay(
  db: Firestore,
  userId: string,
  otherId: string,
): Promise<boolean> {
  return (await blockedAmong(db, userId, [otherId])).size > 0;
}
