// Makes an account private or public. Its followers stay, and so do requests that wait.
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { commitOptimistically, type Writes } from '../platform/commit';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { relistReels } from '../reels/relistReels';

/** It binds at once. `relistReels`, or else the sweep, then brings the shelves into line. */
export function writePrivate(
  { db, now }: Server,
  writes: Writes,
  userId: string,
  isPrivate: boolean,
): void {
  writes.update(db.doc(paths.account(userId)), { isPrivate, isRelistingDue: true });
  writes.update(db.doc(paths.profile(userId)), { isPrivate, accessChangedAt: now() });
}

export const setPrivate: Handler<'people.setPrivate'> = {
  rateLimit: perHour(30),
  allowsSuspended: true,
  async run(server, { userId }, { isPrivate }) {
    await commitOptimistically(server.db, async (writes) =>
      writePrivate(server, writes, userId, isPrivate),
    );
    await relistReels(server, userId);
    return DONE;
  },
};
