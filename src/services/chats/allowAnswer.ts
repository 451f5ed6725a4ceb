// Writing to someone who is no contact lets them answer, also in a chat that they started.
import { isChatWithSelf, peerOf, typeOfChat } from '@domain/chats/conversation';
import type { MemberContext } from '../core/memberContext';
import { withRetry } from '../core/retry';
import type { PeopleService } from '../people/peopleService';
import type { MessageWriter } from './messageWriter';

/** The message does not wait for it. If the request is lost, the next message makes it again. */
export function withAnswerAllowed(
  context: MemberContext,
  people: PeopleService,
  write: MessageWriter,
): MessageWriter {
  const asking = new Set<string>();

  async function allow(userId: string): Promise<void> {
    const edge = people.store.getState().edges[userId];
    if (edge?.isContact || edge?.mayAnswer || asking.has(userId)) return;
    asking.add(userId);
    await withRetry(context, () => context.request('chats.startDirect', { userId }));
    asking.delete(userId);
  }

  return async (message) => {
    const { conversationId: chatId } = message;
    const written = await write(message);
    if (written.ok && typeOfChat(chatId) === 'direct' && !isChatWithSelf(chatId))
      context.scope.run(allow(peerOf(chatId, context.userId)));
    return written;
  };
}
