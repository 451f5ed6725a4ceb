// Comments on a piece whose every owner the caller may reach.
import { commentSchema, type Comment } from '@domain/engagement/comment';
import { paths } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { checkReach } from '../people/checkReach';
import { commitOptimistically } from '../platform/commit';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { readComment, writeComment } from './comments';
import { notifiedOfComment } from './notifiedOfComment';
import { noteEngagement, readPiece } from './pieces';

export const addComment: Handler<'engagement.addComment'> = {
  rateLimit: perHour(120),
  async run(server, { userId: authorId }, { piece, commentId: id, parentId, text }) {
    const { db, now } = server;
    const seen = await readPiece(server, authorId, piece);
    if (!seen.ok) return seen;
    const { authorId: pieceAuthorId, ownerIds, snapshot } = seen.value;
    if (snapshot.get('areCommentsOff')) return refuse('comments-off');
    if (!ownerIds.includes(authorId)) {
      const reaches = await Promise.all(
        ownerIds.map((ownerId) => checkReach(db, authorId, ownerId, 'whoCanComment')),
      );
      if (reaches.some(({ ok }) => !ok)) return refuse('comments-limited');
    }

    const stored = await commitOptimistically<Result<Comment>>(db, async (writes) => {
      const [earlier, parent] = await Promise.all([
        readOne(db, paths.comment(piece, id, parentId), commentSchema),
        parentId ? readComment(db, authorId, { piece, commentId: parentId }) : succeed(null),
      ]);
      if (earlier) return earlier.authorId === authorId ? succeed(earlier) : refuse('not-allowed');
      if (!parent.ok) return parent;
      const comment = {
        id,
        piece,
        pieceAuthorId,
        authorId,
        text,
        likeCount: 0,
        replyCount: 0,
        createdAt: now(),
        ...(parentId && { parentId }),
      };
      const answeredId = parent.value?.authorId;
      writeComment(
        db,
        writes,
        comment,
        await notifiedOfComment(server, seen.value, { authorId, text, answeredId }),
      );
      return succeed(comment);
    });
    if (stored.ok) await noteEngagement(server, authorId, seen.value, 'commented');
    return stored;
  },
};
