// Setting money aside for a withdrawal, and letting it go again.
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import { hasLapsed, HOLD_LIFETIME_MS, MAX_PENDING_WITHDRAWALS, stateOf, type Hold } from '../hold';
import type { ActorFunds, MovementOf, Plan } from '../movement';
import { planSpending } from './spending';

export function checkPending(hold: Hold | null, now: Instant): Result<Hold> {
  if (!hold) return refuse('withdrawal-code-wrong');
  const state = stateOf(hold, now);
  return state === 'pending' ? succeed(hold) : refuse(`withdrawal-${state}`);
}

export function planWithdrawal(
  { actorId, amountIqd }: MovementOf<'withdrawal'>,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const spending = planSpending(amountIqd, funds, now);
  if (!spending.ok) return spending;
  // Each pending code is one more that a guess could hit.
  const pendingCount = funds.openHolds.length - spending.value.endsHolds.length;
  if (pendingCount >= MAX_PENDING_WITHDRAWALS) return refuse('too-many-withdrawals');
  return succeed({
    ...spending.value,
    postings: [],
    opensHold: {
      userId: actorId,
      amountIqd,
      state: 'pending',
      agentId: null,
      createdAt: now,
      expiresAt: now + HOLD_LIFETIME_MS,
    },
  });
}

export function planHoldCancellation({ namedHold }: ActorFunds, now: Instant): Result<Plan> {
  const hold = checkPending(namedHold, now);
  if (!hold.ok) return hold;
  return succeed({ postings: [], endsHolds: [{ ...hold.value, state: 'cancelled' }] });
}

export function planHoldExpiry({ namedHold }: ActorFunds, now: Instant): Result<Plan> {
  if (!namedHold || !hasLapsed(namedHold, now)) return refuse('not-allowed');
  return succeed({ postings: [], endsHolds: [{ ...namedHold, state: 'expired' }] });
}
