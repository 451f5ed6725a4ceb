// "This wasn't me": signs every newer device out.
import type { Account } from '@domain/account/account';
import { newerSessions, withoutSessions, type SessionRef } from '@domain/account/sessions';
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeAccountWithPin } from './changeAccount';

/** The intruder can get another code, so two-factor goes on as well. */
export function withNewerDevicesShutOut(account: Account, session: SessionRef): Partial<Account> {
  return {
    ...withoutSessions(account, newerSessions(account, session)),
    lastSignIn: null,
    pinReset: null,
    twoFactorEnabled: true,
  };
}

export const rejectSignIn: Handler<'account.rejectSignIn'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  run: (server, caller, { pin }) =>
    changeAccountWithPin(server, caller, pin, (account) =>
      succeed(withNewerDevicesShutOut(account, caller.session)),
    ),
};
