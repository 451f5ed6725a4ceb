// Adds small change documents up into their parent's totals. One document takes few writes a
// second, so a parent is rolled up at most once a second, with every change that is waiting.
import { setTimeout as wait } from 'node:timers/promises';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { SECOND_MS } from '@domain/time';
import { commitOptimistically, type Writes } from './commit';
import { readAll } from './documents';
import { forEachDocument } from './sweep';

const MAX_AT_ONCE = 400;
const REST_MS = SECOND_MS;
// Waiting keeps an instance busy, so beyond this a change is left to a later one or to the job.
const LONGEST_WAIT_MS = 6 * SECOND_MS;

export interface RollUp {
  /** The collection of changes beneath each parent. */
  collectionId: string;
  isWaiting(change: DocumentSnapshot): boolean;
  waiting(changes: Query): Query;
  /** Must leave none of `changes` waiting, and write to `parent` only as it was read. */
  apply(writes: Writes, parent: DocumentSnapshot, changes: DocumentSnapshot[]): void;
}

/** Resolves to whether there is no more to do for the change. */
function tryRollUp(
  kind: RollUp,
  change: DocumentReference,
  { restMs, hasWaited }: { restMs: number; hasWaited: boolean },
): Promise<boolean> {
  const db = change.firestore;
  const parentPath = change.path.split('/').slice(0, -2).join('/');
  const waiting = kind.waiting(change.parent);
  return commitOptimistically(db, async (writes) => {
    // The parent is read first, so a roll-up that takes these changes meanwhile has changed it.
    const [own, parent] = await readAll(db, change.path, parentPath);
    if (!kind.isWaiting(own)) return true;
    const restedMs = parent.readTime.toMillis() - (parent.updateTime?.toMillis() ?? 0);
    if (restedMs < restMs) return restMs - restedMs > LONGEST_WAIT_MS;
    // In a crowd only the first in line starts at once. The rest find that it is done.
    if (!hasWaited && (await waiting.limit(1).get()).docs[0]?.id !== own.id) return false;

    const { docs } = await waiting.limit(MAX_AT_ONCE).get();
    if (docs.length > 0) kind.apply(writes, parent, docs);
    return docs.length < MAX_AT_ONCE || docs.some(({ id }) => id === own.id);
  });
}

/** For triggers and jobs, since it may wait. Safe to repeat. */
export async function rollUp(
  kind: RollUp,
  change: DocumentReference,
  wantedRestMs = 0,
): Promise<void> {
  const attempt = { restMs: Math.max(wantedRestMs, REST_MS), hasWaited: false };
  while (!(await tryRollUp(kind, change, attempt))) {
    attempt.hasWaited = true;
    await wait(REST_MS * (0.5 + Math.random()));
  }
}

/** For changes whose trigger was lost, died or left them. */
export function rollUpWaiting(db: Firestore, kind: RollUp): Promise<void> {
  const waiting = kind.waiting(db.collectionGroup(kind.collectionId));
  return forEachDocument(waiting, ({ ref }) => rollUp(kind, ref));
}
