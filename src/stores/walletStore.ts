// What the wallet screens draw.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoredSulfa } from '@domain/sulfa/sulfa';
import type { StoredBill } from '@domain/wallet/bill';
import type { Gift } from '@domain/wallet/gift';
import type { EidiyaHold, Withdrawal } from '@domain/wallet/hold';
import type { EntryFilter, LedgerEntry } from '@domain/wallet/ledger';
import type { Outcome } from '@domain/wallet/operation';
import type { Wallet } from '@domain/wallet/wallet';
import type { Listing } from './listing';

/** What is saved before a payment is sent. Never the PIN. */
export const paymentIntentSchema = z.object({
  kind: z.enum(['transfer', 'gift', 'eidiya', 'withdrawal', 'topUp', 'cashOut']),
  idempotencyKey: z.string(),
  counterpartyId: z.string().nullable(),
  isNameOnly: z.literal(true).optional(),
  amountIqd: z.int(),
  startedAt: z.number().optional(),
  /** Set if its outcome was on the screen before the app last started. */
  shownAt: z.number().optional(),
});
export type PaymentIntent = z.infer<typeof paymentIntentSchema>;

/** A payment stays here until its outcome is known and the member has seen it. */
export interface Payment {
  intent: PaymentIntent;
  /** Null while checking, after a lost reply. */
  outcome: Outcome | null;
}

/** Each filter has a statement of its own, so a rare kind is found without paging through the rest. */
export interface WalletState extends Partial<Record<EntryFilter, Listing<LedgerEntry>>> {
  wallet: Wallet | null;
  isPaused?: boolean;
  statement?: Listing<LedgerEntry>;
  withdrawalHolds?: Listing<Withdrawal>;
  eidiyaHolds?: Listing<EidiyaHold>;
  bills?: Listing<StoredBill>;
  dueBills?: Listing<StoredBill>;
  sulfas?: Listing<StoredSulfa>;
  /** Cheapest first. */
  giftCatalog: Gift[] | null;
  payment: Payment | null;
}
export type WalletStore = StoreApi<WalletState>;

export function createWalletStore(): WalletStore {
  return createStore<WalletState>(() => ({ wallet: null, giftCatalog: null, payment: null }));
}
