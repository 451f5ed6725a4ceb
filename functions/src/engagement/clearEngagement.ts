// Removes likes and comments in bulk: on a piece that has gone, across a block, or in a purge.
import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { CommentRef } from '@domain/engagement/comment';
import { pieceSchema, type Piece } from '@domain/engagement/piece';
import { collectionGroups, collections } from '@domain/paths';
import { commitOptimistically } from '../platform/commit';
import type { Server } from '../platform/server';
import { deleteAll, drain } from '../platform/sweep';
import { purgeCommentLikes } from './commentLikes';
import { removeComment } from './comments';
import { removeLike } from './likes';

function pieceOf(stored: QueryDocumentSnapshot): Piece {
  return pieceSchema.parse(stored.get('piece'));
}

function refOf(comment: QueryDocumentSnapshot): CommentRef {
  return { piece: pieceOf(comment), commentId: comment.id, parentId: comment.get('parentId') };
}

async function removeAll(db: Firestore, likes: Query, comments: Query): Promise<void> {
  await drain(likes, (like) =>
    commitOptimistically(db, (writes) => removeLike(db, writes, pieceOf(like), like.id)),
  );
  await drain(comments, (comment) => removeComment(db, refOf(comment)));
}

export function clearEngagement(db: Firestore, piece: Piece): Promise<void> {
  return removeAll(
    db,
    db.collection(collections.likes(piece)),
    db.collection(collections.comments(piece)),
  );
}

/** Neither could see these across a block, so neither could delete or report them. */
export function clearEngagementOf(
  db: Firestore,
  userId: string,
  pieceAuthorId: string,
): Promise<void> {
  const onTheirs = (group: string): Query =>
    db.collectionGroup(group).where('pieceAuthorId', '==', pieceAuthorId);
  return removeAll(
    db,
    onTheirs(collectionGroups.likes).where('userId', '==', userId),
    onTheirs(collectionGroups.comments).where('authorId', '==', userId),
  );
}

/** The same for the comments on posts that someone shares as their co-author. */
export function clearCommentsOnShared(
  db: Firestore,
  userId: string,
  coAuthorId: string,
): Promise<void> {
  const shared = db.collection(collections.posts).where('coAuthorId', '==', coAuthorId);
  return drain(shared, async (post) => {
    if (post.get('coAuthorState') !== 'accepted' || post.get('authorId') === userId) return;
    const theirs = db
      .collectionGroup(collectionGroups.comments)
      .where('pieceAuthorId', '==', post.get('authorId'))
      .where('authorId', '==', userId);
    await drain(theirs, async (comment) => {
      const piece = pieceOf(comment);
      if (piece.kind === 'post' && piece.id === post.id) await removeComment(db, refOf(comment));
    });
  });
}

/** What a member was told of someone's likes and words on other people's pieces. */
export function clearActivityFrom(db: Firestore, actorId: string, userId: string): Promise<void> {
  const theirs = db.collection(collections.activity(userId)).where('actorId', '==', actorId);
  return deleteAll(theirs.where('kind', 'in', ['like', 'mention', 'reply']));
}

export async function purgeEngagement({ db }: Server, userId: string): Promise<void> {
  await purgeCommentLikes(db, userId);
  await removeAll(
    db,
    db.collectionGroup(collectionGroups.likes).where('userId', '==', userId),
    db.collectionGroup(collectionGroups.comments).where('authorId', '==', userId),
  );
}
