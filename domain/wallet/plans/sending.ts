// From one wallet to another. Transfers and gifts share the daily limit.
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import { DAILY_LIMIT_IQD } from '../limits';
import type { ActorFunds, MovementOf, Plan } from '../movement';
import { sentTodayIqd } from '../wallet';
import { planSpending } from './spending';

export function planSending(
  movement: MovementOf<'transfer' | 'gift'>,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const { kind, actorId, payeeId, amountIqd } = movement;
  if (actorId === payeeId) return refuse('yourself');
  const spending = planSpending(amountIqd, funds, now);
  if (!spending.ok) return spending;
  const alreadySentIqd = sentTodayIqd(funds.wallet, now);
  if (alreadySentIqd + amountIqd > DAILY_LIMIT_IQD) {
    return refuse('daily-limit', { amountIqd: DAILY_LIMIT_IQD - alreadySentIqd });
  }

  const note = kind === 'transfer' ? movement.note : '';
  return succeed({
    ...spending.value,
    dailySentIqd: alreadySentIqd + amountIqd,
    postings: [
      {
        purse: { kind: 'wallet', ownerId: actorId },
        type: `${kind}Out`,
        amountIqd: -amountIqd,
        counterpartyId: payeeId,
        note,
      },
      {
        purse: { kind: 'wallet', ownerId: payeeId },
        type: `${kind}In`,
        amountIqd,
        counterpartyId: actorId,
        note,
      },
    ],
  });
}
