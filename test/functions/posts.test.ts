import { randomUUID } from 'node:crypto';
import { collections, paths } from '@domain/paths';
import { finishRemovals } from '@functions/engagement/removePiece';
import { must } from '../../dev/samples/builders';
import { db, newMember, read, server, yearsAgo } from '../support/fixtures';
import { newPost, postIdsIn } from '../support/posts';

const newMembers = (count) => Promise.all(Array.from({ length: count }, () => newMember()));
const follow = (member, { id }, isFollowed = true) =>
  member.act('people.setFollowed', { userId: id, isFollowed });
const block = (member, { id }, isBlocked = true) =>
  member.act('people.setBlocked', { userId: id, isBlocked });
const countsOf = async (member) => must(await member.act('people.count', { userId: member.id }));
const activityFor = async ({ id }) =>
  (await db.collection(collections.activity(id)).get()).docs.map((item) => item.get('kind')).sort();

async function everyPage(member, action, input) {
  const ids = [];
  let after = null;
  do {
    const page = must(await member.act(action, { ...input, after }));
    ids.push(...page.items.map(({ id }) => id));
    after = page.next;
  } while (after);
  return ids;
}

test('a post is on the invitee’s profile, and in their followers’ feeds, only between accepting and leaving', async () => {
  const [author, invitee, follower] = await newMembers(3);
  await follow(follower, invitee);
  const { postId } = await newPost(author, { coAuthor: invitee });
  const seen = async () => ({
    profile: await postIdsIn(follower, 'posts', invitee),
    feed: await postIdsIn(follower, 'feed'),
    count: (await countsOf(invitee)).posts,
    named: must(await follower.act('posts.get', { postId })).coAuthorId,
  });
  const UNSHARED = { profile: [], feed: [], count: 0, named: null };

  expect(await seen()).toEqual(UNSHARED);
  expect(await activityFor(invitee)).toEqual(['coAuthorInvite', 'follow']);
  expect(await author.act('posts.accept', { postId })).toMatchObject({ reason: 'not-allowed' });

  must(await invitee.act('posts.accept', { postId }));
  expect(await seen()).toEqual({ profile: [postId], feed: [postId], count: 1, named: invitee.id });
  expect([await activityFor(author), await activityFor(invitee)]).toEqual([
    ['coAuthorAccepted'],
    ['follow'],
  ]);
  expect(await invitee.act('posts.delete', { postId })).toMatchObject({ reason: 'not-allowed' });

  must(await invitee.act('posts.untie', { postId, tie: 'coAuthor' }));
  expect(await seen()).toEqual(UNSHARED);
  expect(await postIdsIn(follower, 'posts', author)).toEqual([postId]);
  expect(await invitee.act('posts.accept', { postId })).toMatchObject({ reason: 'not-allowed' });
});

test('a post is refused with its cause, a repeat is one post, and deleting leaves nothing', async () => {
  const [[author, friend], teenager] = await Promise.all([
    newMembers(2),
    newMember({ birthDate: yearsAgo(15) }),
  ]);
  const post = await newPost(author, { tagged: [friend, friend], caption: ' هلو\r\n ' });
  const {
    postId,
    mediaKeys: [key],
  } = post;
  const publish = (change) =>
    author.act('posts.publish', { ...post, postId: randomUUID(), ...change });

  expect([
    await publish({ mediaKeys: [] }),
    await publish({ mediaKeys: Array(11).fill(key) }),
    await publish({ caption: 'ك'.repeat(2001) }),
    await publish({ taggedUserIds: [friend.id, teenager.id] }),
    await publish({ coAuthorId: teenager.id }),
    await publish({}),
    await publish({ postId }),
  ]).toMatchObject([
    { reason: 'post-photo-count' },
    { reason: 'post-photo-count' },
    { reason: 'post-caption-too-long' },
    { reason: 'cannot-tag', userId: teenager.id },
    { reason: 'cannot-tag', userId: teenager.id },
    { reason: 'not-allowed' },
    { ok: true },
  ]);
  expect(await postIdsIn(friend, 'posts', author)).toEqual([postId]);
  expect(await read(paths.post(postId))).toMatchObject({
    caption: 'هلو',
    taggedUserIds: [friend.id],
  });

  must(
    await friend.act('engagement.setLiked', { piece: { kind: 'post', id: postId }, isLiked: true }),
  );
  must(await author.act('posts.delete', { postId }));
  expect([
    await server.bucket.list(key),
    await activityFor(friend),
    await activityFor(author),
    await postIdsIn(friend, 'tagged', friend),
  ]).toEqual([[], [], [], []]);
});

