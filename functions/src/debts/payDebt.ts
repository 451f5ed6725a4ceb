// Pays all or part of the member's page in someone's book.
import { refuse } from '@domain/result';
import { isUnavailable } from '../chatMoney/isUnavailable';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const payDebt: Handler<'wallet.payDebt'> = {
  rateLimit: perHour(200),
  run: (server, caller, { idempotencyKey, pin, ...details }) =>
    moveMoney(server, {
      movement: { kind: 'debtPayment', actorId: caller.userId, ...details },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      checkParties: async () =>
        (await isUnavailable(server, details.payeeId))
          ? refuse('member-unavailable')
          : checkReach(server.db, caller.userId, details.payeeId, 'whoCanPay'),
    }),
};
