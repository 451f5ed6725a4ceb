// Credits a member's wallet from an agent's float, for cash that the agent received.
import { agentSchema } from '@domain/agents/agent';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { moveMoney } from '../ledger/moveMoney';
import { decode, readAll } from '../platform/documents';
import type { Server } from '../platform/server';

interface TopUp {
  agentId: string;
  memberId: string;
  amountIqd: number;
  idempotencyKey: string;
  pin: string;
}

export function topUp(
  server: Server,
  { agentId, memberId, amountIqd, idempotencyKey, pin }: TopUp,
): Promise<Result<LedgerEntry>> {
  return moveMoney(server, {
    movement: { kind: 'topUp', actorId: agentId, memberId, amountIqd },
    idempotencyKey,
    pin,
    async checkParties() {
      const [agent, member] = await readAll(
        server.db,
        paths.agent(agentId),
        paths.profile(memberId),
      );
      if (!decode(agent, agentSchema)?.active) return refuse('not-allowed');
      return member.exists ? DONE : refuse('person-not-found');
    },
  });
}
