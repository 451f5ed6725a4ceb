// Leaves a deleted member's books whole and balancing, with nothing in them that a person wrote.
import { directChatId } from '@domain/chats/conversation';
import { collections, paths } from '@domain/paths';
import { ledgerEntrySchema } from '@domain/wallet/ledger';
import { updateCard } from '../chatMoney/cards';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';
import { cancelHold } from '../wallet/cancelWithdrawal';

export function purgeHolds(server: Server, userId: string): Promise<void> {
  const pending = server.db.collection(collections.holds(userId)).where('state', '==', 'pending');
  return drain(pending, ({ id }) => cancelHold(server, userId, id));
}

/** A note is in both entries, on their chat's card, and in the receipt that the payer's key replays. */
export function purgeNotes({ db }: Server, userId: string): Promise<void> {
  const noted = db.collection(collections.ledger(paths.wallet(userId))).where('note', '>', '');
  return drain(noted, (stored) =>
    commitOptimistically(db, async (writes) => {
      const { refId, counterpartyId, idempotencyKey } = ledgerEntrySchema.parse(stored.data());
      if (counterpartyId) {
        const card = { chatId: directChatId(userId, counterpartyId), id: refId };
        await updateCard(db, writes, card, { kind: 'payment', text: '' });
      }
      for (const ownerId of counterpartyId ? [userId, counterpartyId] : [userId]) {
        const [entry, operation] = await readAll(
          db,
          paths.ledgerEntry(paths.wallet(ownerId), refId),
          paths.operation(ownerId, idempotencyKey),
        );
        if (entry.exists) writes.update(entry.ref, { note: '' });
        if (operation.get('outcome.value.refId') !== refId) continue;
        // The fingerprint is a hash that a guess at the note could be checked against.
        writes.update(operation.ref, { 'outcome.value.note': '', fingerprint: null });
      }
    }),
  );
}
