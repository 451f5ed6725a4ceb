// Completes a withdrawal: the held dinars go to the agent's float, and the agent pays the cash.
// The hold's id cannot be guessed, and an agent learns it only by giving both of the codes.
import { moveMoney } from '../ledger/moveMoney';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { checkCashOut } from './checkCustomer';

export const cashOut: Handler<'agents.cashOut'> = {
  rateLimit: perHour(600),
  role: 'agent',
  run: (server, caller, { idempotencyKey, pin, ...details }) =>
    moveMoney(server, {
      movement: { kind: 'cashOut', actorId: caller.userId, ...details },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      checkParties: () => checkCashOut(server, details),
    }),
};
