// What the wallet screens draw.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LedgerEntry } from '@domain/wallet/ledger';
import type { Outcome } from '@domain/wallet/operation';
import type { Wallet } from '@domain/wallet/wallet';

/** What is saved before a payment is sent. Never the PIN. */
export const paymentIntentSchema = z.object({
  idempotencyKey: z.string(),
  counterpartyId: z.string(),
  amountIqd: z.int(),
});
export type PaymentIntent = z.infer<typeof paymentIntentSchema>;

/** A payment stays here until its outcome is known and the member has seen it. */
export interface Payment {
  intent: PaymentIntent;
  /** Null while checking, after a lost reply. */
  outcome: Outcome | null;
}

export interface Statement {
  /** Newest first. */
  entries: LedgerEntry[];
  hasOlder: boolean;
}

export interface WalletState {
  wallet: Wallet | null;
  statement: Statement | null;
  payment: Payment | null;
}
export type WalletStore = StoreApi<WalletState>;

export function createWalletStore(): WalletStore {
  return createStore<WalletState>(() => ({ wallet: null, statement: null, payment: null }));
}
