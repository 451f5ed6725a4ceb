// Begins the 30 days after which an account is purged. Repeating it changes nothing.
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { requirePin } from '../account/pinRecord';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { claimPath, drawClaimReference } from './claims';

export const requestDeletion: Handler<'account.requestDeletion'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  async run(server, caller, { pin }) {
    const { db, now } = server;
    const { userId } = caller;
    const verdict = caller.account.hasPin ? await requirePin(server, caller, pin) : DONE;
    if (!verdict.ok) return verdict;

    return commitOptimistically(db, async (writes) => {
      const [account] = await readAll(db, paths.account(userId));
      if (account.get('deletionRequestedAt') !== null) return DONE;
      const claimReference = drawClaimReference();
      writes.create(db.doc(claimPath(claimReference)), { userId });
      const requested = { deletionRequestedAt: new Date(now()), claimReference };
      writes.update(account.ref, requested, unchangedSince(account));
      return DONE;
    });
  },
};
