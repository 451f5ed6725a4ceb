// Every way of seeing what a private account publishes, tried by everyone who might want to.
import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { ACTION_NAMES, contracts } from '@domain/api';
import { paths } from '@domain/paths';
import { migrate } from '@functions/migrations/migrate';
import { finishRelisting } from '@functions/reels/relistReels';
import { must } from '../../dev/samples/builders';
import { drawPicture } from '../../dev/samples/pictures';
import { postAs } from '../../dev/samples/posts';
import { chargeOf } from '../support/charges';
import { yearsAgo } from '../support/fixtures';
import { newMemberOf, newProject } from '../support/money';
import { admit, block, follow, setPrivate } from '../support/privacy';
import { fillShelves, listReels, newComment, newReel } from '../support/reels';

const SOUND = { id: 'oud', title: 'Oud', artist: 'Test band' };
const members = (project, count) =>
  Promise.all(Array.from({ length: count }, () => newMemberOf(project, { pin: null })));

const hasItems = ({ items }) => items.length > 0;
const reels = (feedOf) => ({
  input: (scene) => ({ feed: feedOf(scene), after: null }),
  shows: hasItems,
});
const posts = (listOf) => ({
  input: (scene) => ({ list: listOf(scene), after: null }),
  shows: hasItems,
});
const onReel = (more = () => ({})) => ({ input: ({ reel }) => ({ piece: reel.piece, ...more() }) });
const onPost = (more = {}) => ({
  input: ({ postId: id }) => ({ piece: { kind: 'post', id }, ...more }),
});
const follows = (side) => ({
  input: ({ userId }) => ({ userId, side, after: null }),
  shows: hasItems,
});
const urls = (keysOf) => ({
  input: (scene) => ({ keys: keysOf(scene) }),
  shows: (found) => Object.keys(found).length > 0,
});
/** Lists that everyone shares hold nothing private, even for a follower. */
const shared = (row) => ({ ...row, isShared: true });

/** By action, then variant. A row shows the thing if the action succeeds and `shows` agrees. */
const WAYS = {
  'reels.list forYou': shared(reels(() => ({ kind: 'forYou' }))),
  'reels.list popular': shared(reels(() => ({ kind: 'popular' }))),
  'reels.list explore': shared(reels(() => ({ kind: 'explore', topic: null }))),
  'reels.list topic': shared(reels(() => ({ kind: 'explore', topic: 'food' }))),
  'reels.list hashtag': shared(reels(() => ({ kind: 'hashtag', hashtag: 'dolma' }))),
  'reels.list sound': shared(reels(() => ({ kind: 'sound', soundId: SOUND.id }))),
  'reels.list following': reels(() => ({ kind: 'following' })),
  'reels.list author': reels(({ userId }) => ({ kind: 'author', userId })),
  'reels.list one': reels(({ reel }) => ({ kind: 'one', reelId: reel.id })),
  'reels.list saved': reels(() => ({ kind: 'saved' })),
  'reels.export': { input: ({ reel }) => ({ reelId: reel.id }) },
  'reels.search': shared({
    input: () => ({ query: '#dolma' }),
    shows: ({ hashtags }) => hashtags.length > 0,
  }),
  'posts.list feed': posts(() => ({ kind: 'feed' })),
  'posts.list posts': posts(({ userId }) => ({ kind: 'posts', userId })),
  'posts.list co-author': posts(({ coAuthor }) => ({ kind: 'posts', userId: coAuthor.id })),
  'posts.list tagged': posts(({ coAuthor }) => ({ kind: 'tagged', userId: coAuthor.id })),
  'posts.list hashtag': posts(() => ({ kind: 'hashtag', hashtag: 'dolma' })),
  'posts.list saved': posts(() => ({ kind: 'saved' })),
  'posts.get': { input: ({ postId }) => ({ postId }) },
  'people.count': {
    input: ({ userId }) => ({ userId }),
    shows: ({ posts, followers, following }) => posts + followers + following > 0,
  },
  'people.listFollows followers': follows('followers'),
  'people.listFollows following': follows('following'),
  'engagement.preview reel': onReel(),
  'engagement.preview post': onPost(),
  'engagement.listComments reel': onReel(() => ({ after: null })),
  'engagement.listComments post': onPost({ after: null }),
  'engagement.addComment': onReel(() => ({ commentId: randomUUID(), text: 'Hi' })),
  'engagement.setLiked': onReel(() => ({ isLiked: true })),
  'engagement.setSaved': onReel(() => ({ isSaved: true })),
  'engagement.setCommentLiked': {
    input: ({ reel, commentId }) => ({ piece: reel.piece, commentId, isLiked: true }),
  },
  'media.getDownloadUrls reel': urls(({ reel }) => [reel.videoKey]),
  'media.getDownloadUrls post': urls(({ mediaKeys }) => mediaKeys),
  'media.attach': {
    input: ({ mediaKeys: [key] }) => ({
      key,
      conversationId: 'group-any',
      messageId: randomUUID(),
    }),
  },
  'moderation.report': {
    input: ({ postId: id }) => ({ target: { type: 'post', id }, reason: 'spam', alsoBlock: false }),
  },
};

