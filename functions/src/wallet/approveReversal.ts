// Gives a top-up back to the agent who asked to reverse it.
import { moveMoney } from '../ledger/moveMoney';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const approveReversal: Handler<'wallet.approveReversal'> = {
  rateLimit: perHour(60),
  run: (server, caller, { idempotencyKey, pin, refId, payeeId }) =>
    moveMoney(server, {
      movement: { kind: 'topUpReversal', actorId: caller.userId, refId, payeeId },
      idempotencyKey,
      pin: { digits: pin, from: caller },
    }),
};
