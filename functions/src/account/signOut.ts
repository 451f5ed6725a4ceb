// Ends the caller's own session, which takes no PIN.
import { withoutSessions } from '@domain/account/sessions';
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeAccount } from './changeAccount';

export const signOut: Handler<'account.signOut'> = {
  rateLimit: perHour(20),
  allowsNoProfile: true,
  allowsSuspended: true,
  run: (server, caller) =>
    changeAccount(server, caller, (account) => succeed(withoutSessions(account, [caller.session]))),
};
