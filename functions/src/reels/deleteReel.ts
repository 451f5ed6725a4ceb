// Deletes the caller's own reel, ready or not.
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { removeReel } from './removeReel';

export const deleteReel: Handler<'reels.delete'> = {
  rateLimit: perHour(300),
  allowsSuspended: true,
  async run(server, { userId }, { reelId }) {
    const reel = await server.db.doc(paths.reel(reelId)).get();
    if (reel.exists && reel.get('authorId') !== userId) return refuse('not-allowed');
    await removeReel(server, reelId);
    return DONE;
  },
};
