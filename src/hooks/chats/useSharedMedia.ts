// A chat's photos, videos and documents: from the server, or what the device holds without one.
import { useStore } from 'zustand';
import type { Message } from '@domain/chats/message';
import { useMember } from '@/context/services';
import { SHARED_KINDS } from '@/services/chats/sharedMedia';
import { useDocumentPages, type Pages } from '../usePages';
import { useUnexpired } from './useMessage';

export function useSharedMedia(chatId: string, asksServer = true): Pages<Message> {
  const { store, sharedMedia } = useMember().chats;
  const messages = useStore(store, ({ histories }) => histories[chatId]?.messages);
  const cached = (messages ?? []).filter(({ content }) => SHARED_KINDS.includes(content.kind));
  const pages = useDocumentPages(
    ['sharedMedia', chatId, cached.length],
    sharedMedia(chatId),
    asksServer,
  );
  // A chat that has not begun, or a group that was left, has only what the device holds.
  const isClosed = pages.refusal?.reason === 'not-allowed';
  const items = pages.items ?? (isClosed || cached.length > 0 ? cached.reverse() : null);
  const unexpired = useUnexpired(items ?? []);
  return {
    ...pages,
    ...(isClosed && { refusal: null, more: null }),
    items: items && unexpired,
  };
}
