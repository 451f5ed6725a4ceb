// Likes a piece, or takes the like back.
import { DONE, succeed, type Result } from '@domain/result';
import { recordChoice } from '../platform/choices';
import { commitOptimistically, type Writes } from '../platform/commit';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { addLike, removeLike } from './likes';
import { noteEngagement, readPiece } from './pieces';

export const setLiked: Handler<'engagement.setLiked'> = {
  rateLimit: perHour(1200),

  async run(server, { userId }, { piece, isLiked, chosenAt }) {
    const { db } = server;
    const choice = { userId, subject: `like_${piece.kind}_${piece.id}`, chosenAt };
    const choose = (change: (writes: Writes) => Promise<boolean>): Promise<Result<boolean>> =>
      commitOptimistically(db, async (writes) => {
        const recorded = await recordChoice(server, writes, choice);
        return recorded.ok ? succeed(await change(writes)) : recorded;
      });

    if (!isLiked) {
      const removed = await choose((writes) => removeLike(db, writes, piece, userId));
      return removed.ok ? DONE : removed;
    }
    const seen = await readPiece(server, userId, piece);
    if (!seen.ok) return seen;

    const added = await choose((writes) => addLike(server, writes, seen.value, userId));
    if (!added.ok) return added;
    if (added.value) await noteEngagement(server, userId, seen.value, 'liked');
    return DONE;
  },
};
