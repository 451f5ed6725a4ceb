// Marks a contact as a close friend, or takes the mark back. Live statuses follow it.
import { changeEdge } from '../people/edges';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { refreshRing } from './rings';

export const setCloseFriend: Handler<'statuses.setCloseFriend'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db }, { userId: ownerId }, { userId: otherId, isCloseFriend }) {
    const changed = await changeEdge(db, { ownerId, otherId, isCloseFriend });
    if (changed.ok) await refreshRing(db, ownerId, otherId);
    return changed;
  },
};
