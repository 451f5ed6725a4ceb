// Playing a voice message, and then those that follow it with nothing between.
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useAppServices, useMember } from '@/context/services';
import { NO_HISTORY } from '@/services/chats/historyMerge';
import { pathOf, type FileRef } from '@/services/media/filePaths';
import type { Listening } from '@/stores/mediaStore';
import { useToaster } from '../useToasts';

interface Listener {
  /** Null unless it is this message that is playing or paused. */
  listening: Listening | null;
  speed: number;
  play(fromMs?: number): void;
  pause(): void;
  nextSpeed(): void;
}

export function useListening(file: FileRef): Listener {
  const navigation = useNavigation();
  const { reportError } = useAppServices().device;
  const { chats, media, userId } = useMember();
  const { play, pause, stop, nextSpeed } = media.voicePlayer;
  const toaster = useToaster();
  const path = pathOf(userId, file);

  function nextAfter({ messageRef }: FileRef): FileRef | undefined {
    if (!messageRef) return undefined;
    const { messages } = chats.store.getState().histories[messageRef.conversationId] ?? NO_HISTORY;
    const next = messages.find(
      (_, position) => messages[position - 1]?.id === messageRef.messageId,
    );
    if (next?.content.kind !== 'voice') return undefined;
    return { key: next.content.mediaKey, messageRef: { ...messageRef, messageId: next.id } };
  }

  return {
    listening: useStore(media.store, ({ listening }) =>
      listening?.path === path ? listening : null,
    ),
    speed: useStore(media.store, ({ speed }) => speed),
    play(fromMs) {
      // It plays on when its bubble scrolls away, but not when its screen is left.
      const unsubscribe = navigation.addListener('blur', () => {
        unsubscribe();
        stop();
      });
      play(file, fromMs, nextAfter).then(
        (played) => played.ok || toaster.explain(played),
        reportError,
      );
    },
    pause,
    nextSpeed,
  };
}
