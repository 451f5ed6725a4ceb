// Deletes a comment, for whoever wrote it or an owner of its piece.
import { commentSchema, mayDeleteComment } from '@domain/engagement/comment';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { readAll, readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { removeComment } from './comments';
import { KINDS } from './pieces';

export const deleteComment: Handler<'engagement.deleteComment'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db }, { userId }, { piece, commentId }) {
    const comment = await readOne(db, paths.comment(piece, commentId), commentSchema);
    if (!comment) return DONE;
    const [stored] = await readAll(db, paths.piece(piece));
    const ownerIds = stored.exists ? KINDS[piece.kind].ownerIds(stored) : [];
    if (!mayDeleteComment(comment, ownerIds, userId)) return refuse('not-allowed');

    await removeComment(db, piece, commentId);
    return DONE;
  },
};
