// Turns a requested movement and the actor's funds into a plan or a refusal.
import type { Result } from '../result';
import type { Instant } from '../time';
import type { ActorFunds, Movement, Plan } from './movement';
import { planCashOut, planTopUp } from './plans/counter';
import { planEidiya, planEidiyaOpening, planEidiyaRecall } from './plans/eidiya';
import { planHoldCancellation, planHoldExpiry, planWithdrawal } from './plans/holds';
import { planBalancePayout, planFloatChange } from './plans/operator';
import { planReversal, planTopUpReversal } from './plans/reversal';
import { applySafeguards } from './plans/safeguards';
import { planBillPayment, planDebtPayment, planReturn, planSending } from './plans/sending';

function planByKind(movement: Movement, funds: ActorFunds, now: Instant): Result<Plan> {
  switch (movement.kind) {
    case 'transfer':
    case 'gift':
      return planSending(movement, funds, now);
    case 'return':
      return planReturn(movement, funds, now);
    case 'billPayment':
      return planBillPayment(movement, funds, now);
    case 'debtPayment':
      return planDebtPayment(movement, funds, now);
    case 'eidiya':
      return planEidiya(movement, funds, now);
    case 'eidiyaOpening':
      return planEidiyaOpening(movement, funds, now);
    case 'eidiyaRecall':
      return planEidiyaRecall(funds, now);
    case 'withdrawal':
      return planWithdrawal(movement, funds, now);
    case 'holdCancellation':
      return planHoldCancellation(funds, now);
    case 'holdExpiry':
      return planHoldExpiry(funds, now);
    case 'topUp':
      return planTopUp(movement, funds);
    case 'cashOut':
      return planCashOut(movement, funds, now);
    case 'topUpReversal':
      return planTopUpReversal(movement, funds, now);
    case 'reversal':
      return planReversal(movement, funds, now);
    case 'floatFunding':
    case 'floatRedemption':
      return planFloatChange(movement, funds);
    case 'balancePayout':
      return planBalancePayout(movement, funds, now);
  }
}

export function planMovement(movement: Movement, funds: ActorFunds, now: Instant): Result<Plan> {
  const plan = planByKind(movement, funds, now);
  return plan.ok ? applySafeguards(movement, plan.value, funds, now) : plan;
}
