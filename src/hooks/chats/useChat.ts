// What a chat is, and where the member stands in it.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isAdmin, peerOf, typeOfChat, type ChatType } from '@domain/chats/conversation';
import { useMember } from '@/context/services';
import type { ChatsState, ChatSummary } from '@/stores/chatsStore';

export interface Chat extends Pick<
  ChatSummary,
  'id' | 'ended' | 'group' | 'role' | 'timerSeconds'
> {
  type: ChatType;
  /** Null in a group or a channel. */
  peerId: string | null;
  isAdmin: boolean;
  mayPost: boolean;
}

export function chatOf({ summaries }: ChatsState, id: string, myId: string): Chat {
  const { ended = null, group = null, role = 'member', timerSeconds = null } = summaries[id] ?? {};
  const type = typeOfChat(id);
  return {
    id,
    type,
    ended,
    group,
    role,
    timerSeconds,
    peerId: type === 'direct' ? peerOf(id, myId) : null,
    isAdmin: isAdmin(role),
    mayPost: ended === null && (type !== 'channel' || isAdmin(role)),
  };
}

export function useChat(chatId: string): Chat {
  const { chats, userId } = useMember();
  return useStore(
    chats.store,
    useShallow((state) => chatOf(state, chatId, userId)),
  );
}

export function useIsMemberOf(chatId: string): boolean {
  return useStore(useMember().chats.store, ({ summaries }) => summaries[chatId]?.ended === null);
}
