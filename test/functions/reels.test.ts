import { collections, paths } from '@domain/paths';
import { must } from '../../dev/samples/builders';
import { chargeOf } from '../support/charges';
import { eventually } from '../support/eventually';
import { balanceOf, db, newMember, read, server, yearsAgo } from '../support/fixtures';
import { probed } from '../support/mediaFiles';
import { decide, exhibitsOf, newCase, newModerator } from '../support/moderation';
import { newGift, newMemberOf, newProject, signed } from '../support/money';
import { outcomesAtOnce } from '../support/outcomes';
import { admit } from '../support/privacy';
import { fillShelves, listReels, newComment, newReel, oneReel, wholeFeed } from '../support/reels';
import { rollUpAll } from '../support/rollUps';

const FOR_YOU = { kind: 'forYou' };
const EXPLORE = { kind: 'explore', topic: null };
const idsOf = (reels) => reels.map(({ id }) => id).sort();
const peopleOf = (project, count) =>
  Promise.all(Array.from({ length: count }, () => newMemberOf(project, { pin: undefined })));

describe('feeds', () => {
  test('pages hold every reel once, and none by a hidden or blocked author', async () => {
    const project = newProject();
    const [viewer, ...authors] = await peopleOf(project, 6);
    const [hidden, blocked, blocker] = authors;
    const reels = await fillShelves(project, 100, (index) => authors[index % 5].id);
    await Promise.all(
      authors.map(({ id }) => viewer.act('people.setFollowed', { userId: id, isFollowed: true })),
    );
    must(await viewer.act('reels.setHidden', { userId: hidden.id, isHidden: true }));
    must(await viewer.act('people.setBlocked', { userId: blocked.id, isBlocked: true }));
    must(await blocker.act('people.setBlocked', { userId: viewer.id, isBlocked: true }));

    const welcome = reels.filter((_, index) => index % 5 > 2);
    for (const feed of [FOR_YOU, EXPLORE, { kind: 'following' }, { kind: 'popular' }])
      expect(idsOf(await wholeFeed(viewer, feed))).toEqual(idsOf(welcome));
    expect(idsOf(await wholeFeed(viewer, { kind: 'explore', topic: 'food' }))).toEqual(
      idsOf(welcome.filter(({ topics }) => topics[0] === 'food')),
    );

    const { next } = await listReels(viewer, FOR_YOU);
    const [once, again] = [
      await listReels(viewer, FOR_YOU, next),
      await listReels(viewer, FOR_YOU, next),
    ];
    expect(idsOf(again.items)).toEqual(idsOf(once.items));
    expect(await listReels(hidden, FOR_YOU, next)).toEqual({ items: [], next: null });
  });

  test('a viewer who favours one topic of eight gets over twice its share after 20 reels', async () => {
    const project = newProject();
    const [viewer] = await peopleOf(project, 1);
    await fillShelves(project, 320, (index) => `author-${index}`);
    const isFavoured = ({ topics }) => topics[0] === 'nature';
    const share = async () => {
      const { items } = await listReels(viewer, EXPLORE);
      return items.filter(isFavoured).length / items.length;
    };
    expect(await share()).toBeLessThan(0.2);

    for (let seen = 0, after = null; seen < 20;) {
      const { items, next } = await listReels(viewer, FOR_YOU, after);
      const watches = items
        .slice(0, 20 - seen)
        .map((reel) => ({ reelId: reel.id, signal: isFavoured(reel) ? 'finished' : 'skipped' }));
      must(await viewer.act('reels.recordWatches', { watches }));
      [seen, after] = [seen + watches.length, next];
    }
    expect(await share()).toBeGreaterThanOrEqual(2 / 8);
  });

  test('a page takes the same reads with ten times the reels', async () => {
    const counts = [40, 400].map((count) => ({ count, project: newProject() }));
    const reads = [];
    for (const { count, project } of counts) {
      const [[viewer]] = await Promise.all([
        peopleOf(project, 1),
        fillShelves(project, count, (index) => `author-${index}`),
      ]);
      reads.push((await chargeOf(() => listReels(viewer, EXPLORE))).reads);
    }
    expect(reads[0]).toBeGreaterThan(18);
    expect(reads[1]).toBe(reads[0]);
  });

  test('later viewers share the first one’s reading of the shelves, but not what has gone since', async () => {
    const project = newProject();
    const [first, second] = await peopleOf(project, 2);
    await fillShelves(project, 100, (index) => `author-${index}`);
    const { items } = await listReels(first, { kind: 'forYou' });
    const page = () => chargeOf(() => listReels(second, { kind: 'forYou' }));
    expect((await page()).reads).toBeLessThanOrEqual(30);

    await project.db.doc(paths.reel(items[0].id)).delete();
    await project.db.doc(paths.edge(items[1].authorId, second.id)).set({ isBlocked: true });
    const ids = (await page()).outcome.items.map(({ id }) => id);
    expect(ids).toHaveLength(items.length);
    expect(ids.slice(0, -2)).toEqual(items.slice(2).map(({ id }) => id));
  });

  test('once everything has been seen, For you shows the popular reels', async () => {
    const project = newProject();
    const [viewer, fan] = await peopleOf(project, 2);
    const [plain, liked, unseen] = await fillShelves(project, 3, () => 'author');
    must(
      await fan.act('engagement.setLiked', {
        piece: { kind: 'reel', id: liked.id },
        isLiked: true,
      }),
    );
    await rollUpAll(project);
    const watches = [plain, liked].map(({ id }) => ({ reelId: id, signal: 'skipped' }));
    must(await viewer.act('reels.recordWatches', { watches }));
    expect((await wholeFeed(viewer, FOR_YOU)).map(({ id }) => id)).toEqual([
      unseen.id,
      liked.id,
      plain.id,
    ]);
  });

  test('search forgives spelling, and finds a teenager only by their whole username', async () => {
    const project = newProject();
    const [[viewer], adult, teen] = await Promise.all([
      peopleOf(project, 1),
      newMemberOf(project, { displayName: 'Before', pin: undefined }),
      newMemberOf(project, { displayName: 'أحمد الصغير', birthDate: yearsAgo(15), pin: undefined }),
    ]);
    must(
      await adult.act('account.updateProfile', {
        displayName: 'أبو أحمد',
        username: adult.username,
      }),
    );
    const reel = await newReel(adult, { caption: 'غروب #الأهوار، #Iraq_2027' }, project);
    const search = async (query) => must(await viewer.act('reels.search', { query }));

    expect(idsOf((await search('احم')).people)).toEqual([adult.id]);
    expect(idsOf((await search(`@${teen.username}`)).people)).toEqual([teen.id]);
    expect((await search('اهو')).hashtags).toEqual(['#الأهوار']);
    expect((await search('#IRAQ')).hashtags).toEqual(['#Iraq_2027']);
    expect(idsOf(await wholeFeed(viewer, { kind: 'hashtag', hashtag: '#الاهوار' }))).toEqual([
      reel.id,
    ]);
  });
});

