// Signs every other device out, at once and whatever token it holds.
import { checkEstablished } from '@domain/account/newDevice';
import { withOnlySession } from '@domain/account/sessions';
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeAccountWithPinIfAny } from './changeAccount';

export const endOtherSessions: Handler<'account.endOtherSessions'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  run: (server, caller, { pin }) =>
    changeAccountWithPinIfAny(server, caller, pin, (account) => {
      const allowed = checkEstablished(account, caller.session, server.now());
      return allowed.ok ? succeed(withOnlySession(account, caller.session, server.now())) : allowed;
    }),
};
