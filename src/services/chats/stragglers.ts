// A sent message leaves the outbox when its feed brings it. But a feed skips a document while a
// write to it is unanswered, and may have moved on for good by the time that it is.
import { messageSchema } from '@domain/chats/message';
import { paths } from '@domain/paths';
import { SECOND_MS } from '@domain/time';
import type { Outgoing } from '@/stores/chatsStore';
import { insist } from '../core/insist';
import type { MemberContext } from '../core/memberContext';
import type { Courier } from './courier';
import type { Histories } from './histories';
import { withStraggler } from './historyMerge';
import type { Intake } from './intake';
import type { OutboxQueue } from './outboxQueue';

const OVERDUE_AFTER_MS = 3 * SECOND_MS;

/** Adds to a courier that it fetches whatever it delivered and the feed does not bring. */
export function collectingStragglers(
  context: MemberContext,
  courier: Courier,
  { histories, intake, queue }: { histories: Histories; intake: Intake; queue: OutboxQueue },
): Courier {
  const { database, scope } = context;

  async function collect({ id, conversationId: chatId }: Outgoing): Promise<void> {
    // It can have left the outbox and still be missing, if its feed started anew during a resend.
    const { messages } = await histories.load(chatId);
    if (!queue.find(id) && messages.some((message) => message.id === id)) return;
    const fetched = await insist(context, () => database.fetchDocument(paths.message(chatId, id)));
    const stored = fetched.ok ? database.decode([fetched.value], messageSchema) : [];
    await intake.receivePage(chatId, stored, withStraggler);
    await queue.release([id]);
  }

  return async (parcel) => {
    const delivered = await courier(parcel);
    if (delivered.ok) scope.after(OVERDUE_AFTER_MS, () => scope.run(collect(parcel)));
    return delivered;
  };
}