// A new action belongs in the table, unless it cannot answer with another member's reel or post.
const OTHER_AREAS = /^(account|agents|calls|chats|debts|groups|statuses|sulfa|wallet)\./;
const SHOW_NOTHING = `
  requestCode verifyCode flattenStatus publishReel finishUpload
  engagement.deleteComment engagement.pinComment engagement.setCommentsOff
  media.discard media.resumeUpload media.startUpload
  moderation.appeal moderation.decide moderation.decideAppeal moderation.getRecord moderation.lift
  moderation.listSanctions moderation.listSuspended moderation.searchCases
  people.acceptFollower people.find people.matchNumbers people.removeFollower people.setBlocked
  people.addContacts people.setContact people.setFollowed people.setPrivate
  posts.accept posts.checkNamed posts.delete posts.editCaption posts.invite posts.publish posts.untie
  reels.delete reels.editCaption reels.getInsights reels.listUnfinished reels.recordWatches
  reels.setAllowsExport reels.setHidden
`.split(/\s+/);

test('every action, feed and list of posts has a row', () => {
  const rows = Object.keys(WAYS);
  const kindsOf = (action, field) =>
    contracts[action].input.shape[field].options.flatMap(({ shape }) =>
      (shape.kind.options ?? [shape.kind.value]).map((kind) => `${action} ${kind}`),
    );
  const wanted = [
    ...ACTION_NAMES.filter((name) => !OTHER_AREAS.test(name) && !SHOW_NOTHING.includes(name)),
    ...kindsOf('reels.list', 'feed'),
    ...kindsOf('posts.list', 'list'),
  ];
  expect(wanted.filter((way) => !rows.some((row) => `${row} `.startsWith(`${way} `)))).toEqual([]);
});

