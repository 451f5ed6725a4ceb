// Pure changes to a chat's history. It always holds the newest messages with no hole, so paging
// back from its oldest misses nothing.
import { partition } from 'es-toolkit/array';
import { compareMessages, type Message } from '@domain/chats/message';
import type { History } from '@/stores/chatsStore';

const MAX_KEPT_MESSAGES = 200;
const MAX_KEPT_CHARACTERS = 150_000;

function union(cached: Message[], incoming: Message[]): Message[] {
  const byId = new Map(cached.map((message) => [message.id, message]));
  const arrivals = incoming.filter(
    ({ id, updatedAt }) => updatedAt > (byId.get(id)?.updatedAt ?? 0),
  );
  for (const message of arrivals) byId.set(message.id, message);
  return arrivals.length > 0 ? [...byId.values()].sort(compareMessages) : cached;
}

function cachedFromOf({ messages, reachedStart }: History): number {
  return reachedStart ? 0 : (messages[0]?.createdAt ?? Infinity);
}

/** Takes new and changed messages from sync. */
export function withChanges(history: History, changes: Message[]): History {
  const newAt = changes
    .filter(({ createdAt, updatedAt }) => createdAt === updatedAt && createdAt >= history.keptFrom)
    .map(({ createdAt }) => createdAt);
  // A change to a message far back in the chat would stand alone, with a hole after it. Once it is
  // left out, so must everything before it be.
  const floor = Math.min(cachedFromOf(history), ...newAt);
  const [fitting, strays] = partition(changes, ({ createdAt }) => createdAt >= floor);
  const keptFrom = Math.max(history.keptFrom, ...strays.map(({ createdAt }) => createdAt));
  const messages = union(history.messages, fitting);
  const isSame = messages === history.messages && keptFrom === history.keptFrom;
  return isSame ? history : { ...history, messages, keptFrom };
}

/** Takes a message that was fetched alone, unless it is from further back than the history goes. */
export function withConfirmed(history: History, fetched: Message[]): History {
  const fitting = fetched.filter(({ createdAt }) => createdAt >= cachedFromOf(history));
  return { ...history, messages: union(history.messages, fitting) };
}

export function without(history: History, gone: Message[]): History {
  const goneIds = new Set(gone.map(({ id }) => id));
  const messages = history.messages.filter(({ id }) => !goneIds.has(id));
  return messages.length === history.messages.length ? history : { ...history, messages };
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
