// Closes one piece to new comments, or opens it again, for any of its owners.
import { DONE, refuse } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { readPiece } from './pieces';

export const setCommentsOff: Handler<'engagement.setCommentsOff'> = {
  rateLimit: perHour(300),
  allowsSuspended: true,
  async run(server, { userId }, { piece, areCommentsOff }) {
    const seen = await readPiece(server, userId, piece);
    if (!seen.ok) return seen;
    if (!seen.value.ownerIds.includes(userId)) return refuse('not-allowed');
    await seen.value.snapshot.ref.update({ areCommentsOff });
    return DONE;
  },
};
