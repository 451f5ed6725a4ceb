// One page of a ranked feed, with no reel of an earlier page and no hidden or blocked author.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { PageCursor, ServedPage } from '@domain/page';
import { paths } from '@domain/paths';
import { cutOffAmong } from '../people/isCutOff';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { openBookmark, saveBookmark } from './bookmarks';
import { drawFrom, hasRunOut } from './candidates';
import { recipeFor, type RankedFeed } from './recipes';
import { readTaste } from './taste';

// These bound a page's reads, and a bookmark's size.
const MAX_DRAWS = 5;
const MAX_ROUNDS = 5;
const MAX_WAITING = 200;
const MAX_SHOWN = 1000;

export async function rankedPage(
  server: Server,
  viewerId: string,
  { feed, after, size }: { feed: RankedFeed; after: PageCursor | null; size: number },
): Promise<ServedPage<DocumentSnapshot>> {
  const { db, now } = server;
  const [opened, taste] = await Promise.all([
    openBookmark(server, viewerId, after),
    readTaste(server, viewerId),
  ]);
  if (!opened) return { items: [], next: null };

  const { broad, personal, isFirstChoice, sort } = recipeFor(feed, viewerId, taste, now());
  const items: DocumentSnapshot[] = [];
  let browsing = opened;
  const mayDraw = (): boolean => !broad.every((source) => hasRunOut(browsing, source));
  const isLow = (): boolean => browsing.waiting.filter(isFirstChoice).length < size;

  browsing = await drawFrom(
    db,
    [...personal, ...(isLow() || personal.length > 0 ? broad : [])],
    browsing,
  );
  for (let rounds = 0, draws = 1; rounds < MAX_ROUNDS && items.length < size; rounds += 1) {
    for (; draws < MAX_DRAWS && isLow() && mayDraw(); draws += 1)
      browsing = await drawFrom(db, broad, browsing);

    const rest = sort(browsing.waiting);
    const picked = rest.splice(0, size - items.length);
    const [unwanted, reels] = await Promise.all([
      cutOffAmong(
        db,
        viewerId,
        picked.map(({ authorId }) => authorId),
        'isHidden',
      ),
      readAll(db, ...picked.map(({ id }) => paths.reel(id))),
    ]);
    items.push(...reels.filter((reel) => reel.exists && !unwanted.has(reel.get('authorId'))));
    browsing = {
      ...browsing,
      waiting: rest.filter(({ authorId }) => !unwanted.has(authorId)).slice(0, MAX_WAITING),
      shownIds: [...browsing.shownIds, ...picked.map(({ id }) => id)],
    };
  }

  const hasMore =
    (browsing.waiting.length > 0 || mayDraw()) && browsing.shownIds.length < MAX_SHOWN;
  return { items, next: hasMore ? await saveBookmark(server, viewerId, browsing) : null };
}
