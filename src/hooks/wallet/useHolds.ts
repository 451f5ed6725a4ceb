// Withdrawal requests, each expiring on time whether or not the server has said so yet.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { hasLapsed, stateOf, type Hold } from '@domain/wallet/hold';
import { useMember } from '@/context/services';
import { useLastPassed } from '../useClock';

interface Holds {
  /** Newest first, in the state that each has now. */
  holds: Hold[];
  /** Expired, but still counted in the wallet's held money. */
  lapsed: Hold[];
  hasOlder: boolean;
  loadOlder(): void;
}

export function useHolds(): Holds {
  const { holds: list, store } = useMember().wallet;
  const { entries = [], hasOlder = false } = useStore(store, (state) => state.holds) ?? {};
  const now = useLastPassed(
    entries.filter(({ state }) => state === 'pending').map(({ expiresAt }) => expiresAt),
  );
  useEffect(() => list.watch(), [list]);
  return {
    holds: entries.map((hold) => ({ ...hold, state: stateOf(hold, now) })),
    lapsed: entries.filter((hold) => hasLapsed(hold, now)),
    hasOlder,
    loadOlder: list.loadOlder,
  };
}
