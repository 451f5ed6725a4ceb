// Removes a chat's files when it is cleared, those of messages too old to be on the device included.
import type { ChatsStore } from '@/stores/chatsStore';
import type { Scope } from '../core/scope';
import type { Downloads } from '../media/downloads';

export function forgetClearedFiles(scope: Scope, store: ChatsStore, downloads: Downloads): void {
  store.subscribe(({ settings }, before) => {
    if (settings === before.settings) return;
    for (const [chatId, { clearedAt }] of Object.entries(settings)) {
      if (clearedAt > (before.settings[chatId]?.clearedAt ?? 0))
        scope.run(downloads.forget(chatId));
    }
  });
}
