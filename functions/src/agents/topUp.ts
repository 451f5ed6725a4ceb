// Credits a member's wallet from an agent's float, for cash that the agent received.
import { moveMoney } from '../ledger/moveMoney';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { checkTopUp } from './checkCustomer';

export const topUp: Handler<'agents.topUp'> = {
  rateLimit: perHour(600),
  role: 'agent',
  run: (server, caller, { idempotencyKey, pin, ...details }) =>
    moveMoney(server, {
      movement: { kind: 'topUp', actorId: caller.userId, ...details },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      checkParties: () => checkTopUp(server, caller.userId, details.memberId),
    }),
};
