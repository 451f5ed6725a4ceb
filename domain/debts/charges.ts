// A page's latest charges, from which the age of its debt and its unpaid months are worked out.
// Payments go to the oldest charge, so a debt is always made of the newest ones.
import { z } from 'zod';
import { baghdadDate, baghdadMonth, storedInstant } from '../time';
import type { DebtLine } from './line';

const MAX_CHARGES = 60;
// In case the payment that covered them is struck out or returned.
const PAID_CHARGES_KEPT = 2;

/** A month's bill, or what was taken on one day. */
export const chargeSchema = z.object({
  at: storedInstant,
  amountIqd: z.int(),
  month: z.string().optional(),
});
type Charge = z.infer<typeof chargeSchema>;

export interface Debt {
  owedIqd: number;
  /** Oldest first. */
  charges: Charge[];
}

export function withUnpaid({ owedIqd, charges }: Debt): (Charge & { unpaidIqd: number })[] {
  let laterIqd = charges.reduce((total, { amountIqd }) => total + amountIqd, 0);
  return charges.map((charge) => {
    laterIqd -= charge.amountIqd;
    return { ...charge, unpaidIqd: Math.max(0, Math.min(charge.amountIqd, owedIqd - laterIqd)) };
  });
}

function worthKeeping(debt: Debt, { createdAt }: DebtLine): Charge[] {
  const firstUnpaid = withUnpaid(debt).findIndex(({ unpaidIqd }) => unpaidIqd > 0);
  const from = (firstUnpaid < 0 ? debt.charges.length : firstUnpaid) - PAID_CHARGES_KEPT;
  const isShown = ({ month = '' }: Charge): boolean => month >= baghdadMonth(createdAt, -1);
  const kept = debt.charges.filter((charge, position) => position >= from || isShown(charge));

  const [oldest, next] = kept.length < MAX_CHARGES ? [] : kept.filter((one) => !isShown(one));
  if (!oldest || !next) return kept;
  const joined = { at: oldest.at, amountIqd: oldest.amountIqd + next.amountIqd };
  return kept.filter((one) => one !== next).map((one) => (one === oldest ? joined : one));
}

export function chargesAfter(debt: Debt, line: DebtLine): Charge[] {
  const { kind, writtenAt, month } = line.kind === 'correction' && line.about ? line.about : line;
  if (kind !== 'took' && kind !== 'bill') return debt.charges;

  const holdsIt = (charge: Charge): boolean =>
    charge.month === month &&
    baghdadDate(charge.at) === baghdadDate(writtenAt) &&
    charge.amountIqd + line.amountIqd >= 0;
  const isCorrection = line.kind === 'correction';
  const charges = isCorrection ? debt.charges : worthKeeping(debt, line);
  const changed = (isCorrection ? charges : charges.slice(-1)).find(holdsIt);
  if (!changed && !isCorrection)
    return [...charges, { at: writtenAt, amountIqd: line.amountIqd, ...(month && { month }) }];
  return charges.map((charge) =>
    charge === changed ? { ...charge, amountIqd: charge.amountIqd + line.amountIqd } : charge,
  );
}
