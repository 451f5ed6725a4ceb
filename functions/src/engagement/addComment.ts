// Comments on a piece whose author the caller may reach.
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
    const seen = await readPiece(db, authorId, piece);
    if (!seen.ok) return seen;
    const pieceAuthorId = seen.value.authorId;
    const isWelcome =
      authorId === pieceAuthorId ||
      (await checkReach(db, authorId, pieceAuthorId, 'whoCanComment')).ok;
    if (!isWelcome) return refuse('comments-limited');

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
