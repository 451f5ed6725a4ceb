// Ledger entries: a balance is always the sum of its own.
import { z } from 'zod';
import { openEnum } from '../builds';
import { paths } from '../paths';
import { MINUTE_MS, storedInstant, type Instant } from '../time';

/** Something that holds dinars: a member's wallet or an agent's float. */
export interface LedgerAccount {
  kind: 'wallet' | 'float';
  ownerId: string;
}

export function ledgerAccountPath({ kind, ownerId }: LedgerAccount): string {
  return paths[kind](ownerId);
}

export const BALANCE_FIELD = { wallet: 'balanceIqd', float: 'floatIqd' } as const;

export const floatSchema = z.object({ floatIqd: z.int() });

export const entryTypeSchema = z.enum([
  'topup',
  'withdrawal',
  'transferIn',
  'transferOut',
  'giftIn',
  'giftOut',
  'returnIn',
  'returnOut',
  'eidiyaIn',
  'eidiyaOut',
  'floatFunding',
  'floatRedemption',
  'balancePayout',
  'reversalIn',
  'reversalOut',
  // Never stored. It stands for a type from a newer build.
  'other',
]);
export type EntryType = z.infer<typeof entryTypeSchema>;

export const ENTRY_FILTERS = ['transfers', 'gifts', 'topUps', 'withdrawals'] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

export const TYPES_OF_FILTER: Record<EntryFilter, EntryType[]> = {
  transfers: ['transferIn', 'transferOut', 'returnIn', 'returnOut'],
  gifts: ['giftIn', 'giftOut', 'eidiyaIn', 'eidiyaOut'],
  topUps: ['topup'],
  withdrawals: ['withdrawal', 'balancePayout'],
};

/** The payer asked for a transfer back, or the agent for a top-up. The payee may have said no. */
export const returnRequestSchema = z.enum(['asked', 'declined']);

export const ledgerEntrySchema = z.object({
  /** Shared by all the entries of one movement, and the id of each. */
  refId: z.string(),
  walletUserId: z.string(),
  type: openEnum(entryTypeSchema, 'other'),
  /** Negative for money out. */
  amountIqd: z.int(),
  /** The running balance. Release 1's entries have this and `sequence` only after `migrate`. */
  balanceAfterIqd: z.int().optional(),
  /** Rises by one with each entry of the ledger account. Times can tie, so this is their order. */
  sequence: z.int().optional(),
  /** The other member or the agent. Null when it is the operator. */
  counterpartyId: z.string().nullable(),
  note: z.string(),
  /** The request or collection that a transfer paid. */
  billId: z.string().optional(),
  /** The debt that a transfer paid, also on whatever takes that transfer back. */
  debtPagePath: z.string().optional(),
  /** The other party is a stranger who paid by scanning, so nothing may lead to their profile. */
  isNameOnly: z.literal(true).optional(),
  /** It has gone back, by a return or a reversal. */
  isReturned: z.literal(true).optional(),
  /** How much of it a reversal took back. */
  reversedIqd: z.int().optional(),
  /** What a reversal undoes. */
  reversesRefId: z.string().optional(),
  returnRequest: returnRequestSchema.optional(),
  idempotencyKey: z.string(),
  createdAt: storedInstant,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** A top-up can go back only once its agent has asked. */
export function isReturnable({ type, amountIqd, isReturned, returnRequest }: LedgerEntry): boolean {
  const isAskedTopUp = type === 'topup' && amountIqd > 0 && returnRequest !== undefined;
  return (type === 'transferIn' || isAskedTopUp) && !isReturned;
}

/** The agent's own side of a top-up. */
export function isTopUpFromFloat({ type, amountIqd }: LedgerEntry): boolean {
  return type === 'topup' && amountIqd < 0;
}

/** Until then, an agent can ask to reverse a top-up. */
export function reversalDeadline({ createdAt }: LedgerEntry): Instant {
  return createdAt + 30 * MINUTE_MS;
}

/** From a wallet, to another member or an agent. A negative top-up is from a float. */
export function isPaidToMember({ type, amountIqd, counterpartyId }: LedgerEntry): boolean {
  return amountIqd < 0 && type !== 'topup' && type !== 'reversalOut' && counterpartyId !== null;
}

/** The part of a reference that people read out to each other. */
export function shortReference(refId: string): string {
  return refId.slice(0, 13).toUpperCase();
}
