// Releases a pending withdrawal. Repeating it gives the same answer.
import { moveMoney } from '../ledger/moveMoney';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const cancelWithdrawal: Handler<'wallet.cancelWithdrawal'> = {
  allowance: perHour(200),
  allowsSuspended: true,
  run: (server, { userId }, { holdId }) =>
    moveMoney(server, {
      movement: { kind: 'holdCancellation', actorId: userId, holdId },
      idempotencyKey: `cancel_${holdId}`,
      pin: null,
    }),
};
