// Has the server count the unread messages that the device has not fetched. A count costs one read.
import type { ChatsStore, ChatSummary } from '@/stores/chatsStore';
import { limitConcurrency } from '@/utils/limitConcurrency';
import type { MemberContext } from '../core/memberContext';
import { withRetry } from '../core/retry';
import { unreadBetween } from './messageQueries';
import { changeSummaries, unreadAfterOf, withBacklogCount } from './summaries';

const COUNTS_AT_ONCE = 4;

export function countBacklogs(context: MemberContext, store: ChatsStore): void {
  const { database, scope } = context;
  const busyIds = new Set<string>();
  const limited = limitConcurrency(COUNTS_AT_ONCE);

  // The count of the chat on screen falls as it is scrolled, and is asked for on leaving.
  const isDue = ({ id, ended, backlog }: ChatSummary): boolean =>
    backlog?.isStale === true && ended === null && store.getState().readingChatId !== id;

  async function count(chatId: string): Promise<void> {
    const chat = store.getState().summaries[chatId];
    if (!chat?.backlog) return;
    const { backlog } = chat;
    const unread = unreadBetween(context, chatId, [unreadAfterOf(chat), backlog.upTo]);
    const counted = await withRetry(context, () => database.count(unread));
    const total = counted.ok ? counted.value : backlog.count;
    changeSummaries(store, [[chatId, (latest) => withBacklogCount(latest, backlog, total)]]);
  }

  async function countInTurn(chatId: string): Promise<void> {
    busyIds.add(chatId);
    await limited(() => count(chatId));
    busyIds.delete(chatId);
    wake();
  }

  function wake(): void {
    for (const { id } of Object.values(store.getState().summaries).filter(isDue))
      if (!busyIds.has(id)) scope.run(countInTurn(id));
  }

  scope.onClose(store.subscribe(wake));
  wake();
}
