// Ledger entries: a balance is always the sum of its own.
import { z } from 'zod';
import { openEnum } from '../builds';
import { paths } from '../paths';
import { storedInstant } from '../time';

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

/** The payer asked for a transfer back, and the payee may have said no. */
export const returnRequestSchema = z.enum(['asked', 'declined']);

export const ledgerEntrySchema = z.object({
  /** Shared by all the entries of one movement, and the id of each. */
  refId: z.string(),
  walletUserId: z.string(),
  type: openEnum(entryTypeSchema, 'other'),
  /** Negative for money out. */
  amountIqd: z.int(),
  /** The other member or the agent. Null when it is the operator. */
  counterpartyId: z.string().nullable(),
  note: z.string(),
  /** The request or collection that a transfer paid. */
  billId: z.string().optional(),
  isReturned: z.literal(true).optional(),
  returnRequest: returnRequestSchema.optional(),
  idempotencyKey: z.string(),
  createdAt: storedInstant,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export function isReturnable({ type, isReturned }: LedgerEntry): boolean {
  return type === 'transferIn' && !isReturned;
}

/** From a wallet, to another member or an agent. A negative top-up is from a float. */
export function isPaidToMember({ type, amountIqd, counterpartyId }: LedgerEntry): boolean {
  return amountIqd < 0 && type !== 'topup' && counterpartyId !== null;
}

/** The part of a reference that people read out to each other. */
export function shortReference(refId: string): string {
  return refId.slice(0, 13).toUpperCase();
}
