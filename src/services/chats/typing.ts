// Who is typing in the open chat. It costs one write for every five seconds of typing.
import { limit, orderBy, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { typeOfChat } from '@domain/chats/conversation';
import {
  TYPING_EVERY_MS,
  TYPING_LASTS_MS,
  typingSchema,
  type Typing,
} from '@domain/chats/presence';
import { collections, paths } from '@domain/paths';
import { refusalOf, toTimestamp } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import { watchOnceOnline } from '../core/watchOnceOnline';

const MAX_TYPISTS = 4;

export interface TypingService {
  noteKeystroke(chatId: string): void;
  watch(chatId: string, onChange: (typists: Typing[]) => void): () => void;
}

export function createTyping(context: MemberContext): TypingService {
  const { userId, clock, connection, database, scope } = context;
  let told = { chatId: '', at: 0 };

  function listen(chatId: string, onChange: (typists: Typing[]) => void): () => void {
    const seenUpTo = new Map<string, number>();
    let typists: Typing[] = [];

    function add(typist: Typing): void {
      seenUpTo.set(typist.userId, typist.typedAt);
      onChange((typists = [typist, ...typists]));
      // Timed from its arrival, so that neither phone's clock matters.
      scope.after(TYPING_LASTS_MS, () =>
        onChange((typists = typists.filter((one) => one !== typist))),
      );
    }

    const recent = query(
      database.collection(collections.typing(chatId)),
      // The member's own would be billed too.
      where('userId', '!=', userId),
      where('typedAt', '>', toTimestamp(clock.now() - TYPING_EVERY_MS)),
      orderBy('typedAt', 'desc'),
      limit(MAX_TYPISTS),
    );
    return database.watchQuery(recent, {
      mayBeDenied: true,
      onValue: ({ docs }) =>
        database
          .decode(docs, typingSchema)
          .filter((one) => one.typedAt > (seenUpTo.get(one.userId) ?? 0))
          .forEach(add),
    });
  }

  return {
    noteKeystroke(chatId) {
      const now = clock.now();
      const isDue = chatId !== told.chatId || now - told.at >= TYPING_EVERY_MS;
      const isOnline = connection.store.getState().status === 'online';
      if (!isDue || !isOnline || typeOfChat(chatId) === 'channel') return;
      told = { chatId, at: now };
      const typing = { userId, typedAt: serverTimestamp() };
      scope.run(setDoc(database.doc(paths.typing(chatId, userId)), typing).catch(refusalOf));
    },
    watch: (chatId, onChange) => watchOnceOnline(context, () => listen(chatId, onChange)),
  };
}
