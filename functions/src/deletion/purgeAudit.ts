// The audit keeps that a deleted member was made an agent, but not their name or address.
import { collections } from '@domain/paths';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';

export function purgeAudit({ db }: Server, userId: string): Promise<void> {
  const appointments = db
    .collection(collections.audit)
    .where('details.userId', '==', userId)
    .where('action', '==', 'appoint-agent');
  return drain(appointments, ({ ref }) => ref.update({ details: { userId } }));
}
