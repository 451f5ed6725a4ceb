// A sender changes their text or caption. The earlier words go where only a report can reach them.
import { FieldValue, Firestore } from 'firebase-admin/firestore';
import { wordsOf } from '@domain/chats/content';
import { checkEdit, EDIT_DELIVERY_WINDOW_MS, parseEdit } from '@domain/chats/edit';
import type { Message } from '@domain/chats/message';
import { collections, paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { tidyParagraphs } from '@domain/text';
import { hasPassed } from '@domain/time';
import { recordChoice } from '../platform/choices';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { checkMayWrite } from './mayWrite';
import { readSaid } from './readSaid';

// With every version of the longest text, a report's copy must still fit one document.
const MAX_KEPT_LENGTH = 8000;

/** Oldest first. */
export async function readEarlierTexts(
  db: Firestore,
  { conversationId, id }: Message,
): Promise<string[]> {
  const { docs } = await db.collection(collections.versions(conversationId, id)).get();
  return docs.map((version) => String(version.get('text')));
}

export const editMessage: Handler<'chats.editMessage'> = {
  rateLimit: perHour(300),
  async run(server, { userId }, { chatId, messageId, text, chosenAt }) {
    const { db, now } = server;
    const allowed = await checkMayWrite(db, chatId, userId);
    if (!allowed.ok) return allowed;

    return commitOptimistically(db, async (writes) => {
      const found = await readSaid(server, userId, chatId, messageId);
      if (!found.ok) return found;
      const { message, stored } = found.value;
      if (message.senderId !== userId) return refuse('not-allowed');
      // A repeat, after a lost reply.
      if (wordsOf(message.content) === text) return DONE;

      const isOverdue = hasPassed(message.createdAt + EDIT_DELIVERY_WINDOW_MS, now());
      const content = checkEdit(message, isOverdue ? now() : Math.min(chosenAt ?? Infinity, now()));
      if (!content.ok) return content;
      const words = parseEdit(content.value, text);
      if (!words.ok) return words;
      const subject = `edit_${chatId}_${messageId}`;
      const latest = await recordChoice(server, writes, { userId, subject, chosenAt });
      if (!latest.ok) return latest;

      const { editCount = 0 } = message;
      writes.create(db.doc(paths.version(chatId, messageId, editCount)), {
        text: tidyParagraphs(content.value.text.slice(0, MAX_KEPT_LENGTH)),
      });
      writes.update(
        stored.ref,
        { 'content.text': text, editCount: editCount + 1, updatedAt: FieldValue.serverTimestamp() },
        unchangedSince(stored),
      );
      return DONE;
    });
  },
};
