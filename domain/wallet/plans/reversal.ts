// Undoing a movement with new entries, once, and only from money that is still there.
import { refuse, succeed, type Result } from '../../result';
import type { Instant } from '../../time';
import type { LedgerAccount, LedgerEntry } from '../ledger';
import type { ActorFunds, MovementOf, Plan, Posting } from '../movement';
import { undoing } from './sending';
import { planDebit } from './spending';

/** Cash at an agent has a float on one side. Everything else is between wallets. */
function otherSide({ type }: LedgerEntry, side: LedgerAccount['kind']): LedgerAccount['kind'] {
  return side === 'wallet' && (type === 'topup' || type === 'withdrawal') ? 'float' : 'wallet';
}

/** The actor is whoever received the money, or the only party if the other was the operator. */
export function planReversal(
  { actorId, payeeId, amountIqd, side }: Omit<MovementOf<'reversal'>, 'kind'>,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const entry = funds.namedEntry;
  if (entry?.counterpartyId !== payeeId || entry.reversesRefId) return refuse('not-allowed');
  if (payeeId !== null && entry.amountIqd < 0) return refuse('not-allowed');
  if (entry.isReturned) return refuse('already-returned');
  if (!Number.isInteger(amountIqd)) return refuse('amount-fraction');
  if (amountIqd <= 0) return refuse('amount-negative');
  if (amountIqd > Math.abs(entry.amountIqd)) return refuse('amount-above-maximum');

  const takenIqd = Math.sign(entry.amountIqd) * amountIqd;
  if (side === 'float' && funds.floatIqd < takenIqd) return refuse('insufficient-float');
  const debit = planDebit(side === 'wallet' ? takenIqd : 0, funds, now);
  if (!debit.ok) return debit;

  const postingTo = (
    ledgerAccount: LedgerAccount,
    changeIqd: number,
    counterpartyId: string | null,
  ): Posting => ({
    ledgerAccount,
    type: changeIqd > 0 ? 'reversalIn' : 'reversalOut',
    amountIqd: changeIqd,
    counterpartyId,
    note: '',
    reversesRefId: entry.refId,
  });
  const own = postingTo({ kind: side, ownerId: actorId }, -takenIqd, payeeId);
  if (payeeId === null)
    return succeed(undoing(entry, { ...debit.value, postings: [own], issuedIqd: -takenIqd }));
  const other = postingTo({ kind: otherSide(entry, side), ownerId: payeeId }, takenIqd, actorId);
  return succeed(undoing(entry, { ...debit.value, postings: [own, other] }));
}

/** The member gives back a top-up that its agent has asked to reverse. */
export function planTopUpReversal(
  movement: MovementOf<'topUpReversal'>,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const entry = funds.namedEntry;
  if (entry?.type !== 'topup' || !entry.returnRequest) return refuse('not-allowed');
  return planReversal({ ...movement, side: 'wallet', amountIqd: entry.amountIqd }, funds, now);
}
