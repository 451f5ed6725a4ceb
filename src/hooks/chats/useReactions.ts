// The reactions to one message.
import { useStore } from 'zustand';
import { tallied, type Emoji, type Reaction, type Totals } from '@domain/chats/reactions';
import { useMember } from '@/context/services';
import { keyOfMessage } from '@/stores/chatsStore';
import { useDocumentPages, type Pages } from '../usePages';

interface MessageReactions {
  /** With the member's own counted already. */
  totals: Totals;
  mine: Emoji | null;
  toggle(emoji: Emoji): void;
}

export function useReactions(
  chatId: string,
  messageId: string,
  stored: Totals = {},
): MessageReactions {
  const { store, reactions } = useMember().chats;
  const key = keyOfMessage(chatId, messageId);
  const own = useStore(store, ({ myReactions }) => myReactions[key]);
  const mine =
    (useStore(reactions.choices.pending, (pending) => pending[key]) ?? own)?.emoji ?? null;
  return {
    totals: tallied(stored, [{ emoji: mine, counted: own?.counted ?? null }]),
    mine,
    toggle: (emoji) =>
      reactions.choices.add({
        conversationId: chatId,
        messageId,
        emoji: emoji === mine ? null : emoji,
      }),
  };
}

export function useReactors(chatId: string, messageId: string): Pages<Reaction> {
  const { reactions } = useMember().chats;
  return useDocumentPages(['reactions', chatId, messageId], reactions.list(chatId, messageId));
}
