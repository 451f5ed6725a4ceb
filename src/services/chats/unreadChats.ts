// The chats that count as unread, on the Chats tab and on the app's icon.
import { difference } from 'es-toolkit/array';
import { isSilent, NO_SETTINGS, type ChatSettings } from '@domain/chats/chatSettings';
import type { Instant } from '@domain/time';
import type { ChatsState, ChatsStore, ChatSummary } from '@/stores/chatsStore';
import type { MemberContext } from '../core/memberContext';
import { hasUnreadMention, unreadCountOf } from './summaries';

export function isUnread(chat: ChatSummary, { markedUnreadAt }: ChatSettings): boolean {
  return unreadCountOf(chat) > 0 || markedUnreadAt > 0;
}

export function unreadChatIds({ summaries, settings }: ChatsState, now: Instant): string[] {
  return Object.values(summaries)
    .filter((chat) => {
      const chosen = settings[chat.id] ?? NO_SETTINGS;
      return isUnread(chat, chosen) && (!isSilent(chosen, now) || hasUnreadMention(chat));
    })
    .map(({ id }) => id);
}

export function showUnreadBadge(
  { clock, notifier, scope }: MemberContext,
  store: ChatsStore,
): void {
  let countedIds: string[] = [];
  scope.onClose(
    store.subscribe((state, before) => {
      if (state.summaries === before.summaries && state.settings === before.settings) return;
      const ids = unreadChatIds(state, clock.now());
      if (ids.length !== countedIds.length) notifier.setBadge(ids.length);
      // For a notification that an earlier run of the app left in the tray, under its chat's id.
      notifier.withdraw(difference(countedIds, ids));
      countedIds = ids;
    }),
  );
}
