// The sync sources that each serve all of a member's chats at once, in the order that a new device needs.
import { query, where, type Query } from 'firebase/firestore';
import { membershipSchema, type Membership } from '@domain/chats/conversation';
import { messageSchema, type Message } from '@domain/chats/message';
import { cursorSchema } from '@domain/chats/receipts';
import { collectionGroups } from '@domain/paths';
import type { ChatsStore } from '@/stores/chatsStore';
import { startSync, type SyncSource } from '../core/sync';
import type { MemberContext } from '../core/memberContext';
import { changeSummaries, withCursor, withMembership } from './summaries';

interface Listeners {
  onMembership(membership: Membership): void;
  onLapsed(): Promise<void>;
  onMessages(messages: Message[]): Promise<void>;
}

export async function syncChats<Settings, Reaction>(
  context: MemberContext,
  store: ChatsStore,
  sources: { settings: SyncSource<Settings>; reactions: SyncSource<Reaction> },
  { onMembership, onMessages, onLapsed }: Listeners,
): Promise<void> {
  const { userId, database, scope } = context;

  const inMyDirectChats = (group: string): Query =>
    query(database.group(group), where('participantIds', 'array-contains', userId));

  const catchUpWith = <Item>(syncSource: SyncSource<Item>): Promise<void> =>
    new Promise((onCaughtUp) => scope.run(startSync(context, { ...syncSource, onCaughtUp })));

  const memberships = catchUpWith({
    name: 'memberships',
    source: query(database.group(collectionGroups.members), where('userId', '==', userId)),
    schema: membershipSchema,
    onNewDevice: 'everything',
    runsOffScreen: true,
    apply(changes) {
      changeSummaries(
        store,
        changes.map((one) => [one.conversationId, (summary) => withMembership(summary, one)]),
      );
      changes.forEach(onMembership);
    },
  });

  const cursors = catchUpWith({
    name: 'cursors',
    source: inMyDirectChats(collectionGroups.cursors),
    schema: cursorSchema,
    onNewDevice: 'everything',
    runsOffScreen: true,
    apply: (changes) =>
      changeSummaries(
        store,
        changes.map((cursor) => [
          cursor.conversationId,
          (chat) => withCursor(chat, cursor, userId),
        ]),
      ),
  });

  const settings = catchUpWith(sources.settings);
  scope.run(catchUpWith(sources.reactions));

  // A new device learns what has been read first, or every old message would count as unread.
  if (!store.getState().hasSynced) await Promise.all([memberships, cursors, settings]);
  await catchUpWith({
    name: 'messages',
    source: inMyDirectChats(collectionGroups.messages),
    schema: messageSchema,
    onNewDevice: 'newest-page',
    runsOffScreen: true,
    apply: onMessages,
    onLapsed,
  });
  store.setState({ hasSynced: true });
}
