// Sends a transfer back to whoever made it, once.
import { accountSchema } from '@domain/account/account';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { moveMoney } from '../ledger/moveMoney';
import { isBlockedEitherWay } from '../people/blocks';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { receiptPoster } from './cards';
import { markReturned } from './markReturned';

// Neither privacy nor a block keeps people from their own money.
async function checkPayer({ db }: Server, payerId: string): Promise<Result> {
  const account = await readOne(db, paths.account(payerId), accountSchema);
  if (!account) return refuse('person-not-found');
  return account.suspension?.until === null ? refuse('member-unavailable') : DONE;
}

export const returnPayment: Handler<'wallet.returnPayment'> = {
  rateLimit: perHour(200),
  run(server, caller, { idempotencyKey, pin, refId, payeeId }) {
    const { userId } = caller;
    const postReceipt = receiptPoster(server, userId, payeeId);
    return moveMoney(server, {
      movement: { kind: 'return', actorId: userId, refId, payeeId },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      checkParties: () => checkPayer(server, payeeId),
      async alsoWrite(writes, receipt, { returnedEntry }) {
        const { db } = server;
        const isBlocked = await isBlockedEitherWay(db, userId, payeeId);
        await Promise.all([
          !isBlocked && postReceipt(writes, receipt),
          returnedEntry && markReturned(db, writes, returnedEntry),
        ]);
      },
    });
  },
};
