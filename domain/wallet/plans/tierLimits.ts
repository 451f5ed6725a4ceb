// What a finished plan means for a member's tier.
import { sumBy } from 'es-toolkit/math';
import { DONE, refuse, type Result } from '../../result';
import type { Instant } from '../../time';
import { stateOf } from '../hold';
import type { ActorFunds, Funds, Plan, Posting } from '../movement';
import { cashToday, countsForToday, type DailyCash } from '../wallet';

/** Pending withdrawals count already, so an agent is never refused one that was granted. */
export function cashOutUsedIqd(
  { wallet, openHolds }: Pick<ActorFunds, 'wallet' | 'openHolds'>,
  now: Instant,
): number {
  const pending = openHolds.filter(
    (hold) => hold.kind === 'withdrawal' && stateOf(hold, now) === 'pending',
  );
  return cashToday(wallet, now).outIqd + sumBy(pending, ({ amountIqd }) => amountIqd);
}

export function checkCashOutLimit({ opensHold }: Plan, funds: ActorFunds, now: Instant): Result {
  if (opensHold?.kind !== 'withdrawal' || !funds.limits) return DONE;
  const leftIqd = Math.max(0, funds.limits.dailyCashOutIqd - cashOutUsedIqd(funds, now));
  return opensHold.amountIqd > leftIqd ? refuse('cash-out-limit', { amountIqd: leftIqd }) : DONE;
}

export function checkCreditLimits(
  { ledgerAccount, type, amountIqd }: Posting,
  { wallet, limits }: Funds,
  now: Instant,
): Result {
  if (ledgerAccount.kind !== 'wallet' || !limits) return DONE;
  const isOver =
    wallet.balanceIqd + amountIqd > limits.balanceIqd ||
    (type === 'topup' && cashToday(wallet, now).inIqd + amountIqd > limits.dailyCashInIqd);
  return isOver ? refuse('wallet-limit') : DONE;
}

/** Null if the posting changes neither total. A reversal frees what today's cash had used. */
export function dailyCashAfter(
  { ledgerAccount, type, amountIqd }: Posting,
  { returnedEntry }: Plan,
  { wallet }: Funds,
  now: Instant,
): DailyCash | null {
  if (ledgerAccount.kind !== 'wallet') return null;
  const cash = cashToday(wallet, now);
  const countsAs =
    returnedEntry && countsForToday(returnedEntry.createdAt, now) ? returnedEntry.type : type;
  if (countsAs === 'topup') return { ...cash, inIqd: Math.max(0, cash.inIqd + amountIqd) };
  if (countsAs === 'withdrawal') return { ...cash, outIqd: Math.max(0, cash.outIqd - amountIqd) };
  return null;
}
