// Deleting, editing and forwarding messages.
import { union } from 'es-toolkit/array';
import { useMemo } from 'react';
import { isWrittenByPhones, type EditableContent } from '@domain/chats/content';
import { directChatId } from '@domain/chats/conversation';
import { checkEdit, parseEdit } from '@domain/chats/edit';
import { mayDeleteForAll, type Message } from '@domain/chats/message';
import { DONE, type Result } from '@domain/result';
import { useMember } from '@/context/services';
import type { Outgoing } from '@/stores/chatsStore';
import { useSortedContacts } from '../people/useContactSearch';
import { useNow } from '../useClock';
import { chatOf, useChat, useIsMemberOf } from './useChat';
import { useAllChatIds, useChatsNamed } from './useChatList';

interface Deletion {
  deleteForMe(): void;
  /** Null unless every one of them can be. */
  deleteForAll: (() => Promise<Result>) | null;
}

export function useDeletion(chatId: string, messages: Message[]): Deletion {
  const { chats, request, userId } = useMember();
  const now = useNow();
  const isMember = useIsMemberOf(chatId);
  const { isAdmin } = useChat(chatId);
  const messageIds = messages.map(({ id }) => id);

  async function deleteOwn(): Promise<Result> {
    const outcomes = await Promise.all(messageIds.map((id) => chats.deleteForAll(chatId, id)));
    return outcomes.find(({ ok }) => !ok) ?? DONE;
  }
  const areOwn = isMember && messages.every((message) => mayDeleteForAll(message, userId, now()));
  const deleteAsAdmin =
    isAdmin && messages.every(({ content }) => isWrittenByPhones(content))
      ? () => request('groups.deleteMessages', { groupId: chatId, messageIds })
      : null;

  return {
    deleteForMe: () => messageIds.forEach((id) => chats.settings.hide(chatId, id)),
    deleteForAll: areOwn ? deleteOwn : deleteAsAdmin,
  };
}

/** For one of the member's own messages, sent or still in the outbox. */
export function useEdit(message: Message | Outgoing): {
  mayEdit: boolean;
  save(typed: string): Result;
} {
  const { editMessage } = useMember().chats;
  const now = useNow();
  const check = (): Result<EditableContent> => checkEdit({ createdAt: now(), ...message }, now());

  return {
    mayEdit: check().ok,
    save(typed) {
      const content = check();
      if (!content.ok) return content;
      const text = parseEdit(content.value, typed);
      if (!text.ok) return text;
      const { conversationId: chatId, id: messageId } = message;
      const earlierText = content.value.text;
      if (text.value !== earlierText)
        editMessage({ chatId, messageId, text: text.value, earlierText });
      return DONE;
    },
  };
}

/** The chats that the member can write in, then those that they have not begun yet. */
export function useForwardTargets(query: string): string[] {
  const { chats, people, userId } = useMember();
  const listedIds = useAllChatIds();
  const contacts = useSortedContacts();

  const targetIds = useMemo(() => {
    const { edges } = people.store.getState();
    const peerIds = [...contacts.map(({ id }) => id), userId];
    return union(
      listedIds,
      peerIds.map((id) => directChatId(userId, id)),
    )
      .map((chatId) => chatOf(chats.store.getState(), chatId, userId))
      .filter(({ mayPost, peerId }) => mayPost && !(peerId && edges[peerId]?.isBlocked))
      .map(({ id }) => id);
  }, [chats, people, userId, listedIds, contacts]);
  return useChatsNamed(targetIds, query);
}
