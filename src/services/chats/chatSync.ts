// The sync sources that each serve all of a member's chats at once, in the order that a new device needs.
import { query, where } from 'firebase/firestore';
import { membershipSchema, typeOfChat, type Membership } from '@domain/chats/conversation';
import { messageSchema, type Message } from '@domain/chats/message';
import { cursorSchema } from '@domain/chats/receipts';
import { collectionGroups } from '@domain/paths';
import type { ChatsStore, ChatSummary } from '@/stores/chatsStore';
import { startSync, type SyncSource } from '../core/sync';
import type { MemberContext } from '../core/memberContext';
import { createCatchUp } from './catchUp';
import { countBacklogs } from './countBacklogs';
import type { RefreshDetails } from './details';
import { watchGroupReceipts } from './groupReceipts';
import { syncGroups, type MessageSync } from './groupSync';
import type { LocalMessages } from './localMessages';
import { inMyDirectChats } from './messageQueries';
import {
  changeSummaries,
  withCompleteAfter,
  withCursor,
  withMembership,
  withMissed,
} from './summaries';

interface Parts {
  localMessages: LocalMessages;
  refreshDetails: RefreshDetails;
  onMembership(membership: Membership): void;
  onMessages(messages: Message[]): Promise<void>;
}

export async function syncChats<Settings, Reaction>(
  context: MemberContext,
  store: ChatsStore,
  sources: { settings: SyncSource<Settings>; reactions: SyncSource<Reaction> },
  parts: Parts,
): Promise<void> {
  const { userId, database, scope } = context;
  const liveIds = new Set<string>();
  let areDirectChatsLive = false;
  const wakeCatchUp = createCatchUp(context, store, {
    ...parts,
    isLive: (id) => liveIds.has(id) || (areDirectChatsLive && typeOfChat(id) === 'direct'),
  });

  const changeEach = (ids: string[], change: (chat: ChatSummary) => ChatSummary): void =>
    changeSummaries(
      store,
      ids.map((id) => [id, change]),
    );

  const messageSync: MessageSync = (chatIds) => ({
    schema: messageSchema,
    onNewDevice: 'newest-page',
    runsOffScreen: true,
    apply: parts.onMessages,
    onGap: (from, to) => changeEach(chatIds(), (chat) => withMissed(chat, from, to)),
    onLapsed: () => Promise.all(chatIds().map(parts.localMessages.reset)),
    onCaughtUp(completeAfter) {
      changeEach(chatIds(), (chat) => withCompleteAfter(chat, completeAfter));
      for (const id of chatIds()) liveIds.add(id);
      wakeCatchUp();
    },
  });

  const catchUpWith = <Item>(syncSource: SyncSource<Item>): Promise<void> =>
    new Promise((resolve) => {
      const onCaughtUp = (at: number): void => resolve(syncSource.onCaughtUp?.(at));
      scope.run(startSync(context, { ...syncSource, onCaughtUp }));
    });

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
      changes.forEach(parts.onMembership);
    },
  });

  const cursors = catchUpWith({
    name: 'cursors',
    source: inMyDirectChats(context, collectionGroups.cursors),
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

  // An earlier run may have ended before it had every group's name.
  for (const { id, ended, group } of Object.values(store.getState().summaries))
    if (typeOfChat(id) !== 'direct' && ended === null && !group)
      scope.run(parts.refreshDetails(id));

  const settings = catchUpWith(sources.settings);
  scope.run(catchUpWith(sources.reactions));

  // A new device learns what has been read first, or every old message would count as unread.
  if (!store.getState().hasSynced) await Promise.all([memberships, cursors, settings]);
  syncGroups(context, store, messageSync);
  watchGroupReceipts(context, store);
  countBacklogs(context, store);
  await catchUpWith({
    ...messageSync(() =>
      Object.keys(store.getState().summaries).filter((id) => typeOfChat(id) === 'direct'),
    ),
    name: 'messages',
    source: inMyDirectChats(context, collectionGroups.messages),
  });
  areDirectChatsLive = true;
  store.setState({ hasSynced: true });
}
