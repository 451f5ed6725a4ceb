// Adds someone to the caller's contacts, or removes them.
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { refreshRing } from '../statuses/rings';
import { changeEdge } from '../people/edges';

export const setContact: Handler<'people.setContact'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db }, { userId: ownerId }, { userId: otherId, isContact }) {
    const removal = !isContact && { isCloseFriend: false, mayAnswer: false };
    const changed = await changeEdge(db, { ownerId, otherId, isContact, ...removal });
    if (!changed.ok) return changed;
    // A teenager sees statuses only from contacts, so it can change both rings.
    await Promise.all([refreshRing(db, ownerId, otherId), refreshRing(db, otherId, ownerId)]);
    return changed;
  },
};
