// What a chat is, and where the member stands in it.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  isAdmin,
  isChatWithSelf,
  peerOf,
  typeOfChat,
  type ChatType,
} from '@domain/chats/conversation';
import { isForAdminsToWrite } from '@domain/groups/group';
import { useMember } from '@/context/services';
import type { ChatsState, ChatSummary } from '@/stores/chatsStore';

export interface Chat extends Pick<
  ChatSummary,
  'id' | 'ended' | 'group' | 'pinnedMessageId' | 'role' | 'timerSeconds'
> {
  type: ChatType;
  isWithSelf: boolean;
  /** Null in a group, a channel and the chat with oneself. */
  peerId: string | null;
  isAdmin: boolean;
  mayPost: boolean;
  /** The timer and the pinned message. */
  mayChange: boolean;
}

export function chatOf({ summaries }: ChatsState, id: string, myId: string): Chat {
  const { ended = null, group = null, role = 'member', timerSeconds = null } = summaries[id] ?? {};
  const type = typeOfChat(id);
  const isWithSelf = isChatWithSelf(id);
  return {
    id,
    type,
    ended,
    group,
    role,
    timerSeconds,
    pinnedMessageId: summaries[id]?.pinnedMessageId ?? null,
    isWithSelf,
    peerId: type === 'direct' && !isWithSelf ? peerOf(id, myId) : null,
    isAdmin: isAdmin(role),
    mayPost: ended === null && (!isForAdminsToWrite(id, group) || isAdmin(role)),
    mayChange: type === 'direct' || isAdmin(role),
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
