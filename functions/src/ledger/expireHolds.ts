// Releases the holds whose time is up.
import { collectionGroups } from '@domain/paths';
import { holdSchema } from '@domain/wallet/hold';
import type { Server } from '../platform/server';
import { forEachDocument } from '../platform/sweep';
import { moveMoney } from './moveMoney';

export function expireHolds(server: Server): Promise<void> {
  const due = server.db
    .collectionGroup(collectionGroups.holds)
    .where('state', '==', 'pending')
    .where('expiresAt', '<=', new Date(server.now()));
  return forEachDocument(due, (snapshot) => {
    const { id: holdId, userId: actorId } = holdSchema.parse(snapshot.data());
    return moveMoney(server, {
      movement: { kind: 'holdExpiry', actorId, holdId },
      idempotencyKey: `expire_${holdId}`,
      pin: null,
    });
  });
}
