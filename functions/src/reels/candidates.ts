// Draws candidates from the shelves, a fixed number at a time, however many reels there are.
import { uniqBy } from 'es-toolkit';
import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { collections } from '@domain/paths';
import { candidateSchema, engagementOf, type Candidate } from '@domain/reels/ranking';
import { reelSchema } from '@domain/reels/reel';
import { subjectsOf } from '@domain/reels/shelves';
import { totalsOf } from '../engagement/totals';
import { decodeItem } from '../platform/documents';

/** How far one viewer has come through one ranked feed. */
export const feedSessionSchema = z.object({
  /** The sort value and id of the last reel drawn from each source. Null once it has run out. */
  marks: z.record(z.string(), z.tuple([z.unknown(), z.string()]).nullable()),
  /** Drawn and not yet shown. */
  waiting: z.array(candidateSchema),
  shownIds: z.array(z.string()),
});
export type FeedSession = z.infer<typeof feedSessionSchema>;

export interface Source {
  shelf: string;
  order: 'createdAt' | 'heat';
  count: number;
}

const nameOf = ({ order, shelf }: Source): string => `${order} ${shelf}`;

export function hasRunOut({ marks }: FeedSession, source: Source): boolean {
  return marks[nameOf(source)] === null;
}

function candidateOf(stored: QueryDocumentSnapshot): Candidate | null {
  const reel = decodeItem(stored, reelSchema);
  if (!reel) return null;
  const { id, authorId, createdAt } = reel;
  return {
    id,
    authorId,
    createdAt,
    subjects: subjectsOf(reel),
    engagement: engagementOf(totalsOf(stored)),
  };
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
      const mark = marks[nameOf(source)];
      const ordered = db
        .collection(collections.reels)
        .where('shelves', 'array-contains', source.shelf)
        .orderBy(source.order, 'desc')
        .orderBy(FieldPath.documentId(), 'desc');
      const { docs } = await (mark ? ordered.startAfter(...mark) : ordered)
        .limit(source.count)
        .get();
      const last = docs[source.count - 1];
      marks[nameOf(source)] = last ? [last.get(source.order), last.id] : null;
      return docs.flatMap((stored) => candidateOf(stored) ?? []);
    });

  const drawn = (await Promise.all(drawing)).flat();
  const shown = new Set(feedSession.shownIds);
  const waiting = uniqBy([...drawn, ...feedSession.waiting], ({ id }) => id).filter(
    ({ id }) => !shown.has(id),
  );
  return { ...feedSession, marks, waiting };
}
