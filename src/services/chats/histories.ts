// Moves chat histories between the cache and memory, where only a few stay.
import { omit } from 'es-toolkit/object';
import { historySchema, type ChatsStore, type History } from '@/stores/chatsStore';
import { takeTurns } from '@/utils/takeTurns';
import type { MemberContext } from '../core/memberContext';
import { CHAT_START, justAfter, NO_HISTORY, trimmed, withGap } from './historyMerge';

const MAX_CLOSED_IN_MEMORY = 12;

export interface Histories {
  load(chatId: string): Promise<History>;
  /** Reads it without keeping it in memory. */
  peek(chatId: string): Promise<History>;
  change(chatId: string, change: (history: History) => History): Promise<History>;
  /** Keeps a history in memory, however long it grows, until the returned function is called. */
  retain(chatId: string): () => void;
}

export function createHistories({ cache }: MemberContext, store: ChatsStore): Histories {
  const retainedIds: string[] = [];
  const inTurn = takeTurns();
  const keyOf = (chatId: string): string => `history/${chatId}`;

  async function read(chatId: string): Promise<History> {
    const { histories, summaries } = store.getState();
    const inMemory = histories[chatId];
    if (inMemory) return inMemory;

    const { lastMessage, activeAt = 0 } = summaries[chatId] ?? {};
    const saved = await cache.read(keyOf(chatId), historySchema);
    const savedUpTo = Math.max(
      saved?.messages.at(-1)?.createdAt ?? 0,
      saved?.gaps.at(-1)?.before.createdAt ?? 0,
    );
    if (saved && savedUpTo >= (lastMessage?.createdAt ?? 0)) return saved;
    return withGap(NO_HISTORY, { after: CHAT_START, before: justAfter(activeAt) });
  }

  // The most recently used goes last, and the closed ones at the front make way.
  function remember(chatId: string, history: History): void {
    const kept = retainedIds.includes(chatId) ? history : trimmed(history);
    const others = omit(store.getState().histories, [chatId]);
    const histories: Record<string, History> = { ...others, [chatId]: kept };
    const closedIds = Object.keys(histories).filter((id) => !retainedIds.includes(id));
    store.setState({ histories: omit(histories, closedIds.slice(0, -MAX_CLOSED_IN_MEMORY)) });
  }

  const change: Histories['change'] = (chatId, apply) =>
    inTurn(chatId, async () => {
      const before = await read(chatId);
      const after = apply(before);
      if (after !== store.getState().histories[chatId]) remember(chatId, after);
      if (after !== before) cache.write(keyOf(chatId), () => trimmed(after), { isEvictable: true });
      return after;
    });

  return {
    load: (chatId) => change(chatId, (history) => history),
    peek: (chatId) => inTurn(chatId, () => read(chatId)),
    change,
    retain(chatId) {
      retainedIds.push(chatId);
      return () => {
        retainedIds.splice(retainedIds.indexOf(chatId), 1);
        const history = store.getState().histories[chatId];
        if (history) remember(chatId, history);
      };
    },
  };
}
