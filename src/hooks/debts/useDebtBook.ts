// The keeper's own book, with whatever has yet to reach the server already in it.
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { answerTo, newLine, type DebtLine } from '@domain/debts/line';
import type { Customer, DebtPage } from '@domain/debts/page';
import { foldForSearch, matcherOf } from '@domain/people/search';
import { isBlank } from '@domain/text';
import { useAppServices, useMember } from '@/context/services';
import { withChanges } from '@/services/debts/bookChanges';
import type { DebtsService } from '@/services/debts/debtsService';
import { useNow } from '../useClock';

export function useDebtBook(): { pages: DebtPage[]; isWhole: boolean; unsentCount: number } {
  const { debts, userId } = useMember();
  useEffect(() => debts.syncBook(), [debts]);
  const saved = useStore(debts.store, (state) => state.debtPages);
  const pending = useStore(debts.changes.pending);
  const pages = useMemo(() => {
    const all = withChanges(userId, saved, Object.values(pending));
    return Object.values(all).filter(({ isRemoved }) => !isRemoved);
  }, [userId, saved, pending]);
  return {
    pages,
    isWhole: useStore(debts.store, (state) => state.hasWholeBook),
    unsentCount: Object.keys(pending).length,
  };
}

export function useMatchingPages(pages: DebtPage[], query: string): DebtPage[] {
  const isSearching = !isBlank(query);
  const names = useMemo(
    () => (isSearching ? pages.map(({ name }) => foldForSearch(name)) : []),
    [pages, isSearching],
  );
  const matches = matcherOf(query);
  return isSearching ? pages.filter((_, position) => matches(names[position] ?? '')) : pages;
}

interface BookActions extends Pick<DebtsService, 'billMonth'> {
  /** With no `pageId`, on a new page. */
  saveCustomer(customer: Customer, pageId?: string): void;
  write(pageId: string, line: { kind: 'took' | 'cash'; amountIqd: number; note: string }): void;
  answer(pageId: string, line: DebtLine, kind: 'correction' | 'upheld'): void;
}

export function useBookActions(): BookActions {
  const { billMonth, changes } = useMember().debts;
  const { newId } = useAppServices().device;
  const now = useNow();
  return {
    billMonth,
    saveCustomer: (customer, pageId = newId()) =>
      changes.add({ pageId, id: newId(), at: now(), customer }),
    write: (pageId, line) =>
      changes.add({ pageId, line: newLine({ ...line, id: newId() }, now()) }),
    answer: (pageId, line, kind) => changes.add({ pageId, line: answerTo(line, kind, now()) }),
  };
}
