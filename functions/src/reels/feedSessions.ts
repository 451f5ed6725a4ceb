// Keeps a ranked feed's place on the server, so that a slow link carries only a short cursor.
// Each page has a feed session of its own, so asking again after a lost reply skips nothing.
import type { PageCursor } from '@domain/page';
import { collections, paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import type { Server } from '../platform/server';
import { feedSessionSchema, type FeedSession } from './candidates';

/** Null for one that has been swept, or is someone else's. */
export async function openFeedSession(
  { db }: Server,
  viewerId: string,
  cursor: PageCursor | null,
): Promise<FeedSession | null> {
  if (!cursor) return { marks: {}, waiting: [], shownIds: [] };
  const stored = await db.doc(paths.reelFeed(cursor.id)).get();
  return stored.get('viewerId') === viewerId
    ? feedSessionSchema.parse(stored.get('browsing'))
    : null;
}

export async function saveFeedSession(
  { db, now }: Server,
  viewerId: string,
  feedSession: FeedSession,
): Promise<PageCursor> {
  const at = now();
  const { id } = await db
    .collection(collections.reelFeeds)
    .add({ viewerId, browsing: feedSession, expiresAt: new Date(at + DAY_MS) });
  return { at, id };
}
