// Ends bills and Eidiyas whose author has been blocked or deleted, or whose card a moderator has removed.
import type { Firestore } from 'firebase-admin/firestore';
import type { Message } from '@domain/chats/message';
import { collections, paths } from '@domain/paths';
import { applyChange, checkDue, kindOfBill } from '@domain/wallet/bill';
import { moveMoney } from '../ledger/moveMoney';
import { commitOptimistically } from '../platform/commit';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';
import { rewriteBill } from './changeBill';

function recallEidiya(server: Server, actorId: string, holdId: string): Promise<unknown> {
  return moveMoney(server, {
    movement: { kind: 'eidiyaRecall', actorId, holdId },
    idempotencyKey: `recall_${holdId}`,
    pin: null,
  });
}

export async function takeDownMoney(
  server: Server,
  { id, senderId, content }: Message,
): Promise<void> {
  // A round has no words, and is part of its sulfa's record.
  if (content.kind === 'bill' && !content.bill.sulfaId)
    await server.db.doc(paths.bill(id)).delete();
  if (content.kind === 'eidiya') await recallEidiya(server, senderId, id);
}

/** After a block: a request closes, and a collection goes on without the payer's share. */
export function endBillsBetween(
  db: Firestore,
  organiserId: string,
  payerId: string,
): Promise<void> {
  const bills = db.collection(collections.bills).where('organiserId', '==', organiserId);
  return drain(bills.where('partyIds', 'array-contains', payerId), ({ id }) =>
    commitOptimistically(db, (writes) =>
      rewriteBill(db, writes, id, (bill) => {
        const due = checkDue(bill, payerId);
        if (!due.ok) return due;
        return kindOfBill(bill) === 'request'
          ? applyChange(bill, organiserId, { kind: 'close' })
          : applyChange(bill, payerId, { kind: 'decline' });
      }),
    ),
  );
}

export async function purgeChatMoney(server: Server, userId: string): Promise<void> {
  const { db } = server;
  const eidiyas = db
    .collection(collections.holds(userId))
    .where('kind', '==', 'eidiya')
    .where('state', '==', 'pending');
  await drain(eidiyas, ({ id }) => recallEidiya(server, userId, id));

  const bills = db.collection(collections.bills).where('partyIds', 'array-contains', userId);
  await drain(bills, (stored) =>
    stored.get('organiserId') === userId && !stored.get('sulfaId')
      ? stored.ref.delete()
      : commitOptimistically(db, (writes) =>
          rewriteBill(db, writes, stored.id, (bill) =>
            applyChange(bill, userId, { kind: 'decline' }),
          ),
        ),
  );
}
