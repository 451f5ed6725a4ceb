// A member's standing choices: who sees their statuses, and whose they would rather not see.
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { changeEdge } from '../people/edges';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { trimRing } from './rings';

export const setStatusAudience: Handler<'statuses.setAudience'> = {
  allowance: perHour(60),
  allowsSuspended: true,
  async run({ db }, { userId }, { audience }) {
    await db.doc(paths.account(userId)).update({ statusAudience: audience });
    return DONE;
  },
};

export const setCloseFriend: Handler<'statuses.setCloseFriend'> = {
  allowance: perHour(600),
  allowsSuspended: true,
  async run({ db }, { userId: ownerId }, { userId: otherId, isCloseFriend }) {
    const changed = await changeEdge(db, { ownerId, otherId, isCloseFriend });
    if (changed.ok && !isCloseFriend) await trimRing(db, ownerId, otherId);
    return changed;
  },
};

export const setStatusMuted: Handler<'statuses.setMuted'> = {
  allowance: perHour(600),
  allowsSuspended: true,
  run: ({ db }, { userId: ownerId }, { userId: otherId, isStatusMuted }) =>
    changeEdge(db, { ownerId, otherId, isStatusMuted }),
};
