// Writes a new bill, with the fields by which its people find it.
import { paths } from '@domain/paths';
import { askedShares, storedBillSchema, withDueIds, type Bill } from '@domain/wallet/bill';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';

export function createBill(
  { db, now }: Server,
  writes: Writes,
  bill: Bill,
  more: { formKey?: string; partyIds?: string[] } = {},
): void {
  writes.create(db.doc(paths.bill(bill.id)), {
    ...withDueIds(storedBillSchema.encode({ ...bill, createdAt: now() })),
    partyIds: [bill.organiserId, ...askedShares(bill).map(({ userId }) => userId)],
    ...more,
  });
}
