// The agents of a governorate, from the device first so that they can be found offline.
import { query, where, type Query } from 'firebase/firestore';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { agentSchema, type Agent } from '@domain/agents/agent';
import { governorateSchema, type GovernorateId } from '@domain/agents/governorates';
import { collections } from '@domain/paths';
import type { Result } from '@domain/result';
import type { AgentsState } from '@/stores/agentsStore';
import type { MemberContext } from '../core/memberContext';
import { allPages, pagesOf } from '../core/pages';
import { withRetry } from '../core/retry';

export interface Directory {
  load(governorate: GovernorateId): void;
  /** Keeps the choice on the account, as soon as there is a connection. */
  choose(governorate: GovernorateId): void;
}

export function createDirectory(context: MemberContext, store: StoreApi<AgentsState>): Directory {
  const { cache, request, database, mutations, scope } = context;
  const choices = mutations.define({
    name: 'governorate',
    schema: z.object({ governorate: governorateSchema }),
    keyOf: () => 'choice',
    send: (choice) => request('account.setGovernorate', choice),
  });

  function show(governorate: GovernorateId, agents: Agent[]): void {
    store.setState(({ directory }) => ({ directory: { ...directory, [governorate]: agents } }));
  }

  async function fetchAgents(governorate: GovernorateId): Promise<Result<Agent[]>> {
    const source = (): Query =>
      query(database.collection(collections.agents), where('governorate', '==', governorate));
    return allPages(pagesOf(database, source, agentSchema, ({ active }) => active));
  }

  async function load(governorate: GovernorateId): Promise<void> {
    const key = `agents/${governorate}`;
    const saved = await cache.read(key, z.array(agentSchema));
    if (saved) show(governorate, saved);
    const fetched = await withRetry(context, () => fetchAgents(governorate));
    if (!fetched.ok) return;
    show(governorate, fetched.value);
    cache.write(key, () => fetched.value, { isEvictable: true });
  }

  return {
    load: (governorate) => scope.run(load(governorate)),
    choose: (governorate) => choices.add({ governorate }),
  };
}