test('a block ends follows, tags and co-authorship both ways, and hides a post that either author made', async () => {
  const [one, other, third] = await newMembers(3);
  await follow(one, other);
  await follow(other, one);
  const [shared, , withThird] = await Promise.all([
    newPost(one, { coAuthor: other }),
    newPost(other, { tagged: [one] }),
    newPost(third, { coAuthor: other }),
  ]);
  for (const { postId } of [shared, withThird]) must(await other.act('posts.accept', { postId }));
  expect(await countsOf(other)).toEqual({ posts: 3, followers: 1, following: 1 });

  must(await block(other, one));
  expect(await countsOf(other)).toEqual({ posts: 2, followers: 0, following: 0 });
  expect(await postIdsIn(one, 'posts', one)).toEqual([shared.postId]);
  expect([await postIdsIn(third, 'tagged', one), await postIdsIn(one, 'posts', third)]).toEqual([
    [],
    [],
  ]);
  expect(must(await one.act('media.getDownloadUrls', { keys: withThird.mediaKeys }))).toEqual({});
});

test('a follow that races a block does not outlive it', async () => {
  const [follower, blocker] = await newMembers(2);
  await Promise.all([follow(follower, blocker), block(blocker, follower)]);
  expect((await countsOf(blocker)).followers).toBe(0);
});

test('the feed and both follow lists page through ties with nothing skipped or repeated', async () => {
  const [reader] = await newMembers(1);
  const { postId } = await newPost(reader);
  const [post, profile] = [await read(paths.post(postId)), await read(paths.profile(reader.id))];
  const ids = Array.from({ length: 35 }, () => randomUUID())
    .sort()
    .reverse();
  const batch = db.batch();
  for (const [index, id] of ids.entries()) {
    const at = new Date(1e12 - Math.floor(index / 4));
    const followed = { isFollowed: true, followedAt: at };
    batch.set(db.doc(paths.profile(id)), profile);
    batch.set(db.doc(paths.edge(reader.id, id)), { ...followed, otherId: id });
    batch.set(db.doc(paths.edge(id, reader.id)), { ...followed, otherId: reader.id });
    const ownerIds = [id, ids.at(-1 - index)];
    batch.set(db.doc(paths.post(id)), { ...post, id, authorId: id, ownerIds, createdAt: at });
  }
  await batch.commit();

  expect(await everyPage(reader, 'posts.list', { list: { kind: 'feed' } })).toEqual([
    postId,
    ...ids,
  ]);
  for (const side of ['followers', 'following']) {
    expect(await everyPage(reader, 'people.listFollows', { userId: reader.id, side })).toEqual(ids);
  }
});

test('the sweep finishes a deletion that died after its first commit', async () => {
  const [author, reader] = await newMembers(2);
  const { postId, mediaKeys } = await newPost(author);
  const piece = { kind: 'post', id: postId };
  must(await reader.act('engagement.addComment', { piece, commentId: 'c1', text: 'Lovely' }));
  const dying = Object.create(db);
  dying.runTransaction = jest
    .fn()
    .mockImplementationOnce((...args) => db.runTransaction(...args))
    .mockRejectedValue(new Error('Killed'));

  await expect(author.act('posts.delete', { postId }, { ...server, db: dying })).rejects.toThrow(
    'Killed',
  );
  expect(await read(paths.post(postId))).toBeUndefined();
  await finishRemovals(server);

  expect(await read(paths.comment(piece, 'c1'))).toBeUndefined();
  expect(await read(paths.removal(piece))).toBeUndefined();
  expect([await activityFor(author), await server.bucket.list(mediaKeys[0])]).toEqual([[], []]);
});
