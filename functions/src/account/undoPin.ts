// Lets an older device replace a first PIN that a newer one set. The new PIN is part of the same
// commit, or the intruder could set another first.
import { mayUndoPin } from '@domain/account/newDevice';
import { refuse, succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { setFirstPin } from './firstPin';
import { withNewerDevicesShutOut } from './rejectSignIn';

export const undoPin: Handler<'account.undoPin'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  run: (server, caller, { newPin }) =>
    setFirstPin(server, caller, newPin, (account) =>
      mayUndoPin(account, caller.session, server.now())
        ? succeed(withNewerDevicesShutOut(account, caller.session))
        : refuse('pin-undo-over'),
    ),
};
