// Declines, closes, or marks a share as paid in cash. No money moves.
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { applyChange, billSchema, withDueIds, type Bill } from '@domain/wallet/bill';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { updateCard } from './cards';

export async function writeBill(
  db: Firestore,
  writes: Writes,
  before: DocumentSnapshot,
  bill: Bill,
): Promise<void> {
  writes.update(before.ref, withDueIds(bill), unchangedSince(before));
  await updateCard(db, writes, bill, { kind: 'bill', bill });
}

export async function rewriteBill(
  db: Firestore,
  writes: Writes,
  billId: string,
  change: (bill: Bill) => Result<Bill>,
): Promise<Result> {
  const [stored] = await readAll(db, paths.bill(billId));
  const before = decode(stored, billSchema);
  const changed = before ? change(before) : refuse('bill-closed');
  if (!changed.ok) return changed;
  await writeBill(db, writes, stored, changed.value);
  return DONE;
}

export const changeBill: Handler<'wallet.changeBill'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  run: ({ db }, { userId }, { billId, change }) =>
    commitOptimistically(db, (writes) =>
      rewriteBill(db, writes, billId, (bill) => applyChange(bill, userId, change)),
    ),
};
