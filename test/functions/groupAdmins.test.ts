// What admins do to a group's messages, and what outsiders see of groups and channels.
import { range } from 'es-toolkit';
import { paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { must } from '../../dev/samples/builders';
import { billOf, newBill } from '../support/chatMoney';
import { newMember, newMemberOf, read, writeNumbered } from '../support/fixtures';
import { DAY_SECONDS, groupOf, newGroup, noticesIn, post } from '../support/groups';
import { newProject } from '../support/money';

let owner, member, outsider;

beforeAll(async () => {
  [owner, member, outsider] = await Promise.all([newMember(), newMember(), newMember()]);
});

const contentOf = async (chatId, id) => (await read(paths.message(chatId, id))).content;

test('an admin deletes anyone’s message at any age, but no money card', async () => {
  const groupId = await newGroup(owner, [member]);
  const id = await post(groupId, member, 'spam', { at: Date.now() - 9 * DAY_MS });
  const bill = await newBill(member, groupId, [owner], 1000, { note: 'Tea' });
  const remove = (...messageIds) => owner.act('groups.deleteMessages', { groupId, messageIds });

  expect((await remove(id, bill.id)).reason).toBe('not-allowed');
  expect((await contentOf(groupId, id)).text).toBe('spam');
  must(await remove(id));
  must(await remove(id));
  expect(await contentOf(groupId, id)).toEqual({ kind: 'deleted', byAdmin: true });
});

test('where only admins write, a member neither edits nor posts through the server', async () => {
  const groupId = await newGroup(owner, [member]);
  const messageId = await post(groupId, member, 'before');
  const attempts = async () => {
    const answers = await Promise.all([
      member.act('chats.editMessage', { chatId: groupId, messageId, text: 'after' }),
      member.act('wallet.sendBill', billOf(groupId, [owner], 1000, { note: 'Tea' })),
    ]);
    return answers.map(({ reason }) => reason);
  };
  for (const onlyAdminsWrite of [false, true, true])
    must(await owner.act('groups.setWhoWrites', { groupId, onlyAdminsWrite }));
  expect(await attempts()).toEqual(['admins-only', 'admins-only']);
  must(await owner.act('groups.setWhoWrites', { groupId, onlyAdminsWrite: false }));
  expect(await attempts()).toEqual([undefined, undefined]);
  expect(await noticesIn(groupId)).toEqual(['created', 'onlyAdminsWrite', 'everyoneWrites']);
});

test('a description stays when only the name is sent', async () => {
  const groupId = await newGroup(owner);
  const change = (fields) => owner.act('groups.edit', { groupId, title: 'Picnic', ...fields });
  expect((await change({ description: 'x'.repeat(501) })).reason).toBe('description-too-long');
  must(await change({ description: ' Fridays\nat nine ' }));
  must(await change({ title: 'Outing' }));
  expect((await groupOf(groupId)).description).toBe('Fridays\nat nine');
});

test('an outsider reads a channel’s live posts with no sender, and nothing of a group', async () => {
  const [channelId, groupId] = await Promise.all(
    ['channel', 'group'].map((type) => newGroup(owner, [member], { type })),
  );
  await post(channelId, owner, 'expired', {
    at: Date.now() - 2 * DAY_MS,
    timerSeconds: DAY_SECONDS,
  });
  await writeNumbered(channelId, owner, 21);
  const readAs = (reader, id, after = null) =>
    reader.act('groups.readChannel', { groupId: id, after });

  const first = must(await readAs(outsider, channelId));
  const second = must(await readAs(outsider, channelId, first.next));
  expect([...first.items, ...second.items].map(({ content }) => content.text)).toEqual(
    range(21, 0, -1).map((number) => `m${number}`),
  );
  expect(JSON.stringify(first)).not.toContain(owner.id);
  expect((await readAs(outsider, groupId)).reason).toBe('not-allowed');
  must(
    await owner.act('groups.changeMember', {
      groupId: channelId,
      userId: member.id,
      change: 'remove',
    }),
  );
  expect((await readAs(member, channelId)).reason).toBe('removed-by-admin');
});

test('the largest open channels are suggested, and only groups are in common', async () => {
  const project = newProject();
  const [me, one, other] = await Promise.all(
    range(3).map(() => newMemberOf(project, { pin: undefined })),
  );
  const channel = (title, others) => newGroup(one, others, { type: 'channel', title });
  const [groupId, closedId] = await Promise.all([
    newGroup(one, [me]),
    channel('Closed', []),
    channel('Small', []),
    channel('Large', [other]),
    channel('Mine', [me, other]),
    newGroup(one, [other]),
  ]);
  must(await one.act('groups.leave', { groupId: closedId }));

  expect(must(await me.act('groups.suggestChannels', {})).map(({ title }) => title)).toEqual([
    'Large',
    'Small',
  ]);
  expect(must(await me.act('groups.listCommon', { userId: one.id }))).toEqual([groupId]);
});
