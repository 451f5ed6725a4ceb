// Lets one worker at a time do a long piece of work. The worker keeps renewing its lease, so if it
// dies another can take over soon, however long the work is allowed to take.
import { randomUUID } from 'node:crypto';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { paths } from '@domain/paths';
import { hasPassed, SECOND_MS, storedInstant } from '@domain/time';
import { commitOptimistically, unchangedSince, type Writes } from './commit';
import { digest } from './digest';
import type { Server } from './server';

export const LEASE_MS = 40 * SECOND_MS;
const RENEW_AFTER_MS = LEASE_MS / 4;

/** Resolves to false, with nothing done, while another worker has the lease. */
export async function withLease(
  { db, now }: Server,
  name: string,
  work: () => Promise<void>,
): Promise<boolean> {
  const ref = db.doc(paths.lease(digest(name)));
  const workerId = randomUUID();
  const renewed = (): object => ({ workerId, expiresAt: new Date(now() + LEASE_MS) });

  const ifStillOwn = (change: (writes: Writes, lease: DocumentSnapshot) => void): Promise<void> =>
    commitOptimistically(db, async (writes) => {
      const lease = await ref.get();
      if (lease.get('workerId') === workerId) change(writes, lease);
    });

  const isTaken = await commitOptimistically(db, async (writes) => {
    const lease = await ref.get();
    if (!lease.exists) writes.create(ref, renewed());
    else if (hasPassed(storedInstant.parse(lease.get('expiresAt')), now()))
      writes.update(ref, renewed(), unchangedSince(lease));
    else return false;
    return true;
  });
  if (!isTaken) return false;

  const timer = setInterval(() => {
    ifStillOwn((writes, lease) => writes.update(ref, renewed(), unchangedSince(lease))).catch(
      (error: unknown) => logger.warn('A lease was not renewed', error),
    );
  }, RENEW_AFTER_MS);
  try {
    await work();
    return true;
  } finally {
    clearInterval(timer);
    await ifStillOwn((writes, lease) => writes.delete(ref, unchangedSince(lease)));
  }
}
