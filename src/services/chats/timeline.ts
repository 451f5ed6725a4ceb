// Opens chats, fills their gaps page by page, and notes how far the member has read.
import { wantsAttention } from '@domain/chats/content';
import { messageSchema, type Position } from '@domain/chats/message';
import type { Instant } from '@domain/time';
import type { ChatsStore, ChatSummary, Gap } from '@/stores/chatsStore';
import { whenState } from '@/utils/whenState';
import type { MemberContext } from '../core/memberContext';
import { MAX_PAGE_SIZE } from '../core/paging';
import { withRetry } from '../core/retry';
import type { Histories } from './histories';
import { coveredBy, isBefore, justAfter, newestOf, positionOf, withPage } from './historyMerge';
import type { LocalMessages } from './localMessages';
import { messagesOf, pageOfGap } from './messageQueries';
import { readingRunOf, type Run } from './shownRun';
import { changeSummaries, isSameGap, unreadAfterOf, withAllRead, withReadUpTo } from './summaries';

const PAGE_SIZE = 40;
const SCREENFUL = PAGE_SIZE / 2;

type Side = 'older' | 'newer';

export interface Timeline extends Pick<LocalMessages, 'receive'> {
  /** Shows what the device holds and tops it up. Call the returned function on leaving. */
  open(chatId: string): () => void;
  /** Says that the chat is on screen, until the returned function is called. */
  startReading(chatId: string): () => void;
  /** The message sent at this time has been on screen. Nothing beyond a gap is marked. */
  markSeen(chatId: string, upTo: Instant): void;
  /** For a member who chooses to skip what is unread. */
  markRead(chatId: string): void;
  /** Loads the first unread messages, or a page if too few are held to scroll back with. */
  fillScreen(chatId: string): void;
  loadOlder(chatId: string): void;
  loadNewer(chatId: string): void;
  /** For a search, which wants many at once. */
  loadMuchOlder(chatId: string): Promise<unknown>;
  /** Pages as far as a message, for as long as its chat is being read. */
  reach(chatId: string, message: Position): Promise<void>;
  /** Gives a row of the chats list a preview, when its last message has vanished. */
  fillSummary(chatId: string): void;
}

