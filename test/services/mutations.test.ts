// The mutation queue and the retry policy, on two devices of one member.
import { MUTED_FOR_GOOD } from '@domain/chats/chatSettings';
import { paths } from '@domain/paths';
import { must } from '../../dev/samples/builders';
import { eventually, until } from '../support/eventually';
import { db, newChat, newMember, read } from '../support/fixtures';
import { post } from '../support/groups';
import { startPhone } from '../support/headlessPhone';
import { newPost } from '../support/posts';

async function memberInAChat() {
  const [me, friend] = await Promise.all([newMember(), newMember()]);
  const [chatId, { postId }] = await Promise.all([newChat(me, friend), newPost(friend)]);
  const messageId = await post(chatId, friend, 'first');
  return { me, friend, chatId, messageId, piece: { kind: 'post', id: postId } };
}

async function phoneIn({ me, chatId }) {
  const phone = await startPhone(me);
  phone.member.chats.timeline.open(chatId);
  await phone.shows(chatId, ['first']);
  return phone;
}

test('an older clear that arrives later brings no message back', async () => {
  const scene = await memberInAChat();
  const { me, friend, chatId } = scene;
  const [a, b] = await Promise.all([phoneIn(scene), phoneIn(scene)]);
  b.goOffline();
  b.member.chats.settings.clear(chatId);
  await post(chatId, friend, 'second');
  await a.shows(chatId, ['first', 'second']);
  a.member.chats.settings.clear(chatId);
  await until(() => read(paths.chatSettings(me.id, chatId)));
  const { clearedAt } = await read(paths.chatSettings(me.id, chatId));

  b.goOnline();
  await b.hasSentAll();
  await post(chatId, friend, 'third');
  for (const phone of [a, b]) await phone.shows(chatId, ['third']);
  expect((await read(paths.chatSettings(me.id, chatId))).clearedAt).toEqual(clearedAt);
});

test('the later mute, reaction, like, follow and hiding win, whichever arrives last', async () => {
  const scene = await memberInAChat();
  const { me, friend, chatId, messageId, piece } = scene;
  const [a, b] = await Promise.all([phoneIn(scene), phoneIn(scene)]);
  async function choose(phone, isOn) {
    const { chats, engagement, people } = phone.member;
    chats.settings.mute(chatId, isOn ? MUTED_FOR_GOOD : 0);
    chats.reactions.choices.add({ conversationId: chatId, messageId, emoji: isOn ? '👍' : '🌹' });
    engagement.likes.add({ piece, isLiked: isOn });
    people.follows.add({ userId: friend.id, isFollowed: isOn });
    people.hidings.add({ userId: friend.id, isHidden: isOn });
  }
  for (const [phone, isOn] of [
    [b, true],
    [a, false],
  ]) {
    phone.goOffline();
    await choose(phone, isOn);
    await phone.hasSaved('vault/hidings');
  }
  for (const phone of [a, b]) {
    phone.goOnline();
    await phone.hasSentAll();
  }

  expect(await read(paths.like(piece, me.id))).toBeUndefined();
  for (const { member } of [a, b]) {
    await eventually(() => {
      const { settings, myReactions } = member.chats.store.getState();
      expect(settings[chatId].mutedUntil).toBe(0);
      expect(Object.values(myReactions)).toMatchObject([{ emoji: '🌹', counted: '🌹' }]);
      expect(member.people.store.getState().edges[friend.id]).toMatchObject({
        isFollowed: false,
        isHidden: false,
      });
    });
    expect(member.mutations.refused.getState().refusal).toBeNull();
  }
});

test('what was chosen offline outlives the session, and comments keep their order', async () => {
  const scene = await memberInAChat();
  const { me, friend, chatId, messageId, piece } = scene;
  const phone = await phoneIn(scene);
  const { chats, engagement, people } = phone.member;
  phone.goOffline();
  chats.reactions.choices.add({ conversationId: chatId, messageId, emoji: '🌹' });
  chats.settings.mute(chatId, MUTED_FOR_GOOD);
  engagement.likes.add({ piece, isLiked: true });
  people.follows.add({ userId: friend.id, isFollowed: true });
  for (const text of ['Comment one', 'Comment two']) {
    engagement.comments.changeDraft(piece, { text });
    engagement.comments.send(piece);
    await phone.hasSaved(text);
  }
  phone.app.session.noteRefusal({ ok: false, reason: 'session-ended' });
  await until(() => !phone.member);

  phone.goOnline();
  await phone.signInAs(me);
  await phone.hasSentAll();
  expect(await read(paths.reaction(chatId, messageId, me.id))).toMatchObject({ emoji: '🌹' });
  expect(phone.chats.settings[chatId].mutedUntil).toBe(MUTED_FOR_GOOD);
  expect(await read(paths.like(piece, me.id))).toBeDefined();
  expect(await read(paths.edge(me.id, friend.id))).toMatchObject({ isFollowed: true });
  const { items } = must(await friend.act('engagement.listComments', { piece, after: null }));
  expect(items.map(({ text }) => text)).toEqual(['Comment two', 'Comment one']);
});

test('a refused comment goes back to its field, with the reason', async () => {
  const { me, friend, piece } = await memberInAChat();
  await db.doc(paths.settings(friend.id)).update({ whoCanComment: 'nobody' });
  const { engagement, mutations } = (await startPhone(me)).member;
  engagement.comments.changeDraft(piece, { text: 'Lovely' });
  engagement.comments.send(piece);
  await eventually(() =>
    expect(mutations.refused.getState().refusal?.reason).toBe('comments-limited'),
  );
  expect(Object.values(engagement.comments.drafts.getState())).toMatchObject([{ text: 'Lovely' }]);
});
