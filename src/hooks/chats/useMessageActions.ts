// Deleting and forwarding one message.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { directChatId } from '@domain/chats/conversation';
import { mayDeleteForAll, type Message } from '@domain/chats/message';
import type { Result } from '@domain/result';
import { isBlank } from '@domain/text';
import { useMember } from '@/context/services';
import { orderedChatIds } from '@/services/chats/chatRows';
import { useSortedContacts } from '../people/useContactSearch';
import { useNow } from '../useClock';
import { chatOf, useIsMemberOf } from './useChat';
import { matchesChatName } from './useChatList';

interface MessageActions {
  deleteForMe(): void;
  mayDeleteForAll: boolean;
  deleteForAll(): Promise<Result>;
}

export function useMessageActions(message: Message): MessageActions {
  const { chats, userId } = useMember();
  const now = useNow();
  const { id, conversationId } = message;
  const isMember = useIsMemberOf(conversationId);
  return {
    deleteForMe: () => chats.settings.hide(conversationId, id),
    mayDeleteForAll: isMember && mayDeleteForAll(message, userId, now()),
    deleteForAll: () => chats.deleteForAll(conversationId, id),
  };
}

/** The chats that the member can write in, then contacts with whom they have none yet. */
export function useForwardTargets(query: string): string[] {
  const { chats, people, userId } = useMember();
  const listedIds = useStore(chats.store, useShallow(orderedChatIds));
  const contacts = useSortedContacts();
  return useMemo(() => {
    const { edges, people: known } = people.store.getState();
    return [...new Set([...listedIds, ...contacts.map(({ id }) => directChatId(userId, id))])]
      .map((chatId) => chatOf(chats.store.getState(), chatId, userId))
      .filter(({ mayPost, peerId }) => mayPost && !(peerId && edges[peerId]?.isBlocked))
      .filter((chat) => isBlank(query) || matchesChatName(query, chat, known))
      .map(({ id }) => id);
  }, [chats, people, userId, listedIds, contacts, query]);
}
