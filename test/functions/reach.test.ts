// Every way to approach someone through the server, tried by those who must not get through.
import { randomUUID } from 'node:crypto';
import { collections, paths } from '@domain/paths';
import { must } from '../../dev/samples/builders';
import { uploadAs } from '../../dev/samples/uploadAs';
import {
  balanceOf,
  db,
  newChat,
  newMember,
  server,
  textsOnServer,
  yearsAgo,
} from '../support/fixtures';
import { newGroup } from '../support/groups';
import { taggedPhoto } from '../support/mediaFiles';
import { givingOf, newGift, signed } from '../support/money';
import { newPost } from '../support/posts';
import { newComment, newReel } from '../support/reels';
import { newStatus, statusIdsFor } from '../support/statuses';

const funded = (details) => newMember({ balanceIqd: 1000, ...details });
const heardBy = async ({ id }, actor) =>
  (await db.collection(collections.activity(id)).where('actorId', '==', actor.id).get()).size;

async function approach(sender, { id: userId }) {
  const [gift, { piece }, groupId] = await Promise.all([
    newGift(250),
    newReel({ id: userId }),
    newGroup(sender),
  ]);
  async function publish(naming) {
    const { mediaKey } = must(await uploadAs(server, sender.id, 'image', await taggedPhoto()));
    const post = {
      postId: randomUUID(),
      mediaKeys: [mediaKey],
      caption: '',
      taggedUserIds: [],
      coAuthorId: null,
    };
    return sender.act('posts.publish', { ...post, ...naming });
  }
  const attempts = {
    chat: sender.act('chats.startDirect', { userId }),
    groupAdd: sender
      .act('groups.add', { groupId, userIds: [userId] })
      .then((added) => ({ ok: must(added).leftOutIds.length === 0 })),
    tag: publish({ taggedUserIds: [userId] }),
    coAuthor: publish({ coAuthorId: userId }),
    comment: sender.act('engagement.addComment', { piece, commentId: randomUUID(), text: 'Hi' }),
    giftInChat: sender.act('wallet.sendGift', givingOf(gift, { id: userId })),
    giftOnReel: sender.act('wallet.sendGift', {
      ...givingOf(gift, { id: userId }),
      target: { ...piece, authorId: userId },
    }),
    transfer: sender.act(
      'wallet.transfer',
      signed({ payeeId: userId, amountIqd: 250, note: 'Answer me' }),
    ),
  };
  const outcomes = Object.entries(attempts).map(async ([way, attempt]) => [
    way,
    (await attempt).ok,
  ]);
  return (await Promise.all(outcomes)).flatMap(([way, isOpen]) => (isOpen ? way : []));
}

test('between two adults with the default settings, every way is open', async () => {
  expect(await approach(...(await Promise.all([funded(), newMember()])))).toHaveLength(8);
});

test('a stranger has no way to a teenager, even after adding and following them', async () => {
  const [stranger, teenager] = await Promise.all([
    funded(),
    newMember({ birthDate: yearsAgo(15) }),
  ]);
  must(await stranger.act('people.setContact', { userId: teenager.id, isContact: true }));
  must(await stranger.act('people.setFollowed', { userId: teenager.id, isFollowed: true }));
  await newStatus(stranger);
  expect(await approach(stranger, teenager)).toEqual([]);
  // His request waits on her profile, unannounced.
  expect([await heardBy(teenager, stranger), await statusIdsFor(teenager)]).toEqual([0, []]);
  expect(must(await teenager.act('people.count', { userId: teenager.id }))).toMatchObject({
    followers: 0,
    requests: 1,
  });

  // She writes "stop following me". He can answer, and nothing more.
  must(await teenager.act('chats.startDirect', { userId: stranger.id }));
  const { statusId } = await newStatus(teenager);
  expect(await approach(stranger, teenager)).toEqual(['chat']);
  expect(await statusIdsFor(stranger)).not.toContain(statusId);
});

test('a block closes every way in both directions, and neither hears or sees anything', async () => {
  const [one, other, bystander] = await Promise.all([funded(), funded(), newMember()]);
  const chatId = await newChat(one, other);
  const bothWays = (work) => Promise.all([work(one, other), work(other, one)]);
  const shown = new Map();
  await bothWays(async (author, fan) => {
    const [{ piece, videoKey }, { mediaKeys }, { scene }] = await Promise.all([
      newReel(author),
      newPost(author, { tagged: [fan] }),
      newStatus(author, { photo: await taggedPhoto() }),
    ]);
    await newComment(fan, piece);
    shown.set(author, { piece, keys: [videoKey, ...mediaKeys, scene.media.mediaKey] });
  });
  for (const [fan, { id }] of [
    [one, other],
    [other, one],
  ])
    must(await fan.act('people.setFollowed', { userId: id, isFollowed: true }));
  const look = async (viewer, author) => {
    const { piece, keys } = shown.get(author);
    return {
      card: (await viewer.act('engagement.preview', { piece })).ok,
      urls: Object.keys(must(await viewer.act('media.getDownloadUrls', { keys }))).length,
      statuses: (await statusIdsFor(viewer)).length,
      followers: must(await viewer.act('people.count', { userId: viewer.id })).followers,
      comments: must(await bystander.act('engagement.listComments', { piece, after: null })).items
        .length,
      activity: await heardBy(viewer, author),
      balanceIqd: await balanceOf(viewer),
    };
  };
  const before = {
    card: true,
    urls: 3,
    statuses: 2,
    followers: 1,
    comments: 1,
    activity: 3,
    balanceIqd: 1000,
  };
  expect(await bothWays(look)).toEqual([before, before]);

  must(await one.act('people.setBlocked', { userId: other.id, isBlocked: true }));
  expect(await bothWays(approach)).toEqual([[], []]);
  const after = {
    ...before,
    card: false,
    urls: 0,
    statuses: 1,
    followers: 0,
    comments: 0,
    activity: 0,
  };
  expect(await bothWays(look)).toEqual([after, after]);
  expect(await textsOnServer(chatId)).toEqual([]);
});

test('a number finds a teenager only for their contacts, and nobody who turned that off', async () => {
  const [seeker, adult] = await Promise.all([newMember(), newMember()]);
  const teenager = await newMember({ birthDate: yearsAgo(15) });
  const finds = async ({ phone }) => [
    (await seeker.act('people.find', { query: phone })).ok,
    must(await seeker.act('people.matchNumbers', { numbers: [phone] })).length > 0,
  ];
  expect([await finds(adult), await finds(teenager)]).toEqual([
    [true, true],
    [false, false],
  ]);

  must(await teenager.act('people.setContact', { userId: seeker.id, isContact: true }));
  await db.doc(paths.settings(adult.id)).update({ whoCanFindByNumber: 'nobody' });
  expect([await finds(adult), await finds(teenager)]).toEqual([
    [false, false],
    [true, true],
  ]);
});
