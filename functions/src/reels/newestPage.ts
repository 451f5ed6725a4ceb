// One page of some authors' reels, newest first.
import { chunk, orderBy } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { PageCursor, ServedPage } from '@domain/page';
import { collections, paths } from '@domain/paths';
import { shelf } from '@domain/reels/shelves';
import { storedInstant } from '@domain/time';
import { newestAfter } from '../platform/paging';

// Firestore's limit on the values of one filter.
const AUTHORS_PER_QUERY = 30;

const timeOf = (reel: DocumentSnapshot): number => storedInstant.parse(reel.get('createdAt'));

export async function newestPage(
  db: Firestore,
  authorIds: string[],
  { after, size }: { after: PageCursor | null; size: number },
): Promise<ServedPage<DocumentSnapshot>> {
  const asking = chunk(authorIds.map(shelf.author), AUTHORS_PER_QUERY).map((shelves) => {
    const theirs = db.collection(collections.reels).where('shelves', 'array-contains-any', shelves);
    return newestAfter(theirs, 'createdAt', after, paths.reel).limit(size).get();
  });
  const found = (await Promise.all(asking)).flatMap(({ docs }) => docs);
  const items = orderBy(found, [timeOf, 'id'], ['desc']).slice(0, size);
  const last = items[size - 1];
  return { items, next: last ? { at: timeOf(last), id: last.id } : null };
}
