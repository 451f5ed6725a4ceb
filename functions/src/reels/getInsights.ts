// A creator's own figures. Money is summed from the ledger itself, so the two cannot differ.
import { compact, range, sumBy, zipWith } from 'es-toolkit';
import { AggregateField, type Query } from 'firebase-admin/firestore';
import { collections, paths } from '@domain/paths';
import { PERIOD_DAYS, type DayFigures } from '@domain/reels/insights';
import { succeed } from '@domain/result';
import { baghdadDate, DAY_MS, startOfBaghdadDay, storedInstant, type Instant } from '@domain/time';
import { ledgerEntrySchema } from '@domain/wallet/ledger';
import { readDailyViews } from '../engagement/dailyViews';
import { followsOf } from '../people/follows';
import { decodeItem } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { countOf } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import { showReels } from './showReels';

const BEST_REELS = 3;
const LATEST_GIFTS = 5;

async function sumOf(entries: Query): Promise<number> {
  return (await entries.aggregate({ sum: AggregateField.sum('amountIqd') }).get()).data().sum;
}

function onDay(source: Query, field: string, startsAt: Instant): Query {
  return source
    .where(field, '>=', new Date(startsAt))
    .where(field, '<', new Date(startsAt + DAY_MS))
    .orderBy(field, 'desc');
}

export const getInsights: Handler<'reels.getInsights'> = {
  rateLimit: perHour(120),
  allowsSuspended: true,
  async run(server, { userId }, { period, periodsAgo }) {
    const { db, now } = server;
    const length = PERIOD_DAYS[period];
    const endsAt = startOfBaghdadDay(now()) + (1 - periodsAgo * length) * DAY_MS;
    const starts = range(-length, 0).map((days) => endsAt + days * DAY_MS);
    const gifts = db
      .collection(collections.ledger(paths.wallet(userId)))
      .where('type', '==', 'giftIn');
    const followers = followsOf(db, userId, 'followers');
    const reels = db.collection(collections.reels).where('authorId', '==', userId);

    const [views, followerCounts, giftSums, allGiftsIqd, reversed, latest, bestReels] =
      await Promise.all([
        readDailyViews(db, userId, starts.map(baghdadDate)),
        Promise.all(starts.map((at) => countOf(onDay(followers, 'followedAt', at)))),
        Promise.all(starts.map((at) => sumOf(onDay(gifts, 'createdAt', at)))),
        sumOf(gifts),
        gifts.where('isReturned', '==', true).get(),
        gifts.orderBy('createdAt', 'desc').limit(LATEST_GIFTS).get(),
        reels
          .orderBy('totals.viewCount', 'desc')
          .limit(BEST_REELS)
          .get()
          .then(({ docs }) => showReels(server, userId, docs)),
      ]);

    const reversals = reversed.docs.map((gift) => ({
      day: startOfBaghdadDay(storedInstant.parse(gift.get('createdAt'))),
      amountIqd: Number(gift.get('reversedIqd') ?? gift.get('amountIqd')),
    }));
    const reversedIqd = (day?: Instant): number =>
      sumBy(reversals, (one) => ((day ?? one.day) === one.day ? one.amountIqd : 0));
    const days = zipWith(starts, followerCounts, giftSums, (startsAt, count, sum): DayFigures => ({
      startsAt,
      views: 0,
      finishes: 0,
      ...views[baghdadDate(startsAt)],
      followers: count,
      giftsIqd: sum - reversedIqd(startsAt),
    }));
    const latestGifts = compact(latest.docs.map((gift) => decodeItem(gift, ledgerEntrySchema)));
    return succeed({ days, earningsIqd: allGiftsIqd - reversedIqd(), bestReels, latestGifts });
  },
};
