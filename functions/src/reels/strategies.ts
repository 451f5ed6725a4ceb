// For each ranked feed, where its candidates come from and how they are put in order.
import { orderBy, partition } from 'es-toolkit';
import type { Feed } from '@domain/reels/contracts';
import { favourites } from '@domain/reels/interests';
import { ranked, type Candidate } from '@domain/reels/ranking';
import { shelf } from '@domain/reels/shelves';
import type { Instant } from '@domain/time';
import type { Taste } from '../engagement/taste';
import type { Source } from './readShelf';

export type RankedFeed = Exclude<Feed, { kind: 'author' | 'following' | 'one' | 'saved' }>;

export interface RankingStrategy {
  /** Between them these hold every reel of the feed. They are drawn from when candidates run low. */
  broad: Source[];
  /** Drawn from for every page, so that what was learnt a moment ago already counts. */
  personal: Source[];
  /** The others are shown only when there is nothing else. */
  isFirstChoice(candidate: Candidate): boolean;
  sort(candidates: Candidate[]): Candidate[];
}

const BROAD_DRAW = 30;
const PERSONAL_DRAW = 10;
const FAVOURITES = 3;

function popularFirst(candidates: Candidate[]): Candidate[] {
  return orderBy(candidates, ['engagement', 'createdAt'], ['desc']);
}

export function strategyFor(
  feed: RankedFeed,
  viewerId: string,
  { interests, seenIds }: Taste,
  now: Instant,
): RankingStrategy {
  const scored = (name: string): RankingStrategy => ({
    broad: [
      { shelf: name, order: 'createdAt', count: BROAD_DRAW },
      { shelf: name, order: 'heat', count: BROAD_DRAW },
    ],
    personal: [],
    isFirstChoice: () => true,
    sort: (candidates) => ranked(candidates, interests, now),
  });
  const explore: RankingStrategy = {
    ...scored(shelf.all),
    personal: favourites(interests, FAVOURITES).map((name) => ({
      shelf: name,
      order: 'heat',
      count: PERSONAL_DRAW,
    })),
  };

  switch (feed.kind) {
    case 'explore':
      return feed.topic ? scored(shelf.topic(feed.topic)) : explore;
    case 'hashtag':
      return scored(shelf.hashtag(feed.hashtag));
    case 'sound':
      return scored(shelf.sound(feed.soundId));
    case 'popular':
      return { ...scored(shelf.all), sort: popularFirst };
    case 'forYou': {
      const seen = new Set(seenIds);
      const isNew = ({ id, authorId }: Candidate): boolean =>
        !seen.has(id) && authorId !== viewerId;
      return {
        ...explore,
        isFirstChoice: isNew,
        sort(candidates) {
          const [unseen, known] = partition(candidates, isNew);
          return [...explore.sort(unseen), ...popularFirst(known)];
        },
      };
    }
  }
}
