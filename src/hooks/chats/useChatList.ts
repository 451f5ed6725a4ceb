// The chats list. Each row watches its own chat, so a message redraws one row.
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { typeOfChat } from '@domain/chats/conversation';
import type { GroupType } from '@domain/groups/group';
import { foldForSearch, matcherOf, namesOf } from '@domain/people/search';
import { isBlank } from '@domain/text';
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import { chatRowOf, orderedChatIds, type ChatRow } from '@/services/chats/chatRows';
import { isUnread, unreadChatIds } from '@/services/chats/unreadChats';
import { useNow } from '../useClock';
import { chatOf } from './useChat';

export type ChatFilter = 'all' | GroupType;

export function passesFilter(chatId: string, filter: ChatFilter): boolean {
  return filter === 'all' || typeOfChat(chatId) === filter;
}

/** Those whose name matches. A blank query matches all. */
export function useChatsNamed(chatIds: string[], query: string): string[] {
  const { chats, people, userId } = useMember();
  const { t } = useLocale();
  const known = useStore(people.store, (state) => state.people);

  const foldedNames = useMemo(
    () =>
      chatIds.map((chatId) => {
        const { isWithSelf, peerId, group } = chatOf(chats.store.getState(), chatId, userId);
        const peer = known[peerId ?? ''];
        const title = isWithSelf ? t('chats.withSelf') : (group?.title ?? '');
        return (peer ? namesOf(peer) : [title]).map(foldForSearch);
      }),
    [chatIds, chats, known, t, userId],
  );
  const matches = matcherOf(query);
  return isBlank(query) ? chatIds : chatIds.filter((_, at) => foldedNames[at]?.some(matches));
}

/** With the archived ones. */
export function useAllChatIds(): string[] {
  return useStore(useMember().chats.store, useShallow(orderedChatIds));
}

export function useChatIds(filter: ChatFilter | 'archived'): {
  chatIds: string[];
  hasSynced: boolean;
} {
  const { store } = useMember().chats;
  const chatIds = useStore(
    store,
    useShallow((state) =>
      orderedChatIds(state).filter((id) =>
        filter === 'archived'
          ? state.settings[id]?.archivedAt
          : !state.settings[id]?.archivedAt && passesFilter(id, filter),
      ),
    ),
  );
  return { chatIds, hasSynced: useStore(store, (state) => state.hasSynced) };
}

/** How many archived chats are unread. Null when none is archived. */
export function useUnreadInArchive(): number | null {
  return useStore(useMember().chats.store, ({ settings, summaries }) => {
    const archived = Object.entries(settings).filter(([, { archivedAt }]) => archivedAt > 0);
    if (archived.length === 0) return null;
    return archived.filter(([id, chosen]) => summaries[id] && isUnread(summaries[id], chosen))
      .length;
  });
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
