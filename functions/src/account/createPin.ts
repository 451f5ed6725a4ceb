// Sets a member's first PIN.
import { pinRecordSchema } from '@domain/account/pin';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { hashPinOf } from './pinRecord';

export const createPin: Handler<'account.createPin'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  async run(server, { userId }, { pin }) {
    const { db } = server;
    const pinHash = await hashPinOf(server, userId, pin);
    return commitOptimistically(db, async (writes) => {
      const [pinRecord] = await readAll(db, paths.pinRecord(userId));
      if (pinRecordSchema.parse(pinRecord.data()).pinHash !== null)
        return refuse('pin-already-set');
      writes.update(pinRecord.ref, { pinHash }, unchangedSince(pinRecord));
      writes.update(db.doc(paths.account(userId)), { hasPin: true });
      return DONE;
    });
  },
};
