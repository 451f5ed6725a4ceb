// Pure changes to a chat's history. It always holds the newest messages with no hole, so paging
// back from its oldest misses nothing.
import { compareMessages, type Message } from '@domain/chats/message';
import type { History } from '@/stores/chatsStore';

const MAX_KEPT_MESSAGES = 200;
const MAX_KEPT_CHARACTERS = 150_000;

function union(held: Message[], incoming: Message[]): Message[] {
  const byId = new Map(held.map((message) => [message.id, message]));
  const news = incoming.filter(({ id, updatedAt }) => updatedAt > (byId.get(id)?.updatedAt ?? 0));
  for (const message of news) byId.set(message.id, message);
  return news.length > 0 ? [...byId.values()].sort(compareMessages) : held;
}

/** Takes new and changed messages from the feed. */
export function withChanges(history: History, changes: Message[]): History {
  const heldFrom = history.reachedStart ? 0 : (history.messages[0]?.createdAt ?? Infinity);
  // A change to a message far back in the chat would otherwise stand alone, with a hole after it.
  const fitting = changes.filter(
    ({ createdAt, updatedAt }) =>
      createdAt >= heldFrom || (createdAt === updatedAt && createdAt >= history.keptFrom),
  );
  const messages = union(history.messages, fitting);
  return messages === history.messages ? history : { ...history, messages };
}

export function withOlderPage(history: History, page: Message[], reachedStart: boolean): History {
  const messages = union(history.messages, page);
  const keptFrom = Math.min(history.keptFrom, messages[0]?.createdAt ?? 0);
  return { messages, reachedStart, keptFrom };
}

/** Cuts a history down to what one storage row holds. */
export function trimmed(history: History): History {
  const messages: Message[] = [];
  let characters = 0;
  for (const message of history.messages.slice(-MAX_KEPT_MESSAGES).reverse()) {
    characters += JSON.stringify(message).length;
    if (characters > MAX_KEPT_CHARACTERS) break;
    messages.unshift(message);
  }
  if (messages.length === history.messages.length) return history;
  return { messages, keptFrom: messages[0]?.createdAt ?? 0, reachedStart: false };
}
