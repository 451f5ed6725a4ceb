// One page of a ranked feed, with no reel of an earlier page and no hidden, blocked or private author.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { PageCursor, ServedPage } from '@domain/page';
import { paths } from '@domain/paths';
import { readTaste } from '../engagement/taste';
import { barriersTo } from '../people/visibility';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { drawFrom, hasRunOut } from './candidates';
import { openFeedSession, saveFeedSession } from './feedSessions';
import { strategyFor, type RankedFeed } from './strategies';

// These bound a page's reads, and a feed session's size.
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
    openFeedSession(server, viewerId, after),
    readTaste(server, viewerId),
  ]);
  if (!opened) return { items: [], next: null };

  const { broad, personal, isFirstChoice, sort } = strategyFor(feed, viewerId, taste, now());
  const items: DocumentSnapshot[] = [];
  let feedSession = opened;
  const mayDraw = (): boolean => !broad.every((source) => hasRunOut(feedSession, source));
  const isLow = (): boolean => feedSession.waiting.filter(isFirstChoice).length < size;

  feedSession = await drawFrom(
    db,
    [...personal, ...(isLow() || personal.length > 0 ? broad : [])],
    feedSession,
  );
  for (let rounds = 0, draws = 1; rounds < MAX_ROUNDS && items.length < size; rounds += 1) {
    for (; draws < MAX_DRAWS && isLow() && mayDraw(); draws += 1)
      feedSession = await drawFrom(db, broad, feedSession);

    const rest = sort(feedSession.waiting.filter(({ id }) => !taste.dismissedIds.includes(id)));
    const picked = rest.splice(0, size - items.length);
    const [unwanted, reels] = await Promise.all([
      barriersTo(
        server,
        viewerId,
        picked.map(({ authorId }) => authorId),
        { isFeed: true },
      ),
      readAll(db, ...picked.map(({ id }) => paths.reel(id))),
    ]);
    items.push(...reels.filter((reel) => reel.exists && !unwanted.has(reel.get('authorId'))));
    feedSession = {
      ...feedSession,
      waiting: rest.filter(({ authorId }) => !unwanted.has(authorId)).slice(0, MAX_WAITING),
      shownIds: [...feedSession.shownIds, ...picked.map(({ id }) => id)],
    };
  }

  const hasMore =
    (feedSession.waiting.length > 0 || mayDraw()) && feedSession.shownIds.length < MAX_SHOWN;
  return { items, next: hasMore ? await saveFeedSession(server, viewerId, feedSession) : null };
}
