// Finding agents, and an agent's own counter.
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { CashOutDetails, TopUpDetails } from '@domain/agents/contracts';
import { paths } from '@domain/paths';
import type { Result } from '@domain/result';
import { floatSchema } from '@domain/wallet/ledger';
import { createAgentsStore, type AgentsState } from '@/stores/agentsStore';
import { createLiveList, type LiveList } from '../core/liveList';
import type { AreaService, MemberContext } from '../core/memberContext';
import { watchOnceOnline } from '../core/watchOnceOnline';
import { mirrorValue } from '../storage/mirror';
import { ledgerSource } from '../wallet/ledgerSource';
import type { Payments } from '../wallet/payments';
import { createDirectory, type Directory } from './directory';

// A day's totals wait for all of its entries, so they are fetched in as few trips as possible.
const BUSY_DAY_ENTRIES = 300;

export interface AgentsService extends AreaService {
  store: StoreApi<AgentsState>;
  directory: Directory;
  floatStatement: LiveList;
  watchFloat(): () => void;
  topUp(details: TopUpDetails, pin: string): Promise<Result>;
  cashOut(details: CashOutDetails, pin: string): Promise<Result>;
}

export function createAgentsService(context: MemberContext, payments: Payments): AgentsService {
  const { userId, cache, request, database } = context;
  const store = createAgentsStore();
  const floatStatement = createLiveList(context, store, 'floatStatement', {
    ...ledgerSource(context, 'float'),
    olderPageSize: BUSY_DAY_ENTRIES,
  });

  return {
    store,
    directory: createDirectory(context, store),
    floatStatement,
    restore: () =>
      Promise.all([
        mirrorValue(cache, store, 'floatIqd', z.int().nullable()),
        floatStatement.restore(),
      ]),
    // Few members are agents, so the console starts its own listeners.
    connect: () => undefined,
    watchFloat: () =>
      watchOnceOnline(context, () =>
        database.watchDocument(paths.float(userId), floatSchema, {
          onValue: (float) => store.setState({ floatIqd: float?.floatIqd ?? 0 }),
        }),
      ),
    topUp: (details, pin) =>
      payments.pay(
        { kind: 'topUp', counterpartyId: details.memberId, amountIqd: details.amountIqd },
        (idempotencyKey) => request('agents.topUp', { ...details, pin, idempotencyKey }),
      ),
    cashOut: (details, pin) =>
      payments.pay(
        { kind: 'cashOut', counterpartyId: details.memberId, amountIqd: details.amountIqd },
        (idempotencyKey) => request('agents.cashOut', { ...details, pin, idempotencyKey }),
      ),
  };
}
