// Writes and removes a comment, with its tally, its replies and what others were told of it.
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { commentSchema, type Comment, type CommentRef } from '@domain/engagement/comment';
import { collectionGroups, collections, paths } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { writeActivity } from '../activity/writeActivity';
import { isBlockedEitherWay } from '../people/blocks';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll, readOne } from '../platform/documents';
import { deleteAll, drain } from '../platform/sweep';
import type { Notified } from './notifiedOfComment';
import { writeTally } from './totals';

// The app draws a comment's id, so on its own it could name someone else's item.
function activityIdOf({ id, piece, parentId }: Comment): string {
  return ['comment', piece.kind, piece.id, parentId ?? [], id].flat().join('_');
}

export function pathOfComment({ piece, commentId, parentId }: CommentRef): string {
  return paths.comment(piece, commentId, parentId);
}

/** A block reads the same as a deletion. The caller checks that the viewer may see the piece. */
export async function readComment(
  db: Firestore,
  viewerId: string,
  ref: CommentRef,
): Promise<Result<Comment>> {
  const comment = await readOne(db, pathOfComment(ref), commentSchema);
  const isShown = comment && !(await isBlockedEitherWay(db, viewerId, comment.authorId));
  return isShown ? succeed(comment) : refuse('comment-gone');
}

export function writeComment(
  db: Firestore,
  writes: Writes,
  comment: Comment,
  notified: Notified,
): void {
  const { id, piece, parentId, authorId, text, createdAt } = comment;
  writes.create(db.doc(paths.comment(piece, id, parentId)), {
    ...commentSchema.encode(comment),
    notifiedIds: [...notified.keys()],
  });
  writeTally(db, writes, piece, { commentCount: 1 });
  if (parentId)
    writes.update(db.doc(paths.comment(piece, parentId)), { replyCount: FieldValue.increment(1) });
  const happening = { id: activityIdOf(comment), actorId: authorId, createdAt };
  for (const [userId, kind] of notified)
    writeActivity(db, writes, userId, { kind, piece, text, ...happening });
}

export async function removeComment(db: Firestore, ref: CommentRef): Promise<void> {
  const { piece, commentId, parentId } = ref;
  const path = pathOfComment(ref);
  // A reply or a like that comes meanwhile changes the comment, so that this runs again.
  await commitOptimistically(db, async (writes) => {
    const [stored, parent] = await readAll(
      db,
      path,
      ...(parentId ? [paths.comment(piece, parentId)] : []),
    );
    const comment = decode(stored, commentSchema);
    if (!comment) return;
    if (comment.likeCount > 0)
      await deleteAll(stored.ref.collection(collectionGroups.commentLikes));
    if (comment.replyCount > 0) {
      await drain(db.collection(collections.comments(piece, commentId)), ({ id }) =>
        removeComment(db, { piece, commentId: id, parentId: commentId }),
      );
    }
    writes.delete(stored.ref, unchangedSince(stored));
    writeTally(db, writes, piece, { commentCount: -1 });
    if (parent?.exists) writes.update(parent.ref, { replyCount: FieldValue.increment(-1) });
    // Format 1 told only the piece's author.
    const notifiedIds: string[] = stored.get('notifiedIds') ?? [comment.pieceAuthorId];
    for (const userId of notifiedIds)
      writes.delete(db.doc(paths.activity(userId, activityIdOf(comment))));
  });
}
