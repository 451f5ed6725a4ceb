// Sends dinars to another member.
import { receiptPoster } from '../chatMoney/cards';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const transfer: Handler<'wallet.transfer'> = {
  rateLimit: perHour(200),
  run: (server, { userId }, { idempotencyKey, pin, payeeId, amountIqd, note, opensChat }) =>
    moveMoney(server, {
      movement: { kind: 'transfer', actorId: userId, payeeId, amountIqd, note },
      idempotencyKey,
      pin,
      checkParties: () => checkReach(server.db, userId, payeeId, 'whoCanPay'),
      alsoWrite: receiptPoster(server, userId, payeeId, { opensChat }),
    }),
};
