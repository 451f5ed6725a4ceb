// A comment, as reports and moderators treat it.
import { refuse, succeed } from '@domain/result';
import { readComment, removeComment } from '../../engagement/comments';
import { readPiece } from '../../engagement/pieces';
import type { Reportable } from '../reportable';

export const reportableComment: Reportable<'comment'> = {
  async examine(server, { userId }, { piece, id: commentId, parentId }) {
    const seen = await readPiece(server, userId, piece);
    const comment = seen.ok
      ? await readComment(server.db, userId, { piece, commentId, parentId })
      : seen;
    if (!comment.ok) return refuse('piece-gone');
    const { authorId, text } = comment.value;
    return succeed({ authorId, exhibit: { text, mediaKeys: [] } });
  },

  async remove({ db }, { piece, id: commentId, parentId }) {
    await removeComment(db, { piece, commentId, parentId });
  },
};
