// A page's lines, and the member's own pages in other people's books.
import { orderBy, uniqBy } from 'es-toolkit/array';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { DebtLine } from '@domain/debts/line';
import type { DebtPage } from '@domain/debts/page';
import { collections } from '@domain/paths';
import { useMember } from '@/context/services';
import { useLiveList, type ShownList } from '../useLiveList';

export function useOwnDebts(): ShownList<DebtPage> {
  const { ownDebts, store } = useMember().debts;
  useEffect(() => ownDebts.watch(), [ownDebts]);
  const listing = useStore(store, (state) => state.ownDebts);
  return { items: listing?.entries, loadOlder: listing?.hasOlder ? ownDebts.loadOlder : undefined };
}

interface Lines extends ShownList<DebtLine> {
  unsentIds: string[];
  /** Only what this device wrote is here so far. */
  isPartial: boolean;
}

export function useDebtLines({ keeperId, id }: DebtPage): Lines {
  const { changes, lines, store } = useMember().debts;
  const { items, loadOlder } = useLiveList(lines, collections.debtLines(keeperId, id));
  const written = useStore(store, (state) => state.writtenLines[id]);
  const pending = Object.values(useStore(changes.pending));
  const all = uniqBy([...(items ?? []), ...(written ?? [])], (line) => line.id);
  return {
    items: (items ?? written) && orderBy(all, ['writtenAt'], ['desc']),
    loadOlder,
    unsentIds: pending.flatMap((one) => ('line' in one && one.pageId === id ? one.line.id : [])),
    isPartial: !items && !!written,
  };
}
