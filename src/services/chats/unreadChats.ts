// The chats that count as unread, on the Chats tab and on the app's icon.
import { difference } from 'es-toolkit/array';
import { isMuted, NO_SETTINGS } from '@domain/chats/chatSettings';
import type { Instant } from '@domain/time';
import type { ChatsState, ChatsStore } from '@/stores/chatsStore';
import type { MemberContext } from '../core/memberContext';
import { unreadCountOf } from './summaries';

export function unreadChatIds({ summaries, settings }: ChatsState, now: Instant): string[] {
  return Object.values(summaries)
    .filter((chat) => unreadCountOf(chat) > 0 && !isMuted(settings[chat.id] ?? NO_SETTINGS, now))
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
