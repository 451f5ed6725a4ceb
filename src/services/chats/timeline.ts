// Brings messages into chats: live from the feed, and page by page from the past.
import { groupBy } from 'es-toolkit/array';
import { messageSchema, type Message } from '@domain/chats/message';
import { collections } from '@domain/paths';
import type { ChatsStore, History } from '@/stores/chatsStore';
import { whenState } from '@/utils/whenState';
import { insist } from '../core/insist';
import type { MemberContext } from '../core/memberContext';
import { newestFirst } from '../core/paging';
import { createHistories } from './histories';
import { withChanges, withOlderPage } from './historyMerge';
import {
  changeSummaries,
  MAX_COUNTED_UNREAD,
  withAllRead,
  withMessages,
  type SummaryChange,
} from './summaries';

const PAGE_SIZE = 40;

export interface Timeline {
  receive(messages: Message[]): Promise<void>;
  /** Shows what the device holds and tops it up. Call the returned function on leaving. */
  open(chatId: string): () => void;
  /** Marks the chat read, now and as messages arrive, until the returned function is called. */
  startReading(chatId: string): () => void;
  loadOlder(chatId: string): void;
  /** Gives a row of the chats list its preview and unread count, on a device that has neither. */
  fillSummary(chatId: string): void;
}

export function createTimeline(context: MemberContext, store: ChatsStore): Timeline {
  const { userId, connection, database, scope } = context;
  const histories = createHistories(context, store);
  const paging = new Map<string, Promise<History>>();

  function summarising(chatId: string, messages: Message[]): SummaryChange {
    const isReading = store.getState().readingChatId === chatId;
    return [
      chatId,
      (before) => {
        const after = withMessages(before, messages, userId);
        return isReading ? withAllRead(after) : after;
      },
    ];
  }

  async function fetchOlder(chatId: string): Promise<History> {
    // A chat that nobody has written in has no summary, and no documents to ask for.
    await whenState(store, ({ hasSynced, summaries }) => hasSynced && chatId in summaries);
    const before = await histories.load(chatId);
    if (before.reachedStart) return before;

    const [oldest] = before.messages;
    const fetched = await insist(context, () =>
      database.fetchPage(
        newestFirst(database.collection(collections.messages(chatId)), PAGE_SIZE, oldest),
      ),
    );
    const snapshots = fetched.ok ? fetched.value : [];
    const page = database.decode(snapshots, messageSchema);
    const after = await histories.change(chatId, (history) =>
      // Trimmed in the meantime, it would no longer join up with this page.
      history.keptFrom > (oldest?.createdAt ?? Infinity)
        ? history
        : withOlderPage(history, page, snapshots.length < PAGE_SIZE),
    );
    const isEmpty = after.reachedStart && after.messages.length === 0;
    changeSummaries(store, [summarising(chatId, page), [chatId, (chat) => ({ ...chat, isEmpty })]]);
    return after;
  }

  function loadOlder(chatId: string): Promise<History> {
    const loading = paging.get(chatId) ?? fetchOlder(chatId).finally(() => paging.delete(chatId));
    paging.set(chatId, loading);
    return loading;
  }

  async function fillSummary(chatId: string): Promise<void> {
    await connection.whenOnline();
    await whenState(store, ({ hasSynced }) => hasSynced);
    const summary = store.getState().summaries[chatId];
    if (!summary || (summary.lastMessage && summary.unreadAt.length === 0)) return;

    let history = await histories.load(chatId);
    for (let pages = 0; pages < MAX_COUNTED_UNREAD / PAGE_SIZE; pages += 1) {
      const readUpTo = store.getState().summaries[chatId]?.myMarks.readUpTo ?? 0;
      const holdsAllUnread = (history.messages[0]?.createdAt ?? Infinity) <= readUpTo;
      const holdsEnough = history.messages.length >= MAX_COUNTED_UNREAD;
      if (history.reachedStart || holdsAllUnread || holdsEnough) return;
      history = await loadOlder(chatId);
    }
  }

  async function loadFirstScreen(chatId: string): Promise<void> {
    const { messages } = await histories.load(chatId);
    if (messages.length < PAGE_SIZE / 2) await loadOlder(chatId);
  }

  return {
    async receive(messages) {
      const byChat = Object.entries(groupBy(messages, (message) => message.conversationId));
      await Promise.all(
        byChat.map(([id, changes]) => histories.change(id, (held) => withChanges(held, changes))),
      );
      changeSummaries(
        store,
        byChat.map(([chatId, changes]) => summarising(chatId, changes)),
      );
    },
    open(chatId) {
      const release = histories.hold(chatId);
      scope.run(loadFirstScreen(chatId));
      return release;
    },
    startReading(chatId) {
      store.setState({ readingChatId: chatId });
      if (store.getState().summaries[chatId]) changeSummaries(store, [[chatId, withAllRead]]);
      return () => {
        if (store.getState().readingChatId === chatId) store.setState({ readingChatId: null });
      };
    },
    loadOlder: (chatId) => scope.run(loadOlder(chatId)),
    fillSummary: (chatId) => scope.run(fillSummary(chatId)),
  };
}
