// Stops a pending reset of the PIN, from any device that is signed in.
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const cancelPinReset: Handler<'account.cancelPinReset'> = {
  rateLimit: perHour(60),
  allowsSuspended: true,
  async run({ db }, { userId }) {
    await db.doc(paths.account(userId)).update({ pinReset: null });
    return DONE;
  },
};
