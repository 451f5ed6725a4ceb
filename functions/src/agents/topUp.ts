// Credits a member's wallet from an agent's float, for cash that the agent received.
import { refuse } from '@domain/result';
import { moveMoney } from '../ledger/moveMoney';
import { isBlockedEitherWay } from '../people/blocks';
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
      // It needs nothing from the member, so it would be a way round a block.
      checkParties: async () =>
        (await isBlockedEitherWay(server.db, caller.userId, details.memberId))
          ? refuse('member-unavailable')
          : checkTopUp(server, details.memberId),
    }),
};
