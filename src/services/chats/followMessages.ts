// For whatever keeps copies of messages outside the histories, so that none outlives its original.
import type { ChatsStore } from '@/stores/chatsStore';
import type { LocalMessages, MessagesListener } from './localMessages';

interface Follower {
  onChanges: MessagesListener;
  /** Sync has skipped changes in the chat, so no copy from it can be trusted. */
  onMissed(chatId: string): void;
}

/** Returns a function that stops following. */
export function followMessages(
  store: ChatsStore,
  localMessages: LocalMessages,
  { onChanges, onMissed }: Follower,
): () => void {
  const stopChanges = localMessages.subscribe(onChanges);
  // Also on catching up, since a copy may have been taken from the history before it did.
  const stopMissed = store.subscribe(({ summaries }, { summaries: before }) => {
    if (summaries === before) return;
    for (const { id, missed } of Object.values(summaries))
      if (Boolean(missed) !== Boolean(before[id]?.missed)) onMissed(id);
  });
  return () => {
    stopChanges();
    stopMissed();
  };
}
