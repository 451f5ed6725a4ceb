// Every change to what the device holds of a chat, so that history and summary always agree, and
// what has vanished is gone from both.
import { groupBy, partition, uniqBy } from 'es-toolkit/array';
import { NO_SETTINGS } from '@domain/chats/chatSettings';
import type { Message } from '@domain/chats/message';
import { hasExpired } from '@domain/chats/timer';
import type { ChatsStore, History } from '@/stores/chatsStore';
import { takeTurns } from '@/utils/takeTurns';
import type { MemberContext } from '../core/memberContext';
import type { Histories } from './histories';
import { newestOf, NO_HISTORY, withChanges, without } from './historyMerge';
import {
  changeSummaries,
  withMessages,
  withNothingHeld,
  withSkippedUpTo,
  withoutGone,
  type SummaryChange,
} from './summaries';

/** Gets what has come in, kept or not. With nothing, what `keeps` says may have changed. */
export type MessagesListener = (chatId: string, incoming: Message[]) => void;

export interface LocalMessages {
  /** False for what has expired, or what the member cleared, deleted for themselves or blocked. */
  keeps(message: Message): boolean;
  receive(messages: Message[]): Promise<void>;
  receivePage(chatId: string, page: Message[], merge: Merge): Promise<void>;
  /** Takes this form of a message even if it is no newer, for an edit that the server has not made. */
  replace(message: Message): Promise<void>;
  subscribe(listener: MessagesListener): () => void;
  /** Drops what the device holds and no longer keeps. */
  prune(chatId: string): Promise<void>;
  /** Forgets the messages, which catching up will bring again. */
  reset(chatId: string): Promise<void>;
}

type Merge = (history: History, kept: Message[]) => History;

/** Adds the cached messages that were sent at the very same moments. */
function withSameTimestamps(messages: Message[], history: History): Message[] {
  const moments = new Set(messages.map(({ createdAt }) => createdAt));
  const simultaneous = history.messages.filter(({ createdAt }) => moments.has(createdAt));
  return uniqBy([...messages, ...simultaneous], ({ id }) => id);
}

export function createLocalMessages(
  { userId, clock }: MemberContext,
  store: ChatsStore,
  histories: Histories,
  onVanished: (chatId: string, messages: Message[]) => void,
  isBlocked: (message: Message) => boolean,
): LocalMessages {
  const listeners = new Set<MessagesListener>();
  const inTurn = takeTurns();

  function keeps(message: Message): boolean {
    const { clearedAt, hiddenIds } =
      store.getState().settings[message.conversationId] ?? NO_SETTINGS;
    return (
      message.content.kind !== 'expired' &&
      !hasExpired(message, clock.now()) &&
      message.createdAt > clearedAt &&
      !hiddenIds.includes(message.id) &&
      !isBlocked(message)
    );
  }

  async function applyIncoming(
    chatId: string,
    incoming: Message[],
    merge: Merge,
  ): Promise<SummaryChange> {
    const [kept, gone] = partition(incoming, keeps);
    const history = await histories.change(chatId, (cached) => {
      // A tombstone has lost the time under which its message was counted as unread.
      const goneIds = new Set(gone.map(({ id }) => id));
      gone.push(...cached.messages.filter((message) => goneIds.has(message.id) || !keeps(message)));
      return without(merge(cached, kept), gone);
    });
    const vanished = [...gone, ...kept.filter(({ content }) => content.kind === 'deleted')];
    if (vanished.length > 0) onVanished(chatId, vanished);
    for (const listener of listeners) listener(chatId, incoming);

    return [
      chatId,
      (before) => {
        // An old message that changed must not pass for the newest of a chat not yet seen.
        const isStray = before.lastMessage === null && !newestOf(history);
        const grown = withMessages(
          before,
          isStray ? [] : withSameTimestamps(kept, history),
          userId,
        );
        const after = withoutGone(grown, { gone, vanished, history, keeps, now: clock.now() });
        return withSkippedUpTo(after, store.getState().settings[chatId]?.clearedAt ?? 0);
      },
    ];
  }

  // In turn, or a batch that waits on one chat would later overwrite another's newer summary.
  const applyAll = (byChat: [string, Message[]][], merge: Merge): Promise<void> =>
    inTurn('incoming', async () => {
      const applying = byChat.map(([chatId, incoming]) => applyIncoming(chatId, incoming, merge));
      changeSummaries(store, await Promise.all(applying));
    });

  const receivePage: LocalMessages['receivePage'] = (chatId, page, merge) =>
    applyAll([[chatId, page]], merge);

  return {
    keeps,
    receive: (messages) =>
      applyAll(Object.entries(groupBy(messages, (one) => one.conversationId)), withChanges),
    receivePage,
    replace: (message) =>
      receivePage(message.conversationId, [message], (cached, kept) =>
        withChanges(without(cached, kept), kept),
      ),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    // The copy forces a save, which also overwrites a row that was too stale to be loaded.
    prune: (chatId) => receivePage(chatId, [], (cached) => ({ ...cached })),
    async reset(chatId) {
      await histories.change(chatId, () => ({ ...NO_HISTORY }));
      changeSummaries(store, [[chatId, withNothingHeld]]);
    },
  };
}
