// The agents that a member looks at, and an agent's own float.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Agent } from '@domain/agents/agent';
import type { GovernorateId } from '@domain/agents/governorates';
import type { LedgerEntry } from '@domain/wallet/ledger';
import type { Listing } from './listing';

export interface AgentsState {
  directory: Partial<Record<GovernorateId, Agent[]>>;
  floatIqd: number | null;
  floatStatement?: Listing<LedgerEntry>;
}

export function createAgentsStore(): StoreApi<AgentsState> {
  return createStore<AgentsState>(() => ({ directory: {}, floatIqd: null }));
}
