// A browser's push channel: a Firestore listener on the member's newest direct message.
import { limit, orderBy, query, where } from 'firebase/firestore';
import { messageSchema, type Message } from '@domain/chats/message';
import { collectionGroups } from '@domain/paths';
import type { AppServices } from '@/services/appServices';
import { toTimestamp } from '@/services/core/database';
import type { PushChannel } from '@/types/notifications';
import { whenState } from '@/utils/whenState';

export function createListenerPushChannel(getServices: () => AppServices): PushChannel {
  let deliver: ((message: Message) => Promise<void>) | undefined;
  let stop: (() => void) | undefined;
  return {
    delivery: 'live',
    async register() {
      const { clock, session } = getServices();
      const { member } = session.store.getState();
      if (!member) return;
      const { userId, chats, connection, database } = member;
      await connection.whenOnline();
      await whenState(chats.store, ({ hasSynced }) => hasSynced);
      const arriving = query(
        database.group(collectionGroups.messages),
        where('participantIds', 'array-contains', userId),
        where('updatedAt', '>', toTimestamp(clock.now())),
        orderBy('updatedAt', 'desc'),
        limit(1),
      );
      stop?.();
      stop = database.watchQuery(arriving, {
        mayBeDenied: true,
        runsOffScreen: true,
        onValue(snapshot) {
          const added = snapshot
            .docChanges()
            .flatMap(({ type, doc }) => (type === 'added' ? doc : []));
          for (const message of database.decode(added, messageSchema)) void deliver?.(message);
        },
      });
    },
    unregister: async () => stop?.(),
    onMessage: (handler) => void (deliver = handler),
    openBatterySettings: async () => alert('A phone would open its battery settings.'),
  };
}
