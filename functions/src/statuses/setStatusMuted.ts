// Mutes or unmutes someone's statuses.
import { changeEdge } from '../people/edges';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const setStatusMuted: Handler<'statuses.setMuted'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  run: ({ db }, { userId: ownerId }, { userId: otherId, isStatusMuted }) =>
    changeEdge(db, { ownerId, otherId, isStatusMuted }),
};
