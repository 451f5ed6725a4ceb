// Adds and removes a like, with its tally and its author's Activity item.
import type { Firestore } from 'firebase-admin/firestore';
import type { Piece } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import { writeActivity } from '../activity/writeActivity';
import { unchangedSince, type Writes } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { writeTally } from './totals';

function activityIdOf({ kind, id }: Piece, userId: string): string {
  return ['like', kind, id, userId].join('_');
}

/** Resolves to whether it is new. */
export async function addLike(
  { db, now }: Server,
  writes: Writes,
  like: { piece: Piece; pieceAuthorId: string; userId: string },
): Promise<boolean> {
  const { piece, pieceAuthorId, userId } = like;
  const [earlier] = await readAll(db, paths.like(piece, userId));
  if (earlier.exists) return false;
  writes.create(earlier.ref, like);
  writeTally(db, writes, piece, { likeCount: 1 });
  if (userId !== pieceAuthorId) {
    const happening = { id: activityIdOf(piece, userId), actorId: userId, createdAt: now() };
    writeActivity(db, writes, pieceAuthorId, { kind: 'like', piece, ...happening });
  }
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
  writes.delete(db.doc(paths.activity(like.get('pieceAuthorId'), activityIdOf(piece, userId))));
  writeTally(db, writes, piece, { likeCount: -1 });
  return true;
}
