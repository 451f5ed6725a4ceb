// A keeper's whole book on the device, and the member's own pages in other books.
import { once } from 'es-toolkit/function';
import { query, where } from 'firebase/firestore';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { debtLineSchema, type DebtLine } from '@domain/debts/line';
import { debtPageSchema, type DebtPage } from '@domain/debts/page';
import { collectionGroups, collections, paths } from '@domain/paths';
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
}

export function createDebtsService(context: MemberContext): DebtsService {
  const { userId, cache, connection, database, onSuccess, scope } = context;
  const store = createDebtsStore();
  const ownDebts = createLiveList(context, store, 'ownDebts', {
    query: () =>
      query(database.group(collectionGroups.debtPages), where('customerId', '==', userId)),
    schema: debtPageSchema,
    idOf: ({ keeperId, id }) => paths.debtPage(keeperId, id),
  });

  function applyPages(incoming: DebtPage[]): void {
    const debtPages = { ...store.getState().debtPages };
    for (const page of incoming) {
      const isCurrent = page.revision >= (debtPages[page.id]?.revision ?? 0);
      if (isCurrent && page.keeperId === userId) debtPages[page.id] = page;
    }
    store.setState({ debtPages });
  }

  const syncBook = once(() =>
    scope.run(
      connection.whenOnline().then(() =>
        startSync(context, {
          name: 'debtPages',
          source: database.collection(collections.debtPages(userId)),
          schema: debtPageSchema,
          onNewDevice: 'everything',
          apply: applyPages,
          onCaughtUp: () => store.setState({ hasWholeBook: true }),
        }),
      ),
    ),
  );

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
