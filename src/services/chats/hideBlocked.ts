// A group has one query for all its members, so it is the blocker's device that leaves out what a
// blocked person sends there.
import { typeOfChat } from '@domain/chats/conversation';
import type { Message } from '@domain/chats/message';
import type { ChatsStore } from '@/stores/chatsStore';
import type { Scope } from '../core/scope';
import { watchUnblocks } from '../people/blockChanges';
import type { PeopleService } from '../people/peopleService';

type ChangeChat = (chatId: string) => Promise<void>;

/** A direct chat keeps what was said, so that it can still be reported. A channel is not a person. */
export function isHiddenByBlock(people: PeopleService, message: Message): boolean {
  return (
    people.store.getState().edges[message.senderId]?.isBlocked === true &&
    typeOfChat(message.conversationId) === 'group' &&
    message.content.kind !== 'notice'
  );
}

export function watchBlocks(
  scope: Scope,
  store: ChatsStore,
  people: PeopleService,
  { prune, reload }: { prune: ChangeChat; reload: ChangeChat },
): void {
  const inEachGroup = (change: ChangeChat) => (): void => {
    for (const { id, ended } of Object.values(store.getState().summaries)) {
      // What the device holds of a group that the member has left cannot be fetched again.
      if (typeOfChat(id) === 'group' && ended === null) scope.run(change(id));
    }
  };
  people.onBlockedOrDeleted(inEachGroup(prune));
  watchUnblocks(people.store, inEachGroup(reload));
}
