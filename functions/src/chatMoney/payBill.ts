// Pays the member's share of a request, a collection or a sulfa's round.
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { cardUpdater, receiptPoster } from './cards';
import { isUnavailable } from './isUnavailable';

async function checkOrganiser(
  server: Server,
  payerId: string,
  { billId, payeeId }: { billId: string; payeeId: string },
): Promise<Result> {
  if (await isUnavailable(server, payeeId)) return refuse('member-unavailable');
  const reach = await checkReach(server.db, payerId, payeeId, 'whoCanPay');
  if (reach.ok) return reach;
  // Both agreed to a round, so neither privacy nor a block keeps its member from their money.
  const [bill, payee] = await readAll(server.db, paths.bill(billId), paths.account(payeeId));
  return bill.get('sulfaId') && payee.get('deletionRequestedAt') === null ? DONE : reach;
}

export const payBill: Handler<'wallet.payBill'> = {
  rateLimit: perHour(200),
  run(server, caller, { idempotencyKey, pin, ...details }) {
    const { userId } = caller;
    const postReceipt = receiptPoster(server, userId, details.payeeId);
    // A request lies in the chat of its two people.
    const chatId = directChatId(userId, details.payeeId);
    const updateCard = cardUpdater(server.db, { chatId, id: details.billId });
    return moveMoney(server, {
      movement: { kind: 'billPayment', actorId: userId, ...details },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      checkParties: () => checkOrganiser(server, userId, details),
      async alsoWrite(writes, receipt, { changedBill: bill }) {
        await Promise.all([
          !bill?.sulfaId && postReceipt(writes, receipt),
          bill && updateCard(writes, bill, { kind: 'bill', bill }),
        ]);
      },
    });
  },
};
