// One Baghdad day of an agent's float.
import { sum } from 'es-toolkit/math';
import { DAY_MS, type Instant } from '../time';
import type { LedgerEntry } from '../wallet/ledger';

export interface FloatDay {
  entries: LedgerEntry[];
  openingIqd: number;
  inIqd: number;
  outIqd: number;
  closingIqd: number;
}

/** Works back from the float as it is now, so `ledger` must hold every entry since `startsAt`. */
export function floatDay(floatIqd: number, ledger: LedgerEntry[], startsAt: Instant): FloatDay {
  const endsAt = startsAt + DAY_MS;
  const later = ledger.filter(({ createdAt }) => createdAt >= endsAt);
  const entries = ledger.filter(({ createdAt }) => createdAt >= startsAt && createdAt < endsAt);
  const closingIqd = floatIqd - sum(later.map(({ amountIqd }) => amountIqd));
  const inIqd = sum(entries.map(({ amountIqd }) => Math.max(amountIqd, 0)));
  const outIqd = sum(entries.map(({ amountIqd }) => Math.max(-amountIqd, 0)));
  return { entries, openingIqd: closingIqd - inIqd + outIqd, inIqd, outIqd, closingIqd };
}
