// Cash across an agent's counter: the float moves one way and the member's wallet the other.
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import { checkAmount } from '../limits';
import type { ActorFunds, MovementOf, Plan } from '../movement';
import { checkPending } from './holds';

/** Both directions need a float of at least the amount, though paying cash out raises it. */
function planExchange(
  { actorId, memberId, amountIqd }: MovementOf<'topUp' | 'cashOut'>,
  { floatIqd }: ActorFunds,
  type: 'topup' | 'withdrawal',
): Result<Plan> {
  if (actorId === memberId) return refuse('yourself');
  const amount = checkAmount(amountIqd);
  if (!amount.ok) return amount;
  if (floatIqd < amountIqd) return refuse('insufficient-float');

  const toMemberIqd = type === 'topup' ? amountIqd : -amountIqd;
  return succeed({
    postings: [
      {
        ledgerAccount: { kind: 'float', ownerId: actorId },
        type,
        amountIqd: -toMemberIqd,
        counterpartyId: memberId,
        note: '',
      },
      {
        ledgerAccount: { kind: 'wallet', ownerId: memberId },
        type,
        amountIqd: toMemberIqd,
        counterpartyId: actorId,
        note: '',
      },
    ],
  });
}

export function planTopUp(movement: MovementOf<'topUp'>, funds: ActorFunds): Result<Plan> {
  return planExchange(movement, funds, 'topup');
}

export function planCashOut(
  movement: MovementOf<'cashOut'>,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const hold = checkPending(funds.namedHold, now);
  if (!hold.ok) return hold;
  if (hold.value.amountIqd !== movement.amountIqd) return refuse('invalid-request');
  const exchange = planExchange(movement, funds, 'withdrawal');
  if (!exchange.ok) return exchange;
  return succeed({
    ...exchange.value,
    refId: hold.value.id,
    changedHolds: [{ ...hold.value, state: 'completed', agentId: movement.actorId }],
  });
}
