// Issues dinars into an agent's float, for cash that the operator received.
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { moveMoney } from '../ledger/moveMoney';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { writeAudit } from './audit';

interface Funding {
  agentId: string;
  amountIqd: number;
  idempotencyKey: string;
}

export function fundFloat(
  server: Server,
  { agentId, amountIqd, idempotencyKey }: Funding,
): Promise<Result<LedgerEntry>> {
  return moveMoney(server, {
    movement: { kind: 'floatFunding', actorId: agentId, amountIqd },
    idempotencyKey,
    pin: null,
    async checkParties() {
      const [agent] = await readAll(server.db, paths.agent(agentId));
      return agent.exists ? DONE : refuse('person-not-found');
    },
    alsoWrite: (writes, { refId }) =>
      writeAudit(server, writes, 'fund-float', { agentId, amountIqd, refId }),
  });
}
