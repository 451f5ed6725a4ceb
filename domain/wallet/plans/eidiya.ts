// An Eidiya is a hold that is paid out a share at a time.
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import { checkShareCount, MAX_OPEN_EIDIYAS } from '../eidiya';
import { countPending, newHold, stateOf, type EidiyaHold, type Hold } from '../hold';
import { MIN_AMOUNT_IQD } from '../limits';
import type { ActorFunds, MovementOf, Plan } from '../movement';
import { betweenWallets } from './sending';
import { planDailySpending } from './spending';

export function checkOpen(hold: Hold | null, now: Instant): Result<EidiyaHold> {
  if (hold?.kind !== 'eidiya') return refuse('eidiya-over');
  const state = stateOf(hold, now);
  if (state === 'pending') return succeed(hold);
  return refuse(state === 'completed' ? 'eidiya-empty' : 'eidiya-over');
}

export function planEidiya(
  { kind, actorId, chatId, shareIqd, shareCount }: MovementOf<'eidiya'>,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const count = checkShareCount(shareCount);
  if (!count.ok) return count;
  if (!Number.isInteger(shareIqd)) return refuse('amount-fraction');
  if (shareIqd < MIN_AMOUNT_IQD) return refuse('share-too-small');
  const totalIqd = shareIqd * shareCount;
  const spending = planDailySpending(totalIqd, funds, now);
  if (!spending.ok) return spending;
  if (countPending(funds.openHolds, kind, now) >= MAX_OPEN_EIDIYAS) {
    return refuse('too-many-eidiyas');
  }

  const eidiya = { kind, chatId, shareIqd, shareCount, openerIds: [] };
  return succeed({
    ...spending.value,
    postings: [],
    opensHold: { ...newHold(actorId, totalIqd, now), ...eidiya },
  });
}

/** The sender's balance and held money fall together, so what they can spend does not change. */
export function planEidiyaOpening(
  { actorId, memberId }: MovementOf<'eidiyaOpening'>,
  { namedHold }: ActorFunds,
  now: Instant,
): Result<Plan> {
  if (actorId === memberId) return refuse('yourself');
  const open = checkOpen(namedHold, now);
  if (!open.ok) return open;
  const hold = open.value;
  if (hold.openerIds.includes(actorId)) return refuse('not-allowed');

  const leftIqd = hold.amountIqd - hold.shareIqd;
  const [debit, credit] = betweenWallets('eidiya', memberId, actorId, hold.shareIqd);
  return succeed({
    postings: [credit, debit],
    changedHolds: [
      {
        ...hold,
        amountIqd: leftIqd,
        openerIds: [...hold.openerIds, actorId],
        state: leftIqd > 0 ? 'pending' : 'completed',
      },
    ],
  });
}

export function planEidiyaRecall({ namedHold }: ActorFunds, now: Instant): Result<Plan> {
  const open = checkOpen(namedHold, now);
  if (!open.ok) return open;
  return succeed({ postings: [], changedHolds: [{ ...open.value, state: 'cancelled' }] });
}
