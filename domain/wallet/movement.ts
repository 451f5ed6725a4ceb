// The kinds of money movement, and what the planner makes of one.
import type { LedgerEntry, Purse } from './ledger';
import type { Wallet } from './wallet';

/** `actorId` makes the movement: its key is theirs, and the plan reads their wallet and float. */
export type Movement = { actorId: string; amountIqd: number } & (
  | { kind: 'transfer'; payeeId: string; note: string }
  | { kind: 'topUp'; memberId: string }
  | { kind: 'floatFunding' }
);

export type MovementOf<Kind extends Movement['kind']> = Extract<Movement, { kind: Kind }>;

export interface ActorFunds {
  wallet: Wallet;
  floatIqd: number;
}

export interface Posting extends Pick<
  LedgerEntry,
  'type' | 'amountIqd' | 'counterpartyId' | 'note'
> {
  purse: Purse;
}

export interface Plan {
  /** The actor's own posting comes first and becomes the receipt. */
  postings: [Posting, ...Posting[]];
  /** The actor's new total for today, when the movement counts towards the daily limit. */
  dailySentIqd?: number;
}
