// The daily check of the books. Each way in which it can go wrong logs an error for the operator's alerts.
import { logger } from 'firebase-functions/logger';
import { paths } from '@domain/paths';
import { baghdadDate, hasPassed } from '@domain/time';
import { commitOptimistically } from '../platform/commit';
import { readOne } from '../platform/documents';
import type { Server } from '../platform/server';
import {
  MAX_STORED_DIFFERENCES,
  progressSchema,
  reconcile,
  RECONCILE_WITHIN_MS,
} from './reconcile';

const NOT_CHECKED = 'The books have not been checked';

export async function reconcileDaily(server: Server): Promise<void> {
  const { differences: all, ...totals } = await reconcile(server).catch((error: unknown) => {
    logger.error(NOT_CHECKED, { cause: String(error) });
    throw error;
  });
  const differences = all.slice(0, MAX_STORED_DIFFERENCES);
  const report = { ...totals, differenceCount: all.length, differences };
  if (all.length > 0) logger.error('The books do not balance', report);
  await server.db.doc(paths.reconciliation(baghdadDate(server.now()))).set(report);
}

/** A run that never started, or was killed, cannot say so itself. */
export function watchReconcile({ db, now }: Server): Promise<void> {
  return commitOptimistically(db, async (writes) => {
    const progress = await readOne(db, paths.reconcileProgress(), progressSchema);
    if (!progress) {
      const first = { checkedUpTo: null, dueAt: now() + RECONCILE_WITHIN_MS, unfinished: null };
      writes.create(db.doc(paths.reconcileProgress()), progressSchema.encode(first));
    } else if (hasPassed(progress.dueAt, now())) {
      logger.error(NOT_CHECKED, { dueAt: new Date(progress.dueAt).toISOString() });
    }
  });
}
