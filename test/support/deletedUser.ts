// A member who has used every part of the app, in a project of their own. All that they wrote holds MARK.
import { randomUUID } from 'node:crypto';
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { issueCode } from '@functions/account/codes';
import { cashIn, must, writeHistory } from '../../dev/samples/builders';
import { postAs } from '../../dev/samples/posts';
import { shareStatusAs } from '../../dev/samples/statuses';
import { sendAs, uploadAs } from '../../dev/samples/uploadAs';
import { callData } from './callData';
import { newBill, newEidiya } from './chatMoney';
import { newPage } from './debts';
import { newChat, newMemberOf, PIN } from './fixtures';
import { postPoll, writeVote } from './groups';
import { taggedPhoto } from './mediaFiles';
import { makeAgent, newProject, newWithdrawal, signed } from './money';
import { newComment, newReel } from './reels';
import { rollUpAll } from './rollUps';
import { startSulfa } from './sulfa';

export const MARK = 'zqleaver';

const photoOf = async (project, { id }) =>
  must(await uploadAs(project, id, 'image', await taggedPhoto()));

async function fillProfile({ project, deletedUser }) {
  const { displayName, username } = deletedUser;
  const { mediaKey: avatarKey } = await photoOf(project, deletedUser);
  must(
    await deletedUser.act('account.updateProfile', { displayName, username, bio: MARK, avatarKey }),
  );
  const address = { kind: 'email', value: `${MARK}@example.com` };
  const { code } = must(await issueCode(project, address, async () => DONE));
  must(await deletedUser.act('account.addAddress', { address, code, pin: PIN }));
  await project.db.doc(paths.presence(deletedUser.id)).set({ isOnline: false, seenAt: new Date() });
  await project.auth.createUser({ uid: deletedUser.id });
}

async function payAndHold({ project, deletedUser, friend, chatId }) {
  await makeAgent(deletedUser, 3000, { name: MARK, address: MARK }, project);
  await makeAgent(friend, 0, {}, project);
  await cashIn(project, { agentId: friend.id, pin: PIN }, deletedUser.id, 10_000);
  const pay = async (payer, { id: payeeId }, amountIqd) =>
    must(await payer.act('wallet.transfer', signed({ payeeId, amountIqd, note: `About ${MARK}` })));
  await pay(deletedUser, friend, 3000);
  await pay(friend, deletedUser, 1000);
  await newWithdrawal(deletedUser, 500, project);
  await newEidiya(deletedUser, chatId, 750, 1, MARK);
  await newBill(deletedUser, chatId, [friend], 250, { note: MARK });
  await newPage(deletedUser, { name: MARK, owedIqd: 250, customer: friend });
  await newPage(friend, { name: 'Mine stays', owedIqd: 250, customer: deletedUser });
  return { friendsBill: await newBill(friend, chatId, [deletedUser], 250, { note: 'Mine stays' }) };
}

