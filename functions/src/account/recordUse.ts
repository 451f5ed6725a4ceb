// Notes that a device is in use. This also lists one that signed in under release 1.
import { withSession } from '@domain/account/sessions';
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeAccount } from './changeAccount';

export const recordUse: Handler<'account.recordUse'> = {
  rateLimit: perHour(60),
  allowsNoProfile: true,
  allowsSuspended: true,
  run(server, caller, { device: { name: deviceName, language } }) {
    const lastUsedAt = server.now();
    const session = { ...caller.session, deviceName, lastUsedAt };
    return changeAccount(server, caller, (account) =>
      succeed({ ...withSession(account, session), lastUsedAt, language }),
    );
  },
};
