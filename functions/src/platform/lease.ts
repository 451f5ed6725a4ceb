// Long work that one call does at a time. The call keeps its document's `busyUntil` just ahead, so
// if it dies the next one takes over soon, however long the work is allowed to take.
import { logger } from 'firebase-functions/logger';
import { SECOND_MS } from '@domain/time';
import { commitOptimistically, unchangedSince } from './commit';
import type { Server } from './server';

export const LEASE_MS = 40 * SECOND_MS;
const RENEW_AFTER_MS = LEASE_MS / 4;

function renew({ db, now }: Server, path: string): Promise<void> {
  return commitOptimistically(db, async (writes) => {
    const leased = await db.doc(path).get();
    if (leased.get('busyUntil'))
      writes.update(leased.ref, { busyUntil: new Date(now() + LEASE_MS) }, unchangedSince(leased));
  });
}

export function keepingLease<Value>(
  server: Server,
  path: string,
  work: Promise<Value>,
): Promise<Value> {
  const timer = setInterval(() => {
    renew(server, path).catch((error: unknown) => logger.warn('A lease was not renewed', error));
  }, RENEW_AFTER_MS);
  return work.finally(() => clearInterval(timer));
}
