// Delta sync. One listener shows a query's newest changes since the sync cursor. If there are more
// than its window holds, the rest are a gap, which is paged through or handed to the source.
import { limit, query, startAfter, type DocumentSnapshot, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import { storedInstant, type Instant } from '@domain/time';
import { takeTurns } from '@/utils/takeTurns';
import { isConfirmed } from './database';
import type { MemberContext } from './memberContext';
import { changedBetween, MAX_PAGE_SIZE } from './paging';
import { withRetry } from './retry';
import { MAX_COMMIT_DELAY_MS, openSyncCursor } from './syncCursor';

const WINDOW_SIZE = 25;

export interface SyncSource<Item> {
  name: string;
  /** Its documents carry a server-set `updatedAt`, and are changed rather than deleted. */
  source: Query;
  schema: z.ZodType<Item>;
  onNewDevice: 'everything' | 'newest-page';
  runsOffScreen?: boolean;
  /** May be given an item twice, and in any order. */
  apply(items: Item[]): void | Promise<void>;
  /** The first snapshot has been applied, and with it every change after this time. */
  onCaughtUp?(completeAfter: Instant): void;
  /** Takes over the changes between these times, unread. `from` is null with no sync cursor. */
  onGap?(from: Instant | null, to: Instant): void;
  /** The device has lost its place, or was away for longer than tombstones last. */
  onLapsed?(): Promise<unknown>;
  /** For what the member can lose the right to read. */
  onDenied?(): void;
}

function updatedAtOf(snapshot: DocumentSnapshot | undefined): Instant {
  return storedInstant.safeParse(snapshot?.get('updatedAt')).data ?? 0;
}

/** Resolves to a function that stops the sync. */
export async function startSync<Item>(
  context: MemberContext,
  syncSource: SyncSource<Item>,
): Promise<() => void> {
  const { connection, database, scope } = context;
  const { name, source, onGap, onLapsed } = syncSource;
  const holdsEverything = syncSource.onNewDevice === 'everything';
  const cursor = await openSyncCursor(context, name, { holdsEverything });
  const inTurn = takeTurns();
  /** When each recent document last changed, by path. */
  const applied = new Map<string, Instant>();
  /** The changes after the cursor that went to `onGap`. Each gap makes a new object. */
  let skipped = { count: 0 };
  let window: { oldest: Instant; newest: Instant } | null = null;
  let hasDropped = (): boolean => true;
  let isConfirming = false;
  let isStopped = false;

  const floor = (): Instant => cursor.get() ?? 0;
  const isApplied = (one: DocumentSnapshot): boolean =>
    applied.get(one.ref.path) === updatedAtOf(one);
  const countApplied = (from: Instant, to: Instant): number =>
    [...applied.values()].filter((at) => at > from && at <= to).length;

  async function countStored(from: Instant, to: Instant): Promise<number> {
    const changes = query(changedBetween(source, from, to), limit(MAX_PAGE_SIZE));
    const counted = await withRetry(context, () => database.count(changes));
    return counted.ok ? counted.value : MAX_PAGE_SIZE;
  }

  async function apply(snapshots: DocumentSnapshot[]): Promise<void> {
    const changed = snapshots.filter((one) => !isApplied(one));
    if (changed.length > 0) await syncSource.apply(database.decode(changed, syncSource.schema));
    for (const one of changed) applied.set(one.ref.path, updatedAtOf(one));
  }

  /** False if the server refused. */
  async function closeGap(to: Instant): Promise<boolean> {
    onGap?.(cursor.get(), to);
    if (onGap || (cursor.get() === null && !holdsEverything)) return true;
    const changes = query(changedBetween(source, floor(), to), limit(MAX_PAGE_SIZE));
    for (let next = changes; ;) {
      const page = await withRetry(context, () => database.fetchPage(next));
      if (!page.ok) return false;
      // Not a short page: the SDK leaves out documents that have a write pending.
      if (page.value.length === 0) return true;
      await apply(page.value);
      next = query(changes, startAfter(page.value.at(-1)));
    }
  }

  // Moves the cursor up to the newest change, once a count shows that no late commit was missed.
  // One change is left, since a listener is billed for one read anyway.
  async function confirm(): Promise<void> {
    isConfirming = true;
    while (window && !isStopped && countApplied(floor(), Infinity) > 1) {
      const [to, skippedBefore] = [Math.max(...applied.values()), skipped];
      await scope.sleep(MAX_COMMIT_DELAY_MS);
      const isMovingOn = window.newest > to && window.oldest <= floor();
      if (isStopped || isMovingOn || to <= floor()) continue;
      const expected = countApplied(floor(), to) + skipped.count;
      const stored = await countStored(floor(), to);
      await inTurn(name, async () => {
        if (isStopped || skipped !== skippedBefore) return;
        const isWhole = stored <= expected && stored < MAX_PAGE_SIZE;
        if (!isWhole && !(await closeGap(to))) return;
        skipped = { count: 0 };
        cursor.advanceTo(to);
      });
    }
    isConfirming = false;
  }

  async function applyWindow(documents: DocumentSnapshot[], listensFrom: Instant): Promise<void> {
    const confirmed = documents.filter(isConfirmed);
    const last = documents.length === WINDOW_SIZE ? documents.at(-1) : undefined;
    // Pending writes sort first, and can fill the window.
    if (isStopped || (last && !isConfirmed(last))) return;
    if (hasDropped()) {
      hasDropped = connection.watchForDrop();
      if (onLapsed && (await cursor.checkLapsed())) await onLapsed();
    }

    const [oldest, newest] = [last ? updatedAtOf(last) : listensFrom, updatedAtOf(confirmed[0])];
    const safeUpTo = Math.max(floor(), newest - MAX_COMMIT_DELAY_MS);
    const hasGap = last !== undefined && oldest > floor() && !isApplied(last);
    const stored = hasGap && onGap && oldest > safeUpTo ? await countStored(safeUpTo, newest) : 0;
    if (hasGap && !(await closeGap(oldest))) return;
    await apply(confirmed);
    if (hasGap) skipped = { count: Math.max(0, stored - countApplied(safeUpTo, newest)) };
    if (hasGap || oldest <= floor()) cursor.advanceTo(safeUpTo);

    for (const [path, at] of applied) if (at < Math.min(floor(), oldest)) applied.delete(path);
    if (!window) syncSource.onCaughtUp?.(oldest);
    window = { oldest, newest };
    if (!isConfirming) scope.run(confirm());
  }

  function listen(): { from: Instant; stop(): void } {
    const from = floor();
    const onValue = ({ docs }: { docs: DocumentSnapshot[] }): void =>
      scope.run(inTurn(name, () => applyWindow(docs, from)));
    const stop = database.watchQuery(query(changedBetween(source, from), limit(WINDOW_SIZE)), {
      mayBeDenied: syncSource.onDenied !== undefined,
      onDenied: syncSource.onDenied,
      runsOffScreen: syncSource.runsOffScreen,
      onValue,
    });
    return { from, stop };
  }

  let listener = listen();
  // Left as it was, the listener would be sent its whole window again on reconnecting.
  const unsubscribe = connection.store.subscribe(({ status }) => {
    if (status === 'online' || listener.from === floor()) return;
    listener.stop();
    listener = listen();
  });
  return scope.onClose(() => {
    isStopped = true;
    unsubscribe();
    listener.stop();
  });
}
