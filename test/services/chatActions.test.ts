// What members do in chats and calls, and what the others are told of it.
import { mayDeleteForAll } from '@domain/chats/message';
import { collections, paths } from '@domain/paths';
import { HOUR_MS } from '@domain/time';
import { describeCall } from '@/i18n/describeCall';
import { createLocale } from '@/i18n/locale';
import { orderedChatIds } from '@/services/chats/chatRows';
import { must } from '../../dev/samples/builders';
import { eventually, until } from '../support/eventually';
import { db, newChat, newMember, read, textsOnServer } from '../support/fixtures';
import { groupOf, newGroup, post } from '../support/groups';
import { startPhone } from '../support/headlessPhone';
import { newStatus } from '../support/statuses';

async function phoneWithAFriend() {
  const [me, friend] = await Promise.all([newMember(), newMember()]);
  const chatId = await newChat(me, friend);
  return { me, friend, chatId, phone: await startPhone(me) };
}

const phaseOn = (phone) => phone.member.calls.store.getState().phase;

async function ring(caller, callee) {
  caller.member.calls.dial(callee.member.userId, 'audio');
  const { id } = phaseOn(caller).call;
  await eventually(
    () => expect(phaseOn(callee)).toMatchObject({ name: 'ringing', call: { id } }),
    20_000,
  );
  return id;
}

afterEach(() => jest.restoreAllMocks());

test('adding someone to a group does not mark its earlier messages read', async () => {
  const { me, friend, phone } = await phoneWithAFriend();
  const groupId = await newGroup(me);
  await until(() => phone.chats.summaries[groupId]);
  await phone.send(groupId, 'alone');
  await phone.hasSentAll();
  must(await me.act('groups.add', { groupId, userIds: [friend.id] }));
  const theirs = await startPhone(friend);
  phone.read(groupId);
  await eventually(() => expect(phone.shown(groupId)).toContain('alone:delivered'));
  expect(theirs.unreadIn(groupId)).toBe(0);
  theirs.read(groupId);
  await eventually(() => expect(phone.shown(groupId)).toContain('alone:read'));
});

test('deleting a chat unopened clears its count on every device, and marks nothing read', async () => {
  const { me, friend, chatId, phone } = await phoneWithAFriend();
  await post(chatId, friend, 'unseen');
  const tablet = await startPhone(me);
  await until(() => phone.unreadIn(chatId) === 1 && tablet.unreadIn(chatId) === 1);
  phone.member.chats.settings.clear(chatId, { andDelete: true });
  await until(() => phone.unreadIn(chatId) === 0 && tablet.unreadIn(chatId) === 0);
  expect([phone, tablet].map(({ chats }) => chats.summaries[chatId].myMarks.readUpTo)).toEqual([
    0, 0,
  ]);
});

test('a cancelled message is never sent, or is deleted if it had landed unanswered', async () => {
  const { chatId, phone } = await phoneWithAFriend();
  await phone.send(chatId, 'first');
  await phone.hasSentAll();
  phone.proxy.set('one-way');
  for (const text of ['landed', 'waiting']) await phone.send(chatId, text);
  await eventually(async () => expect(await textsOnServer(chatId)).toContain('landed'));
  for (const { id } of phone.chats.outbox) phone.member.chats.outbox.discard(id);
  await phone.hasSaved('cancelledMessages');
  phone.goOffline();
  await phone.restart();
  phone.goOnline();
  await phone.hasSentAll();
  expect(await textsOnServer(chatId)).toEqual(['first', undefined]);
});

test('a drafted reply keeps its quote across a restart, until it is sent', async () => {
  const { friend, chatId, phone } = await phoneWithAFriend();
  const id = await post(chatId, friend, 'tea?');
  phone.member.chats.drafts.replyTo(chatId, id);
  await phone.hasSaved('draftReplies');
  await phone.restart();
  await phone.send(chatId, 'yes');
  await phone.hasSentAll();
  expect(phone.runOf(chatId).messages.at(-1).replyToId).toBe(id);
});

test('a reaction to someone who has blocked the member gets the usual refusal', async () => {
  const { me, friend, chatId, phone } = await phoneWithAFriend();
  const messageId = await post(chatId, friend, 'bye');
  must(await friend.act('people.setBlocked', { userId: me.id, isBlocked: true }));
  phone.member.chats.reactions.choices.add({ conversationId: chatId, messageId, emoji: '😢' });
  await eventually(() =>
    expect(phone.member.mutations.refused.getState().refusal?.reason).toBe('cannot-reach'),
  );
});

test('the last to leave a group loses it and its messages, and its link says that it has gone', async () => {
  const { me, friend, chatId, phone } = await phoneWithAFriend();
  const groupId = await newGroup(me);
  const { inviteCode: invite } = await groupOf(groupId);
  await post(groupId, me, 'a note to myself');
  await phone.hasSaved('a note to myself');
  must(await phone.member.request('groups.leave', { groupId }));
  await eventually(() => {
    expect(orderedChatIds(phone.chats).filter((id) => id !== chatId)).toEqual([]);
    expect(JSON.stringify(phone.device.storage.rows)).not.toContain('a note to myself');
  });
  expect((await friend.act('groups.previewInvite', { invite })).reason).toBe('group-closed');
});

test('a clock that jumps 49 hours is put right, and costs no status and no Delete for all', async () => {
  const { friend, chatId, phone } = await phoneWithAFriend();
  const { statusId } = await newStatus(friend);
  await phone.hasSaved(statusId);
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 49 * HOUR_MS);
  phone.app.attention.setState({});
  await until(() => Math.abs(phone.app.clock.now() - now()) < HOUR_MS);
  expect(phone.member.statuses.store.getState().rings[friend.id].pointers).toHaveProperty([
    statusId,
  ]);
  await phone.send(chatId, 'new');
  await until(() => phone.chats.summaries[chatId].lastMessage);
  const { lastMessage } = phone.chats.summaries[chatId];
  expect(mayDeleteForAll(lastMessage, phone.member.userId, phone.app.clock.now())).toBe(true);
});

test('a caller who restarts and dials again rings at once, and signing out hangs up', async () => {
  const { friend, chatId, phone } = await phoneWithAFriend();
  const theirs = await startPhone(friend);
  await ring(phone, theirs);
  phone.member.calls.hangUp();
  await eventually(async () => {
    const [line] = (await db.collection(collections.messages(chatId)).get()).docs;
    expect(describeCall(line.get('content'), true, createLocale('en')).detail).toBe('Cancelled');
  });

  const deadId = await ring(phone, theirs);
  await phone.restart();
  await phone.synced();
  theirs.member.calls.accept(deadId, false);
  const callId = await ring(phone, theirs);
  theirs.member.calls.accept(callId, false);
  await until(() => phaseOn(phone).name === 'connecting');
  await phone.app.session.signOut();
  await eventually(() => expect(phaseOn(theirs).name).not.toBe('connecting'));
  await friend.act('calls.record', { callId });
  expect(await read(paths.call(callId))).toMatchObject({ ending: 'hung-up' });
});
