// Writes the cards that show money in a chat, in the commit of what they show.
import { noop } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import type { MoneyCard } from '@domain/wallet/cards';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { findChat, openDirectChat, postMessage } from '../chats/serverMessages';
import { checkReach } from '../people/checkReach';
import { unchangedSince, type Writes } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';

type CardChange = Partial<MoneyCard> & Pick<MoneyCard, 'kind'>;

/** A card that has expired or been removed stays gone. */
export async function updateCard(
  db: Firestore,
  writes: Writes,
  { chatId, id }: { chatId: string; id: string },
  change: CardChange,
): Promise<void> {
  const [card] = await readAll(db, paths.message(chatId, id));
  if (card.get('content.kind') !== change.kind) return;
  writes.update(
    card.ref,
    { content: { ...card.get('content'), ...change }, updatedAt: FieldValue.serverTimestamp() },
    unchangedSince(card),
  );
}

/**
 * Shows a payment in the chat of its two people, if they have one or the payer may open one.
 * The chat is looked up at once, while the PIN is being hashed.
 */
export function receiptPoster(
  server: Server,
  payerId: string,
  payeeId: string,
  { opensChat = false } = {},
): (writes: Writes, receipt: LedgerEntry) => Promise<void> {
  const { db } = server;
  const finding = findChat(db, directChatId(payerId, payeeId));
  // A payment that is refused never awaits it.
  finding.catch(noop);

  return async (writes, { refId, type, amountIqd, note }) => {
    let chat = await finding;
    if (!chat && opensChat && (await checkReach(db, payerId, payeeId, 'whoCanMessage')).ok) {
      chat = await openDirectChat(server, writes, payerId, payeeId);
    }
    if (!chat) return;

    const state = type === 'returnOut' ? 'return' : 'paid';
    postMessage(db, writes, chat, {
      id: refId,
      senderId: payerId,
      content: { kind: 'payment', amountIqd: -amountIqd, text: note, state },
    });
  };
}
