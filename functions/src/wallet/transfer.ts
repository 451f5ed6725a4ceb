// Sends dinars to another member.
import { receiptPoster } from '../chatMoney/cards';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const transfer: Handler<'wallet.transfer'> = {
  rateLimit: perHour(200),
  run: (server, caller, { idempotencyKey, pin, payeeId, amountIqd, note, opensChat }) =>
    moveMoney(server, {
      movement: { kind: 'transfer', actorId: caller.userId, payeeId, amountIqd, note },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      checkParties: () => checkReach(server.db, caller.userId, payeeId, 'whoCanPay'),
      alsoWrite: receiptPoster(server, caller.userId, payeeId, { opensChat }),
    }),
};
