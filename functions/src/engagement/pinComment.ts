// Puts one comment above the others, or none, for any of the piece's owners.
import { DONE, refuse } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { readComment } from './comments';
import { readPiece } from './pieces';

export const pinComment: Handler<'engagement.pinComment'> = {
  rateLimit: perHour(300),
  async run(server, { userId }, { piece, commentId }) {
    const seen = await readPiece(server, userId, piece);
    if (!seen.ok) return seen;
    if (!seen.value.ownerIds.includes(userId)) return refuse('not-allowed');
    const comment = commentId ? await readComment(server.db, userId, { piece, commentId }) : DONE;
    if (!comment.ok) return comment;
    await seen.value.snapshot.ref.update({ pinnedCommentId: commentId });
    return DONE;
  },
};
