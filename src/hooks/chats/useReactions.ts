// The reactions to one message.
import { useStore } from 'zustand';
import { tallied, type Emoji, type Reaction, type Totals } from '@domain/chats/reactions';
import { useMember } from '@/context/services';
import { keyOfMessage } from '@/stores/chatsStore';
import { usePages, type Pages } from '../usePages';
import { useToaster } from '../useToasts';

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
  const toaster = useToaster();
  const own = useStore(store, ({ myReactions }) => myReactions[keyOfMessage(chatId, messageId)]);
  return {
    totals: own ? tallied(stored, [own]) : stored,
    mine: own?.emoji ?? null,
    toggle: (emoji) =>
      void reactions
        .react(chatId, messageId, emoji === own?.emoji ? null : emoji)
        .then((sent) => sent.ok || toaster.explain(sent)),
  };
}

export function useReactors(chatId: string, messageId: string): Pages<Reaction> {
  const { reactions } = useMember().chats;
  return usePages(() => reactions.list(chatId, messageId)(), messageId);
}
