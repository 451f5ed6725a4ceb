// The kinds of money movement, and what the planner makes of one.
import type { Bill } from './bill';
import type { GiftTarget } from './gift';
import type { EidiyaHold, Hold, PlannedHold, Withdrawal } from './hold';
import type { LedgerEntry, LedgerAccount } from './ledger';
import type { Wallet } from './wallet';

/** `actorId` makes the movement: its key is theirs, and the plan reads their wallet and float. */
export type Movement = { actorId: string } & (
  | { kind: 'transfer'; amountIqd: number; payeeId: string; note: string }
  | { kind: 'gift'; amountIqd: number; payeeId: string; giftId: string; target: GiftTarget }
  | { kind: 'return'; refId: string; payeeId: string }
  | { kind: 'billPayment'; billId: string; amountIqd: number; payeeId: string }
  | { kind: 'eidiya'; chatId: string; shareIqd: number; shareCount: number }
  | { kind: 'eidiyaOpening'; memberId: string; holdId: string }
  | { kind: 'eidiyaRecall'; holdId: string }
  | { kind: 'withdrawal'; amountIqd: number }
  | { kind: 'holdCancellation'; holdId: string }
  | { kind: 'holdExpiry'; holdId: string }
  | { kind: 'topUp'; amountIqd: number; memberId: string }
  | { kind: 'cashOut'; amountIqd: number; memberId: string; holdId: string }
  | { kind: 'floatFunding'; amountIqd: number }
  | { kind: 'floatRedemption'; amountIqd: number }
  | { kind: 'balancePayout' }
);

export type MovementKind = Movement['kind'];
export type MovementOf<Kind extends MovementKind> = Extract<Movement, { kind: Kind }>;

interface HoldReceipts {
  withdrawal: Withdrawal;
  holdCancellation: Withdrawal;
  holdExpiry: Hold;
  eidiya: EidiyaHold;
  eidiyaRecall: EidiyaHold;
}

export type ReceiptOf<Made extends Movement> = Made['kind'] extends keyof HoldReceipts
  ? HoldReceipts[Made['kind']]
  : LedgerEntry;

export interface ActorFunds {
  wallet: Wallet;
  floatIqd: number;
  /** The actor's holds that nothing has ended yet. */
  openHolds: Hold[];
  /** What the movement names, in whatever state it is. */
  namedHold: Hold | null;
  namedBill?: Bill | null;
  namedEntry?: LedgerEntry | null;
}

export interface Posting extends Pick<
  LedgerEntry,
  'type' | 'amountIqd' | 'counterpartyId' | 'note' | 'billId'
> {
  ledgerAccount: LedgerAccount;
}

export interface Plan {
  /** The actor's own posting comes first and becomes the receipt. */
  postings: Posting[];
  /** The postings' reference, if it is not to be a new one. */
  refId?: string;
  opensHold?: PlannedHold;
  /** Each as the movement leaves it: ended, or with less in it. */
  changedHolds?: Hold[];
  changedBill?: Bill;
  /** The actor's entry of the transfer that goes back. */
  returnedEntry?: LedgerEntry;
  /** The actor's new total for today, when the movement counts towards the daily limit. */
  dailySentIqd?: number;
  /** What the movement leaves of the actor's cap, if they have one. */
  capLeftIqd?: number;
  /** Money that the operator puts into circulation, or takes out if negative. */
  issuedIqd?: number;
}