describe('an account that has gone private', () => {
  let scene, cast, openWhilePublic;

  async function waysOpenTo(viewer) {
    const tries = Object.entries(WAYS).map(async ([way, { input, shows = () => true }]) => {
      const answer = await viewer.act(way.split(' ')[0], input(scene));
      return answer.ok && shows(answer.value) ? [way] : [];
    });
    return (await Promise.all(tries)).flat();
  }

  beforeAll(async () => {
    const project = newProject();
    const [owner, coAuthor, stranger, pending, removed, blocked, approved] = await members(
      project,
      7,
    );
    cast = { stranger, pending, removed, blocked, approved };
    const reel = await newReel(
      owner,
      { caption: '#dolma', topics: ['food'], sound: SOUND, allowsExport: true },
      project,
    );
    const named = { caption: '#dolma', coAuthorId: coAuthor.id, taggedUserIds: [coAuthor.id] };
    const { postId, mediaKeys } = await postAs(
      project,
      owner.id,
      [await drawPicture('tea', 8, 8)],
      named,
    );
    must(await coAuthor.act('posts.accept', { postId }));
    const { id: commentId } = await newComment(coAuthor, reel.piece);
    for (const piece of [reel.piece, { kind: 'post', id: postId }])
      await Promise.all(
        Object.values(cast).map((one) => one.act('engagement.setSaved', { piece, isSaved: true })),
      );
    // Each follows the co-author, who stays public.
    await Promise.all([owner, ...Object.values(cast)].map((one) => follow(one, coAuthor)));
    await Promise.all([removed, blocked].map((one) => follow(one, owner)));
    scene = { userId: owner.id, coAuthor, reel, commentId, postId, mediaKeys };
    openWhilePublic = await waysOpenTo(removed);

    await setPrivate(owner);
    await Promise.all([follow(pending, owner), admit(owner, approved), block(owner, blocked)]);
    must(await owner.act('people.removeFollower', { userId: removed.id }));
  });

  test('could be seen in every way while it was public', () => {
    expect(openWhilePublic).toEqual(Object.keys(WAYS));
  });

  test.each(['stranger', 'pending', 'removed', 'blocked'])('shows nothing to: %s', async (name) => {
    expect(await waysOpenTo(cast[name])).toEqual([]);
  });

  test('shows an approved follower everything, outside the shared lists', async () => {
    expect(await waysOpenTo(cast.approved)).toEqual(
      Object.keys(WAYS).filter((way) => !WAYS[way].isShared),
    );
  });

  test('still shows a shared post to its co-author, and no more', async () => {
    const ways = await waysOpenTo(scene.coAuthor);
    expect([ways.includes('posts.get'), ways.filter((way) => /reel|people/.test(way))]).toEqual([
      true,
      [],
    ]);
  });
});

test('a page of For you costs no more reads when half of all authors are private', async () => {
  const project = newProject();
  const [viewer, ...authors] = await members(project, 17);
  await fillShelves(project, 160, (index) => authors[index % authors.length].id);
  // Each from an instance that has read no shelf yet.
  const firstPage = { feed: { kind: 'forYou' }, after: null };
  const page = () =>
    chargeOf(async () => must(await viewer.act('reels.list', firstPage, newProject(project))));
  const before = await page();

  const hidden = authors.filter((_, index) => index % 2 === 0);
  await Promise.all(hidden.map((author) => setPrivate(author)));
  const after = await page();
  expect(after.outcome.items).toHaveLength(before.outcome.items.length);
  expect(after.reads).toBeLessThanOrEqual(before.reads);

  // A feed that was begun earlier still has their reels waiting.
  const { items } = await listReels(viewer, { kind: 'forYou' }, before.outcome.next);
  const isHidden = ({ authorId }) => hidden.some(({ id }) => id === authorId);
  expect([...items, ...after.outcome.items].filter(isHidden)).toEqual([]);

  await setPrivate(hidden[0], false);
  expect((await page()).outcome.items.some(isHidden)).toBe(true);
});

test('a teenager from release 1 is private before the migration, and after it', async () => {
  const project = newProject();
  const [friend, stranger] = await members(project, 2);
  const teenager = await newMemberOf(project, { pin: null });
  await newReel(teenager, {}, project);
  await Promise.all([friend, stranger].map((fan) => follow(fan, teenager)));
  must(await teenager.act('people.setContact', { userId: friend.id, isContact: true }));
  const settings = project.db.doc(paths.settings(teenager.id));
  await settings.update({ whoCanSeePhoto: FieldValue.delete() });
  await project.db.doc(paths.account(teenager.id)).update({ birthDate: yearsAgo(15) });

  const look = () =>
    Promise.all(
      [
        [friend, 'following'],
        [stranger, 'following'],
        [stranger, 'forYou'],
      ].map(async ([viewer, kind]) => (await listReels(viewer, { kind })).items.length),
    );
  expect(await look()).toEqual([1, 0, 0]);
  await migrate(project);
  await finishRelisting(project);
  expect(await look()).toEqual([1, 0, 0]);
  expect((await listReels(friend, { kind: 'forYou' })).items).toEqual([]);
  expect((await settings.get()).get('whoCanSeePhoto')).toBe('contacts');
  expect(must(await teenager.act('people.count', { userId: teenager.id }))).toMatchObject({
    followers: 1,
    requests: 1,
  });
});
