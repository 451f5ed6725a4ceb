// Sends a transfer back to whoever made it, once.
import { directChatId } from '@domain/chats/conversation';
import { succeed } from '@domain/result';
import { withShare } from '@domain/wallet/bill';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { receiptPoster, updateCard } from './cards';
import { rewriteBill } from './changeBill';

export const returnPayment: Handler<'wallet.returnPayment'> = {
  rateLimit: perHour(200),
  run(server, { userId }, { idempotencyKey, pin, refId, payeeId }) {
    const postReceipt = receiptPoster(server, userId, payeeId);
    return moveMoney(server, {
      movement: { kind: 'return', actorId: userId, refId, payeeId },
      idempotencyKey,
      pin,
      checkParties: () => checkReach(server.db, userId, payeeId, 'whoCanPay'),
      async alsoWrite(writes, receipt, { returnedEntry }) {
        const { db } = server;
        const card = { chatId: directChatId(userId, payeeId), id: refId };
        const billId = returnedEntry?.billId;
        await Promise.all([
          postReceipt(writes, receipt),
          updateCard(db, writes, card, { kind: 'payment', state: 'returned' }),
          billId &&
            rewriteBill(db, writes, billId, (bill) =>
              succeed(withShare(bill, payeeId, 'returned')),
            ),
        ]);
      },
    });
  },
};
