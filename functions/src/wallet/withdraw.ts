// Holds an amount for a day, under a code that an agent pays cash for.
import { moveMoney } from '../ledger/moveMoney';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const withdraw: Handler<'wallet.withdraw'> = {
  rateLimit: perHour(60),
  run: (server, { userId }, { idempotencyKey, pin, amountIqd }) =>
    moveMoney(server, {
      movement: { kind: 'withdrawal', actorId: userId, amountIqd },
      idempotencyKey,
      pin,
    }),
};
