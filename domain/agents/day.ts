// One Baghdad day of an agent's float.
import { sum } from 'es-toolkit/math';
import { DAY_MS, type Instant } from '../time';
import type { LedgerEntry } from '../wallet/ledger';
import { totalsOf, type Totals } from '../wallet/statement';

export interface FloatDay extends Totals {
  entries: LedgerEntry[];
}

/** Works back from the float as it is now, so `ledger` must hold every entry since `startsAt`. */
export function floatDay(floatIqd: number, ledger: LedgerEntry[], startsAt: Instant): FloatDay {
  const since = ledger.filter(({ createdAt }) => createdAt >= startsAt);
  const entries = since.filter(({ createdAt }) => createdAt < startsAt + DAY_MS);
  const openingIqd = floatIqd - sum(since.map(({ amountIqd }) => amountIqd));
  return { entries, ...totalsOf(openingIqd, entries) };
}
