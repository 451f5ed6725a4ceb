// Adds and removes a like, with its tally and its owners' Activity items.
import { without } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { Piece } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import { writeActivity } from '../activity/writeActivity';
import { unchangedSince, type Writes } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import type { SeenPiece } from './pieces';
import { writeTally } from './totals';

function activityIdOf({ kind, id }: Piece, userId: string): string {
  return ['like', kind, id, userId].join('_');
}

/** Resolves to whether it is new. */
export async function addLike(
  { db, now }: Server,
  writes: Writes,
  { piece, authorId: pieceAuthorId, ownerIds }: SeenPiece,
  userId: string,
): Promise<boolean> {
  const [earlier] = await readAll(db, paths.like(piece, userId));
  if (earlier.exists) return false;
  const notifiedIds = without(ownerIds, userId);
  writes.create(earlier.ref, { piece, pieceAuthorId, userId, notifiedIds });
  writeTally(db, writes, piece, { likeCount: 1 });
  const happening = { id: activityIdOf(piece, userId), actorId: userId, createdAt: now() };
  for (const ownerId of notifiedIds)
    writeActivity(db, writes, ownerId, { kind: 'like', piece, ...happening });
  return true;
}

/** Resolves to whether there was one. */
export async function removeLike(
  db: Firestore,
  writes: Writes,
  piece: Piece,
  userId: string,
): Promise<boolean> {
  const [like] = await readAll(db, paths.like(piece, userId));
  if (!like.exists) return false;
  writes.delete(like.ref, unchangedSince(like));
  // Format 1 told only the piece's author.
  const notifiedIds: string[] = like.get('notifiedIds') ?? [like.get('pieceAuthorId')];
  for (const ownerId of notifiedIds)
    writes.delete(db.doc(paths.activity(ownerId, activityIdOf(piece, userId))));
  writeTally(db, writes, piece, { likeCount: -1 });
  return true;
}
