// Pays the member's share of a request or a collection.
import { refuse } from '@domain/result';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { receiptPoster, updateCard } from './cards';
import { isUnavailable } from './isUnavailable';

export const payBill: Handler<'wallet.payBill'> = {
  rateLimit: perHour(200),
  run(server, caller, { idempotencyKey, pin, ...details }) {
    const { userId } = caller;
    const postReceipt = receiptPoster(server, userId, details.payeeId);
    return moveMoney(server, {
      movement: { kind: 'billPayment', actorId: userId, ...details },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      checkParties: async () =>
        (await isUnavailable(server, details.payeeId))
          ? refuse('member-unavailable')
          : checkReach(server.db, userId, details.payeeId, 'whoCanPay'),
      async alsoWrite(writes, receipt, { changedBill: bill }) {
        await Promise.all([
          postReceipt(writes, receipt),
          bill && updateCard(server.db, writes, bill, { kind: 'bill', bill }),
        ]);
      },
    });
  },
};
