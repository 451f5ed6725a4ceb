// Writes the cards that show money in a chat, in the commit of what they show.
import { noop } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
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

interface CardPlace {
  chatId: string;
  id: string;
}

/** A card that has expired or been removed stays gone. */
function writeChange(writes: Writes, card: DocumentSnapshot, change: CardChange): void {
  if (card.get('content.kind') !== change.kind) return;
  writes.update(
    card.ref,
    { content: { ...card.get('content'), ...change }, updatedAt: FieldValue.serverTimestamp() },
    unchangedSince(card),
  );
}

export async function updateCard(
  db: Firestore,
  writes: Writes,
  { chatId, id }: CardPlace,
  change: CardChange,
): Promise<void> {
  const [card] = await readAll(db, paths.message(chatId, id));
  writeChange(writes, card, change);
}

/** Reads a card at once from where it is expected, while the PIN is being hashed. */
export function cardUpdater(
  db: Firestore,
  expected: CardPlace,
): (writes: Writes, place: CardPlace, change: CardChange) => Promise<void> {
  const reading = readAll(db, paths.message(expected.chatId, expected.id));
  // A payment that is refused never awaits it.
  reading.catch(noop);
  let isFirstAttempt = true;

  return async (writes, place, change) => {
    if (!isFirstAttempt || place.chatId !== expected.chatId)
      return updateCard(db, writes, place, change);
    isFirstAttempt = false;
    const [card] = await reading;
    writeChange(writes, card, change);
  };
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
