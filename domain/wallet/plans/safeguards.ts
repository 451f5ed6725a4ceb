// The pause, freezes, tiers and the cap on a new PIN. They read the finished plan, so no kind of
// movement escapes.
import { DONE, refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import {
  isOperators,
  type ActorFunds,
  type Funds,
  type Movement,
  type Plan,
  type Posting,
} from '../movement';
import { activeCap, type Wallet } from '../wallet';
import { checkCashOutLimit, checkCreditLimits, dailyCashAfter } from './tierLimits';

function checkLeaving({ freeze, isFrozenByOperator }: Wallet): Result {
  if (isFrozenByOperator) return refuse('frozen-by-operator');
  return freeze ? refuse('wallet-frozen') : DONE;
}

function checkPosting(posting: Posting, funds: Funds, now: Instant): Result {
  if (posting.amountIqd < 0) return checkLeaving(funds.wallet);
  // Money that comes back is never refused.
  if (posting.type === 'returnIn' || posting.type === 'reversalIn') return DONE;
  if (funds.wallet.isFrozenByOperator) return refuse('frozen-by-operator');
  return checkCreditLimits(posting, funds, now);
}

/**
 * One refusal stands for all of the other party's, since a limit would give away their balance or
 * their age. When it is a limit, `userId` has the writer tell them instead.
 */
function checkCounterparty(posting: Posting, funds: Funds, now: Instant): Result {
  const verdict = checkPosting(posting, funds, now);
  if (verdict.ok) return DONE;
  const isLimit = verdict.reason === 'wallet-limit';
  return refuse('member-unavailable', isLimit ? { userId: posting.ledgerAccount.ownerId } : {});
}

function checkMembers(plan: Plan, funds: ActorFunds, now: Instant): Result {
  const [own, other] = plan.postings;
  // Letting a hold go moves nothing.
  if (!own && !plan.opensHold) return DONE;
  if (funds.isPaused) return refuse('money-paused');
  const verdicts = [
    own ? checkPosting(own, funds, now) : checkLeaving(funds.wallet),
    checkCashOutLimit(plan, funds, now),
    other && funds.counterparty ? checkCounterparty(other, funds.counterparty, now) : DONE,
  ];
  return verdicts.find(({ ok }) => !ok) ?? DONE;
}

/** Remedies must work during a pause, and a freeze is there to keep the money for a reversal. */
function checkOperators({ kind }: Movement, { wallet }: ActorFunds): Result {
  return wallet.isFrozenByOperator && kind !== 'reversal' ? refuse('frozen-by-operator') : DONE;
}

function withNewPinCap(plan: Plan, wallet: Wallet, now: Instant): Result<Plan> {
  const leavingIqd = plan.opensHold?.amountIqd ?? -(plan.postings[0]?.amountIqd ?? 0);
  const cap = activeCap(wallet, now);
  if (!cap || leavingIqd <= 0) return succeed(plan);
  return leavingIqd > cap.leftIqd
    ? refuse('new-pin-limit', { amountIqd: cap.leftIqd })
    : succeed({ ...plan, capLeftIqd: cap.leftIqd - leavingIqd });
}

function withDailyCash(plan: Plan, funds: ActorFunds, now: Instant): Plan {
  for (const [index, posting] of plan.postings.entries()) {
    const ownersFunds = index === 0 ? funds : funds.counterparty;
    const cash = ownersFunds && dailyCashAfter(posting, plan, ownersFunds, now);
    if (cash) return { ...plan, dailyCash: { ...cash, userId: posting.ledgerAccount.ownerId } };
  }
  return plan;
}

export function applySafeguards(
  movement: Movement,
  plan: Plan,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const byOperator = isOperators(movement);
  const allowed = byOperator ? checkOperators(movement, funds) : checkMembers(plan, funds, now);
  if (!allowed.ok) return allowed;
  const counted = withDailyCash(plan, funds, now);
  return byOperator ? succeed(counted) : withNewPinCap(counted, funds.wallet, now);
}
