// Draws candidates from the shelves, a fixed number at a time, however many reels there are.
import { uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { candidateSchema } from '@domain/reels/ranking';
import { readShelf, type Source } from './readShelf';

/** How far one viewer has come through one ranked feed. */
export const feedSessionSchema = z.object({
  /** The sort value and id of the last reel drawn from each source. Null once it has run out. */
  marks: z.record(z.string(), z.tuple([z.unknown(), z.string()]).nullable()),
  /** Drawn and not yet shown. */
  waiting: z.array(candidateSchema),
  shownIds: z.array(z.string()),
});
export type FeedSession = z.infer<typeof feedSessionSchema>;

const nameOf = ({ order, shelf }: Source): string => `${order} ${shelf}`;

export function hasRunOut({ marks }: FeedSession, source: Source): boolean {
  return marks[nameOf(source)] === null;
}

export async function drawFrom(
  db: Firestore,
  sources: Source[],
  feedSession: FeedSession,
): Promise<FeedSession> {
  const marks = { ...feedSession.marks };
  const drawing = sources
    .filter((source) => !hasRunOut(feedSession, source))
    .map(async (source) => {
      const { candidates, next } = await readShelf(db, source, marks[nameOf(source)] ?? null);
      marks[nameOf(source)] = next;
      return candidates;
    });

  const drawn = (await Promise.all(drawing)).flat();
  const shown = new Set(feedSession.shownIds);
  const waiting = uniqBy([...drawn, ...feedSession.waiting], ({ id }) => id).filter(
    ({ id }) => !shown.has(id),
  );
  return { ...feedSession, marks, waiting };
}
