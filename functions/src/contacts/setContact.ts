// Adds someone to the caller's contacts, or removes them.
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { trimRing } from '../statuses/rings';
import { changeEdge } from '../people/edges';

export const setContact: Handler<'people.setContact'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db }, { userId: ownerId }, { userId: otherId, isContact }) {
    if (isContact) return changeEdge(db, { ownerId, otherId, isContact });
    const removed = await changeEdge(db, { ownerId, otherId, isContact, isCloseFriend: false });
    if (removed.ok) await trimRing(db, ownerId, otherId);
    return removed;
  },
};
