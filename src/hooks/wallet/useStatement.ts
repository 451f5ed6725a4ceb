// The member's transactions, of every kind or of one.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { TYPES_OF_FILTER, type EntryFilter, type LedgerEntry } from '@domain/wallet/ledger';
import { useMember } from '@/context/services';
import type { Listing } from '@/stores/listing';

export function useStatement(filter: EntryFilter | 'all'): {
  statement: Listing<LedgerEntry> | undefined;
  loadOlder(): void;
} {
  const { store, statement, filtered } = useMember().wallet;
  const all = useStore(store, (state) => state.statement);
  const ofKind = useStore(store, (state) => (filter === 'all' ? undefined : state[filter]));
  useEffect(() => statement.watch(), [statement]);
  useEffect(() => (filter === 'all' ? undefined : filtered[filter].watch()), [filtered, filter]);
  if (filter === 'all') return { statement: all, loadOlder: statement.loadOlder };

  // Until the server answers, and offline, what the device holds is filtered instead.
  const soFar = all && {
    ...all,
    entries: all.entries.filter(({ type }) => TYPES_OF_FILTER[filter].includes(type)),
  };
  return { statement: ofKind ?? soFar, loadOlder: filtered[filter].loadOlder };
}
