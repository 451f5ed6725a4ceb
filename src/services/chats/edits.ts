// Edits the member's own text or caption. It shows at once, and reaches the server when it can.
import { z } from 'zod';
import { hasFile, isEditable } from '@domain/chats/content';
import { messageSchema } from '@domain/chats/message';
import { paths } from '@domain/paths';
import { refuse } from '@domain/result';
import { keyOfMessage, type ChatsStore } from '@/stores/chatsStore';
import { whenState } from '@/utils/whenState';
import type { MemberContext } from '../core/memberContext';
import { withRetry } from '../core/retry';
import type { Histories } from './histories';
import type { LocalMessages } from './localMessages';
import type { OutboxQueue } from './outboxQueue';

const editSchema = z.object({
  chatId: z.string(),
  messageId: z.string(),
  text: z.string(),
  earlierText: z.string(),
});
type Edit = z.infer<typeof editSchema>;

export type EditMessage = (edit: Edit) => void;

interface Parts {
  histories: Histories;
  localMessages: LocalMessages;
  queue: OutboxQueue;
}

export function createEdits(
  context: MemberContext,
  store: ChatsStore,
  { histories, localMessages, queue }: Parts,
): EditMessage {
  const { database, mutations, request, scope } = context;
  const keyOf = ({ chatId, messageId }: Edit): string => keyOfMessage(chatId, messageId);

  async function show({ chatId, messageId, text }: Edit, step: 1 | -1): Promise<void> {
    const unsent = queue.find(messageId)?.content;
    if (unsent && isEditable(unsent))
      await queue.update(messageId, { content: { ...unsent, text } });

    const held = (await histories.load(chatId)).messages.find(({ id }) => id === messageId);
    if (!held || !isEditable(held.content) || held.content.text === text) return;
    const editCount = (held.editCount ?? 0) + step;
    await localMessages.replace({ ...held, content: { ...held.content, text }, editCount });
  }

  const edits = mutations.define({
    name: 'edits',
    schema: editSchema,
    keyOf,
    onQueued: (edit) => scope.run(show(edit, 1)),

    async send({ chatId, messageId, text }, chosenAt) {
      await whenState(store, () => !queue.find(messageId));
      const edited = await request('chats.editMessage', { chatId, messageId, text, chosenAt });
      // Its sender cancelled or deleted it afterwards, and needs no telling.
      return !edited.ok && edited.reason === 'message-gone' ? refuse('superseded') : edited;
    },

    async onRefused(edit) {
      const path = paths.message(edit.chatId, edit.messageId);
      const fetched = await withRetry(context, () => database.fetchDocument(path));
      const [stored] = database.decode(fetched.ok ? [fetched.value] : [], messageSchema);
      // Someone who has been removed from the group can no longer read it.
      await (stored
        ? localMessages.replace(stored)
        : show({ ...edit, text: edit.earlierText }, -1));
    },
  });

  return (edit) => {
    const unsent = queue.find(edit.messageId);
    // Nobody has seen a text that was never tried. A caption is read before its file goes up.
    if (unsent?.firstTriedAt === null && !hasFile(unsent.content)) return scope.run(show(edit, 1));
    const { earlierText } = edits.pending.getState()[keyOf(edit)] ?? edit;
    return edits.add({ ...edit, earlierText });
  };
}
