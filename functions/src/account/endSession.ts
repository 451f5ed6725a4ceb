// Signs one device out. Repeating it changes nothing.
import { checkEstablished } from '@domain/account/newDevice';
import { isOlder, withoutSessions } from '@domain/account/sessions';
import { DONE, succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeAccountWithPinIfAny } from './changeAccount';

export const endSession: Handler<'account.endSession'> = {
  rateLimit: perHour(60),
  allowsSuspended: true,
  run: (server, caller, { sessionId, pin }) =>
    changeAccountWithPinIfAny(server, caller, pin, (account) => {
      const ended = Object.values(account.sessions).filter(({ id }) => id === sessionId);
      const allowed = ended.some((other) => isOlder(other, caller.session))
        ? checkEstablished(account, caller.session, server.now())
        : DONE;
      return allowed.ok ? succeed(withoutSessions(account, ended)) : allowed;
    }),
};
