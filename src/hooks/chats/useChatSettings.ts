// Mute, pin, clear and delete for one chat.
import { useStore } from 'zustand';
import { isMuted, NO_SETTINGS } from '@domain/chats/chatSettings';
import type { Instant } from '@domain/time';
import { useMember } from '@/context/services';
import { useNow } from '../useClock';

interface ChatControls {
  isMuted: boolean;
  isPinned: boolean;
  muteUntil(until: Instant): void;
  pin(isPinned: boolean): void;
  clear(): void;
  remove(): void;
}

export function useChatSettings(chatId: string): ChatControls {
  const { store, drafts, outbox, settings } = useMember().chats;
  const now = useNow();
  const cached = useStore(store, (state) => state.settings[chatId] ?? NO_SETTINGS);

  function clear(options?: { andDelete: true }): void {
    for (const { id, conversationId, stage } of store.getState().outbox) {
      if (conversationId === chatId && stage !== 'sent') outbox.discard(id);
    }
    settings.clear(chatId, options);
  }

  return {
    isMuted: isMuted(cached, now()),
    isPinned: cached.pinnedAt > 0,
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
