// Writes and removes a comment, with its tally and the Activity item of the piece's author.
import type { Firestore } from 'firebase-admin/firestore';
import { commentSchema, type Comment } from '@domain/engagement/comment';
import type { Piece } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import { writeActivity } from '../activity/writeActivity';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import { writeTally } from './totals';

// The app draws a comment's id, so on its own it could name someone else's item.
function activityIdOf({ id, piece }: Comment): string {
  return ['comment', piece.kind, piece.id, id].join('_');
}

export function writeComment(db: Firestore, writes: Writes, comment: Comment): void {
  const { id, piece, pieceAuthorId, authorId, text, createdAt } = comment;
  writes.create(db.doc(paths.comment(piece, id)), commentSchema.encode(comment));
  writeTally(db, writes, piece, { commentCount: 1 });
  if (authorId === pieceAuthorId) return;
  const happening = { id: activityIdOf(comment), actorId: authorId, createdAt };
  writeActivity(db, writes, pieceAuthorId, { kind: 'comment', piece, text, ...happening });
}

export function removeComment(db: Firestore, piece: Piece, commentId: string): Promise<void> {
  return commitOptimistically(db, async (writes) => {
    const [stored] = await readAll(db, paths.comment(piece, commentId));
    const comment = decode(stored, commentSchema);
    if (!comment) return;

    writes.delete(stored.ref, unchangedSince(stored));
    writes.delete(db.doc(paths.activity(comment.pieceAuthorId, activityIdOf(comment))));
    writeTally(db, writes, piece, { commentCount: -1 });
  });
}
