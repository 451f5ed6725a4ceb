// Where one sync stands: every change up to its cursor has been applied, or reported as a gap.
import { z } from 'zod';
import { BUILD } from '@domain/builds';
import { DAY_MS, hasPassed, SECOND_MS, type Instant } from '@domain/time';
import type { MemberContext } from './memberContext';

/** A write can commit this long after its timestamp, so the cursor trails the newest change. */
export const MAX_COMMIT_DELAY_MS = 20 * SECOND_MS;
// Tombstones are kept for a little longer than this.
const LAPSES_AFTER_MS = 30 * DAY_MS;

export interface SyncCursor {
  /** Null on a new device. */
  get(): Instant | null;
  advanceTo(at: Instant): void;
  /** Notes a connection. True if the cursor was lost, or is older than tombstones last. */
  checkLapsed(): Promise<boolean>;
}

export async function openSyncCursor(
  { cache, clock, scope }: MemberContext,
  name: string,
  { holdsEverything }: { holdsEverything: boolean },
): Promise<SyncCursor> {
  const [key, buildKey, connectedKey] = [
    `bookmarks/${name}`,
    `syncedBy/${name}`,
    `followedAt/${name}`,
  ];
  const [syncedBy, saved] = await Promise.all([
    cache.read(buildKey, z.int()),
    cache.read(key, z.number()),
  ]);
  // Another build may have left out fields and words that this one knows.
  const isOtherBuild = syncedBy !== BUILD;
  const mustResync = holdsEverything && (cache.isDamaged() || (isOtherBuild && saved !== null));
  if (isOtherBuild) cache.write(buildKey, () => BUILD);
  // Saved, because the damaged row may be overwritten before the device is next online.
  if (mustResync) cache.write(key, () => 0);
  let cursor = mustResync ? 0 : saved;

  return {
    get: () => cursor,
    advanceTo(at) {
      if (cursor !== null && at <= cursor) return;
      cursor = at;
      // Never saved ahead of the data, or a crash in between would skip that data for good.
      scope.run(cache.saved().then(() => cache.write(key, () => at)));
    },
    async checkLapsed() {
      const connectedAt = await cache.read(connectedKey, z.number());
      const now = clock.now();
      cache.write(connectedKey, () => now);
      if (connectedAt === null) return false;
      return cursor === null || hasPassed(connectedAt + LAPSES_AFTER_MS, now);
    },
  };
}
