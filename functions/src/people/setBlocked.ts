// Blocks or unblocks someone. A block also takes them out of the caller's contacts.
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeEdge } from './edges';

export const setBlocked: Handler<'people.setBlocked'> = {
  allowance: perHour(600),
  allowsSuspended: true,
  run: ({ db }, caller, { userId, isBlocked }) =>
    changeEdge(db, {
      ownerId: caller.userId,
      otherId: userId,
      isBlocked,
      ...(isBlocked && { isContact: false }),
    }),
};
