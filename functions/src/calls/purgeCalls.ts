// Removes a deleted member's calls, from the other party's history too.
import { collections } from '@domain/paths';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';

export function purgeCalls({ db }: Server, userId: string): Promise<void> {
  const calls = db.collection(collections.calls).where('participantIds', 'array-contains', userId);
  return drain(calls, ({ ref }) => db.recursiveDelete(ref));
}
