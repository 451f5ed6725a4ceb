// Credits a member's wallet from an agent's float, for cash that the agent received.
import { moveMoney } from '../ledger/moveMoney';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { checkCustomer } from './checkCustomer';

export const topUp: Handler<'agents.topUp'> = {
  allowance: perHour(600),
  role: 'agent',
  run: (server, { userId }, { idempotencyKey, pin, ...details }) =>
    moveMoney(server, {
      movement: { kind: 'topUp', actorId: userId, ...details },
      idempotencyKey,
      pin,
      checkParties: () => checkCustomer(server, details.memberId, 'topUp'),
    }),
};
