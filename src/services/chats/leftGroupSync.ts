// For a group or channel that the member has left: hears when a message that the device holds is deleted.
import { noop } from 'es-toolkit/function';
import { query, where } from 'firebase/firestore';
import { messageSchema } from '@domain/chats/message';
import { collections } from '@domain/paths';
import type { ChatsStore, ChatSummary } from '@/stores/chatsStore';
import { toTimestamp } from '../core/database';
import { createListenerSet } from '../core/listenerSet';
import type { MemberContext } from '../core/memberContext';
import { startSync } from '../core/sync';
import type { LocalMessages } from './localMessages';

export function syncLeftGroups(
  context: MemberContext,
  store: ChatsStore,
  localMessages: LocalMessages,
): void {
  const { database, scope } = context;
  const listeners = createListenerSet(scope);

  const start = ({ id, activeAt }: ChatSummary): Promise<() => void> =>
    startSync(context, {
      name: `deletions/${id}`,
      source: query(
        database.collection(collections.messages(id)),
        where('content.kind', '==', 'deleted'),
        where('createdAt', '<=', toTimestamp(activeAt)),
      ),
      schema: messageSchema,
      onNewDevice: 'everything',
      apply: localMessages.receive,
      // The group has closed, and its memberships have gone.
      onDenied: noop,
    });

  function reconcile(): void {
    const left = Object.values(store.getState().summaries).filter(
      ({ ended, lastMessage }) => ended !== null && ended !== 'closed' && lastMessage !== null,
    );
    listeners.keepOnly(left.map((chat) => [chat.id, () => start(chat)]));
  }

  scope.onClose(
    store.subscribe((now, before) => now.summaries !== before.summaries && reconcile()),
  );
  reconcile();
}
