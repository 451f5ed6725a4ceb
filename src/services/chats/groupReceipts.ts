// Learns how far everyone in a group has received and read, where the member's ticks are on show.
import { limit, orderBy, query } from 'firebase/firestore';
import { typeOfChat } from '@domain/chats/conversation';
import { cursorSchema, furthestMarks, NO_MARKS, type Marks } from '@domain/chats/receipts';
import { collections } from '@domain/paths';
import type { ChatsStore, ChatSummary } from '@/stores/chatsStore';
import { createListenerSet } from '../core/listenerSet';
import type { MemberContext } from '../core/memberContext';
import { changeSummaries } from './summaries';

// Each costs four reads on connecting. The others' ticks move when they are opened.
const MAX_WATCHED_GROUPS = 5;
const MARKS = ['deliveredUpTo', 'readUpTo'] as const;

export function watchGroupReceipts(
  { userId, database, scope }: MemberContext,
  store: ChatsStore,
): void {
  const listeners = createListenerSet(scope);

  // The two hindmost cursors include the hindmost of the others, however large the group.
  function watchMark(chatId: string, mark: keyof Marks): () => void {
    const cursors = database.collection(collections.cursors(chatId));
    return database.watchQuery(query(cursors, orderBy(mark), limit(2)), {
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

  const awaitsReading = ({ lastMessage, peerMarks }: ChatSummary): boolean =>
    lastMessage?.senderId === userId &&
    lastMessage.content.kind !== 'notice' &&
    lastMessage.createdAt > peerMarks.readUpTo;

  function reconcile(): void {
    const { summaries, readingChatId } = store.getState();
    const groups = Object.values(summaries).filter(
      ({ id, ended }) => typeOfChat(id) === 'group' && ended === null,
    );
    const awaited = groups
      .filter(awaitsReading)
      .sort((one, other) => other.activeAt - one.activeAt);
    const watched = [
      ...awaited.slice(0, MAX_WATCHED_GROUPS),
      ...groups.filter(({ id }) => id === readingChatId),
    ];
    listeners.keepOnly(
      watched.flatMap(({ id, joinedAt }) =>
        MARKS.map((mark): [string, () => () => void] => [
          `${id}@${joinedAt}/${mark}`,
          () => watchMark(id, mark),
        ]),
      ),
    );
  }

  scope.onClose(store.subscribe(reconcile));
  reconcile();
}
