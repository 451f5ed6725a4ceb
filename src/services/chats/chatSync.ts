// The three feeds behind all of a member's direct chats: memberships, cursors and messages.
import { query, where, type Query } from 'firebase/firestore';
import { membershipSchema } from '@domain/chats/conversation';
import { messageSchema, type Message } from '@domain/chats/message';
import { cursorSchema } from '@domain/chats/receipts';
import { collectionGroups } from '@domain/paths';
import type { ChatsStore } from '@/stores/chatsStore';
import { follow, type Feed } from '../core/feed';
import type { MemberContext } from '../core/memberContext';
import { changeSummaries, withCursor } from './summaries';

interface Listeners {
  onChats(chatIds: string[]): void;
  onMessages(messages: Message[]): Promise<void>;
}

export async function syncChats(
  context: MemberContext,
  store: ChatsStore,
  { onChats, onMessages }: Listeners,
): Promise<void> {
  const { userId, database, scope } = context;

  const inMyDirectChats = (group: string): Query =>
    query(database.group(group), where('participantIds', 'array-contains', userId));

  const catchUpWith = <Item>(feed: Feed<Item>): Promise<void> =>
    new Promise((onCaughtUp) => scope.run(follow(context, { ...feed, onCaughtUp })));

  const memberships = catchUpWith({
    name: 'memberships',
    source: query(database.group(collectionGroups.members), where('userId', '==', userId)),
    schema: membershipSchema,
    onNewDevice: 'everything',
    apply(changes) {
      changeSummaries(
        store,
        changes.map(({ conversationId, joinedAt }) => [
          conversationId,
          (summary) => ({ ...summary, joinedAt }),
        ]),
      );
      onChats(changes.map(({ conversationId }) => conversationId));
    },
  });

  const cursors = catchUpWith({
    name: 'cursors',
    source: inMyDirectChats(collectionGroups.cursors),
    schema: cursorSchema,
    onNewDevice: 'everything',
    apply: (changes) =>
      changeSummaries(
        store,
        changes.map((cursor) => [
          cursor.conversationId,
          (chat) => withCursor(chat, cursor, userId),
        ]),
      ),
  });

  // A new device learns what has been read first, or every old message would count as unread.
  if (!store.getState().hasSynced) await Promise.all([memberships, cursors]);
  await catchUpWith({
    name: 'messages',
    source: inMyDirectChats(collectionGroups.messages),
    schema: messageSchema,
    onNewDevice: 'newest-page',
    apply: onMessages,
  });
  store.setState({ hasSynced: true });
}
