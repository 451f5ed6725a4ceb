// What else changes when a whole payment goes back, by a return or a reversal.
import type { Firestore } from 'firebase-admin/firestore';
import { directChatId } from '@domain/chats/conversation';
import { succeed } from '@domain/result';
import { withShare } from '@domain/wallet/bill';
import type { LedgerEntry } from '@domain/wallet/ledger';
import type { Writes } from '../platform/commit';
import { updateCard } from './cards';
import { rewriteBill } from './changeBill';

/** The entry is the one on the side that received the payment. */
export async function markReturned(
  db: Firestore,
  writes: Writes,
  { refId, billId, walletUserId, counterpartyId: payerId }: LedgerEntry,
): Promise<void> {
  if (!payerId) return;
  const card = { chatId: directChatId(walletUserId, payerId), id: refId };
  await Promise.all([
    updateCard(db, writes, card, { kind: 'payment', state: 'returned' }),
    billId &&
      rewriteBill(db, writes, billId, (bill) => succeed(withShare(bill, payerId, 'returned'))),
  ]);
}
