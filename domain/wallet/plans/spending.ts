// Whether a wallet can cover an amount.
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import { hasLapsed, type Hold } from '../hold';
import { checkAmount } from '../limits';
import type { ActorFunds } from '../movement';
import { afterReleasing, spendableIqd } from '../wallet';

/** An expired hold's money is free at once, so spending releases it without waiting for the sweep. */
export function planSpending(
  amountIqd: number,
  { wallet, openHolds }: ActorFunds,
  now: Instant,
): Result<{ endsHolds: Hold[] }> {
  const amount = checkAmount(amountIqd);
  if (!amount.ok) return amount;
  const lapsed = openHolds.filter((hold) => hasLapsed(hold, now));
  if (spendableIqd(afterReleasing(wallet, lapsed)) < amountIqd)
    return refuse('insufficient-balance');
  return succeed({ endsHolds: lapsed.map((hold) => ({ ...hold, state: 'expired' })) });
}
