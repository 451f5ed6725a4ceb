// Comments on a piece whose every owner the caller may reach.
import { commentSchema } from '@domain/engagement/comment';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { checkReach } from '../people/checkReach';
import { commitOptimistically } from '../platform/commit';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { writeComment } from './comments';
import { noteEngagement, readPiece } from './pieces';

export const addComment: Handler<'engagement.addComment'> = {
  rateLimit: perHour(120),
  async run(server, { userId: authorId }, { piece, commentId: id, text }) {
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

    const stored = await commitOptimistically(db, async (writes) => {
      const earlier = await readOne(db, paths.comment(piece, id), commentSchema);
      const comment = { id, piece, pieceAuthorId, authorId, text, createdAt: now() };
      if (!earlier) writeComment(db, writes, comment);
      return earlier ?? comment;
    });
    if (stored.authorId !== authorId) return refuse('not-allowed');
    await noteEngagement(server, authorId, seen.value, 'commented');
    return succeed(stored);
  },
};
