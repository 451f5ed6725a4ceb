// The balance, the payment in hand, and what can be done with them.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { afterReleasing, type Wallet } from '@domain/wallet/wallet';
import { useMember } from '@/context/services';
import type { WalletService } from '@/services/wallet/walletService';
import type { Payment } from '@/stores/walletStore';
import { usePinLock } from '../account/usePinLock';
import { useSuspension } from '../account/useSuspension';
import { useIsOffline } from '../useIsOffline';
import { useEidiyaHolds, useWithdrawals } from './useHolds';

export function useWallet(): Wallet | null {
  const wallet = useStore(useMember().wallet.store, (state) => state.wallet);
  const lapsed = [...useWithdrawals().lapsed, ...useEidiyaHolds().lapsed];
  const released = wallet && afterReleasing(wallet, lapsed);
  // Holds from the cache can be older than the wallet, which has then released them already.
  return released && released.heldIqd >= 0 ? released : wallet;
}

export function useWalletActions(): Pick<WalletService, 'payDebt' | 'transfer' | 'withdraw'> {
  return useMember().wallet;
}

export function usePayment(): { payment: Payment | null; acknowledge(): void; noteShown(): void } {
  const { store, payments } = useMember().wallet;
  const { acknowledge, noteShown } = payments;
  return { payment: useStore(store, (state) => state.payment), acknowledge, noteShown };
}

export function useHasMoney(): boolean {
  return useStore(useMember().wallet.store, ({ wallet }) => (wallet?.balanceIqd ?? 0) > 0);
}

export function useIsFrozen(): boolean {
  return useStore(useMember().wallet.store, ({ wallet }) => Boolean(wallet?.freeze));
}

/** What the operator has stopped, as the refusal that a payment would get. */
export function useOperatorStop(): 'frozen-by-operator' | 'money-paused' | null {
  const { store, watchPause } = useMember().wallet;
  useEffect(() => watchPause(), [watchPause]);
  return useStore(store, ({ wallet, isPaused }) => {
    if (wallet?.isFrozenByOperator) return 'frozen-by-operator';
    return isPaused ? 'money-paused' : null;
  });
}

/** The wallet is read-only offline, during a freeze, a pause or a suspension, and while the PIN is locked. */
export function useCanMoveMoney(): boolean {
  const { isLocked } = usePinLock();
  const suspension = useSuspension();
  const isFrozen = useIsFrozen();
  const operatorStop = useOperatorStop();
  return !useIsOffline() && !isLocked && !suspension && !isFrozen && !operatorStop;
}

/** Nor does a payment start before the last one's outcome has been seen. */
export function useCanStartPayment(): boolean {
  const { payment } = usePayment();
  return useCanMoveMoney() && payment === null;
}
