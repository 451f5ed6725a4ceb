// The chats list. Each row watches its own chat, so a message redraws one row.
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Person } from '@domain/account/profile';
import { wordsOf } from '@domain/chats/content';
import { typeOfChat } from '@domain/chats/conversation';
import type { GroupType } from '@domain/groups/group';
import { matchesPerson, matchesSearch } from '@domain/people/search';
import { isBlank } from '@domain/text';
import { useMember } from '@/context/services';
import { chatRowOf, orderedChatIds, type ChatRow } from '@/services/chats/chatRows';
import { unreadChatIds } from '@/services/chats/unreadChats';
import { useNow } from '../useClock';
import { chatOf, type Chat } from './useChat';

export type ChatFilter = 'all' | GroupType;

export function matchesChatName(
  query: string,
  { peerId, group }: Chat,
  people: Record<string, Person>,
): boolean {
  const peer = peerId === null ? undefined : people[peerId];
  return peer ? matchesPerson(query, peer) : matchesSearch(query, group?.title ?? '');
}

export function useChatIds(
  query: string,
  filter: ChatFilter,
): { chatIds: string[]; hasSynced: boolean } {
  const { chats, people, userId } = useMember();
  const hasSynced = useStore(chats.store, (state) => state.hasSynced);
  const allIds = useStore(chats.store, useShallow(orderedChatIds));
  const searched = useStore(people.store, (state) => (isBlank(query) ? null : state.people));

  const chatIds = useMemo(() => {
    const ofType = filter === 'all' ? allIds : allIds.filter((id) => typeOfChat(id) === filter);
    if (!searched) return ofType;
    const state = chats.store.getState();
    return ofType.filter((chatId) => {
      const { content } = chatRowOf(state, chatId, userId);
      return (
        matchesChatName(query, chatOf(state, chatId, userId), searched) ||
        matchesSearch(query, content ? wordsOf(content) : '')
      );
    });
  }, [allIds, filter, searched, query, chats, userId]);

  return { chatIds, hasSynced };
}

export function useChatRow(chatId: string): ChatRow {
  const { chats, userId } = useMember();
  const row = useStore(
    chats.store,
    useShallow((state) => chatRowOf(state, chatId, userId)),
  );
  // A preview that vanishes gives way to the message before it.
  const hasPreview = row.content !== undefined;
  useEffect(() => chats.timeline.fillSummary(chatId), [chats, chatId, hasPreview]);
  return row;
}

export function useUnreadChatCount(): number {
  const now = useNow();
  return useStore(useMember().chats.store, (state) => unreadChatIds(state, now()).length);
}
