// Fetches quoted messages that are older than the history on the device. They are never stored.
import { mapValues } from 'es-toolkit/object';
import { messageSchema, type Message } from '@domain/chats/message';
import { expiryOf } from '@domain/chats/timer';
import { paths } from '@domain/paths';
import { keyOfMessage, type ChatsStore } from '@/stores/chatsStore';
import { withRetry } from '../core/retry';
import type { MemberContext } from '../core/memberContext';

export interface Quotes {
  fetch(chatId: string, messageId: string): void;
  /** Drops these, and any other that is no longer kept. */
  forget(vanished: Message[]): void;
}

export function createQuotes(
  context: MemberContext,
  store: ChatsStore,
  keeps: (message: Message) => boolean,
): Quotes {
  const { clock, database, scope } = context;
  const askedKeys = new Set<string>();

  function forget(vanished: Message[]): void {
    const gone = vanished.map(
      ({ conversationId, id }) => [keyOfMessage(conversationId, id), null] as const,
    );
    const kept = mapValues(store.getState().quoted, (one) => (one && keeps(one) ? one : null));
    store.setState({ quoted: { ...kept, ...Object.fromEntries(gone) } });
  }

  async function fetch(chatId: string, messageId: string): Promise<void> {
    const key = keyOfMessage(chatId, messageId);
    if (askedKeys.has(key)) return;
    askedKeys.add(key);
    const fetched = await withRetry(context, () =>
      database.fetchDocument(paths.message(chatId, messageId)),
    );
    const message = database.decode(fetched.ok ? [fetched.value] : [], messageSchema).find(keeps);
    store.setState(({ quoted }) => ({ quoted: { ...quoted, [key]: message ?? null } }));
    if (message?.timerSeconds)
      scope.after(expiryOf(message) - clock.now(), () => forget([message]));
  }

  return { fetch: (chatId, messageId) => scope.run(fetch(chatId, messageId)), forget };
}
