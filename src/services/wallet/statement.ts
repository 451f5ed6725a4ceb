// The member's transactions: the newest page live and cached, older pages on request.
import { uniqBy } from 'es-toolkit/array';
import type { Query } from 'firebase/firestore';
import { z } from 'zod';
import { collections } from '@domain/paths';
import { ledgerEntrySchema, type LedgerEntry } from '@domain/wallet/ledger';
import type { Statement, WalletStore } from '@/stores/walletStore';
import { insist } from '../core/insist';
import type { AreaService, MemberContext } from '../core/memberContext';
import { newestFirst } from '../core/paging';

const KEY = 'statement';
const PAGE_SIZE = 30;
const savedSchema = z.object({
  entries: z.array(z.output(ledgerEntrySchema)),
  hasOlder: z.boolean(),
});

export interface StatementService extends AreaService {
  loadOlder(): void;
}

/** Older entries stay only if they join up with the newest page. */
function withNewestPage(held: Statement | null, newest: Statement): Statement {
  const lastRefId = newest.entries.at(-1)?.refId;
  if (!newest.hasOlder || !held?.entries.some(({ refId }) => refId === lastRefId)) return newest;
  const entries = uniqBy([...newest.entries, ...held.entries], ({ refId }) => refId);
  return { entries, hasOlder: held.hasOlder };
}

export function createStatement(context: MemberContext, store: WalletStore): StatementService {
  const { userId, cache, database, scope } = context;
  let isLoadingOlder = false;

  function pageAfter(entry?: LedgerEntry): Query {
    const olderThan = entry && { id: entry.refId, createdAt: entry.createdAt };
    return newestFirst(database.collection(collections.ledger(userId)), PAGE_SIZE, olderThan);
  }

  async function loadOlder(): Promise<void> {
    const oldest = store.getState().statement?.entries.at(-1);
    const page = await insist(context, () => database.fetchPage(pageAfter(oldest)));
    const held = store.getState().statement?.entries ?? [];
    if (!page.ok || held.at(-1)?.refId !== oldest?.refId) return;
    const entries = [...held, ...database.decode(page.value, ledgerEntrySchema)];
    store.setState({ statement: { entries, hasOlder: page.value.length === PAGE_SIZE } });
  }

  return {
    async restore() {
      store.setState({ statement: await cache.read(KEY, savedSchema) });
    },
    connect() {
      database.watchQuery(pageAfter(), {
        onValue({ docs }) {
          const entries = database.decode(docs, ledgerEntrySchema);
          const newest = { entries, hasOlder: docs.length === PAGE_SIZE };
          store.setState(({ statement }) => ({ statement: withNewestPage(statement, newest) }));
          cache.write(KEY, () => newest);
        },
      });
    },
    loadOlder() {
      if (isLoadingOlder || !store.getState().statement?.hasOlder) return;
      isLoadingOlder = true;
      scope.run(loadOlder().finally(() => (isLoadingOlder = false)));
    },
  };
}
