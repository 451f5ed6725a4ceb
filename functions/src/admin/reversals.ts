// The operator's way to undo any movement, by its reference.
import { maxBy, uniqBy } from 'es-toolkit';
import { collectionGroups, collections } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { ledgerEntrySchema, type LedgerEntry } from '@domain/wallet/ledger';
import type { MovementOf } from '@domain/wallet/movement';
import { planMovement } from '@domain/wallet/planner';
import { markReturned } from '../chatMoney/markReturned';
import { moveMoney } from '../ledger/moveMoney';
import { readLedgerState } from '../ledger/readLedgerState';
import { askForApproval, type Approval, type SignOff } from './approvals';
import { writeAudit, type AdminContext } from './audit';

interface Reversal {
  /** The whole reference, or its start. */
  refId: string;
  /** Less than the whole, when the rest has been spent. */
  amountIqd?: number;
}

interface FoundReversal {
  /** On the side that received the money, if it has two. */
  entry: LedgerEntry;
  movement: MovementOf<'reversal'>;
  idempotencyKey: string;
}

export async function findReversal(
  { db }: AdminContext,
  { refId: start, amountIqd }: Reversal,
): Promise<Result<FoundReversal>> {
  const { docs } = await db
    .collectionGroup(collectionGroups.ledger)
    .where('refId', '>=', start)
    .where('refId', '<', `${start}~`)
    .limit(3)
    .get();
  const stored = maxBy(docs, (one) => one.get('amountIqd'));
  if (!stored || uniqBy(docs, ({ id }) => id).length > 1) return refuse('invalid-request');

  const entry = ledgerEntrySchema.parse(stored.data());
  return succeed({
    entry,
    idempotencyKey: `reverse_${entry.refId}`,
    movement: {
      kind: 'reversal',
      refId: entry.refId,
      actorId: entry.walletUserId,
      payeeId: entry.counterpartyId,
      side: stored.ref.path.startsWith(collections.floats) ? 'float' : 'wallet',
      amountIqd: amountIqd ?? Math.abs(entry.amountIqd),
    },
  });
}

/** Refuses at once what could not be carried out now. */
export async function proposeReversal(
  admin: AdminContext,
  reversal: Reversal,
): Promise<Result<Approval>> {
  const found = await findReversal(admin, reversal);
  if (!found.ok) return found;
  const { movement, idempotencyKey } = found.value;
  const { funds } = await readLedgerState(admin, movement, idempotencyKey);
  const plan = planMovement(movement, funds, admin.now());
  const { kind, refId, amountIqd } = movement;
  return plan.ok ? askForApproval(admin, { kind, refId, amountIqd }) : plan;
}

export async function reverse(
  admin: AdminContext,
  reversal: Reversal,
  signOff: SignOff,
): Promise<Result<LedgerEntry>> {
  const found = await findReversal(admin, reversal);
  if (!found.ok) return found;
  const { entry, movement, idempotencyKey } = found.value;
  return moveMoney(admin, {
    movement,
    idempotencyKey,
    pin: null,
    authorize: signOff,
    async alsoWrite(writes, { walletUserId: userId, amountIqd, refId, reversesRefId }) {
      writeAudit(admin, writes, 'reversal', { userId, amountIqd, refId, reversesRefId });
      if (movement.amountIqd === entry.amountIqd) await markReturned(admin.db, writes, entry);
    },
  });
}
