// A page of any feed, as it stands for the caller.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/api';
import type { ServedPage } from '@domain/page';
import { collections, paths } from '@domain/paths';
import { shelf } from '@domain/reels/shelves';
import { succeed } from '@domain/result';
import { readPiece } from '../engagement/pieces';
import { savedPage } from '../engagement/saves';
import { followedIdsOf } from '../people/follows';
import { barriersTo, maySeeProfile } from '../people/visibility';
import type { Handler } from '../platform/handler';
import { containingAny, newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { rankedPage } from './rankedPage';
import { showReels } from './showReels';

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

  async function onlyVisible(
    { items, next }: ServedPage<DocumentSnapshot>,
    isFeed: boolean,
  ): Promise<ServedPage<DocumentSnapshot>> {
    const authorOf = (reel: DocumentSnapshot): string => reel.get('authorId');
    const unwanted = await barriersTo(server, viewerId, items.map(authorOf), { isFeed });
    return { items: items.filter((reel) => !unwanted.has(authorOf(reel))), next };
  }

  switch (feed.kind) {
    case 'forYou':
    case 'popular':
      return rankedPage(server, viewerId, { feed, after, size: PAGER_SIZE });
    case 'explore':
    case 'hashtag':
    case 'sound':
      return rankedPage(server, viewerId, { feed, after, size: GRID_SIZE });
    case 'following':
      return onlyVisible(await newestBy(await followedIdsOf(db, viewerId), PAGER_SIZE), true);
    case 'saved':
      return onlyVisible(
        await savedPage(db, viewerId, { kind: 'reel', after, size: GRID_SIZE }),
        false,
      );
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
    return succeed({ items: await showReels(server, userId, items), next });
  },
};