describe('engagement', () => {
  const activityOf = async ({ id }) =>
    (await db.collection(collections.activity(id)).get()).docs.map((item) => item.data());

  test('likes and views at once are each counted once, by the trigger or the job', async () => {
    const [author, ...fans] = await Promise.all(Array.from({ length: 7 }, () => newMember()));
    const { id, piece } = await newReel(author);
    const watches = [{ reelId: id, signal: 'finished' }];
    await Promise.all([
      author.act('reels.recordWatches', { watches }),
      ...[...fans, ...fans].flatMap((fan) => [
        fan.act('engagement.setLiked', { piece, isLiked: true }),
        fan.act('reels.recordWatches', { watches }),
      ]),
    ]);
    await eventually(async () =>
      expect((await oneReel(fans[0], id)).engagement).toMatchObject({
        isLiked: true,
        totals: { likeCount: 6, viewCount: 6 },
      }),
    );

    await outcomesAtOnce(2, () => fans[0].act('engagement.setLiked', { piece, isLiked: false }));
    await db.collection(collections.tallies(piece)).add({ piece, change: { viewCount: 1 } });
    await Promise.all([rollUpAll(server), rollUpAll(server)]);
    expect((await oneReel(fans[0], id)).engagement).toMatchObject({
      isLiked: false,
      totals: { likeCount: 5, viewCount: 7 },
    });
    expect(await activityOf(author)).toHaveLength(5);
  });

  test('a gift pays the author once, shows only to them, and outlives the reel', async () => {
    const [author, other, fan, gift] = await Promise.all([
      newMember(),
      newMember(),
      newMember({ balanceIqd: 5000 }),
      newGift(1000),
    ]);
    const { id, piece, videoKey } = await newReel(author, { topics: ['art'] });
    const givingTo = (authorId) =>
      signed({ giftId: gift.id, priceIqd: 1000, target: { ...piece, authorId } });
    const giving = givingTo(author.id);

    expect((await fan.act('wallet.sendGift', givingTo(other.id))).reason).toBe('piece-gone');
    const [receipt] = await Promise.all([
      fan.act('wallet.sendGift', giving),
      newComment(fan, piece),
    ]);
    await rollUpAll(server);
    expect((await oneReel(author, id)).engagement.totals).toMatchObject({
      giftTotalIqd: 1000,
      commentCount: 1,
    });
    expect((await oneReel(fan, id)).engagement.totals.giftTotalIqd).toBe(0);
    expect((await read(paths.taste(fan.id))).interests['topic:art']).toBeCloseTo(5);

    must(await author.act('reels.delete', { reelId: id }));
    expect(await fan.act('wallet.sendGift', giving)).toEqual(receipt);
    expect([await balanceOf(fan), await balanceOf(author)]).toEqual([4000, 1000]);
    expect(await activityOf(author)).toMatchObject([{ kind: 'money', piece }]);
    expect(await db.doc(paths.reel(id)).listCollections()).toEqual([]);
    expect(await server.bucket.list(videoKey)).toEqual([]);
  });

  test('a stranger cannot comment on a teenager’s reel, and a block hides a comment', async () => {
    const [teen, author, rude, reader] = await Promise.all([
      newMember({ birthDate: yearsAgo(15) }),
      newMember(),
      newMember(),
      newMember(),
    ]);
    const [teens, { piece }] = await Promise.all([newReel(teen), newReel(author)]);
    await expect(newComment(rude, teens.piece)).rejects.toThrow('piece-gone');
    await admit(teen, rude);
    await expect(newComment(rude, teens.piece)).rejects.toThrow('comments-limited');
    await expect(newComment(rude, piece, '\u200f ')).rejects.toThrow('comment-empty');

    const comment = { piece, commentId: 'same', text: 'Boo' };
    expect(await outcomesAtOnce(2, () => rude.act('engagement.addComment', comment))).toEqual({
      ok: 2,
    });
    expect((await reader.act('engagement.addComment', comment)).reason).toBe('not-allowed');
    must(await rude.act('people.setBlocked', { userId: reader.id, isBlocked: true }));
    const seenBy = async (viewer) =>
      must(await viewer.act('engagement.listComments', { piece, after: null })).items;
    expect([await seenBy(author), await seenBy(reader)]).toMatchObject([[{ text: 'Boo' }], []]);
  });

  test('a moderator removes a reported comment and a reported reel, and keeps their copies', async () => {
    const [author, reporter, moderator] = await Promise.all([
      newMember(),
      newMember(),
      newModerator(),
    ]);
    const { id, piece } = await newReel(author, { caption: 'Buy now' });
    const comment = await newComment(author, piece, 'Cheap');
    const onComment = await newCase(reporter, { type: 'comment', id: comment.id, piece });
    const onReel = await newCase(reporter, { type: 'reel', id });

    must(await decide(moderator, onComment, { removesContent: true }));
    expect(await read(paths.comment(piece, comment.id))).toBeUndefined();
    must(await decide(moderator, onReel, { removesContent: true }));
    expect(await oneReel(reporter, id)).toBeUndefined();

    expect(await exhibitsOf(onComment)).toMatchObject([{ text: 'Cheap' }]);
    const [{ text, mediaKeys }] = await exhibitsOf(onReel);
    expect([
      text,
      (await probed(await server.bucket.read(mediaKeys[0]))).streams[0].height,
    ]).toEqual(['Buy now', 1280]);
  });
});
