// "Don't show this account", and its undoing.
import { changeEdge } from '../people/edges';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const setHidden: Handler<'reels.setHidden'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  run: ({ db }, caller, { userId, isHidden }) =>
    changeEdge(db, { ownerId: caller.userId, otherId: userId, isHidden }),
};
