// Single messages, by their ids.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Message } from '@domain/chats/message';
import { expiryOf, hasExpired } from '@domain/chats/timer';
import { useMember } from '@/context/services';
import { keyOfMessage } from '@/stores/chatsStore';
import { useLastPassed } from '../useClock';

export function useCachedMessage(chatId: string, messageId: string | null): Message | undefined {
  return useStore(useMember().chats.store, ({ histories }) =>
    messageId === null ? undefined : histories[chatId]?.messages.find(({ id }) => id === messageId),
  );
}

/** In the chat's order, without those that have gone. */
export function useCachedMessages(chatId: string, messageIds: string[]): Message[] {
  return useStore(
    useMember().chats.store,
    useShallow(
      ({ histories }) =>
        histories[chatId]?.messages.filter(({ id }) => messageIds.includes(id)) ?? [],
    ),
  );
}

/** The message's own id, or those of its whole album. */
export function useAlbumIds({ conversationId, id, albumId }: Message): string[] {
  return useStore(
    useMember().chats.store,
    useShallow(({ histories }) =>
      (histories[conversationId]?.messages ?? [])
        .filter((other) => (albumId ? other.albumId === albumId : other.id === id))
        .map((other) => other.id),
    ),
  );
}

/** Undefined until it has been fetched, and null if it has gone. */
export function useReferenced(chatId: string, messageId: string): Message | null | undefined {
  const { store, fetchReferenced } = useMember().chats;
  const cached = useCachedMessage(chatId, messageId);
  const fetched = useStore(store, ({ histories, referenced }) =>
    histories[chatId]?.gaps.length === 0 ? null : referenced[keyOfMessage(chatId, messageId)],
  );
  const message = cached ?? fetched;

  useEffect(() => {
    if (message === undefined) fetchReferenced(chatId, messageId);
  }, [fetchReferenced, chatId, messageId, message]);
  return message;
}

/** For copies that no history holds: each leaves the screen when its time is up. */
export function useUnexpired<Timed extends Pick<Message, 'createdAt' | 'timerSeconds'>>(
  messages: Timed[],
): Timed[] {
  const now = useLastPassed(messages.map(expiryOf).filter(Number.isFinite));
  return messages.filter((message) => !hasExpired(message, now));
}
