// Notes on each chat's summary which of its unread messages mention the member.
import { difference } from 'es-toolkit/array';
import type { Message } from '@domain/chats/message';
import type { Instant } from '@domain/time';
import type { ChatsStore, ChatSummary } from '@/stores/chatsStore';
import type { LocalMessages } from './localMessages';
import { changeSummaries, MAX_COUNTED_UNREAD, unreadAfterOf } from './summaries';

export function noteMentions(
  store: ChatsStore,
  localMessages: LocalMessages,
  mentionsMe: (message: Message) => boolean,
): void {
  const timesOf = (messages: Message[]): Instant[] => messages.map(({ createdAt }) => createdAt);

  localMessages.subscribe((chatId, incoming) => {
    const mentioning = incoming.filter(mentionsMe);
    const earlier = store.getState().summaries[chatId]?.mentionedAt ?? [];
    if (mentioning.length + earlier.length === 0) return;
    // An edit can take a mention away.
    const times = [...difference(earlier, timesOf(incoming)), ...timesOf(mentioning)];
    const withMentions = (chat: ChatSummary): ChatSummary => ({
      ...chat,
      mentionedAt: times.filter((at) => at > unreadAfterOf(chat)).slice(-MAX_COUNTED_UNREAD),
    });
    changeSummaries(store, [[chatId, withMentions]]);
  });
}
