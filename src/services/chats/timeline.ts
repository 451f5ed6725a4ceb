// Opens chats, and brings their past in page by page.
import { query, where } from 'firebase/firestore';
import { messageSchema, type Message } from '@domain/chats/message';
import { collections } from '@domain/paths';
import type { ChatsStore, History } from '@/stores/chatsStore';
import { whenState } from '@/utils/whenState';
import { toTimestamp } from '../core/database';
import { withRetry } from '../core/retry';
import type { MemberContext } from '../core/memberContext';
import { newestFirst } from '../core/paging';
import type { Histories } from './histories';
import { withOlderPage } from './historyMerge';
import type { LocalMessages } from './localMessages';
import { changeSummaries, MAX_COUNTED_UNREAD, withAllRead } from './summaries';

const PAGE_SIZE = 40;
const LONG_PAGE_SIZE = 300;
const SCREENFUL = PAGE_SIZE / 2;

export interface Timeline extends Pick<LocalMessages, 'receive'> {
  /** Shows what the device holds and tops it up. Call the returned function on leaving. */
  open(chatId: string): () => void;
  /** Marks the chat read, now and as messages arrive, until the returned function is called. */
  startReading(chatId: string): () => void;
  /** Loads a page if too few messages are cached to scroll back with. */
  fillScreen(chatId: string): void;
  loadOlder(chatId: string): void;
  /** For a search, which wants many at once. */
  loadMuchOlder(chatId: string): Promise<unknown>;
  /** Pages back as far as a message, for as long as its chat is being read. */
  reach(message: Message): Promise<void>;
  /** Gives a row of the chats list its preview and unread count, on a device that has neither. */
  fillSummary(chatId: string): void;
}

export function createTimeline(
  context: MemberContext,
  store: ChatsStore,
  { histories, localMessages }: { histories: Histories; localMessages: LocalMessages },
): Timeline {
  const { connection, database, scope } = context;
  const paging = new Map<string, Promise<History>>();

  async function fetchBefore(chatId: string, size: number, oldest?: Message): Promise<void> {
    const clearedAt = toTimestamp(store.getState().settings[chatId]?.clearedAt ?? 0);
    const source = query(
      database.collection(collections.messages(chatId)),
      where('createdAt', '>', clearedAt),
    );
    const page: Message[] = [];
    let reachedStart = false;
    // A whole page may have vanished, which would leave nothing to page on from.
    while (!reachedStart && !page.some(localMessages.keeps)) {
      const next = newestFirst(source, size, page.at(-1) ?? oldest);
      const fetched = await withRetry(context, () => database.fetchPage(next));
      if (!fetched.ok) return;
      const messages = database.decode(fetched.value, messageSchema);
      page.push(...messages);
      reachedStart = fetched.value.length < size || messages.length === 0;
    }
    await localMessages.receivePage(chatId, page, (history, kept) =>
      // Trimmed in the meantime, it would no longer join up with this page.
      history.keptFrom > (oldest?.createdAt ?? Infinity)
        ? history
        : withOlderPage(history, kept, reachedStart),
    );
  }

  async function fetchOlder(chatId: string, size: number): Promise<History> {
    // A chat that nobody has written in has no summary, and no documents to ask for.
    await whenState(
      store,
      ({ hasSynced, summaries }) => hasSynced && summaries[chatId]?.ended === null,
    );
    const { messages, reachedStart } = await histories.load(chatId);
    if (!reachedStart) await fetchBefore(chatId, size, messages[0]);
    return histories.load(chatId);
  }

  function loadOlder(chatId: string, size = PAGE_SIZE): Promise<History> {
    const loading =
      paging.get(chatId) ?? fetchOlder(chatId, size).finally(() => paging.delete(chatId));
    paging.set(chatId, loading);
    return loading;
  }

  async function fillSummary(chatId: string): Promise<void> {
    await connection.whenOnline();
    await whenState(store, ({ hasSynced }) => hasSynced);
    const summary = store.getState().summaries[chatId];
    if (!summary || (summary.lastMessage && summary.unreadAt.length === 0)) return;

    let history = await histories.load(chatId);
    // A summary that could not be read is made again from the history, which has its own row.
    if (!summary.lastMessage) await localMessages.receive(history.messages);
    for (let pages = 0; pages < MAX_COUNTED_UNREAD / PAGE_SIZE; pages += 1) {
      const readUpTo = store.getState().summaries[chatId]?.myMarks.readUpTo ?? 0;
      const holdsAllUnread = (history.messages[0]?.createdAt ?? Infinity) <= readUpTo;
      const holdsEnough = history.messages.length >= MAX_COUNTED_UNREAD;
      if (history.reachedStart || holdsAllUnread || holdsEnough) return;
      history = await loadOlder(chatId);
    }
  }

  async function fillScreen(chatId: string): Promise<void> {
    await histories.load(chatId);
    // On a new device, sync's first page may bring all that is needed.
    await whenState(store, ({ hasSynced }) => hasSynced);
    const { messages } = await histories.load(chatId);
    if (messages.length < SCREENFUL) await loadOlder(chatId);
  }

  return {
    receive: localMessages.receive,
    open(chatId) {
      const release = histories.retain(chatId);
      scope.run(fillScreen(chatId));
      return release;
    },
    startReading(chatId) {
      store.setState({ readingChatId: chatId });
      if (store.getState().summaries[chatId]) changeSummaries(store, [[chatId, withAllRead]]);
      return () => {
        if (store.getState().readingChatId === chatId) store.setState({ readingChatId: null });
      };
    },
    fillScreen: (chatId) => scope.run(fillScreen(chatId)),
    loadOlder: (chatId) => scope.run(loadOlder(chatId)),
    loadMuchOlder: (chatId) => loadOlder(chatId, LONG_PAGE_SIZE),
    async reach({ conversationId: chatId, createdAt }) {
      let [oldest] = (await histories.load(chatId)).messages;
      while (oldest && oldest.createdAt > createdAt && store.getState().readingChatId === chatId) {
        const [older] = (await loadOlder(chatId, LONG_PAGE_SIZE)).messages;
        oldest = older?.id === oldest.id ? undefined : older;
      }
    },
    fillSummary: (chatId) => scope.run(fillSummary(chatId)),
  };
}
