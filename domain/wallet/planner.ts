// Turns a requested movement and the actor's funds into postings or a refusal.
import { refuse, succeed, type Result } from '../result';
import type { Instant } from '../time';
import { checkAmount, DAILY_LIMIT_IQD } from './limits';
import type { ActorFunds, Movement, MovementOf, Plan } from './movement';
import { sentTodayIqd, spendableIqd } from './wallet';

function planTransfer(
  { actorId, payeeId, amountIqd, note }: MovementOf<'transfer'>,
  { wallet }: ActorFunds,
  now: Instant,
): Result<Plan> {
  const amount = checkAmount(amountIqd);
  if (!amount.ok) return amount;
  if (actorId === payeeId) return refuse('yourself');
  if (spendableIqd(wallet) < amountIqd) return refuse('insufficient-balance');
  const alreadySentIqd = sentTodayIqd(wallet, now);
  if (alreadySentIqd + amountIqd > DAILY_LIMIT_IQD) {
    return refuse('daily-limit', { amountIqd: DAILY_LIMIT_IQD - alreadySentIqd });
  }
  return succeed({
    dailySentIqd: alreadySentIqd + amountIqd,
    postings: [
      {
        purse: { kind: 'wallet', ownerId: actorId },
        type: 'transferOut',
        amountIqd: -amountIqd,
        counterpartyId: payeeId,
        note,
      },
      {
        purse: { kind: 'wallet', ownerId: payeeId },
        type: 'transferIn',
        amountIqd,
        counterpartyId: actorId,
        note,
      },
    ],
  });
}

function planTopUp(
  { actorId, memberId, amountIqd }: MovementOf<'topUp'>,
  { floatIqd }: ActorFunds,
): Result<Plan> {
  const amount = checkAmount(amountIqd);
  if (!amount.ok) return amount;
  if (actorId === memberId) return refuse('yourself');
  if (floatIqd < amountIqd) return refuse('insufficient-float');
  return succeed({
    postings: [
      {
        purse: { kind: 'float', ownerId: actorId },
        type: 'topup',
        amountIqd: -amountIqd,
        counterpartyId: memberId,
        note: '',
      },
      {
        purse: { kind: 'wallet', ownerId: memberId },
        type: 'topup',
        amountIqd,
        counterpartyId: actorId,
        note: '',
      },
    ],
  });
}

// The only movement with one side: it issues money against cash paid to the operator.
function planFloatFunding({ actorId, amountIqd }: MovementOf<'floatFunding'>): Result<Plan> {
  if (!Number.isSafeInteger(amountIqd)) return refuse('amount-fraction');
  if (amountIqd <= 0) return refuse('amount-negative');
  return succeed({
    postings: [
      {
        purse: { kind: 'float', ownerId: actorId },
        type: 'floatFunding',
        amountIqd,
        counterpartyId: null,
        note: '',
      },
    ],
  });
}

export function planMovement(movement: Movement, funds: ActorFunds, now: Instant): Result<Plan> {
  switch (movement.kind) {
    case 'transfer':
      return planTransfer(movement, funds, now);
    case 'topUp':
      return planTopUp(movement, funds);
    case 'floatFunding':
      return planFloatFunding(movement);
  }
}
