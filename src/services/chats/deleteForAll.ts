// Turns one of the member's own messages into a tombstone.
import { deleteField, serverTimestamp } from 'firebase/firestore';
import { typeOfChat } from '@domain/chats/conversation';
import { MESSAGE_DETAILS } from '@domain/chats/message';
import { paths } from '@domain/paths';
import { DONE, isTransient, refuse, type Result } from '@domain/result';
import { confirmWrite } from '../core/confirmWrite';
import type { MemberContext } from '../core/memberContext';

export async function deleteForAll(
  context: MemberContext,
  chatId: string,
  messageId: string,
): Promise<Result> {
  const path = paths.message(chatId, messageId);
  const deleted = await confirmWrite(context, (batch) =>
    batch.update(context.database.doc(path), {
      content: { kind: 'deleted' },
      ...Object.fromEntries(MESSAGE_DETAILS.map((field) => [field, deleteField()])),
      sweepAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    }),
  );
  if (deleted.ok || deleted.reason !== 'not-allowed') return deleted;

  // A repeat is denied too, and so is the deletion of a message that never landed.
  const stored = await context.database.fetchDocument(path);
  if (!stored.ok) {
    if (isTransient(stored.reason)) return stored;
    // Nobody leaves a direct chat, so this one was never started.
    return typeOfChat(chatId) === 'direct' ? DONE : refuse('not-a-member');
  }
  return !stored.value.exists() || stored.value.get('sweepAt')
    ? DONE
    : refuse('too-late-to-delete');
}
