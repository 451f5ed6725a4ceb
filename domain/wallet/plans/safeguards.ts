// A freeze, and the cap on a new PIN. They read the finished plan, so no kind of movement escapes.
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import type { Plan } from '../movement';
import { activeCap, type Wallet } from '../wallet';

function leavingIqd({ postings: [own], opensHold, issuedIqd }: Plan): number {
  const isOperators = issuedIqd !== undefined;
  return isOperators ? 0 : (opensHold?.amountIqd ?? -(own?.amountIqd ?? 0));
}

export function applySafeguards(plan: Plan, wallet: Wallet, now: Instant): Result<Plan> {
  const amountIqd = leavingIqd(plan);
  if (amountIqd <= 0) return succeed(plan);
  if (wallet.freeze) return refuse('wallet-frozen');
  const cap = activeCap(wallet, now);
  if (!cap) return succeed(plan);
  return amountIqd > cap.leftIqd
    ? refuse('new-pin-limit', { amountIqd: cap.leftIqd })
    : succeed({ ...plan, capLeftIqd: cap.leftIqd - amountIqd });
}
