// Explore's search: people, and the hashtags of the hottest reels that match.
import { uniqBy } from 'es-toolkit';
import { collections } from '@domain/paths';
import { hashtagKeyOf, hashtagsOf } from '@domain/reels/hashtags';
import { succeed } from '@domain/result';
import { termOf, termsOf } from '@domain/searchTerms';
import { foldTyped } from '@domain/text';
import { searchPeople } from '../people/searchPeople';
import { barriersTo } from '../people/visibility';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';

const REELS_READ = 20;
const MAX_HASHTAGS = 8;

async function searchHashtags(
  server: Server,
  searcherId: string,
  query: string,
): Promise<string[]> {
  const { db } = server;
  const term = termOf(query);
  if (term === null) return [];
  const { docs } = await db
    .collection(collections.reels)
    .where('searchTerms', 'array-contains', term)
    .orderBy('heat', 'desc')
    .select('authorId', 'caption')
    .limit(REELS_READ)
    .get();

  const unwanted = await barriersTo(
    server,
    searcherId,
    docs.map((reel) => reel.get('authorId')),
    { isFeed: true },
  );
  const matching = docs
    .filter((reel) => !unwanted.has(reel.get('authorId')))
    .flatMap((reel) => hashtagsOf(String(reel.get('caption'))))
    .filter((hashtag) => termsOf(hashtag).includes(term));
  return uniqBy(matching, hashtagKeyOf).slice(0, MAX_HASHTAGS);
}

export const search: Handler<'reels.search'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run(server, { userId }, { query }) {
    const [sign] = foldTyped(query);
    const [people, hashtags] = await Promise.all([
      sign === '#' ? [] : searchPeople(server, userId, query),
      sign === '@' ? [] : searchHashtags(server, userId, query),
    ]);
    return succeed({ people, hashtags });
  },
};
