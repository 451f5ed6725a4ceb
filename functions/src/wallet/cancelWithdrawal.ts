// Releases a pending withdrawal. Repeating it gives the same answer.
import type { Result } from '@domain/result';
import type { Withdrawal } from '@domain/wallet/hold';
import { moveMoney } from '../ledger/moveMoney';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';

export function cancelHold(
  server: Server,
  actorId: string,
  holdId: string,
): Promise<Result<Withdrawal>> {
  return moveMoney(server, {
    movement: { kind: 'holdCancellation', actorId, holdId },
    idempotencyKey: `cancel_${holdId}`,
    pin: null,
  });
}

export const cancelWithdrawal: Handler<'wallet.cancelWithdrawal'> = {
  rateLimit: perHour(200),
  allowsSuspended: true,
  run: (server, { userId }, { holdId }) => cancelHold(server, userId, holdId),
};
