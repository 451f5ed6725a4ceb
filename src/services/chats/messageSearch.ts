// Searches every chat. While a search is open it holds its own copy of each history, in memory only,
// and on request grows those copies back into what only the server has.
import { chunk, partition } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { wordsOf } from '@domain/chats/content';
import { comparePositions, messageSchema, type Message } from '@domain/chats/message';
import { foldForSearch, matcherOf } from '@domain/people/search';
import type { ChatsStore, Gap, History } from '@/stores/chatsStore';
import { limitConcurrency } from '@/utils/limitConcurrency';
import type { MemberContext } from '../core/memberContext';
import { MAX_PAGE_SIZE } from '../core/paging';
import { withRetry } from '../core/retry';
import { orderedChatIds } from './chatRows';
import { followMessages } from './followMessages';
import type { Histories } from './histories';
import { isBefore, justAfter, positionOf, withChanges, without, withPage } from './historyMerge';
import type { LocalMessages } from './localMessages';
import { messagesOf, pageOfGap } from './messageQueries';

// Results are drawn between batches, so the newest chats do not wait for the rest.
const CHATS_PER_BATCH = 25;
const FETCHES_AT_ONCE = 4;

export interface SearchProgress {
  /** Rises whenever a search could find something else. */
  revision: number;
  hasReadDevice: boolean;
  /** In chats, while older history is being fetched. */
  older: { done: number; total: number } | null;
}

export interface MessageSearch {
  progress: StoreApi<SearchProgress>;
  /** Call the returned function when the search closes. */
  open(): () => void;
  /** Newest first. */
  find(query: string): Message[];
  hasOlder(): boolean;
  /** Goes one page further back in every chat, the most recently active first. */
  fetchOlder(): void;
  stopFetching(): void;
}

export function createMessageSearch(
  context: MemberContext,
  store: ChatsStore,
  { histories, localMessages }: { histories: Histories; localMessages: LocalMessages },
): MessageSearch {
  const { database, scope } = context;
  const progress = createStore<SearchProgress>(() => ({
    revision: 0,
    hasReadDevice: false,
    older: null,
  }));
  const copies = new Map<string, History>();
  const foldedWords = new WeakMap<Message, string>();
  let isOpen = false;
  /** The chats of the round of fetching that is under way. */
  let roundIds: string[] | null = null;

  const publish = (): void => progress.setState(({ revision }) => ({ revision: revision + 1 }));

  function foldedOf(message: Message): string {
    const folded = foldedWords.get(message) ?? foldForSearch(wordsOf(message.content));
    foldedWords.set(message, folded);
    return folded;
  }

  function change(chatId: string, apply: (copy: History) => History): void {
    const copy = copies.get(chatId);
    if (copy) copies.set(chatId, apply(copy));
    publish();
  }

  async function copyFromDevice(chatId: string): Promise<void> {
    const history = await histories.peek(chatId);
    // Now, while the member is still typing.
    history.messages.forEach(foldedOf);
    copies.set(chatId, history);
  }

  async function readDevice(): Promise<void> {
    for (const chatIds of chunk(orderedChatIds(store.getState()), CHATS_PER_BATCH)) {
      if (!isOpen) return;
      await Promise.all(chatIds.map(copyFromDevice));
      publish();
      await scope.sleep(0);
    }
    progress.setState({ hasReadDevice: true });
  }

  function nextGapIn(chatId: string): Gap | undefined {
    const { settings, summaries } = store.getState();
    const gap = copies.get(chatId)?.gaps.at(-1);
    if (!gap || summaries[chatId]?.ended !== null) return undefined;
    const cleared = justAfter(settings[chatId]?.clearedAt ?? 0);
    const after = isBefore(gap.after, cleared) ? cleared : gap.after;
    return isBefore(after, gap.before) ? { ...gap, after } : undefined;
  }

  async function fetchPage(chatId: string): Promise<void> {
    const gap = nextGapIn(chatId);
    if (!gap) return;
    const fetched = await withRetry(context, () =>
      database.fetchPage(pageOfGap(messagesOf(context, chatId), gap, 'desc', MAX_PAGE_SIZE)),
    );
    if (!fetched.ok) return;
    const page = database.decode(fetched.value, messageSchema);
    const last = fetched.value.length === MAX_PAGE_SIZE ? page.at(-1) : undefined;
    change(chatId, (copy) =>
      withPage(copy, page, last ? { ...gap, before: positionOf(last) } : gap),
    );
  }

  async function fetchOlder(): Promise<void> {
    const chatIds = (roundIds = [...copies.keys()].filter(nextGapIn));
    const older = { done: 0, total: chatIds.length };
    progress.setState({ older: { ...older } });

    const limited = limitConcurrency(FETCHES_AT_ONCE);
    async function visit(chatId: string): Promise<void> {
      if (roundIds === chatIds) await fetchPage(chatId);
      older.done += 1;
      if (roundIds === chatIds) progress.setState({ older: { ...older } });
    }
    await Promise.all(chatIds.map((chatId) => limited(() => visit(chatId))));
    if (roundIds === chatIds) stopFetching();
  }

  function stopFetching(): void {
    roundIds = null;
    progress.setState({ older: null });
  }

  return {
    progress,

    open() {
      isOpen = true;
      const stopFollowing = followMessages(store, localMessages, {
        onChanges(chatId, messages) {
          const [kept, gone] = partition(messages, localMessages.keeps);
          change(chatId, (copy) => without(withChanges(copy, kept), gone));
        },
        onMissed: (chatId) => scope.run(copyFromDevice(chatId).then(publish)),
      });
      scope.run(readDevice());
      return () => {
        isOpen = false;
        stopFollowing();
        stopFetching();
      };
    },

    find(query) {
      const matches = matcherOf(query);
      return [...copies.values()]
        .flatMap(({ messages }) => messages.filter((message) => matches(foldedOf(message))))
        .filter(localMessages.keeps)
        .sort((one, other) => comparePositions(other, one));
    },

    hasOlder: () => [...copies.keys()].some(nextGapIn),
    fetchOlder: () => scope.run(fetchOlder()),
    stopFetching,
  };
}
