// Replying, and the message that a reply quotes.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Message } from '@domain/chats/message';
import { useMember } from '@/context/services';
import { keyOfMessage } from '@/stores/chatsStore';

export function useCachedMessage(chatId: string, messageId: string | null): Message | undefined {
  return useStore(useMember().chats.store, ({ histories }) =>
    messageId === null ? undefined : histories[chatId]?.messages.find(({ id }) => id === messageId),
  );
}

/** Undefined until it has been fetched, and null if it has gone. */
export function useQuoted(chatId: string, messageId: string): Message | null | undefined {
  const { store, quotes } = useMember().chats;
  const cached = useCachedMessage(chatId, messageId);
  const fetched = useStore(store, ({ histories, quoted }) =>
    histories[chatId]?.gaps.length === 0 ? null : quoted[keyOfMessage(chatId, messageId)],
  );
  const quoted = cached ?? fetched;
  useEffect(() => {
    if (quoted === undefined) quotes.fetch(chatId, messageId);
  }, [quotes, chatId, messageId, quoted]);
  return quoted;
}

export function useReplyingTo(chatId: string): string | undefined {
  return useStore(useMember().chats.store, ({ replyingTo }) => replyingTo[chatId]);
}

export function useSetReplyingTo(chatId: string): (messageId: string | undefined) => void {
  const { drafts } = useMember().chats;
  return (messageId) => drafts.replyTo(chatId, messageId);
}
