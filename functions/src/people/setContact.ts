// Adds someone to the caller's contacts, or removes them.
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeEdge } from './edges';

export const setContact: Handler<'people.setContact'> = {
  allowance: perHour(600),
  allowsSuspended: true,
  run: ({ db }, caller, { userId, isContact }) =>
    changeEdge(db, {
      ownerId: caller.userId,
      otherId: userId,
      isContact,
      ...(!isContact && { isCloseFriend: false }),
    }),
};
