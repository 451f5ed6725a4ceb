// The member's own debt book, and their pages in other people's.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DebtLine } from '@domain/debts/line';
import type { DebtPage } from '@domain/debts/page';
import type { Listing } from './listing';

export interface DebtsState {
  debtPages: Record<string, DebtPage>;
  /** Every page has reached this device once, so their total can be shown. */
  hasWholeBook: boolean;
  /** What was written here since the app started, by page. A page's listener may not have it yet. */
  writtenLines: Record<string, DebtLine[]>;
  ownDebts?: Listing<DebtPage>;
}

export function createDebtsStore(): StoreApi<DebtsState> {
  return createStore<DebtsState>(() => ({ debtPages: {}, hasWholeBook: false, writtenLines: {} }));
}
