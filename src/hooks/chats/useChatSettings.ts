// Mute, pin, clear, delete and the timer of one chat.
import { useStore } from 'zustand';
import { isMuted, NO_SETTINGS } from '@domain/chats/chatSettings';
import type { TimerSeconds } from '@domain/chats/timer';
import type { Result } from '@domain/result';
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
  setTimer(timerSeconds: TimerSeconds | null): Promise<Result>;
}

export function useChatSettings(chatId: string): ChatControls {
  const { store, drafts, outbox, settings, setTimer } = useMember().chats;
  const now = useNow();
  const cached = useStore(store, (state) => state.settings[chatId] ?? NO_SETTINGS);

  function clear(options?: { andDelete: true }): void {
    for (const { id, conversationId, stage } of store.getState().outbox) {
      if (conversationId === chatId && stage === 'failed') outbox.discard(id);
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
      clear({ andDelete: true });
    },
    setTimer: (timerSeconds) => setTimer(chatId, timerSeconds),
  };
}
