// From one wallet to another: a transfer, a gift, the share of a bill, a debt, or a return.
import { checkDebtPayment, isLinkedTo } from '../../debts/page';
import { paths } from '../../paths';
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import { checkDue, withShare } from '../bill';
import type { LedgerEntry } from '../ledger';
import type { ActorFunds, MovementOf, Plan, Posting } from '../movement';
import { planDailySpending } from './spending';

interface Sending {
  kind: 'transfer' | 'gift' | 'return';
  actorId: string;
  payeeId: string;
  amountIqd: number;
  note?: string;
  isNameOnly?: true;
}

export function betweenWallets(
  kind: Sending['kind'] | 'eidiya',
  payerId: string,
  payeeId: string,
  amountIqd: number,
  note = '',
): [debit: Posting, credit: Posting] {
  return [
    {
      ledgerAccount: { kind: 'wallet', ownerId: payerId },
      type: `${kind}Out`,
      amountIqd: -amountIqd,
      counterpartyId: payeeId,
      note,
    },
    {
      ledgerAccount: { kind: 'wallet', ownerId: payeeId },
      type: `${kind}In`,
      amountIqd,
      counterpartyId: payerId,
      note,
    },
  ];
}

export function planSending(
  { kind, actorId, payeeId, amountIqd, note, isNameOnly }: Sending,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  if (actorId === payeeId) return refuse('yourself');
  const spending = planDailySpending(amountIqd, funds, now);
  if (!spending.ok) return spending;
  const [debit, credit] = betweenWallets(kind, actorId, payeeId, amountIqd, note);
  return succeed({
    ...spending.value,
    postings: [debit, { ...credit, ...(isNameOnly && { isNameOnly }) }],
  });
}

/** What goes back is about the same debt, and shows no more of the other party than the entry did. */
export function undoing(entry: LedgerEntry, plan: Plan): Plan {
  const { debtPagePath, isNameOnly } = entry;
  const postings = plan.postings.map((posting, position) => ({
    ...posting,
    ...(debtPagePath && { debtPagePath }),
    ...(isNameOnly && position === 0 && { isNameOnly }),
  }));
  return { ...plan, postings, returnedEntry: entry };
}

export function planReturn(
  movement: MovementOf<'return'>,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const entry = funds.namedEntry;
  if (entry?.type !== 'transferIn' || entry.counterpartyId !== movement.payeeId) {
    return refuse('not-allowed');
  }
  if (entry.isReturned) return refuse('already-returned');
  const plan = planSending({ ...movement, amountIqd: entry.amountIqd }, funds, now);
  return plan.ok ? succeed(undoing(entry, plan.value)) : plan;
}

export function planDebtPayment(
  { actorId, pageId, payeeId, amountIqd }: MovementOf<'debtPayment'>,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const page = funds.namedPage;
  if (!page || !isLinkedTo(page, actorId)) return refuse('page-unavailable');
  const owed = checkDebtPayment(page, amountIqd);
  if (!owed.ok) return owed;
  const plan = planSending({ kind: 'transfer', actorId, payeeId, amountIqd }, funds, now);
  if (!plan.ok) return plan;
  const debtPagePath = paths.debtPage(payeeId, pageId);
  const postings = plan.value.postings.map((posting) => ({ ...posting, debtPagePath }));
  return succeed({ ...plan.value, postings });
}

export function planBillPayment(
  { actorId, billId, payeeId, amountIqd }: MovementOf<'billPayment'>,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const bill = funds.namedBill;
  if (!bill) return refuse('bill-closed');
  const share = checkDue(bill, actorId);
  if (!share.ok) return share;
  // The PIN was given for the person and the amount on the screen.
  if (bill.organiserId !== payeeId || share.value.amountIqd !== amountIqd) {
    return refuse('invalid-request');
  }

  const plan = planSending(
    { kind: 'transfer', actorId, payeeId, amountIqd, note: bill.note },
    funds,
    now,
  );
  if (!plan.ok) return plan;
  return succeed({
    ...plan.value,
    postings: plan.value.postings.map((posting) => ({ ...posting, billId })),
    changedBill: withShare(bill, actorId, 'paid'),
  });
}
