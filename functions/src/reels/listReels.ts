// A page of any feed, as it stands for the caller.
import { compact, zipWith } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/api';
import type { ServedPage } from '@domain/page';
import { collections, paths } from '@domain/paths';
import { reelSchema } from '@domain/reels/reel';
import { shelf } from '@domain/reels/shelves';
import { succeed } from '@domain/result';
import { readPiece } from '../engagement/pieces';
import { readEngagements } from '../engagement/readEngagements';
import { followedIdsOf } from '../people/follows';
import { barriersTo, maySeeProfile } from '../people/visibility';
import { decodeItem } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { containingAny, newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { rankedPage } from './rankedPage';

// A pager's pages are short, so that the next can use what this one taught.
const PAGER_SIZE = 8;
const GRID_SIZE = 18;

async function pageOf(
  server: Server,
  viewerId: string,
  { feed, after }: ParsedInput<'reels.list'>,
): Promise<ServedPage<DocumentSnapshot>> {
  const { db } = server;
  const newestBy = (authorIds: string[], size: number): ReturnType<typeof newestPage> =>
    newestPage(
      containingAny(db.collection(collections.reels), 'shelves', authorIds.map(shelf.author)),
      { after, size, pathOf: paths.reel },
    );

  switch (feed.kind) {
    case 'forYou':
    case 'popular':
      return rankedPage(server, viewerId, { feed, after, size: PAGER_SIZE });
    case 'explore':
    case 'hashtag':
    case 'sound':
      return rankedPage(server, viewerId, { feed, after, size: GRID_SIZE });
    case 'following': {
      const { items, next } = await newestBy(await followedIdsOf(db, viewerId), PAGER_SIZE);
      const authorOf = (reel: DocumentSnapshot): string => reel.get('authorId');
      const unwanted = await barriersTo(server, viewerId, items.map(authorOf), { isFeed: true });
      return { items: items.filter((reel) => !unwanted.has(authorOf(reel))), next };
    }
    case 'author': {
      const authorIds = (await maySeeProfile(server, viewerId, feed.userId)) ? [feed.userId] : [];
      return newestBy(authorIds, GRID_SIZE);
    }
    case 'one': {
      const seen = await readPiece(server, viewerId, { kind: 'reel', id: feed.reelId });
      return { items: seen.ok ? [seen.value.snapshot] : [], next: null };
    }
  }
}

export const listReels: Handler<'reels.list'> = {
  rateLimit: perHour(1200),
  allowsSuspended: true,
  async run(server, { userId }, request) {
    const { items, next } = await pageOf(server, userId, request);
    const engagements = await readEngagements(server, userId, items);
    const shown = zipWith(items, engagements, (stored, engagement) => {
      const reel = decodeItem(stored, reelSchema);
      return reel && { ...reel, engagement };
    });
    return succeed({ items: compact(shown), next });
  },
};
