// Writes what one member has decided about another. An edge is never deleted, so that the
// owner's other devices learn of the change.
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import { edgeSchema, type Edge } from '@domain/people/reach';
import { DONE, refuse, type Result } from '@domain/result';
import { commitOptimistically, type Writes } from '../platform/commit';
import { readAll } from '../platform/documents';

interface EdgeChange extends Partial<Edge> {
  ownerId: string;
  otherId: string;
  followedAt?: Date;
  /** The other accepted the owner's request to follow. */
  isApproved?: boolean;
}

export function writeEdge(db: Firestore, writes: Writes, change: EdgeChange): void {
  const { ownerId, ...fields } = change;
  writes.set(
    db.doc(paths.edge(ownerId, change.otherId)),
    { ...fields, updatedAt: FieldValue.serverTimestamp() },
    { merge: true },
  );
}

/** The owner's edge, then the other's. The locks keep a follow from slipping past a block. */
export async function lockEdges(
  db: Firestore,
  transaction: Transaction,
  ownerId: string,
  otherId: string,
): Promise<[Edge, Edge]> {
  const [own, theirs] = await transaction.getAll(
    db.doc(paths.edge(ownerId, otherId)),
    db.doc(paths.edge(otherId, ownerId)),
  );
  return [edgeSchema.parse(own?.data() ?? {}), edgeSchema.parse(theirs?.data() ?? {})];
}

/** `mayChange` runs in the same commit. */
export async function changeEdge(
  db: Firestore,
  change: EdgeChange,
  mayChange?: (writes: Writes) => Promise<Result>,
): Promise<Result> {
  if (change.ownerId === change.otherId) return refuse('yourself');
  return commitOptimistically(db, async (writes) => {
    const [other] = await readAll(db, paths.profile(change.otherId));
    if (!other.exists) return refuse('person-not-found');
    const allowed = (await mayChange?.(writes)) ?? DONE;
    if (allowed.ok) writeEdge(db, writes, change);
    return allowed;
  });
}
