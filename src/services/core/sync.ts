// Delta sync: brings the device every document of a query that changed since its sync cursor.
// A small newest-first listener carries live changes, and paging fills whatever it could not see.
import {
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { z } from 'zod';
import { BUILD } from '@domain/builds';
import { succeed, type Result } from '@domain/result';
import { DAY_MS, hasPassed, MINUTE_MS, SECOND_MS, storedInstant, type Instant } from '@domain/time';
import { takeTurns } from '@/utils/takeTurns';
import { isConfirmed, toTimestamp } from './database';
import type { MemberContext } from './memberContext';
import { createRecheck } from './recheck';
import { withRetry } from './retry';

// Small, because the whole window is sent and billed again after a long disconnection.
const WINDOW_SIZE = 4;
const PAGE_SIZE = 300;
const FIRST_PAGE_SIZE = 50;
// Server timestamps are not in commit order, so catching up starts a little before the sync cursor.
const OVERLAP_ON_ATTACH_MS = 2 * MINUTE_MS;
const OVERLAP_WHILE_LIVE_MS = 2 * SECOND_MS;
// Tombstones are kept for a little longer than this.
const LAPSES_AFTER_MS = 30 * DAY_MS;

export interface SyncSource<Item> {
  name: string;
  /** Its documents carry a server-set `updatedAt`, and are changed rather than deleted. */
  source: Query;
  schema: z.ZodType<Item>;
  onNewDevice: 'everything' | 'newest-page';
  runsOffScreen?: boolean;
  /** May be given an item twice, and in any order. */
  apply(items: Item[]): void | Promise<void>;
  onCaughtUp?(): void;
  /** The device has lost its place, or was away for longer than tombstones last, and starts anew. */
  onLapsed?(): Promise<void>;
  /** For what the member can lose the right to read. */
  onDenied?(): void;
}

function updatedAtOf(snapshot: DocumentSnapshot | undefined): Instant {
  return snapshot ? storedInstant.parse(snapshot.get('updatedAt')) : 0;
}

function versionOf(snapshot: DocumentSnapshot): string {
  return `${snapshot.ref.path}@${updatedAtOf(snapshot)}`;
}

function changedSince(source: Query, floor: Instant): Query {
  const since = toTimestamp(Math.max(floor, 0));
  return query(source, where('updatedAt', '>', since), orderBy('updatedAt', 'desc'));
}

/** Resolves to a function that stops the sync. */
export async function startSync<Item>(
  context: MemberContext,
  syncSource: SyncSource<Item>,
): Promise<() => void> {
  const { cache, clock, connection, database, scope } = context;
  const key = `bookmarks/${syncSource.name}`;
  // Another build may have left out fields and words that this one knows.
  const buildKey = `syncedBy/${syncSource.name}`;
  const [syncedBy, savedCursor] = await Promise.all([
    cache.read(buildKey, z.int()),
    cache.read(key, z.number()),
  ]);
  const isOtherBuild = syncedBy !== BUILD;
  const mustResync =
    (cache.isDamaged() || (isOtherBuild && savedCursor !== null)) &&
    syncSource.onNewDevice === 'everything';
  if (isOtherBuild) cache.write(buildKey, () => BUILD);
  // Saved, because the damaged row may be overwritten before the device is next online.
  if (mustResync) cache.write(key, () => 0);
  let syncCursor = mustResync ? 0 : savedCursor;
  const listensFrom = syncCursor ?? 0;
  let heardUpTo = listensFrom;
  let owedOverlapMs = 0;
  let inWindow = new Set<string>();
  // Not the listener's own staleness, which flickers whenever a write is confirmed ahead of it.
  let hasDropped = (): boolean => true;
  const inTurn = takeTurns();

  async function apply(snapshots: DocumentSnapshot[]): Promise<void> {
    if (snapshots.length > 0) await syncSource.apply(database.decode(snapshots, syncSource.schema));
  }

  async function startOverIfLapsed(onLapsed: () => Promise<void>): Promise<void> {
    const followedKey = `followedAt/${syncSource.name}`;
    const followedAt = await cache.read(followedKey, z.number());
    const now = clock.now();
    // With no sync cursor, the newest page might not join up with what the device holds.
    if (
      followedAt !== null &&
      (syncCursor === null || hasPassed(followedAt + LAPSES_AFTER_MS, now))
    ) {
      syncCursor = null;
      await onLapsed();
    }
    cache.write(followedKey, () => now);
  }

  /** Resolves to the time of the newest change. */
  async function pageThrough(changes: Query, isOnePage = false): Promise<Result<Instant>> {
    let next = query(changes, limit(isOnePage ? FIRST_PAGE_SIZE : PAGE_SIZE));
    let newest = 0;
    for (;;) {
      const page = await withRetry(context, () => database.fetchPage(next));
      if (!page.ok) return page;
      const confirmed = page.value.filter(isConfirmed);
      await apply(confirmed);
      newest = Math.max(newest, updatedAtOf(confirmed[0]));
      if (page.value.length < PAGE_SIZE) return succeed(newest);
      next = query(changes, startAfter(confirmed.at(-1)), limit(PAGE_SIZE));
    }
  }

  async function catchUp(overlapMs: number): Promise<Result<Instant>> {
    if (syncSource.onLapsed) await startOverIfLapsed(syncSource.onLapsed);
    const isOnePage = syncCursor === null && syncSource.onNewDevice === 'newest-page';
    return pageThrough(changedSince(syncSource.source, (syncCursor ?? 0) - overlapMs), isOnePage);
  }

  const recheck = createRecheck(scope, ({ from, to }) => {
    const older = query(syncSource.source, where('updatedAt', '<=', toTimestamp(to)));
    return inTurn(key, () => pageThrough(changedSince(older, from)));
  });

  function advanceTo(at: Instant): void {
    if (syncCursor !== null && at <= syncCursor) return;
    syncCursor = at;
    // Never saved ahead of the data, or a crash in between would skip that data for good.
    scope.run(cache.saved().then(() => cache.write(key, () => at)));
  }

  async function closeGapsThenAdvanceTo(at: Instant): Promise<void> {
    while (owedOverlapMs > 0) {
      const overlapMs = owedOverlapMs;
      owedOverlapMs = 0;
      const reached = await catchUp(overlapMs);
      if (!reached.ok) {
        // Catch-up failed: retry it, and do not advance the cursor.
        owedOverlapMs = OVERLAP_ON_ATTACH_MS;
        return;
      }
      advanceTo(reached.value);
      syncSource.onCaughtUp?.();
    }
    advanceTo(at);
  }

  function onValue(snapshot: QuerySnapshot): void {
    const confirmed = snapshot.docs.filter(isConfirmed);
    const changed = confirmed.filter((document) => !inWindow.has(versionOf(document)));
    const newest = updatedAtOf(confirmed[0]);
    const isFull = snapshot.size === WINDOW_SIZE;
    const seesBackTo = isFull ? updatedAtOf(confirmed.at(-1)) : listensFrom;
    if (hasDropped()) {
      owedOverlapMs = OVERLAP_ON_ATTACH_MS;
      recheck(Math.max(heardUpTo, newest, clock.now()), seesBackTo);
    } else if (isFull && changed.length > 0) {
      if (seesBackTo >= heardUpTo) owedOverlapMs = Math.max(owedOverlapMs, OVERLAP_WHILE_LIVE_MS);
      recheck(heardUpTo, seesBackTo);
    }
    heardUpTo = Math.max(heardUpTo, newest);
    inWindow = new Set(confirmed.map(versionOf));
    hasDropped = connection.watchForDrop();

    // Shown at once, even while a long catch-up is still paging. But a fresh start's page goes
    // first, since a change to an older item needs that page to join up with.
    const applied = syncCursor === null ? inTurn(key, () => apply(changed)) : apply(changed);
    scope.run(inTurn(key, () => applied.then(() => closeGapsThenAdvanceTo(newest))));
  }

  return database.watchQuery(
    query(changedSince(syncSource.source, listensFrom), limit(WINDOW_SIZE)),
    {
      mayBeDenied: syncSource.onDenied !== undefined,
      onDenied: syncSource.onDenied,
      runsOffScreen: syncSource.runsOffScreen,
      onValue,
    },
  );
}
