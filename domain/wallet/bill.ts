// Money that one member asks of others. A request is a bill with one share.
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { typeOfChat } from '../chats/conversation';
import { idSchema } from '../ids';
import { refuse, succeed, type Result } from '../result';
import { storedInstant } from '../time';
import { MAX_AMOUNT_IQD, MIN_AMOUNT_IQD } from './limits';

export const MAX_BILL_SHARES = 200;

const shareSchema = z.object({
  userId: z.string(),
  amountIqd: z.int(),
  /** `own` is the organiser's part, which nobody has to send. */
  state: z.enum(['due', 'paid', 'cash', 'own', 'declined', 'returned']),
  /** What undoing a `cash` mark goes back to, if not to `due`. */
  stateBeforeCash: z.enum(['declined', 'returned']).optional(),
});
export type Share = z.infer<typeof shareSchema>;
export type ShareState = Share['state'];

export const billSchema = z.object({
  /** Also the id of its card. */
  id: z.string(),
  chatId: z.string(),
  organiserId: z.string(),
  note: z.string(),
  shares: z.array(shareSchema),
  isClosed: z.boolean(),
  /** Set on what a sulfa pays to one of its members, who is the organiser. */
  sulfaId: z.string().optional(),
  /** Without it, that is a repayment after the sulfa stopped. */
  round: z.int().optional(),
});
export type Bill = z.infer<typeof billSchema>;

export const storedBillSchema = billSchema.extend({ createdAt: storedInstant });
export type StoredBill = z.infer<typeof storedBillSchema>;

export const SPLITS = ['each', 'total'] as const;
export type Split = (typeof SPLITS)[number];

export const billTermsSchema = z.strictObject({
  userIds: z.array(idSchema).max(MAX_BILL_SHARES, 'bill-too-many'),
  split: z.enum(SPLITS),
  amountIqd: z.number(),
});

export const billChangeSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('decline') }),
  z.strictObject({ kind: z.literal('close') }),
  z.strictObject({ kind: z.literal('cash'), userId: idSchema, isPaid: z.boolean() }),
]);
export type BillChange = z.infer<typeof billChangeSchema>;

/** The dinars that a total leaves over go one each to the first people, the organiser before all. */
export function divide(
  { userIds, split, amountIqd }: z.infer<typeof billTermsSchema>,
  organiserId: string,
): Result<Share[]> {
  const payerIds = [...new Set(userIds)].filter((userId) => userId !== organiserId);
  if (payerIds.length === 0) return refuse('bill-needs-payer');
  if (!Number.isInteger(amountIqd)) return refuse('amount-fraction');

  const ids = userIds.includes(organiserId) ? [organiserId, ...payerIds] : payerIds;
  const totalIqd = split === 'total' ? amountIqd : amountIqd * ids.length;
  if (totalIqd < MIN_AMOUNT_IQD * ids.length) return refuse('share-too-small');
  if (totalIqd > MAX_AMOUNT_IQD * ids.length) return refuse('share-too-large');
  return succeed(
    ids.map((userId, position) => ({
      userId,
      amountIqd: Math.floor(totalIqd / ids.length) + (position < totalIqd % ids.length ? 1 : 0),
      state: userId === organiserId ? 'own' : 'due',
    })),
  );
}

export function kindOfBill({ chatId }: Pick<Bill, 'chatId'>): 'request' | 'collection' {
  return typeOfChat(chatId) === 'direct' ? 'request' : 'collection';
}

export function isCovered({ state }: Share): boolean {
  return state === 'paid' || state === 'cash' || state === 'own';
}

export function sumOfShares(shares: Share[]): number {
  return sumBy(shares, ({ amountIqd }) => amountIqd);
}

/** Without the organiser's own. */
export function askedShares({ shares }: Bill): Share[] {
  return shares.filter(({ state }) => state !== 'own');
}

/** Who can still pay. A collection is short of a share that went back; a request is over. */
export function dueIdsOf(bill: Bill): string[] {
  const isDue = ({ state }: Share): boolean =>
    state === 'due' || (state === 'returned' && kindOfBill(bill) === 'collection');
  return bill.isClosed ? [] : bill.shares.filter(isDue).map(({ userId }) => userId);
}

/** As it is written, with the field by which a member finds all that waits for them. */
export function withDueIds<Fields extends Bill>(bill: Fields): Fields & { dueIds: string[] } {
  return { ...bill, dueIds: dueIdsOf(bill) };
}

export function isOpen(bill: Bill): boolean {
  return dueIdsOf(bill).length > 0;
}

export function shareOf({ shares }: Bill, userId: string): Share | undefined {
  return shares.find((share) => share.userId === userId);
}

/** The share that someone can still pay or decline. */
export function checkDue(bill: Bill, userId: string): Result<Share> {
  const share = shareOf(bill, userId);
  if (!share) return refuse('not-allowed');
  if (isCovered(share)) return refuse('bill-paid');
  return dueIdsOf(bill).includes(userId) ? succeed(share) : refuse('bill-closed');
}

export function withShare(bill: Bill, userId: string, state: ShareState): Bill {
  const shares = bill.shares.map((share): Share => {
    if (share.userId !== userId) return share;
    const { amountIqd, state: before } = share;
    const isRemembered = state === 'cash' && (before === 'declined' || before === 'returned');
    return { userId, amountIqd, state, ...(isRemembered && { stateBeforeCash: before }) };
  });
  return { ...bill, shares };
}

function decline(bill: Bill, userId: string): Result<Bill> {
  if (shareOf(bill, userId)?.state === 'declined') return succeed(bill);
  const due = checkDue(bill, userId);
  return due.ok ? succeed(withShare(bill, userId, 'declined')) : due;
}

function markCash(bill: Bill, userId: string, isPaid: boolean): Result<Bill> {
  const { state, stateBeforeCash = 'due' } = shareOf(bill, userId) ?? {};
  if (!state) return refuse('not-allowed');
  if (state === 'paid' || state === 'own') return refuse('bill-paid');
  if (isPaid === (state === 'cash')) return succeed(bill);
  if (bill.isClosed) return refuse('bill-closed');
  return succeed(withShare(bill, userId, isPaid ? 'cash' : stateBeforeCash));
}

/** None of these moves money, and each can be repeated. */
export function applyChange(bill: Bill, actorId: string, change: BillChange): Result<Bill> {
  // Everyone agreed to a sulfa, so a round ends only with it.
  if (change.kind === 'decline' ? bill.sulfaId : change.kind === 'close' && bill.round)
    return refuse('not-allowed');
  if (change.kind === 'decline') return decline(bill, actorId);
  if (actorId !== bill.organiserId) return refuse('not-allowed');
  if (change.kind === 'close') return succeed({ ...bill, isClosed: true });
  return markCash(bill, change.userId, change.isPaid);
}
