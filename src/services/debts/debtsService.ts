// A keeper's whole book on the device, and the member's own pages in other books.
import { query, where } from 'firebase/firestore';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { ActionInput } from '@domain/api';
import { debtLineSchema, type DebtLine } from '@domain/debts/line';
import { debtPageSchema, type DebtPage } from '@domain/debts/page';
import { collectionGroups, collections, paths } from '@domain/paths';
import { refuse, type Result } from '@domain/result';
import { createDebtsStore, type DebtsState } from '@/stores/debtsStore';
import { createLiveList, type LiveList } from '../core/liveList';
import { createLiveLists, type LiveLists } from '../core/liveLists';
import type { AreaService, MemberContext } from '../core/memberContext';
import type { Mutations } from '../core/mutationQueue';
import { startSync } from '../core/sync';
import { mirrorTable, mirrorValue } from '../storage/mirror';
import { defineBookChanges, type BookChange } from './bookChanges';

export interface DebtsService extends AreaService {
  store: StoreApi<DebtsState>;
  changes: Mutations<BookChange>;
  /** By the path of a page's lines. */
  lines: LiveLists<DebtLine>;
  ownDebts: LiveList;
  /** Most members keep no book, so its sync waits until one is opened. */
  syncBook(): void;
  billMonth(billing: ActionInput<'debts.billMonth'>): Promise<Result>;
}

export function createDebtsService(context: MemberContext): DebtsService {
  const { userId, cache, connection, database, onSuccess, request, scope } = context;
  const store = createDebtsStore();
  const ownDebts = createLiveList(context, store, 'ownDebts', {
    query: () =>
      query(database.group(collectionGroups.debtPages), where('customerId', '==', userId)),
    schema: debtPageSchema,
    idOf: ({ keeperId, id }) => paths.debtPage(keeperId, id),
  });

  let syncing: Promise<() => void> | null = null;

  function applyPages(incoming: DebtPage[]): void {
    const debtPages = { ...store.getState().debtPages };
    for (const page of incoming) {
      const isCurrent = page.revision >= (debtPages[page.id]?.revision ?? 0);
      if (isCurrent && page.keeperId === userId) debtPages[page.id] = page;
    }
    store.setState({ debtPages });
  }

  function syncBook(): void {
    syncing ??= connection.whenOnline().then(() =>
      startSync(context, {
        name: 'debtPages',
        source: database.collection(collections.debtPages(userId)),
        schema: debtPageSchema,
        onNewDevice: 'everything',
        apply: applyPages,
        onCaughtUp: () => store.setState({ hasWholeBook: true }),
      }),
    );
    scope.run(syncing);
  }

  // The sync waits, or each of the run's commits would have it read all the earlier ones again.
  async function billMonth(billing: ActionInput<'debts.billMonth'>): Promise<Result> {
    if (connection.isOffline()) return refuse('offline');
    (await syncing)?.();
    const billed = await request('debts.billMonth', billing);
    syncing = null;
    syncBook();
    return billed;
  }

  onSuccess(
    [
      'debts.addLine',
      'debts.answerLine',
      'debts.invite',
      'debts.remind',
      'debts.savePage',
      'debts.unlink',
    ],
    (page) => applyPages([page]),
  );

  return {
    store,
    changes: defineBookChanges(context, store),
    lines: createLiveLists(context, 'debtLines', (path) => ({
      query: () => database.collection(path),
      schema: debtLineSchema,
      idOf: ({ id }: DebtLine) => id,
      mayBeDenied: true,
    })),
    ownDebts,
    syncBook,
    billMonth,
    restore: () =>
      Promise.all([
        mirrorTable(cache, store, 'debtPages', z.output(debtPageSchema)),
        mirrorValue(cache, store, 'hasWholeBook', z.boolean()),
        ownDebts.restore(),
      ]),
    connect() {
      if (Object.keys(store.getState().debtPages).length > 0) syncBook();
    },
  };
}
