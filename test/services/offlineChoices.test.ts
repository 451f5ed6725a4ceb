// Edits, votes and the ways of keeping order, made with no connection and seen on a second device.
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { HOUR_MS } from '@domain/time';
import { keyOfMessage } from '@/stores/chatsStore';
import { eventually } from '../support/eventually';
import { newChat, newMember, read, textsOnServer } from '../support/fixtures';
import { newGroup, post, postPoll } from '../support/groups';
import { startPhone } from '../support/headlessPhone';

const messageOn = ({ chats }, chatId, messageId) =>
  chats.histories[chatId]?.messages.find(({ id }) => id === messageId);

test('edits show at once offline, outlast a restart, and one that nobody saw leaves no mark', async () => {
  const [me, friend] = await Promise.all([newMember(), newMember()]);
  const chatId = await newChat(me, friend);
  const [sentId, lateId] = await Promise.all([
    post(chatId, me, 'tpyo'),
    post(chatId, me, 'too old', { at: Date.now() - HOUR_MS }),
  ]);
  const phone = await startPhone(me);
  await phone.loadsAll(chatId);
  await Promise.all(['tpyo', 'too old'].map(phone.hasSaved));
  phone.goOffline();
  await phone.send(chatId, 'unsnet');
  const edit = (messageId, earlierText, text) =>
    phone.member.chats.editMessage({ chatId, messageId, earlierText, text });
  edit(sentId, 'tpyo', 'typo');
  edit(lateId, 'too old', 'refused');
  edit(phone.chats.outbox[0].id, 'unsnet', 'unsent');
  await phone.shows(chatId, ['refused:sent', 'typo:sent', 'unsent:queued']);

  await phone.hasSaved('unsent');
  await phone.restart();
  phone.member.chats.timeline.open(chatId);
  await phone.shows(chatId, ['refused:sent', 'typo:sent', 'unsent:queued']);
  phone.goOnline();
  await phone.hasSentAll();
  await phone.shows(chatId, ['too old:sent', 'typo:sent', 'unsent:sent']);
  expect(await textsOnServer(chatId)).toEqual(['too old', 'typo', 'unsent']);
  expect(phone.runOf(chatId).messages.map(({ editCount }) => editCount)).toEqual([
    undefined,
    1,
    undefined,
  ]);
  await eventually(() =>
    expect(phone.member.mutations.refused.getState().refusal.reason).toBe('too-late-to-edit'),
  );
});

test('a vote, a star, the archive and an unread mark reach the other device, and so does their undoing', async () => {
  const me = await newMember();
  const groupId = await newGroup(me);
  const messageId = await postPoll(groupId, me, { options: ['Friday', 'Saturday'] });
  const [phone, tablet] = await Promise.all([startPhone(me), startPhone(me)]);
  const choose = ({ member: { chats } }, isOn) => {
    chats.votes.choices.add({ conversationId: groupId, messageId, positions: isOn ? [1] : [] });
    chats.settings.star(groupId, messageId, isOn);
    chats.settings.archive(groupId, isOn);
  };
  const stateOn = (device) => {
    const { starredIds, archivedAt, markedUnreadAt } = device.chats.settings[groupId];
    const { positions } = device.chats.myVotes[keyOfMessage(groupId, messageId)];
    return [
      positions,
      messageOn(device, groupId, messageId).votes,
      starredIds,
      archivedAt > 0,
      markedUnreadAt > 0,
    ];
  };

  phone.goOffline();
  choose(phone, true);
  phone.member.chats.settings.markUnread(groupId, true);
  await phone.hasSaved('/markedUnreadAt');
  await phone.restart();
  phone.goOnline();
  for (const { member } of [phone, tablet]) member.chats.votes.watch(groupId, messageId);
  await eventually(() => expect(stateOn(tablet)).toEqual([[1], [0, 1], [messageId], true, true]));

  choose(tablet, false);
  tablet.read(groupId);
  await eventually(() => expect(stateOn(phone)).toEqual([[], [0, 0], [], false, false]));
});

test('notes to self reach the other device, and are never unread', async () => {
  const me = await newMember();
  const chatId = directChatId(me.id, me.id);
  const [phone, tablet] = await Promise.all([startPhone(me), startPhone(me)]);
  await phone.send(chatId, 'buy tea');
  await phone.hasSentAll();
  await tablet.hasSaved('buy tea');
  expect([tablet.unreadIn(chatId), await read(paths.edge(me.id, me.id))]).toEqual([0, undefined]);
});
