// Likes a piece, or takes the like back.
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { followUp } from './followUp';
import { addLike, removeLike } from './likes';
import { readPiece } from './pieces';
import { rollUpTotals } from './totals';

export const setLiked: Handler<'engagement.setLiked'> = {
  rateLimit: perHour(1200),
  async run(server, { userId }, { piece, isLiked }) {
    const { db } = server;
    if (!isLiked) {
      if (await removeLike(db, piece, userId)) await rollUpTotals(db, piece);
      return DONE;
    }

    const seen = await readPiece(db, userId, piece);
    if (!seen.ok) return seen;
    if (await addLike(server, { piece, pieceAuthorId: seen.value.authorId, userId }))
      await followUp(server, userId, seen.value, 'liked');
    return DONE;
  },
};
