// Stands in for a push service, with a Firestore listener on the member's newest direct message.
import { limit, orderBy, query, where } from 'firebase/firestore';
import { messageSchema, type Message } from '@domain/chats/message';
import { collectionGroups } from '@domain/paths';
import { toTimestamp } from '@/services/core/database';
import type { OpenPushChannel } from '@/services/core/memberContext';

export const openListenerPushChannel: OpenPushChannel = ({ userId, clock, database }) => {
  const handlers = new Set<(message: Message) => void>();
  return {
    async register() {
      const arriving = query(
        database.group(collectionGroups.messages),
        where('participantIds', 'array-contains', userId),
        where('updatedAt', '>', toTimestamp(clock.now())),
        orderBy('updatedAt', 'desc'),
        limit(1),
      );
      database.watchQuery(arriving, {
        mayBeDenied: true,
        onValue(snapshot) {
          const added = snapshot.docChanges().filter(({ type }) => type === 'added');
          for (const message of database.decode(
            added.map(({ doc }) => doc),
            messageSchema,
          )) {
            for (const handler of handlers) handler(message);
          }
        },
      });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
};
