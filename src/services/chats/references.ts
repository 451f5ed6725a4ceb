// Finds the messages that quotes, stars and pins point at: in the device's history, else on the
// server. The copies are never stored, and they change and vanish with their originals.
import { keyBy } from 'es-toolkit/array';
import { mapValues, omit } from 'es-toolkit/object';
import { shallow } from 'zustand/vanilla/shallow';
import { messageSchema, type Message } from '@domain/chats/message';
import { expiryOf } from '@domain/chats/timer';
import { paths } from '@domain/paths';
import { keyOfMessage, type ChatsState, type ChatsStore } from '@/stores/chatsStore';
import { limitConcurrency } from '@/utils/limitConcurrency';
import type { MemberContext } from '../core/memberContext';
import { withRetry } from '../core/retry';
import { followMessages } from './followMessages';
import type { Histories } from './histories';
import type { LocalMessages } from './localMessages';

const FETCHES_AT_ONCE = 8;

export type FetchReferenced = (chatId: string, messageId: string) => void;

export function createReferences(
  context: MemberContext,
  store: ChatsStore,
  { histories, localMessages }: { histories: Histories; localMessages: LocalMessages },
): FetchReferenced {
  const { attention, clock, database, scope } = context;
  const limited = limitConcurrency(FETCHES_AT_ONCE);
  const askedKeys = new Set<string>();

  function show(copies: ChatsState['referenced']): void {
    const before = store.getState().referenced;
    const referenced = mapValues({ ...before, ...copies }, (copy) =>
      copy && localMessages.keeps(copy) ? copy : null,
    );
    if (!shallow(referenced, before)) store.setState({ referenced });
  }

  async function find(chatId: string, messageId: string): Promise<Message | null> {
    const held = (await histories.peek(chatId)).messages.find(({ id }) => id === messageId);
    if (held) return held;
    const fetched = await withRetry(context, () =>
      limited(() => database.fetchDocument(paths.message(chatId, messageId))),
    );
    return database.decode(fetched.ok ? [fetched.value] : [], messageSchema)[0] ?? null;
  }

  async function fetch(chatId: string, messageId: string): Promise<void> {
    const key = keyOfMessage(chatId, messageId);
    if (askedKeys.has(key)) return;
    askedKeys.add(key);
    const message = await find(chatId, messageId);
    // Sync may have brought a later form meanwhile.
    if (!(key in store.getState().referenced)) show({ [key]: message });
    if (message?.timerSeconds)
      scope.after(expiryOf(message) - clock.now(), () => show({ [key]: null }));
  }

  // A timer knows nothing of a sleeping phone.
  scope.onClose(attention.subscribe(() => show({})));

  followMessages(store, localMessages, {
    onChanges(chatId, messages) {
      const copies = keyBy(messages, ({ id }) => keyOfMessage(chatId, id));
      const { referenced } = store.getState();
      const isNewer = ([key, { updatedAt }]: [string, Message]): boolean =>
        askedKeys.has(key) && updatedAt >= (referenced[key]?.updatedAt ?? 0);
      show(Object.fromEntries(Object.entries(copies).filter(isNewer)));
    },
    onMissed(chatId) {
      const keys = [...askedKeys].filter((key) => key.startsWith(keyOfMessage(chatId, '')));
      if (keys.length === 0) return;
      for (const key of keys) askedKeys.delete(key);
      store.setState(({ referenced }) => ({ referenced: omit(referenced, keys) }));
    },
  });

  return (chatId, messageId) => scope.run(fetch(chatId, messageId));
}
