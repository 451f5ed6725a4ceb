// Groups and channels need listeners of their own, so only the most recent and those on screen have them.
import { limit, orderBy, query, where } from 'firebase/firestore';
import { typeOfChat } from '@domain/chats/conversation';
import { messageSchema, type Message } from '@domain/chats/message';
import { cursorSchema, furthestMarks, NO_MARKS, type Marks } from '@domain/chats/receipts';
import { collectionGroups, collections } from '@domain/paths';
import type { ChatsStore, ChatSummary } from '@/stores/chatsStore';
import { startSync } from '../core/sync';
import type { MemberContext } from '../core/memberContext';
import { changeSummaries } from './summaries';

const MAX_FOLLOWED_UNSEEN = 30;

type Stop = () => void;

export interface GroupSync {
  start(): void;
  /** Keeps a chat live until the returned function is called. */
  show(chatId: string): Stop;
}

interface Listeners {
  onMessages(messages: Message[]): Promise<void>;
  onLapsed(chatId: string): Promise<void>;
}

export function createGroupSync(
  context: MemberContext,
  store: ChatsStore,
  { onMessages, onLapsed }: Listeners,
): GroupSync {
  const { userId, database, scope } = context;
  const shownIds: string[] = [];
  const running = new Map<string, Promise<Stop>>();
  let hasStarted = false;

  // The membership has ended. Firestore's emulator delays that change until something is read.
  function askAfterMembership(): void {
    const mine = query(database.group(collectionGroups.members), where('userId', '==', userId));
    scope.run(database.fetchPage(query(mine, orderBy('updatedAt', 'desc'), limit(1))));
  }

  const syncMessages = (chatId: string): Promise<Stop> =>
    startSync(context, {
      name: `messages/${chatId}`,
      source: database.collection(collections.messages(chatId)),
      schema: messageSchema,
      onNewDevice: 'newest-page',
      runsOffScreen: true,
      onDenied: askAfterMembership,
      apply: onMessages,
      onLapsed: () => onLapsed(chatId),
    });

  // The two hindmost cursors include the hindmost of the others, however large the group.
  async function syncMark(chatId: string, mark: keyof Marks): Promise<Stop> {
    const hindmost = query(
      database.collection(collections.cursors(chatId)),
      orderBy(mark),
      limit(2),
    );
    return database.watchQuery(hindmost, {
      mayBeDenied: true,
      onValue({ docs }) {
        const last = database.decode(docs, cursorSchema).find((cursor) => cursor.userId !== userId);
        const marks = { ...NO_MARKS, [mark]: last?.[mark] ?? 0 };
        changeSummaries(store, [
          [chatId, (chat) => ({ ...chat, peerMarks: furthestMarks(chat.peerMarks, marks) })],
        ]);
      },
    });
  }

  function showsTicks({ id, lastMessage, peerMarks }: ChatSummary): boolean {
    const isAwaited =
      lastMessage?.senderId === userId &&
      lastMessage.content.kind !== 'notice' &&
      lastMessage.createdAt > peerMarks.readUpTo;
    return typeOfChat(id) === 'group' && (isAwaited || store.getState().readingChatId === id);
  }

  function wantedListeners(): Map<string, () => Promise<Stop>> {
    const { summaries, outbox } = store.getState();
    const recencyOf = ({ activeAt, joinedAt }: ChatSummary): number => Math.max(activeAt, joinedAt);
    const neededIds = [...shownIds, ...outbox.map(({ conversationId }) => conversationId)];
    const live = Object.values(summaries)
      .filter(({ id, ended }) => typeOfChat(id) !== 'direct' && ended === null)
      .sort((one, other) => recencyOf(other) - recencyOf(one))
      .filter(({ id }, position) => position < MAX_FOLLOWED_UNSEEN || neededIds.includes(id));

    const wanted = new Map<string, () => Promise<Stop>>();
    for (const chat of live) {
      // Joining again starts afresh, since a listener that was denied has stopped for good.
      const key = `${chat.id}@${chat.joinedAt}`;
      wanted.set(key, () => syncMessages(chat.id));
      for (const mark of showsTicks(chat) ? (['deliveredUpTo', 'readUpTo'] as const) : []) {
        wanted.set(`${key}/${mark}`, () => syncMark(chat.id, mark));
      }
    }
    return wanted;
  }

  function reconcile(): void {
    if (!hasStarted || scope.isClosed()) return;
    const wanted = wantedListeners();
    for (const [key, started] of running) {
      if (wanted.has(key)) continue;
      running.delete(key);
      scope.run(started.then((stop) => stop()));
    }
    for (const [key, start] of wanted) if (!running.has(key)) running.set(key, start());
  }

  return {
    start() {
      hasStarted = true;
      store.subscribe(reconcile);
      reconcile();
    },
    show(chatId) {
      if (typeOfChat(chatId) === 'direct') return () => undefined;
      shownIds.push(chatId);
      reconcile();
      return () => {
        shownIds.splice(shownIds.indexOf(chatId), 1);
        reconcile();
      };
    },
  };
}
