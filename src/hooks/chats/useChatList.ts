// The chats list. Each row watches its own chat, so a message redraws one row.
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { wordsOf } from '@domain/chats/content';
import { peerOf } from '@domain/chats/conversation';
import { matchesPerson, matchesSearch } from '@domain/people/search';
import { isBlank } from '@domain/text';
import { useMember } from '@/context/services';
import { chatRowOf, orderedChatIds, type ChatRow } from '@/services/chats/chatRows';

export function useChatIds(query: string): { chatIds: string[]; hasSynced: boolean } {
  const { chats, people, userId } = useMember();
  const hasSynced = useStore(chats.store, (state) => state.hasSynced);
  const allIds = useStore(chats.store, useShallow(orderedChatIds));
  const searched = useStore(people.store, (state) => (isBlank(query) ? null : state.people));

  const chatIds = useMemo(() => {
    if (!searched) return allIds;
    return allIds.filter((chatId) => {
      const peer = searched[peerOf(chatId, userId)];
      const { content } = chatRowOf(chats.store.getState(), chatId, userId);
      const preview = content ? wordsOf(content) : '';
      return (peer !== undefined && matchesPerson(query, peer)) || matchesSearch(query, preview);
    });
  }, [allIds, searched, query, chats, userId]);

  return { chatIds, hasSynced };
}

export function useChatRow(chatId: string): ChatRow {
  const { chats, userId } = useMember();
  useEffect(() => chats.timeline.fillSummary(chatId), [chats, chatId]);
  return useStore(
    chats.store,
    useShallow((state) => chatRowOf(state, chatId, userId)),
  );
}

export function useUnreadChatCount(): number {
  return useStore(
    useMember().chats.store,
    ({ summaries }) => Object.values(summaries).filter(({ unreadAt }) => unreadAt.length).length,
  );
}
