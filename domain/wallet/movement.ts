// The kinds of money movement, and what the planner makes of one.
import type { DebtPage } from '../debts/page';
import type { Bill } from './bill';
import type { GiftTarget } from './gift';
import type { EidiyaHold, Hold, PlannedHold, Withdrawal } from './hold';
import type { LedgerEntry, LedgerAccount } from './ledger';
import type { TierLimits } from './tiers';
import type { DailyCash, Wallet } from './wallet';

/** `actorId` makes the movement and owns its key. `payeeId` or `memberId` is the other party. */
export type Movement = { actorId: string } & (
  | { kind: 'transfer'; amountIqd: number; payeeId: string; note: string; isNameOnly?: true }
  | { kind: 'gift'; amountIqd: number; payeeId: string; giftId: string; target: GiftTarget }
  | { kind: 'return'; refId: string; payeeId: string }
  | { kind: 'billPayment'; billId: string; amountIqd: number; payeeId: string }
  | { kind: 'debtPayment'; pageId: string; amountIqd: number; payeeId: string }
  | { kind: 'eidiya'; chatId: string; shareIqd: number; shareCount: number }
  | { kind: 'eidiyaOpening'; memberId: string; holdId: string }
  | { kind: 'eidiyaRecall'; holdId: string }
  | { kind: 'withdrawal'; amountIqd: number }
  | { kind: 'holdCancellation'; holdId: string }
  | { kind: 'holdExpiry'; holdId: string }
  | { kind: 'topUp'; amountIqd: number; memberId: string }
  | { kind: 'cashOut'; amountIqd: number; memberId: string; holdId: string }
  | { kind: 'topUpReversal'; refId: string; payeeId: string }
  | { kind: 'floatFunding'; amountIqd: number }
  | { kind: 'floatRedemption'; amountIqd: number }
  | { kind: 'balancePayout' }
  | {
      kind: 'reversal';
      refId: string;
      amountIqd: number;
      /** Which of the actor's ledger accounts has the entry. */
      side: LedgerAccount['kind'];
      /** Null when the entry's other side was the operator. */
      payeeId: string | null;
    }
);

export type MovementKind = Movement['kind'];
export type MovementOf<Kind extends MovementKind> = Extract<Movement, { kind: Kind }>;

const OPERATOR_KINDS = ['floatFunding', 'floatRedemption', 'balancePayout', 'reversal'] as const;
export type OperatorKind = (typeof OPERATOR_KINDS)[number];

export function isOperators({ kind }: Movement): boolean {
  return OPERATOR_KINDS.some((operatorKind) => operatorKind === kind);
}

export function counterpartyIdOf(movement: Movement): string | null {
  if ('payeeId' in movement) return movement.payeeId;
  return 'memberId' in movement ? movement.memberId : null;
}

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

export interface Funds {
  wallet: Wallet;
  floatIqd: number;
  /** The owner's tier. A deleted member has none. */
  limits?: TierLimits;
}

export interface ActorFunds extends Funds {
  isPaused?: boolean;
  /** The app plans without it, since only the server may see it. */
  counterparty?: Funds;
  /** The actor's holds that nothing has ended yet. */
  openHolds: Hold[];
  /** What the movement names, in whatever state it is. */
  namedHold: Hold | null;
  namedBill?: Bill | null;
  namedPage?: DebtPage | null;
  namedEntry?: LedgerEntry | null;
}

export interface Posting extends Pick<
  LedgerEntry,
  | 'type'
  | 'amountIqd'
  | 'counterpartyId'
  | 'note'
  | 'billId'
  | 'debtPagePath'
  | 'isNameOnly'
  | 'reversesRefId'
> {
  ledgerAccount: LedgerAccount;
}

export interface Plan {
  /** The actor's own comes first and becomes the receipt. Any second is the other party's. */
  postings: Posting[];
  /** The postings' reference, if it is not to be a new one. */
  refId?: string;
  opensHold?: PlannedHold;
  /** Each as the movement leaves it: ended, or with less in it. */
  changedHolds?: Hold[];
  changedBill?: Bill;
  /** The actor's entry of the movement that goes back. */
  returnedEntry?: LedgerEntry;
  /** The actor's new total for today, when the movement counts towards the daily limit. */
  dailySentIqd?: number;
  /** A member's new totals for today, when the movement is cash at an agent or undoes some. */
  dailyCash?: DailyCash & { userId: string };
  /** What the movement leaves of the actor's cap, if they have one. */
  capLeftIqd?: number;
  /** Money that the operator puts into circulation, or takes out if negative. */
  issuedIqd?: number;
}