export function createTimeline(
  context: MemberContext,
  store: ChatsStore,
  { histories, localMessages }: { histories: Histories; localMessages: LocalMessages },
): Timeline {
  const { userId, database, scope } = context;
  const paging = new Map<string, Promise<boolean>>();
  const summaryOf = (chatId: string): ChatSummary | undefined => store.getState().summaries[chatId];
  const runOf = async (chatId: string): Promise<Run> =>
    readingRunOf(await histories.load(chatId), summaryOf(chatId));

  // A chat that nobody has written in has no summary, and no documents to ask for.
  const whenPageable = (chatId: string): Promise<void> =>
    whenState(
      store,
      ({ summaries: { [chatId]: chat } }) =>
        chat?.ended === null && (!chat.missed || isSameGap(chat)),
    );

  /** False if the server refused. */
  async function fetchPage(chatId: string, gap: Gap, side: Side, size: number): Promise<boolean> {
    const cleared = justAfter(store.getState().settings[chatId]?.clearedAt ?? 0);
    const wanted = { ...gap, after: isBefore(gap.after, cleared) ? cleared : gap.after };
    const order = side === 'newer' ? 'asc' : 'desc';
    const fetched = isBefore(wanted.after, wanted.before)
      ? await withRetry(context, () =>
          database.fetchPage(pageOfGap(messagesOf(context, chatId), wanted, order, size)),
        )
      : undefined;
    if (fetched && !fetched.ok) return false;

    const page = database.decode(fetched?.value ?? [], messageSchema);
    const last = fetched?.value.length === size ? page.at(-1) : undefined;
    const [near, far] = side === 'newer' ? ['after', 'before'] : ['before', 'after'];
    const asked = last ? { ...gap, [far]: positionOf(last) } : gap;
    await localMessages.receivePage(chatId, page, (history, kept) =>
      withPage(history, kept, coveredBy(page, asked, history)),
    );
    // A whole page may have vanished, which would leave nothing to scroll on from.
    if (!last || page.some(localMessages.keeps)) return true;
    return fetchPage(chatId, { ...gap, [near]: positionOf(last) }, side, Math.max(size, PAGE_SIZE));
  }

  async function fetchBeside(chatId: string, side: Side, size: number): Promise<boolean> {
    await whenPageable(chatId);
    const [gap, summary] = [(await runOf(chatId))[side], summaryOf(chatId)];
    if (!gap || !summary) return false;
    // Another device may have read part of the gap.
    const readUpTo = unreadAfterOf(summary);
    const skips = side === 'newer' && gap.after.createdAt < readUpTo;
    return fetchPage(chatId, skips ? { ...gap, after: justAfter(readUpTo) } : gap, side, size);
  }

  function load(chatId: string, side: Side, size = PAGE_SIZE): Promise<boolean> {
    const key = `${chatId}/${side}`;
    const loading =
      paging.get(key) ?? fetchBeside(chatId, side, size).finally(() => paging.delete(key));
    paging.set(key, loading);
    return loading;
  }

  async function fillSummary(chatId: string): Promise<void> {
    if (summaryOf(chatId)?.lastMessage) return;
    await whenPageable(chatId);
    if (summaryOf(chatId)?.lastMessage || summaryOf(chatId)?.isEmpty) return;
    const history = await histories.load(chatId);
    const gap = history.gaps.at(-1);
    if (gap && !newestOf(history)) await fetchPage(chatId, gap, 'older', 1);
    else await localMessages.prune(chatId);
  }

  async function fillScreen(chatId: string): Promise<void> {
    await histories.load(chatId);
    await whenPageable(chatId);
    const [{ messages, newer }, summary] = [await runOf(chatId), summaryOf(chatId)];
    const unread = messages.filter(
      ({ createdAt }) => summary && createdAt > unreadAfterOf(summary),
    );
    if (newer && unread.length === 0) await load(chatId, 'newer');
    else if (messages.length < SCREENFUL) await load(chatId, newer ? 'newer' : 'older');
  }

  function markRead(chatId: string): void {
    if (summaryOf(chatId)) changeSummaries(store, [[chatId, withAllRead]]);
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
      // Sending takes the member to the end of the chat, past whatever is unread.
      const unsubscribe = store.subscribe(({ outbox }, before) => {
        const isSending = outbox.length > before.outbox.length;
        if (isSending && outbox.at(-1)?.conversationId === chatId) markRead(chatId);
      });
      return () => {
        unsubscribe();
        if (store.getState().readingChatId === chatId) store.setState({ readingChatId: null });
      };
    },
    markSeen(chatId, upTo) {
      const [history, summary] = [store.getState().histories[chatId], summaryOf(chatId)];
      if (!history || !summary) return;
      const { messages, newer } = readingRunOf(history, summary);
      // A mark covers a whole moment, and the gap may hold more of the one at which it starts.
      const lastShownAt =
        messages.findLast(({ createdAt }) => !newer || !isBefore(newer.after, justAfter(createdAt)))
          ?.createdAt ?? 0;
      const seenAt = Math.min(upTo, lastShownAt);
      const receivedAt = messages.findLast(
        ({ senderId, content, createdAt }) =>
          createdAt <= seenAt && senderId !== userId && wantsAttention(content),
      )?.createdAt;
      changeSummaries(store, [[chatId, (chat) => withReadUpTo(chat, seenAt, receivedAt)]]);
    },
    markRead,
    fillScreen: (chatId) => scope.run(fillScreen(chatId)),
    loadOlder: (chatId) => scope.run(load(chatId, 'older')),
    loadNewer: (chatId) => scope.run(load(chatId, 'newer')),
    loadMuchOlder: (chatId) => load(chatId, 'older', MAX_PAGE_SIZE),
    async reach(chatId, message) {
      while (store.getState().readingChatId === chatId) {
        const { older, newer } = await runOf(chatId);
        const isOlder = older && isBefore(message, older.before);
        if (!isOlder && !(newer && isBefore(newer.after, message))) return;
        if (!(await load(chatId, isOlder ? 'older' : 'newer', MAX_PAGE_SIZE))) return;
      }
    },
    fillSummary: (chatId) => scope.run(fillSummary(chatId)),
  };
}
