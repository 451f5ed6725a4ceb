// The order of Explore and For you.
import { z } from 'zod';
import type { PieceTotals } from '../engagement/piece';
import { DAY_MS, type Instant } from '../time';
import { interestMatch, type Interests } from './interests';

const RECENCY_HALF_LIFE_MS = 3 * DAY_MS;

/** All that ranking needs of a reel. */
export const candidateSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  subjects: z.array(z.string()),
  engagement: z.number(),
  createdAt: z.number(),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** Gifts count by number and not by price, so that money buys no reach. */
export function engagementOf({
  viewCount,
  likeCount,
  commentCount,
  giftCount,
}: PieceTotals): number {
  return Math.max(0, viewCount / 10 + likeCount + 2 * commentCount + 4 * giftCount);
}

/** Orders by engagement that halves with age, yet is stored once: it does not change with the clock. */
export function heatOf(totals: PieceTotals, createdAt: Instant): number {
  return Math.log2(1 + engagementOf(totals)) + createdAt / RECENCY_HALF_LIFE_MS;
}

export function scoreOf(
  { subjects, engagement, createdAt }: Candidate,
  { interests, topEngagement, now }: { interests: Interests; topEngagement: number; now: Instant },
): number {
  // On a log scale, or one hit would flatten every other reel to nothing.
  const normalisedEngagement = Math.log1p(engagement) / (Math.log1p(topEngagement) || 1);
  const recency = 0.5 ** (Math.max(now - createdAt, 0) / RECENCY_HALF_LIFE_MS);
  return 0.5 * interestMatch(interests, subjects) + 0.3 * normalisedEngagement + 0.2 * recency;
}

/** Best first. */
export function ranked(candidates: Candidate[], interests: Interests, now: Instant): Candidate[] {
  const topEngagement = Math.max(0, ...candidates.map(({ engagement }) => engagement));
  return candidates
    .map((candidate) => ({
      candidate,
      score: scoreOf(candidate, { interests, topEngagement, now }),
    }))
    .sort((one, other) => other.score - one.score)
    .map(({ candidate }) => candidate);
}
