// Starts, runs and restarts encodings.
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { encodingSchema, type EncodingTask } from '@domain/media/encoding';
import { collectionGroups, paths } from '@domain/paths';
import { refuse, type Result } from '@domain/result';
import { hasPassed, MINUTE_MS } from '@domain/time';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { withLease } from '../platform/lease';
import type { Server } from '../platform/server';
import { forEachDocument } from '../platform/sweep';

// A file that kills its worker must not be tried for ever.
const GIVE_UP_AFTER_MS = 30 * MINUTE_MS;

/** It may be cut off at any point, and run again, also after it has succeeded. */
export type Encoder = (server: Server, task: EncodingTask) => Promise<Result<unknown>>;

export function isWaiting(encoding: DocumentSnapshot): boolean {
  return encoding.get('refusal') === null;
}

export function startEncoding(
  { db, now }: Server,
  writes: Writes,
  ownerId: string,
  task: EncodingTask,
): void {
  const encoding = encodingSchema.encode({ task, refusal: null, askedAt: now() });
  writes.set(db.doc(paths.encoding(ownerId, task)), encoding);
}

async function runOnce(server: Server, ref: DocumentReference, encode: Encoder): Promise<void> {
  const stored = await ref.get();
  if (!isWaiting(stored)) return;
  const { task } = encodingSchema.parse(stored.data());
  const result = await encode(server, task).catch((error: unknown) => {
    logger.error('An encoding failed', error);
    return refuse('server-fault');
  });
  await commitOptimistically(server.db, async (writes) => {
    const latest = await ref.get();
    if (result.ok) writes.delete(ref);
    // Its owner may have been purged meanwhile.
    else if (latest.exists) writes.update(ref, { refusal: result }, unchangedSince(latest));
  });
}

/** Safe to repeat, also at the same time. */
export async function runEncoding(
  server: Server,
  ref: DocumentReference,
  encode: Encoder,
): Promise<void> {
  const hasRun = await withLease(server, ref.path, () => runOnce(server, ref, encode));
  // A retry that was asked for just before the lease was released found it taken.
  if (hasRun && isWaiting(await ref.get())) await runEncoding(server, ref, encode);
}

/** Rewriting one fires its trigger again, which does nothing while its worker is alive. */
export function sweepEncodings({ db, now }: Server): Promise<void> {
  return forEachDocument(db.collectionGroup(collectionGroups.encodings), async (stored) => {
    const { refusal, askedAt } = encodingSchema.parse(stored.data());
    const isOverdue = hasPassed(askedAt + GIVE_UP_AFTER_MS, now());
    if (refusal && !isOverdue) return;
    const change = isOverdue
      ? { refusal: refuse('media-not-processed') }
      : { sweptAt: new Date(now()) };
    // One that has ended or been retried meanwhile fails its precondition, and is rightly left.
    const asRead = unchangedSince(stored);
    await Promise.allSettled([
      refusal ? stored.ref.delete(asRead) : stored.ref.update(change, asRead),
    ]);
  });
}
