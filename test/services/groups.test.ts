import { MUTED_FOR_GOOD } from '@domain/chats/chatSettings';
import { eventually } from '../support/eventually';
import { newChat, newMember } from '../support/fixtures';
import { newGroup, post } from '../support/groups';
import { startPhone } from '../support/headlessPhone';

const named = (...names) => Promise.all(names.map((displayName) => newMember({ displayName })));
const endsWith = (phone, chatId, row) =>
  eventually(() => expect(phone.shown(chatId).at(-1)).toBe(row));
const inTray = (phone) =>
  [...phone.device.tray.shown.values()].map(({ title, body }) =>
    `${title} | ${body}`.replace(/\p{Cf}/gu, ''),
  );

test('in a group, delivered and read mean everyone', async () => {
  const [owner, quick, slow] = await named('Owner', 'Quick', 'Slow');
  const groupId = await newGroup(owner, [quick, slow]);
  const [sender, first] = await Promise.all([startPhone(owner), startPhone(quick)]);
  for (const phone of [sender, first]) {
    phone.read(groupId);
    await phone.hasSaved('bookmarks/groupMessages/0');
  }
  await sender.send(groupId, 'hello');
  await endsWith(first, groupId, 'hello');
  await eventually(() => {
    const { reportedMarks, lastMessage } = first.chats.summaries[groupId];
    expect(reportedMarks.readUpTo).toBe(lastMessage.createdAt);
  });
  await endsWith(sender, groupId, 'hello:sent');

  const second = await startPhone(slow);
  await endsWith(sender, groupId, 'hello:delivered');
  expect(second.chats.summaries[groupId].unreadAt).toHaveLength(1);
  second.read(groupId);
  await endsWith(sender, groupId, 'hello:read');
});

test('someone removed while offline gets nothing more, is told why a send fails, and can be added back', async () => {
  const [owner, member] = await named('Owner', 'Member');
  const groupId = await newGroup(owner, [member]);
  await post(groupId, owner, 'before');
  const phone = await startPhone(member);
  await endsWith(phone, groupId, 'before');
  phone.goOffline();
  await phone.send(groupId, 'too late');
  await owner.act('groups.changeMember', { groupId, userId: member.id, change: 'remove' });
  await post(groupId, owner, 'after');
  phone.goOnline();
  await eventually(() =>
    expect([phone.chats.summaries[groupId].ended, phone.chats.outbox[0].failure]).toEqual([
      'removed',
      'not-a-member',
    ]),
  );
  expect(phone.shown(groupId)).not.toContain('after');

  await owner.act('groups.add', { groupId, userIds: [member.id] });
  await eventually(() => expect(phone.shown(groupId)).toContain('after'));
});

test('a reaction made offline survives a restart and is counted once', async () => {
  const [owner, subscriber] = await named('Owner', 'Subscriber');
  const channelId = await newGroup(owner, [subscriber], { type: 'channel' });
  const messageId = await post(channelId, owner, 'news');
  const phone = await startPhone(subscriber);
  await endsWith(phone, channelId, 'news');
  phone.goOffline();
  for (const emoji of ['👍', '🌹'])
    phone.member.chats.reactions.choices.add({ conversationId: channelId, messageId, emoji });
  await phone.hasSaved('🌹');
  await phone.restart();
  phone.goOnline();
  await eventually(() =>
    expect(phone.chats.histories[channelId].messages.at(-1).reactions).toEqual({ '🌹': 1 }),
  );
});

test('news is told once, and never of the open chat, a muted one or a blocked person', async () => {
  const [me, ali, open, muted, pest] = await named('Me', 'Ali', 'Open', 'Muted', 'Pest');
  const [aliId, openId, mutedId] = await Promise.all(
    [ali, open, muted].map((one) => newChat(one, me)),
  );
  const groupId = await newGroup(ali, [me, pest]);
  await me.act('people.setBlocked', { userId: pest.id, isBlocked: true });
  await post(groupId, ali, 'while the app was closed');
  const phone = await startPhone(me);
  await endsWith(phone, groupId, 'while the app was closed');
  const toasts = [];
  phone.app.toasts.subscribe(({ toast }) => toast && toasts.push(toast));
  phone.read(openId);
  phone.member.chats.settings.mute(mutedId, MUTED_FOR_GOOD);

  // It is never shown, so the member's own message after it tells that it has arrived.
  await post(groupId, pest, 'hi');
  for (const [chatId, sender] of [
    [openId, open],
    [mutedId, muted],
    [groupId, me],
    [aliId, ali],
  ]) {
    await post(chatId, sender, 'hi');
    await endsWith(phone, chatId, sender === me ? 'hi:sent' : 'hi');
  }
  await eventually(() => expect(toasts).toMatchObject([{ title: 'Ali', body: 'hi' }]));

  phone.app.attention.setState({ isInForeground: false });
  await post(groupId, ali, 'lunch?');
  await eventually(() => expect(inTray(phone)).toEqual(['Picnic | Ali: lunch?']));
  await phone.app.preferences.choose({ showsPreviews: false });
  await post(aliId, ali, 'private');
  phone.read(groupId);
  await eventually(() => expect(inTray(phone)).toEqual(['Ali | Tap to see what is new.']));
  expect(toasts).toHaveLength(1);
});
