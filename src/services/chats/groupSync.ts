// Keeps every group and channel live, thirty to a listener. A group keeps its slot, so that joining
// or leaving restarts one listener and each slot's sync cursor stays true of its groups.
import { countBy, groupBy } from 'es-toolkit/array';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { typeOfChat } from '@domain/chats/conversation';
import type { Message } from '@domain/chats/message';
import { collectionGroups } from '@domain/paths';
import { SECOND_MS } from '@domain/time';
import type { ChatsStore, ChatSummary } from '@/stores/chatsStore';
import { createListenerSet } from '../core/listenerSet';
import type { MemberContext } from '../core/memberContext';
import { startSync, type SyncSource } from '../core/sync';
import { CHATS_PER_QUERY, messagesOfAll } from './messageQueries';
import { changeSummaries, withMissed, type SummaryChange } from './summaries';

const AFTER_DENIAL_MS = 30 * SECOND_MS;

/** What every listener on messages does with the chats that it covers. */
export type MessageSync = (chatIds: () => string[]) => Omit<SyncSource<Message>, 'name' | 'source'>;

export function syncGroups(
  context: MemberContext,
  store: ChatsStore,
  messageSync: MessageSync,
): void {
  const { userId, database, scope } = context;
  const listeners = createListenerSet(scope);

  function onDenied(key: string): void {
    // A membership has ended. Firestore's emulator delays that change until something is read.
    const mine = query(database.group(collectionGroups.members), where('userId', '==', userId));
    scope.run(database.fetchPage(query(mine, orderBy('updatedAt', 'desc'), limit(1))));
    scope.after(AFTER_DENIAL_MS, () => {
      listeners.stop(key);
      reconcile();
    });
  }

  function assignSlots(groups: ChatSummary[]): SummaryChange[] {
    const sizes = countBy(groups, ({ syncSlot }) => syncSlot ?? -1);
    let slot = 0;
    return groups
      .filter(({ syncSlot }) => syncSlot === null)
      .map(({ id }) => {
        while ((sizes[slot] ?? 0) >= CHATS_PER_QUERY) slot += 1;
        sizes[slot] = (sizes[slot] ?? 0) + 1;
        const syncSlot = slot;
        return [id, (chat) => ({ ...withMissed(chat, null, null), syncSlot })];
      });
  }

  function reconcile(): void {
    const groups = Object.values(store.getState().summaries).filter(
      ({ id, ended }) => typeOfChat(id) !== 'direct' && ended === null,
    );
    const assignments = assignSlots(groups);
    if (assignments.length > 0) return changeSummaries(store, assignments);

    const slots = Object.entries(groupBy(groups, ({ syncSlot }) => String(syncSlot)));
    listeners.keepOnly(
      slots.map(([slot, inSlot]) => {
        // Joining again starts afresh, since a listener that was denied has stopped.
        const key = inSlot.map(({ id, joinedAt }) => `${id}@${joinedAt}`).join();
        const ids = inSlot.map(({ id }) => id);
        const start = (): Promise<() => void> =>
          startSync(context, {
            ...messageSync(() => ids),
            name: `groupMessages/${slot}`,
            source: messagesOfAll(context, ids),
            onDenied: () => onDenied(key),
          });
        return [key, start];
      }),
    );
  }

  scope.onClose(
    store.subscribe((now, before) => now.summaries !== before.summaries && reconcile()),
  );
  reconcile();
}
