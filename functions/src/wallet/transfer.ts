// Sends dinars to another member.
import { paths } from '@domain/paths';
import { receiptPoster } from '../chatMoney/cards';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const transfer: Handler<'wallet.transfer'> = {
  rateLimit: perHour(200),
  async run(server, caller, { idempotencyKey, pin, opensChat, isScanned, ...details }) {
    const { userId } = caller;
    const { payeeId } = details;
    const edge = isScanned && (await server.db.doc(paths.edge(userId, payeeId)).get());
    const isNameOnly = edge && !edge.get('isContact');
    return moveMoney(server, {
      movement: {
        kind: 'transfer',
        actorId: userId,
        ...details,
        ...(isNameOnly && { isNameOnly }),
      },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      checkParties: () => checkReach(server.db, userId, payeeId, 'whoCanPay'),
      alsoWrite: receiptPoster(server, userId, payeeId, { opensChat }),
    });
  },
};
