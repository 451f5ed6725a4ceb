// Freezing a wallet, which any device may do at once, and unfreezing it, which takes the PIN.
import { accountSchema } from '@domain/account/account';
import { activeProbation } from '@domain/account/newDevice';
import { isOlder } from '@domain/account/sessions';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { walletSchema } from '@domain/wallet/wallet';
import { requirePin, takeDebitLock } from '../account/pinRecord';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const freezeWallet: Handler<'wallet.freeze'> = {
  rateLimit: perHour(60),
  allowsSuspended: true,
  run: ({ db }, { userId, session }) =>
    commitOptimistically(db, async (writes) => {
      const [pinRecord, wallet] = await readAll(db, paths.pinRecord(userId), paths.wallet(userId));
      const { freeze } = walletSchema.parse(wallet.data());
      if (freeze && !isOlder(session, freeze)) return DONE;
      writes.update(wallet.ref, { freeze: { signedInAt: new Date(session.signedInAt) } });
      // A payment that was planned before this commit must be planned again.
      return takeDebitLock(writes, pinRecord);
    }),
};

export const unfreezeWallet: Handler<'wallet.unfreeze'> = {
  rateLimit: perHour(60),
  allowsSuspended: true,
  run: (server, caller, { pin }) =>
    requirePin(server, caller, pin, async (writes) => {
      const { userId } = caller;
      const [account, wallet] = await readAll(
        server.db,
        paths.account(userId),
        paths.wallet(userId),
      );
      const { freeze } = walletSchema.parse(wallet.data());
      const probation = activeProbation(accountSchema.parse(account.data()), server.now());
      if (freeze && probation && isOlder(freeze, probation)) {
        return refuse('pin-too-new', { retryAt: probation.until });
      }
      writes.update(wallet.ref, { freeze: null });
      return DONE;
    }),
};
