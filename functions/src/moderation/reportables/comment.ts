// A comment, as reports and moderators treat it.
import { commentSchema } from '@domain/engagement/comment';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { removeComment } from '../../engagement/comments';
import { readPiece } from '../../engagement/pieces';
import { isBlockedEitherWay } from '../../people/blocks';
import { readOne } from '../../platform/documents';
import type { Reportable } from '../reportable';

export const reportableComment: Reportable<'comment'> = {
  async examine(server, { userId }, { piece, id }) {
    const { db } = server;
    const seen = await readPiece(server, userId, piece);
    const comment = seen.ok && (await readOne(db, paths.comment(piece, id), commentSchema));
    if (!comment || (await isBlockedEitherWay(db, userId, comment.authorId)))
      return refuse('piece-gone');
    return succeed({ authorId: comment.authorId, exhibit: { text: comment.text, mediaKeys: [] } });
  },

  async remove({ db }, { piece, id }) {
    await removeComment(db, piece, id);
  },
};
