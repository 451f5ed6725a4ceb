// Pins one message above a chat for everyone in it, or unpins it.
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeChat } from './changeChat';
import { readSaid } from './readSaid';

export const pinMessage: Handler<'chats.pinMessage'> = {
  rateLimit: perHour(120),
  async run(server, { userId }, { chatId, messageId }) {
    const message = messageId ? await readSaid(server, userId, chatId, messageId) : DONE;
    if (!message.ok) return message;
    return changeChat(server, {
      chatId,
      userId,
      fields: { pinnedMessageId: messageId },
      notice: { kind: 'notice', event: messageId ? 'pinned' : 'unpinned' },
    });
  },
};
