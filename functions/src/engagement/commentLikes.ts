// Likes a comment, or takes the like back.
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { collectionGroups, paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { recordChoice } from '../platform/choices';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { drain } from '../platform/sweep';
import { pathOfComment, readComment } from './comments';
import { readPiece } from './pieces';

async function writeLike(
  db: Firestore,
  writes: Writes,
  { commentPath, userId, isLiked }: { commentPath: string; userId: string; isLiked: boolean },
): Promise<void> {
  const [comment, like] = await readAll(db, commentPath, paths.commentLike(commentPath, userId));
  if (like.exists === isLiked || (isLiked && !comment.exists)) return;
  if (isLiked) writes.create(like.ref, { commentPath, userId });
  else writes.delete(like.ref, unchangedSince(like));
  if (comment.exists)
    writes.update(comment.ref, { likeCount: FieldValue.increment(isLiked ? 1 : -1) });
}

export const setCommentLiked: Handler<'engagement.setCommentLiked'> = {
  rateLimit: perHour(1200),
  async run(server, { userId }, { isLiked, chosenAt, ...ref }) {
    const { db } = server;
    if (isLiked) {
      const seen = await readPiece(server, userId, ref.piece);
      const comment = seen.ok ? await readComment(db, userId, ref) : seen;
      if (!comment.ok) return comment;
    }
    const commentPath = pathOfComment(ref);
    return commitOptimistically(db, async (writes) => {
      const recorded = await recordChoice(server, writes, {
        userId,
        subject: `like_${commentPath}`,
        chosenAt,
      });
      if (!recorded.ok) return recorded;
      await writeLike(db, writes, { commentPath, userId, isLiked });
      return DONE;
    });
  },
};

export function purgeCommentLikes(db: Firestore, userId: string): Promise<void> {
  const likes = db.collectionGroup(collectionGroups.commentLikes).where('userId', '==', userId);
  return drain(likes, (like) =>
    commitOptimistically(db, (writes) =>
      writeLike(db, writes, { commentPath: like.get('commentPath'), userId, isLiked: false }),
    ),
  );
}
