// Whether a wallet can cover an amount.
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import { hasLapsed, type Hold } from '../hold';
import { checkAmount, DAILY_LIMIT_IQD } from '../limits';
import type { ActorFunds } from '../movement';
import { afterReleasing, sentTodayIqd, spendableIqd } from '../wallet';

/** An expired hold's money is free at once, so spending releases it without waiting for the sweep. */
export function planDebit(
  amountIqd: number,
  { wallet, openHolds }: ActorFunds,
  now: Instant,
): Result<{ changedHolds: Hold[] }> {
  const lapsed = openHolds.filter((hold) => hasLapsed(hold, now));
  if (spendableIqd(afterReleasing(wallet, lapsed)) < amountIqd)
    return refuse('insufficient-balance');
  return succeed({ changedHolds: lapsed.map((hold) => ({ ...hold, state: 'expired' })) });
}

export function planSpending(
  amountIqd: number,
  funds: ActorFunds,
  now: Instant,
): Result<{ changedHolds: Hold[] }> {
  const amount = checkAmount(amountIqd);
  return amount.ok ? planDebit(amountIqd, funds, now) : amount;
}

/** Whatever is sent to another member shares the daily limit. */
export function planDailySpending(
  amountIqd: number,
  funds: ActorFunds,
  now: Instant,
): Result<{ changedHolds: Hold[]; dailySentIqd: number }> {
  const spending = planSpending(amountIqd, funds, now);
  if (!spending.ok) return spending;
  const alreadySentIqd = sentTodayIqd(funds.wallet, now);
  if (alreadySentIqd + amountIqd > DAILY_LIMIT_IQD) {
    return refuse('daily-limit', { amountIqd: DAILY_LIMIT_IQD - alreadySentIqd });
  }
  return succeed({ ...spending.value, dailySentIqd: alreadySentIqd + amountIqd });
}
