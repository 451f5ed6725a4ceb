// Deletes a comment, for whoever wrote it or an owner of its piece.
import { commentSchema, mayDeleteComment } from '@domain/engagement/comment';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { readAll, readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { pathOfComment, removeComment } from './comments';
import { KINDS } from './pieces';

export const deleteComment: Handler<'engagement.deleteComment'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db }, { userId }, ref) {
    const { piece } = ref;
    const comment = await readOne(db, pathOfComment(ref), commentSchema);
    if (!comment) return DONE;
    const [stored] = await readAll(db, paths.piece(piece));
    const ownerIds = stored.exists ? KINDS[piece.kind].ownerIds(stored) : [];
    if (!mayDeleteComment(comment, ownerIds, userId)) return refuse('not-allowed');

    await removeComment(db, ref);
    return DONE;
  },
};
