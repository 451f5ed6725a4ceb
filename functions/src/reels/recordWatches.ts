// Counts views and learns from how reels were watched. A member is one view, however often they look.
import { union } from 'es-toolkit';
import { paths } from '@domain/paths';
import type { Watch } from '@domain/reels/contracts';
import { DONE } from '@domain/result';
import { baghdadDate } from '@domain/time';
import { readPiece } from '../engagement/pieces';
import { learn } from '../engagement/taste';
import { writeTally } from '../engagement/totals';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';

async function countView(
  { db, now }: Server,
  id: string,
  userId: string,
  hasFinished: boolean,
): Promise<void> {
  const piece = { kind: 'reel', id } as const;
  await commitOptimistically(db, async (writes) => {
    const [earlier] = await readAll(db, paths.watcher(id, userId));
    if (!earlier.exists) {
      const date = baghdadDate(now());
      writes.create(earlier.ref, { userId, date, hasFinished });
      writeTally(
        db,
        writes,
        piece,
        { viewCount: 1 },
        { date, views: 1, finishes: Number(hasFinished) },
      );
    } else if (hasFinished && earlier.get('hasFinished') === false) {
      writes.update(earlier.ref, { hasFinished }, unchangedSince(earlier));
      writeTally(db, writes, piece, {}, { date: earlier.get('date'), views: 0, finishes: 1 });
    }
  });
}

export const recordWatches: Handler<'reels.recordWatches'> = {
  rateLimit: perHour(1800),
  allowsSuspended: true,
  async run(server, { userId }, { watches }) {
    const reading = watches.map(async ({ reelId: id, signal }) => {
      const seen = await readPiece(server, userId, { kind: 'reel', id });
      return seen.ok && seen.value.authorId !== userId
        ? [{ reel: seen.value.snapshot, signal }]
        : [];
    });
    const lessons = (await Promise.all(reading)).flat();
    const idsWith = (wanted: Watch['signal']): string[] =>
      lessons.filter(({ signal }) => signal === wanted).map(({ reel }) => reel.id);
    const finishedIds = idsWith('finished');

    await Promise.all([
      learn(server, userId, lessons),
      ...union(idsWith('watched'), finishedIds).map((id) =>
        countView(server, id, userId, finishedIds.includes(id)),
      ),
    ]);
    return DONE;
  },
};
