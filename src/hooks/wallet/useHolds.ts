// Withdrawals and Eidiyas, each expiring on time whether or not the server has said so yet.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  hasLapsed,
  stateOf,
  type EidiyaHold,
  type Hold,
  type Withdrawal,
} from '@domain/wallet/hold';
import { useMember } from '@/context/services';
import type { LiveList } from '@/services/core/liveList';
import type { Listing } from '@/stores/listing';
import { useLastPassed } from '../useClock';

interface Holds<Held extends Hold> {
  /** Newest first, in the state that each has now. */
  holds: Held[];
  pending: Held[];
  /** Expired, but still counted in the wallet's held money. */
  lapsed: Held[];
  hasOlder: boolean;
  loadOlder(): void;
}

function useHolds<Held extends Hold>(
  list: LiveList,
  listing: Listing<Held> | undefined,
): Holds<Held> {
  const { entries = [], hasOlder = false } = listing ?? {};
  const now = useLastPassed(
    entries.filter(({ state }) => state === 'pending').map(({ expiresAt }) => expiresAt),
  );
  useEffect(() => list.watch(), [list]);
  return {
    holds: entries.map((hold) => ({ ...hold, state: stateOf(hold, now) })),
    pending: entries.filter((hold) => stateOf(hold, now) === 'pending'),
    lapsed: entries.filter((hold) => hasLapsed(hold, now)),
    hasOlder,
    loadOlder: list.loadOlder,
  };
}

export function useWithdrawals(): Holds<Withdrawal> {
  const { withdrawalHolds, store } = useMember().wallet;
  return useHolds(
    withdrawalHolds,
    useStore(store, (state) => state.withdrawalHolds),
  );
}

export function useEidiyaHolds(): Holds<EidiyaHold> {
  const { eidiyaHolds, store } = useMember().wallet;
  return useHolds(
    eidiyaHolds,
    useStore(store, (state) => state.eidiyaHolds),
  );
}
