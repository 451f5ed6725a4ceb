// The only movements with one side: money enters or leaves against cash at the operator's office.
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import { hasLapsed } from '../hold';
import type { EntryType, LedgerAccount } from '../ledger';
import type { ActorFunds, MovementOf, Plan } from '../movement';
import { afterReleasing, spendableIqd } from '../wallet';

function issue(ledgerAccount: LedgerAccount, type: EntryType, amountIqd: number): Plan {
  return {
    issuedIqd: amountIqd,
    postings: [{ ledgerAccount, type, amountIqd, counterpartyId: null, note: '' }],
  };
}

export function planFloatChange(
  { kind, actorId, amountIqd }: MovementOf<'floatFunding' | 'floatRedemption'>,
  { floatIqd }: ActorFunds,
): Result<Plan> {
  if (!Number.isSafeInteger(amountIqd)) return refuse('amount-fraction');
  if (amountIqd <= 0) return refuse('amount-negative');
  const changeIqd = kind === 'floatFunding' ? amountIqd : -amountIqd;
  if (floatIqd + changeIqd < 0) return refuse('insufficient-float');
  return succeed(issue({ kind: 'float', ownerId: actorId }, kind, changeIqd));
}

/** Empties a wallet, with whatever was held in it. */
export function planBalancePayout(
  { kind, actorId }: MovementOf<'balancePayout'>,
  { wallet, openHolds }: ActorFunds,
  now: Instant,
): Result<Plan> {
  const owedIqd = spendableIqd(afterReleasing(wallet, openHolds));
  if (owedIqd <= 0) return refuse('insufficient-balance');
  return succeed({
    ...issue({ kind: 'wallet', ownerId: actorId }, kind, -owedIqd),
    changedHolds: openHolds.map((hold) => ({
      ...hold,
      state: hasLapsed(hold, now) ? 'expired' : 'cancelled',
    })),
  });
}
