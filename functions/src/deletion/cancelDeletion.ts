// Keeps an account that was to be deleted. Either this commits or the purge begins, never both.
import { accountSchema } from '@domain/account/account';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { claimPath } from './claims';

export const cancelDeletion: Handler<'account.cancelDeletion'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  run: ({ db }, { userId }) =>
    commitOptimistically(db, async (writes) => {
      const [stored] = await readAll(db, paths.account(userId));
      const account = decode(stored, accountSchema);
      if (!account) return refuse('account-deleted');
      if (account.claimReference) writes.delete(db.doc(claimPath(account.claimReference)));
      const kept = { deletionRequestedAt: null, claimReference: null };
      writes.update(stored.ref, kept, unchangedSince(stored));
      return DONE;
    }),
};
