// Setting money aside for a withdrawal, and letting it go again.
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import {
  countPending,
  hasLapsed,
  MAX_PENDING_WITHDRAWALS,
  newHold,
  stateOf,
  type Hold,
  type Withdrawal,
} from '../hold';
import type { ActorFunds, MovementOf, Plan } from '../movement';
import { planSpending } from './spending';

export function checkPending(hold: Hold | null, now: Instant): Result<Withdrawal> {
  // A whole chat knows an Eidiya's id, which must not buy cash from an agent.
  if (hold?.kind !== 'withdrawal') return refuse('withdrawal-code-wrong');
  const state = stateOf(hold, now);
  return state === 'pending' ? succeed(hold) : refuse(`withdrawal-${state}`);
}

export function planWithdrawal(
  { kind, actorId, amountIqd }: MovementOf<'withdrawal'>,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const spending = planSpending(amountIqd, funds, now);
  if (!spending.ok) return spending;
  // Each pending code is one more that a guess could hit.
  const pendingCount = countPending(funds.openHolds, kind, now);
  if (pendingCount >= MAX_PENDING_WITHDRAWALS) return refuse('too-many-withdrawals');
  return succeed({
    ...spending.value,
    postings: [],
    opensHold: { ...newHold(actorId, amountIqd, now), kind, agentId: null },
  });
}

export function planHoldCancellation({ namedHold }: ActorFunds, now: Instant): Result<Plan> {
  const hold = checkPending(namedHold, now);
  if (!hold.ok) return hold;
  return succeed({ postings: [], changedHolds: [{ ...hold.value, state: 'cancelled' }] });
}

export function planHoldExpiry({ namedHold }: ActorFunds, now: Instant): Result<Plan> {
  if (!namedHold || !hasLapsed(namedHold, now)) return refuse('not-allowed');
  return succeed({ postings: [], changedHolds: [{ ...namedHold, state: 'expired' }] });
}
