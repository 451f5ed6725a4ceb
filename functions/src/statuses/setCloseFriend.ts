// Marks a contact as a close friend, or takes the mark and its statuses back.
import { changeEdge } from '../people/edges';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { trimRing } from './rings';

export const setCloseFriend: Handler<'statuses.setCloseFriend'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db }, { userId: ownerId }, { userId: otherId, isCloseFriend }) {
    const changed = await changeEdge(db, { ownerId, otherId, isCloseFriend });
    if (changed.ok && !isCloseFriend) await trimRing(db, ownerId, otherId);
    return changed;
  },
};
