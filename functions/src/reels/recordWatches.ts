// Counts views and learns from how reels were watched. A member is one view, however often they look.
import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { readPiece } from '../engagement/pieces';
import { learn } from '../engagement/taste';
import { writeTally } from '../engagement/totals';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

async function countView(db: Firestore, id: string, userId: string): Promise<void> {
  const piece = { kind: 'reel', id } as const;
  await commitOptimistically(db, async (writes) => {
    const [earlier] = await readAll(db, paths.watcher(id, userId));
    if (earlier.exists) return;
    writes.create(earlier.ref, { userId });
    writeTally(db, writes, piece, { viewCount: 1 });
  });
}

export const recordWatches: Handler<'reels.recordWatches'> = {
  rateLimit: perHour(1800),
  allowsSuspended: true,
  async run(server, { userId }, { watches }) {
    const { db } = server;
    const reading = watches.map(async ({ reelId: id, signal }) => {
      const seen = await readPiece(server, userId, { kind: 'reel', id });
      return seen.ok && seen.value.authorId !== userId
        ? [{ reel: seen.value.snapshot, signal }]
        : [];
    });
    const lessons = (await Promise.all(reading)).flat();
    const viewedIds = lessons
      .filter(({ signal }) => signal !== 'skipped')
      .map(({ reel }) => reel.id);

    await Promise.all([
      learn(server, userId, lessons),
      ...uniq(viewedIds).map((id) => countView(db, id, userId)),
    ]);
    return DONE;
  },
};
