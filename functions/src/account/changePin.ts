// Replaces the PIN, given the current one. Whoever knows that needs no reset, so one under way ends.
import { checkPinStrength } from '@domain/account/pinStrength';
import { paths } from '@domain/paths';
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeAccountWithPin } from './changeAccount';
import { hashPinOf } from './pinRecord';

export const changePin: Handler<'account.changePin'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  async run(server, caller, { pin, newPin }) {
    const strength = checkPinStrength(newPin, caller.account.birthDate);
    if (!strength.ok) return strength;
    const pinHash = await hashPinOf(server, caller.userId, newPin);
    return changeAccountWithPin(server, caller, pin, (_account, writes) => {
      writes.update(server.db.doc(paths.pinRecord(caller.userId)), { pinHash });
      return succeed({ pinReset: null });
    });
  },
};
