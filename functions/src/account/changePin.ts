// Replaces the PIN, given the current one.
import { paths } from '@domain/paths';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { hashPinOf, requirePin } from './pinRecord';

export const changePin: Handler<'account.changePin'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  async run(server, { userId }, { pin, newPin }) {
    const pinHash = await hashPinOf(server, userId, newPin);
    return requirePin(server, userId, pin, (writes) => {
      writes.update(server.db.doc(paths.pinRecord(userId)), { pinHash });
    });
  },
};
