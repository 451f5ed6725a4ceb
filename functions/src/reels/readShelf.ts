// Reads one page of a shelf. It is the same for every viewer, so a full page is shared for a while.
import TTLCache from '@isaacs/ttlcache';
import { memoize } from 'es-toolkit';
import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { collections } from '@domain/paths';
import { engagementOf, type Candidate } from '@domain/reels/ranking';
import { reelSchema } from '@domain/reels/reel';
import { subjectsOf } from '@domain/reels/shelves';
import { MINUTE_MS } from '@domain/time';
import { totalsOf } from '../engagement/totals';
import { decodeItem } from '../platform/documents';

// Only the order can be this old: each reel and its author are read again before it is shown.
const SHARED_FOR_MS = 5 * MINUTE_MS;
const MAX_SHARED_PAGES = 2000;

export interface Source {
  shelf: string;
  order: 'createdAt' | 'heat';
  count: number;
}

/** A reel's sort value and id. */
type Mark = [unknown, string];

interface ShelfPage {
  candidates: Candidate[];
  /** Null once the shelf has run out. */
  next: Mark | null;
}

const sharedPagesOf = memoize(
  (_: Firestore) => new TTLCache<string, ShelfPage>({ max: MAX_SHARED_PAGES, ttl: SHARED_FOR_MS }),
);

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

export async function readShelf(
  db: Firestore,
  source: Source,
  after: Mark | null,
): Promise<ShelfPage> {
  const key = JSON.stringify([source, after]);
  const shared = sharedPagesOf(db).get(key);
  if (shared) return shared;

  const ordered = db
    .collection(collections.reels)
    .where('shelves', 'array-contains', source.shelf)
    .orderBy(source.order, 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const { docs } = await (after ? ordered.startAfter(...after) : ordered).limit(source.count).get();
  const last = docs[source.count - 1];
  const page: ShelfPage = {
    candidates: docs.flatMap((stored) => candidateOf(stored) ?? []),
    next: last ? [last.get(source.order), last.id] : null,
  };
  // A short shelf costs little, and there a new reel would be missed.
  if (last) sharedPagesOf(db).set(key, page);
  return page;
}
