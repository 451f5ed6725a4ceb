// The balance, the transactions and the payment in hand.
import { useStore } from 'zustand';
import type { Wallet } from '@domain/wallet/wallet';
import { useMember } from '@/context/services';
import type { Payment, Statement } from '@/stores/walletStore';
import { usePinLock } from '../account/usePinLock';
import { useIsOffline } from '../useIsOffline';

export function useWallet(): Wallet | null {
  return useStore(useMember().wallet.store, (state) => state.wallet);
}

export function useStatement(): { statement: Statement | null; loadOlder(): void } {
  const { store, statement } = useMember().wallet;
  return { statement: useStore(store, (state) => state.statement), loadOlder: statement.loadOlder };
}

export function usePayment(): { payment: Payment | null; acknowledge(): void } {
  const { store, payments } = useMember().wallet;
  return { payment: useStore(store, (state) => state.payment), acknowledge: payments.acknowledge };
}

/** The wallet is read-only offline, and while the PIN is locked. */
export function useCanMoveMoney(): boolean {
  const { isLocked } = usePinLock();
  return !useIsOffline() && !isLocked;
}
