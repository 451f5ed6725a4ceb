// The balance, the payment in hand, and what can be done with them.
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

/** The wallet is read-only offline, while it is frozen or the PIN is locked, and during a suspension. */
export function useCanMoveMoney(): boolean {
  const { isLocked } = usePinLock();
  const suspension = useSuspension();
  const isFrozen = useIsFrozen();
  return !useIsOffline() && !isLocked && !suspension && !isFrozen;
}

/** Nor does a payment start before the last one's outcome has been seen. */
export function useCanStartPayment(): boolean {
  const { payment } = usePayment();
  return useCanMoveMoney() && payment === null;
}
