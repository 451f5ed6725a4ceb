// Turns the PIN at sign-in on or off. The PIN itself stays, for the wallet.
import { paths } from '@domain/paths';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { requirePin } from './pinRecord';

export const setTwoFactor: Handler<'account.setTwoFactor'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  run: (server, { userId }, { pin, enabled }) =>
    requirePin(server, userId, pin, (writes) => {
      writes.update(server.db.doc(paths.account(userId)), { twoFactorEnabled: enabled });
    }),
};
