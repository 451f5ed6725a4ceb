// A sent message leaves the outbox when sync brings it. One whose acknowledgement was lost
// may have landed in a gap, which sync does not read.
import { messageSchema } from '@domain/chats/message';
import { paths } from '@domain/paths';
import { SECOND_MS } from '@domain/time';
import type { ChatsStore, Outgoing } from '@/stores/chatsStore';
import { withRetry } from '../core/retry';
import type { MemberContext } from '../core/memberContext';
import type { MessageWriter } from './messageWriter';
import type { LocalMessages } from './localMessages';
import type { OutboxQueue } from './outboxQueue';
import { changeSummaries, withMissed } from './summaries';

const OVERDUE_AFTER_MS = 3 * SECOND_MS;

/** Adds to a message writer that it fetches whatever it delivered and sync does not bring. */
export function withConfirmation(
  context: MemberContext,
  store: ChatsStore,
  writeMessage: MessageWriter,
  { localMessages, queue }: { localMessages: LocalMessages; queue: OutboxQueue },
): MessageWriter {
  const { database, scope } = context;

  async function collect({ id, conversationId: chatId }: Outgoing): Promise<void> {
    if (!queue.find(id)) return;
    const fetched = await withRetry(context, () =>
      database.fetchDocument(paths.message(chatId, id)),
    );
    const stored = fetched.ok ? database.decode([fetched.value], messageSchema) : [];
    // If sync is behind, what others wrote before this message is still to come.
    const activeAt = store.getState().summaries[chatId]?.activeAt ?? 0;
    if (stored.some(({ createdAt }) => createdAt > activeAt))
      changeSummaries(store, [[chatId, (chat) => withMissed(chat, null, null)]]);
    await localMessages.receive(stored);
    await queue.release([id]);
  }

  return async (outgoing) => {
    const delivered = await writeMessage(outgoing);
    if (delivered.ok) scope.after(OVERDUE_AFTER_MS, () => scope.run(collect(outgoing)));
    return delivered;
  };
}
