// Keeps the governorate whose agents the member looks at.
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const setGovernorate: Handler<'account.setGovernorate'> = {
  rateLimit: perHour(200),
  allowsSuspended: true,
  async run({ db }, { userId }, { governorate }) {
    await db.doc(paths.account(userId)).update({ governorate });
    return DONE;
  },
};
