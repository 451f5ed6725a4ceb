// What the member can decide about one chat.
import { useStore } from 'zustand';
import { isMuted, NO_SETTINGS } from '@domain/chats/chatSettings';
import type { Instant } from '@domain/time';
import { useMember } from '@/context/services';
import { isUnread } from '@/services/chats/unreadChats';
import { useNow } from '../useClock';

interface ChatControls {
  isMuted: boolean;
  isPinned: boolean;
  isArchived: boolean;
  isUnread: boolean;
  archive(isArchived: boolean): void;
  markUnread(isUnread: boolean): void;
  muteUntil(until: Instant): void;
  pin(isPinned: boolean): void;
  clear(): void;
  remove(): void;
}

export function useChatSettings(chatId: string): ChatControls {
  const { store, drafts, outbox, settings, timeline } = useMember().chats;
  const now = useNow();
  const cached = useStore(store, (state) => state.settings[chatId] ?? NO_SETTINGS);
  const isChatUnread = useStore(
    store,
    ({ summaries: { [chatId]: chat } }) => chat !== undefined && isUnread(chat, cached),
  );

  function clear(options?: { andDelete: true }): void {
    for (const { id, conversationId, stage } of store.getState().outbox) {
      if (conversationId === chatId && stage !== 'sent') outbox.discard(id);
    }
    settings.clear(chatId, options);
  }

  return {
    isMuted: isMuted(cached, now()),
    isPinned: cached.pinnedAt > 0,
    isArchived: cached.archivedAt > 0,
    isUnread: isChatUnread,
    archive: (isArchived) => settings.archive(chatId, isArchived),
    markUnread(isMarked) {
      settings.markUnread(chatId, isMarked);
      if (!isMarked) timeline.markRead(chatId);
    },
    muteUntil: (until) => settings.mute(chatId, until),
    pin: (isPinned) => settings.pin(chatId, isPinned),
    clear: () => clear(),
    remove() {
      drafts.save(chatId, '');
      drafts.replyTo(chatId, undefined);
      clear({ andDelete: true });
    },
  };
}
