// Keeps the audience that a new status starts with.
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const setStatusAudience: Handler<'statuses.setAudience'> = {
  rateLimit: perHour(60),
  allowsSuspended: true,
  async run({ db }, { userId }, { audience }) {
    await db.doc(paths.account(userId)).update({ statusAudience: audience });
    return DONE;
  },
};
