// Sets a member's first PIN.
import { guardSchema } from '@domain/account/pin';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { hashPinOf } from './guard';

export const createPin: Handler<'account.createPin'> = {
  allowance: perHour(20),
  allowsSuspended: true,
  async run(server, { userId }, { pin }) {
    const { db } = server;
    const pinHash = await hashPinOf(server, userId, pin);
    return commitOptimistically(db, async (writes) => {
      const [guard] = await readAll(db, paths.guard(userId));
      if (guardSchema.parse(guard.data()).pinHash !== null) return refuse('pin-already-set');
      writes.update(guard.ref, { pinHash }, unchangedSince(guard));
      writes.update(db.doc(paths.account(userId)), { hasPin: true });
      return DONE;
    });
  },
};
