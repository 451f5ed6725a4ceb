// Explore's search: people, and the hashtags of the hottest reels that match.
import { uniqBy } from 'es-toolkit';
import { collections } from '@domain/paths';
import { hashtagKeyOf, hashtagsOf } from '@domain/reels/hashtags';
import { succeed } from '@domain/result';
import { isFoundBy, termsOf } from '@domain/searchTerms';
import { foldTyped } from '@domain/text';
import { searchPeople } from '../people/searchPeople';
import { barriersTo } from '../people/visibility';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { searchByName } from '../platform/searchByName';
import type { Server } from '../platform/server';

const REELS_READ = 20;
const MAX_HASHTAGS = 8;

async function searchHashtags(
  server: Server,
  searcherId: string,
  query: string,
): Promise<string[]> {
  const hottestFirst = server.db
    .collection(collections.reels)
    .orderBy('heat', 'desc')
    .select('authorId', 'caption', 'searchTerms');
  const docs = await searchByName(hottestFirst, query, REELS_READ);

  const unwanted = await barriersTo(
    server,
    searcherId,
    docs.map((reel) => reel.get('authorId')),
    { isFeed: true },
  );
  const matching = docs
    .filter((reel) => !unwanted.has(reel.get('authorId')))
    .flatMap((reel) => hashtagsOf(String(reel.get('caption'))))
    .filter((hashtag) => isFoundBy(query, termsOf(hashtag)));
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
