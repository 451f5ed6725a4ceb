// Turns one of the member's own messages into a tombstone.
import { deleteField, serverTimestamp, updateDoc } from 'firebase/firestore';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { confirmWrite } from '../core/confirmWrite';
import type { MemberContext } from '../core/memberContext';

export async function deleteForAll(
  context: MemberContext,
  chatId: string,
  messageId: string,
): Promise<Result> {
  const path = paths.message(chatId, messageId);
  const deleted = await confirmWrite(context, () =>
    updateDoc(context.database.doc(path), {
      content: { kind: 'deleted' },
      isForwarded: deleteField(),
      reactions: deleteField(),
      replyToId: deleteField(),
      sweepAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    }),
  );
  if (deleted.ok || deleted.reason !== 'not-allowed') return deleted;

  // A repeat is denied too.
  const stored = await context.database.fetchDocument(path);
  return stored.ok && stored.value.get('sweepAt') ? DONE : refuse('too-late-to-delete');
}
