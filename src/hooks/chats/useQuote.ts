// The message that a reply will quote.
import { useStore } from 'zustand';
import { useMember } from '@/context/services';

export function useReplyingTo(chatId: string): string | undefined {
  return useStore(useMember().chats.store, ({ replyingTo }) => replyingTo[chatId]);
}

export function useSetReplyingTo(chatId: string): (messageId: string | undefined) => void {
  const { drafts } = useMember().chats;
  return (messageId) => drafts.replyTo(chatId, messageId);
}
