// Passes time by moving stored timestamps back. The emulator's own clock, which the rules and
// server timestamps read, cannot be moved.
import { isPlainObject, mapValues } from 'es-toolkit';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { DAY_MS, SECOND_MS } from '@domain/time';
import { runJobs } from '@functions/jobs';
import { reconcileDaily } from '@functions/ledger/reconcileDaily';
import { commitOptimistically, unchangedSince } from '@functions/platform/commit';
import type { Server } from '@functions/platform/server';
import { deleteExpired } from '@functions/platform/sweep';
import { fieldOverrides } from '../../firestore.indexes.json';

const CLOCK_PATH = 'dev/clock';

function earlier(value: unknown, byMs: number): unknown {
  if (value instanceof Timestamp) {
    return new Timestamp(Math.max(0, value.seconds - byMs / SECOND_MS), value.nanoseconds);
  }
  if (Array.isArray(value)) return value.map((item) => earlier(item, byMs));
  return isPlainObject(value) ? mapValues(value, (item) => earlier(item, byMs)) : value;
}

/** Ages a document and everything beneath it, by a whole number of seconds. */
export async function age(document: DocumentReference, byMs: number): Promise<void> {
  await commitOptimistically(document.firestore, async (writes) => {
    const snapshot = await document.get();
    const fields = mapValues(snapshot.data() ?? {}, (value) => earlier(value, byMs));
    if (Object.keys(fields).length > 0) writes.update(document, fields, unchangedSince(snapshot));
  });
  await ageBeneath(document, byMs);
}

async function ageBeneath(
  parent: Pick<DocumentReference, 'listCollections'>,
  byMs: number,
): Promise<void> {
  for (const collection of await parent.listCollections()) {
    await Promise.all((await collection.listDocuments()).map((document) => age(document, byMs)));
  }
}

export async function passADay(server: Server): Promise<void> {
  await ageBeneath(server.db, DAY_MS);
  // The emulator ignores time-to-live policies.
  for (const { collectionGroup, ttl } of fieldOverrides) {
    if (ttl) await deleteExpired(server, collectionGroup);
  }
  await runJobs(server);
  await reconcileDaily(server);
  await server.db.doc(CLOCK_PATH).set({ daysPassed: FieldValue.increment(1) }, { merge: true });
}

export async function readDaysPassed({ db }: Server): Promise<number> {
  return Number((await db.doc(CLOCK_PATH).get()).get('daysPassed') ?? 0);
}
