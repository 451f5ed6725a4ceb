// Paging for scheduled jobs, whose cost must follow what is due rather than what is stored.
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { unchangedSince } from './commit';
import { runEach } from './runEach';
import type { Server } from './server';

const PAGE_SIZE = 300;
// What is left over waits for the next run.
const MAX_PAGES = 200;

export async function forEachPage(
  query: Query,
  visit: (page: QueryDocumentSnapshot[]) => Promise<unknown>,
  maxPages = MAX_PAGES,
): Promise<void> {
  let remaining = query;
  for (let pages = 0; pages < maxPages; pages += 1) {
    const { docs } = await remaining.limit(PAGE_SIZE).get();
    if (docs.length > 0) await visit(docs);
    if (docs.length < PAGE_SIZE) return;
    remaining = query.startAfter(docs.at(-1));
  }
}

/** One that fails holds back no other. The failures are thrown at the end. */
export async function forEachDocument(
  query: Query,
  visit: (document: QueryDocumentSnapshot) => Promise<unknown>,
  maxPages = MAX_PAGES,
): Promise<void> {
  const visits: Promise<void>[] = [];
  await forEachPage(
    query,
    (page) => {
      visits.push(runEach(page, async (one) => visit(one)));
      return Promise.allSettled(visits.slice(-1));
    },
    maxPages,
  );
  await Promise.all(visits);
}

/** Visits every document, and leaves none for a next run. */
export function drain(
  query: Query,
  visit: (document: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  return forEachDocument(query, visit, Infinity);
}

export function deleteAll(query: Query): Promise<void> {
  return drain(query, ({ ref }) => ref.delete());
}

export function deleteExpired({ db, now }: Server, collection: string): Promise<void> {
  const due = db.collection(collection).where('expiresAt', '<=', new Date(now()));
  // A document renewed since it was read fails its precondition, and rightly stays.
  return forEachPage(due, (page) =>
    Promise.allSettled(page.map((expired) => expired.ref.delete(unchangedSince(expired)))),
  );
}
