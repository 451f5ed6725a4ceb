import { randomUUID } from 'node:crypto';
import { paths } from '@domain/paths';
import { must } from '../../dev/samples/builders';
import { uploadAs } from '../../dev/samples/uploadAs';
import { newBill } from '../support/chatMoney';
import { db, newChat, newMember, read, server, yearsAgo } from '../support/fixtures';
import { newGroup } from '../support/groups';
import { taggedPhoto } from '../support/mediaFiles';
import { newPost } from '../support/posts';
import { admit, block, follow, setPrivate } from '../support/privacy';
import { newComment } from '../support/reels';
import { newStatus, statusIdsFor } from '../support/statuses';

const members = (count) => Promise.all(Array.from({ length: count }, () => newMember()));
const add = async (member, { id: userId }) =>
  must(await member.act('people.setContact', { userId, isContact: true }));

test('a request is listed only for its recipient, and can be withdrawn or declined', async () => {
  const [owner, fan] = await members(2);
  await setPrivate(owner);
  const list = (viewer) =>
    viewer.act('people.listFollows', { userId: owner.id, side: 'requests', after: null });
  for (const end of [
    () => fan.act('people.setFollowed', { userId: owner.id, isFollowed: false }),
    () => owner.act('people.removeFollower', { userId: fan.id }),
  ]) {
    expect(await follow(fan, owner)).toBe('requested');
    expect(must(await list(owner)).items).toMatchObject([{ id: fan.id }]);
    must(await end());
    expect((await owner.act('people.acceptFollower', { userId: fan.id })).reason).toBe(
      'follow-request-gone',
    );
  }
  expect((await list(fan)).reason).toBe('not-allowed');
  await expect(newPost(owner, { tagged: [fan] })).rejects.toThrow('tag-needs-follower');
});

test('a co-author has an author’s say over comments', async () => {
  const [author, fan] = await members(2);
  const teenager = await newMember({ birthDate: yearsAgo(15) });
  await Promise.all([add(teenager, author), admit(teenager, fan)]);
  const { postId } = await newPost(author, { coAuthor: teenager });
  must(await teenager.act('posts.accept', { postId }));
  const piece = { kind: 'post', id: postId };
  const refusal = async () =>
    (await fan.act('engagement.addComment', { piece, commentId: randomUUID(), text: 'Hi' })).reason;
  const listed = async () =>
    must(await author.act('engagement.listComments', { piece, after: null })).items;
  expect(await refusal()).toBe('comments-limited');

  await add(teenager, fan);
  const [first, second] = [await newComment(fan, piece), await newComment(fan, piece)];
  must(await teenager.act('engagement.deleteComment', { piece, commentId: first.id }));
  must(await teenager.act('engagement.setCommentsOff', { piece, areCommentsOff: true }));
  expect([await refusal(), await listed()]).toMatchObject(['comments-off', [second]]);
  await block(teenager, fan);
  expect(await listed()).toEqual([]);
});

test('a profile photo gets a URL only for those whom its owner chose', async () => {
  const [owner, friend, stranger] = await members(3);
  await add(owner, friend);
  const { mediaKey: avatarKey } = must(
    await uploadAs(server, owner.id, 'image', await taggedPhoto()),
  );
  const { displayName, username } = owner;
  must(await owner.act('account.updateProfile', { displayName, username, avatarKey }));
  const sees = async (viewer) =>
    avatarKey in must(await viewer.act('media.getDownloadUrls', { keys: [avatarKey] }));
  for (const [whoCanSeePhoto, expected] of [
    ['everyone', [true, true, true]],
    ['contacts', [true, true, false]],
    ['nobody', [true, false, false]],
  ]) {
    await db.doc(paths.settings(owner.id)).update({ whoCanSeePhoto });
    expect(await Promise.all([owner, friend, stranger].map(sees))).toEqual(expected);
  }
});

test('a block closes a request for money, and declines one share of a collection', async () => {
  const [bully, target, other] = await members(3);
  const request = await newBill(bully, await newChat(bully, target), [target], 500);
  const collection = await newBill(
    bully,
    await newGroup(bully, [target, other]),
    [target, other],
    500,
  );
  await block(target, bully);
  expect(await read(paths.bill(request.id))).toMatchObject({ isClosed: true, dueIds: [] });
  expect(await read(paths.bill(collection.id))).toMatchObject({
    isClosed: false,
    dueIds: [other.id],
  });
});

test('someone who is added while a status is live sees it', async () => {
  const [author, friend] = await members(2);
  const [forAll, forClose] = await Promise.all(
    ['contacts', 'closeFriends'].map(
      async (audience) => (await newStatus(author, { audience })).statusId,
    ),
  );
  await add(author, friend);
  expect(await statusIdsFor(friend)).toEqual([forAll]);
  must(await author.act('statuses.setCloseFriend', { userId: friend.id, isCloseFriend: true }));
  expect(await statusIdsFor(friend)).toEqual([forAll, forClose].sort());
});
