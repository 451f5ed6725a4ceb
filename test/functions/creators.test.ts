// Saving, captions and hashtags, "Not interested", and a creator's figures.
import { randomUUID } from 'node:crypto';
import { collections, paths } from '@domain/paths';
import { measureOf } from '@domain/reels/insights';
import { DAY_MS } from '@domain/time';
import { tallyRollUp } from '@functions/engagement/totals';
import { rollUpWaiting } from '@functions/platform/rollUp';
import { must } from '../../dev/samples/builders';
import { db, newMember, newMemberOf } from '../support/fixtures';
import { newCrowd, newGift, newProject, signed } from '../support/money';
import { newPost } from '../support/posts';
import { newReel, wholeFeed } from '../support/reels';

const idsOf = (items) => items.map(({ id }) => id);
const postIdsIn = async (viewer, list) =>
  idsOf(must(await viewer.act('posts.list', { list, after: null })).items);

test('what is saved shows only while it may be seen, and goes with its piece', async () => {
  const [author, fan] = await Promise.all([newMember(), newMember()]);
  const [reel, { postId }] = await Promise.all([newReel(author), newPost(author)]);
  for (const piece of [reel.piece, { kind: 'post', id: postId }])
    must(await fan.act('engagement.setSaved', { piece, isSaved: true }));
  const saved = { kind: 'saved' };
  expect(await wholeFeed(fan, saved)).toMatchObject([
    { id: reel.id, engagement: { isSaved: true } },
  ]);
  expect([await postIdsIn(fan, saved), await postIdsIn(author, saved)]).toEqual([[postId], []]);

  must(await author.act('people.setPrivate', { isPrivate: true }));
  expect([await wholeFeed(fan, saved), await postIdsIn(fan, saved)]).toEqual([[], []]);
  must(await author.act('reels.delete', { reelId: reel.id }));
  expect((await db.collection(collections.saves(fan.id)).get()).size).toBe(1);
});

test('an edited caption moves a reel or a post to its new hashtag', async () => {
  const [author, fan] = await Promise.all([newMember(), newMember()]);
  const [before, after] = ['#أول', '#ثان'].map((word) => word + randomUUID().slice(0, 8));
  const [{ id: reelId }, { postId }] = await Promise.all([
    newReel(author, { caption: before }),
    newPost(author, { caption: before }),
  ]);
  const under = async (hashtag) => [
    ...idsOf(await wholeFeed(fan, { kind: 'hashtag', hashtag })),
    ...(await postIdsIn(fan, { kind: 'hashtag', hashtag })),
  ];
  expect(await under(before.replace('أ', 'ا'))).toEqual([reelId, postId]);
  must(await author.act('reels.editCaption', { reelId, caption: after }));
  must(await author.act('posts.editCaption', { postId, caption: after }));
  expect([await under(before), await under(after)]).toEqual([[], [reelId, postId]]);
  must(await author.act('people.setPrivate', { isPrivate: true }));
  expect(await under(after)).toEqual([]);
});

test('"Not interested" takes a reel out of Explore, and puts its like behind the others', async () => {
  const project = newProject();
  const [author, viewer] = await Promise.all(
    [1, 2].map(() => newMemberOf(project, { pin: undefined })),
  );
  const [food, football, dismissed] = await Promise.all(
    ['food', 'football', 'football'].map((topic, order) =>
      newReel(author, { topics: [topic], createdAt: Date.now() - (3 - order) * DAY_MS }, project),
    ),
  );
  const explore = async () => idsOf(await wholeFeed(viewer, { kind: 'explore', topic: null }));
  expect(await explore()).toEqual(idsOf([dismissed, football, food]));
  must(
    await viewer.act('reels.recordWatches', {
      watches: [{ reelId: dismissed.id, signal: 'dismissed' }],
    }),
  );
  expect(await explore()).toEqual(idsOf([food, football]));
});

test('a creator’s figures fall on their days, and the earnings are the ledger’s', async () => {
  const project = newProject();
  const [[one, other], creator, gift] = await Promise.all([
    newCrowd(project, 2, 1000),
    newMemberOf(project),
    newGift(500, project),
  ]);
  const { id: reelId, piece } = await newReel(creator, {}, project);
  const now = Date.now();
  const [today, tomorrow] = [0, DAY_MS].map((laterMs) => ({
    ...project,
    now: () => now + laterMs,
  }));
  const watch = async (fan, signal, on) =>
    must(await fan.act('reels.recordWatches', { watches: [{ reelId, signal }] }, on));
  await watch(one, 'watched', today);
  await watch(one, 'finished', tomorrow);
  await watch(one, 'finished', tomorrow);
  await watch(other, 'watched', tomorrow);
  must(await other.act('people.setFollowed', { userId: creator.id, isFollowed: true }, tomorrow));
  const giving = { giftId: gift.id, priceIqd: 500, target: { ...piece, authorId: creator.id } };
  for (const fan of [one, one, other]) must(await fan.act('wallet.sendGift', signed(giving)));
  await rollUpWaiting(project.db, tallyRollUp);

  const insightsOf = async (periodsAgo) =>
    must(await creator.act('reels.getInsights', { period: 'week', periodsAgo }, tomorrow));
  const { days, earningsIqd, bestReels, latestGifts } = await insightsOf(0);
  expect(days.slice(-2)).toMatchObject([
    { views: 1, finishes: 1, followers: 0 },
    { views: 1, finishes: 0, followers: 1 },
  ]);
  const { balanceIqd } = (await project.db.doc(paths.wallet(creator.id)).get()).data();
  expect([earningsIqd, measureOf(days, 'giftsIqd'), balanceIqd]).toEqual([1500, 1500, 1500]);
  expect([measureOf(days, 'watchThrough'), idsOf(bestReels), latestGifts.length]).toEqual([
    50,
    [reelId],
    3,
  ]);
  expect(measureOf((await insightsOf(1)).days, 'views')).toBe(0);
});