async function chat({ project, deletedUser, friend, chatId }) {
  const { db } = project;
  const pair = [deletedUser.id, friend.id];
  const say = async (conversationId, { id: senderId }, text) => {
    const id = randomUUID();
    await writeHistory(project, conversationId, [{ id, senderId, text, at: Date.now() }]);
    return id;
  };
  const [groupId, soloId] = [`group-${randomUUID()}`, `channel-${randomUUID()}`];
  const { mediaKey: photoKey } = await photoOf(project, deletedUser);
  must(
    await deletedUser.act('groups.create', {
      groupId,
      title: 'Picnic',
      photoKey,
      userIds: [friend.id],
    }),
  );
  must(await deletedUser.act('groups.create', { groupId: soloId, title: MARK, userIds: [] }));
  must(await deletedUser.act('chats.startDirect', { userId: deletedUser.id }));
  for (const id of [chatId, groupId, soloId, directChatId(deletedUser.id, deletedUser.id)])
    await say(id, deletedUser, MARK);
  const edit = { chatId, messageId: await say(chatId, deletedUser, MARK), text: 'Edited' };
  must(await deletedUser.act('chats.editMessage', edit));
  const pollId = await postPoll(groupId, friend, { options: ['Yes', 'No'] }, project);
  await writeVote(groupId, pollId, deletedUser, [0], project);
  await startSulfa(groupId, [deletedUser, friend]);

  const paper = must(await uploadAs(project, deletedUser.id, 'document', Buffer.from(MARK)));
  await sendAs(project, pair, { ...paper, kind: 'document', name: `${MARK}.txt` });
  const photo = { ...(await photoOf(project, deletedUser)), kind: 'image', text: MARK };
  const { messageId: photoId } = await sendAs(project, pair, photo);

  const messageId = await say(groupId, friend, 'Mine stays');
  const reaction = { conversationId: groupId, messageId, userId: deletedUser.id, emoji: '🌹' };
  await db
    .doc(paths.reaction(groupId, messageId, deletedUser.id))
    .set({ ...reaction, isCounted: false, updatedAt: new Date() });
  await db.doc(paths.chatSettings(deletedUser.id, chatId)).set({ conversationId: chatId });
  const call = callData(...pair, { createdAt: new Date(), state: 'ended', ending: 'hung-up' });
  await db.doc(paths.call(call.id)).set(call);
  return { groupId, messageId, photoId, pollId };
}

/** Each publishes one of everything, names the other in it, and has it answered. */
async function publish({ project, deletedUser, friend }) {
  async function exchange(author, fan) {
    const [caption, text] =
      author === deletedUser ? [`${MARK} #tea`, 'Nice'] : ['Mine stays', MARK];
    const photo = await taggedPhoto();
    const reel = await newReel(author, { caption }, project);
    const { statusId } = await shareStatusAs(project, author.id, { text: caption, photo });
    const { postId } = await postAs(project, author.id, [photo], {
      caption,
      taggedUserIds: [fan.id],
      coAuthorId: fan.id,
    });
    must(await fan.act('posts.accept', { postId }));
    await project.db
      .doc(paths.viewing(statusId, fan.id))
      .set({ statusId, viewerId: fan.id, viewedAt: new Date() });
    const { id: parentId } = await newComment(author, reel.piece, caption);
    const answers = await Promise.all([
      fan.act('engagement.addComment', {
        piece: reel.piece,
        commentId: randomUUID(),
        parentId,
        text,
      }),
      fan.act('engagement.setCommentLiked', {
        piece: reel.piece,
        commentId: parentId,
        isLiked: true,
      }),
      fan.act('engagement.setSaved', { piece: reel.piece, isSaved: true }),
      fan.act('people.setFollowed', { userId: author.id, isFollowed: true }),
      fan.act('reels.recordWatches', { watches: [{ reelId: reel.id, signal: 'finished' }] }),
      ...[reel.piece, { kind: 'post', id: postId }].flatMap((piece) => [
        fan.act('engagement.setLiked', { piece, isLiked: true }),
        fan.act('engagement.addComment', { piece, commentId: randomUUID(), text }),
      ]),
    ]);
    answers.forEach(must);
    return postId;
  }
  await exchange(deletedUser, friend);
  return { friendsPostId: await exchange(friend, deletedUser) };
}

export async function newDeletedUser() {
  const project = newProject();
  const [deletedUser, friend] = await Promise.all([
    newMemberOf(project, { displayName: `Abu ${MARK}`, username: MARK, birthDate: '1971-02-03' }),
    newMemberOf(project),
  ]);
  const scene = { project, deletedUser, friend, chatId: await newChat(deletedUser, friend) };
  const made = await Promise.all(
    [fillProfile, payAndHold, chat, publish].map((part) => part(scene)),
  );
  await rollUpAll(project);
  return Object.assign(scene, ...made);
}

/** Every document beneath `parent`, by path. */
export async function everythingIn(parent) {
  const found = {};
  for (const collection of await parent.listCollections()) {
    const reading = (await collection.listDocuments()).map(async (document) => {
      const data = (await document.get()).data();
      Object.assign(found, data && { [document.path]: data }, await everythingIn(document));
    });
    await Promise.all(reading);
  }
  return found;
}
