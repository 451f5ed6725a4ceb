import { randomUUID } from 'node:crypto';
import { countBy } from 'es-toolkit';
import { paths } from '@domain/paths';
import { sweepClosedGroups } from '@functions/groups/closeGroup';
import { must } from '../../dev/samples/builders';
import { eventually } from '../support/eventually';
import { db, newMember, read, server, textsOnServer, yearsAgo } from '../support/fixtures';
import { groupOf, newCrowd, newGroup, noticesIn, post, writeReaction } from '../support/groups';
import { newMemberOf, newProject } from '../support/money';
import { reactWithTrigger, rollUpAll } from '../support/rollUps';

const CHANNEL = { type: 'channel' };
const members = (count) => Promise.all(Array.from({ length: count }, () => newMember()));
const reasonOf = async (asked) => (await asked).reason ?? 'ok';
const change = (actor, groupId, { id }, wanted) =>
  reasonOf(actor.act('groups.changeMember', { groupId, userId: id, change: wanted }));

async function standingOf(groupId, { id }) {
  const membership = await read(paths.member(groupId, id));
  return membership?.ended ?? membership?.role;
}

test('creating leaves out whoever cannot be reached, and a repeat creates nothing', async () => {
  const [[owner, friend, blocker], teen] = await Promise.all([
    members(3),
    newMember({ birthDate: yearsAgo(15) }),
  ]);
  await blocker.act('people.setBlocked', { userId: owner.id, isBlocked: true });
  const groupId = `group-${randomUUID()}`;
  const userIds = [friend, friend, owner, blocker, teen].map(({ id }) => id);
  const request = { groupId, title: ' \u202eسفرة\n الجمعة ', userIds };

  for (const { value } of await Promise.all(
    [1, 2].map(() => owner.act('groups.create', request)),
  )) {
    expect(value.leftOutIds).toEqual([blocker.id, teen.id]);
  }
  expect((await owner.act('groups.add', { groupId, userIds })).value.leftOutIds).toHaveLength(2);
  expect(await groupOf(groupId)).toMatchObject({ title: 'سفرة الجمعة', memberCount: 2 });
  expect([await noticesIn(groupId), await standingOf(groupId, blocker)]).toEqual([
    ['created'],
    undefined,
  ]);
  expect(await reasonOf(friend.act('groups.create', request))).toBe('not-allowed');
  expect(await reasonOf(owner.act('groups.create', { ...request, title: 'س'.repeat(65) }))).toBe(
    'title-too-long',
  );
});

test('only admins run a group, and nobody touches its owner', async () => {
  const [owner, helper, third, outsider] = await members(4);
  const groupId = await newGroup(owner, [helper, third]);
  const attemptsBy = async (actor) => [
    await reasonOf(actor.act('groups.edit', { groupId, title: 'Ours' })),
    await reasonOf(actor.act('groups.resetInvite', { groupId })),
    await reasonOf(actor.act('chats.setTimer', { chatId: groupId, timerSeconds: 86_400 })),
    await change(actor, groupId, third, 'remove'),
    await reasonOf(actor.act('groups.add', { groupId, userIds: [third.id] })),
  ];
  expect(new Set(await attemptsBy(outsider))).toEqual(new Set(['not-a-member']));
  expect(new Set(await attemptsBy(helper))).toEqual(new Set(['admins-only']));
  expect(await change(helper, groupId, helper, 'promote')).toBe('admins-only');

  await change(owner, groupId, helper, 'promote');
  expect(new Set(await attemptsBy(helper))).toEqual(new Set(['ok']));
  expect(await change(helper, groupId, owner, 'remove')).toBe('not-allowed');
  expect(await change(helper, groupId, owner, 'demote')).toBe('not-allowed');
  await change(owner, groupId, helper, 'demote');
  expect((await noticesIn(groupId)).join(' ')).toBe(
    'created promoted renamed linkReset timerSet removed added demoted',
  );
});

test('the longest-serving admin, else member, takes over, and the last to leave closes it', async () => {
  const [owner, early, late, secondAdmin, firstAdmin] = await members(5);
  const groupId = await newGroup(owner, [early]);
  const invite = (await groupOf(groupId)).inviteCode;
  for (const joiner of [late, secondAdmin, firstAdmin])
    await joiner.act('groups.join', { groupId, invite });
  for (const admin of [firstAdmin, secondAdmin]) await change(owner, groupId, admin, 'promote');

  for (const deletedUser of [owner, firstAdmin, secondAdmin, early, late]) {
    expect(await standingOf(groupId, deletedUser)).toBe('owner');
    await deletedUser.act('groups.leave', { groupId });
  }
  expect(await reasonOf(owner.act('groups.join', { groupId, invite }))).toBe('group-closed');
});

test('a link lets people in until it is reset, but not someone who was removed', async () => {
  const [owner, guest] = await members(2);
  const groupId = await newGroup(owner);
  const invite = `Join us: istikan://?invite=${(await groupOf(groupId)).inviteCode}`;
  const join = (link) => reasonOf(guest.act('groups.join', { groupId, invite: link }));
  expect((await guest.act('groups.previewInvite', { invite })).value).toEqual({
    id: groupId,
    title: 'Picnic',
    description: '',
    photoKey: null,
    memberCount: 1,
  });
  expect([await join(), await join(invite), await join(invite)]).toEqual([
    'invite-invalid',
    'ok',
    'ok',
  ]);

  await guest.act('groups.leave', { groupId });
  await owner.act('groups.resetInvite', { groupId });
  const { inviteCode } = await groupOf(groupId);
  expect(await reasonOf(guest.act('groups.previewInvite', { invite }))).toBe('invite-reset');
  expect([await join(invite), await join(inviteCode)]).toEqual(['invite-reset', 'ok']);
  await change(owner, groupId, guest, 'remove');
  expect([await join(inviteCode), (await groupOf(groupId)).memberCount]).toEqual([
    'removed-by-admin',
    1,
  ]);
});

test('of many who want the last two places at once, two get them', async () => {
  const [owner, crowd] = await Promise.all([newMember(), newCrowd(6)]);
  const groupId = await newGroup(owner);
  await db.doc(paths.conversation(groupId)).update({ memberCount: 1022 });
  const invite = (await groupOf(groupId)).inviteCode;
  const outcomes = await Promise.all(
    crowd.map((one) => reasonOf(one.act('groups.join', { groupId, invite }))),
  );
  expect(countBy(outcomes, String)).toEqual({ ok: 2, 'group-full': 4 });
  expect(
    await reasonOf(owner.act('groups.add', { groupId, userIds: crowd.map(({ id }) => id) })),
  ).toBe('group-full');
});

test('a channel is found by name, counts each subscriber once, and names none of them', async () => {
  const [[owner, admin], crowd] = await Promise.all([members(2), newCrowd(8)]);
  const mark = randomUUID().slice(0, 6);
  const title = `أخبار الكرّادة ${mark}`;
  const groupId = await newGroup(owner, [admin], { ...CHANNEL, title });
  await newGroup(owner, [], { title });
  await Promise.all([...crowd, ...crowd].map((one) => one.act('groups.join', { groupId })));
  expect((await admin.act('groups.findChannels', { query: `کراده ${mark}` })).value).toEqual([
    { id: groupId, title, description: '', photoKey: null, memberCount: 10 },
  ]);

  await change(owner, groupId, admin, 'promote');
  expect(await change(admin, groupId, crowd[0], 'promote')).toBe('not-allowed');
  expect(await change(admin, groupId, crowd[0], 'remove')).toBe('ok');
  await crowd[1].act('groups.leave', { groupId });
  expect([await noticesIn(groupId), (await groupOf(groupId)).memberCount]).toEqual([
    ['created'],
    8,
  ]);
});

test('totals stay right when 300 react at once, some changing their minds', async () => {
  const [owner, crowd] = await Promise.all([newMember(), newCrowd(300)]);
  const chatId = await newGroup(owner, [], CHANNEL);
  const messageId = await post(chatId, owner, 'news');
  const totals = async () => (await read(paths.message(chatId, messageId))).reactions;
  await Promise.all(
    crowd.map(async (subscriber, index) => {
      for (const emoji of [
        ['👍', '❤️'],
        ['😂', null],
      ][index % 10] ?? ['👍']) {
        await writeReaction(chatId, messageId, subscriber, emoji);
      }
    }),
  );
  await eventually(async () => expect(await totals()).toEqual({ '👍': 240, '❤️': 30 }));

  await writeReaction(chatId, messageId, crowd[0], '🌹');
  await Promise.all([rollUpAll(server), rollUpAll(server)]);
  expect(await totals()).toEqual({ '👍': 240, '❤️': 29, '🌹': 1 });
});

test('a large channel leaves a reaction to a later one or to the job, and loses none', async () => {
  const project = newProject();
  const owner = await newMemberOf(project);
  const chatId = await newGroup(owner, [], CHANNEL);
  const messageId = await post(chatId, owner, 'news', {}, project);
  const message = project.db.doc(paths.message(chatId, messageId));
  const totals = async () => (await message.get()).get('reactions') ?? {};
  async function reactAmong(memberCount) {
    await project.db.doc(paths.conversation(chatId)).update({ memberCount });
    await reactWithTrigger(project, chatId, messageId);
  }

  await reactAmong(100_000);
  expect(await totals()).toEqual({});
  await reactAmong(400);
  expect(await totals()).toEqual({ '👍': 2 });
  await reactAmong(100_000);
  expect(await totals()).toEqual({ '👍': 2 });
  await rollUpAll(project);
  expect(await totals()).toEqual({ '👍': 3 });
});

test('a group that everyone has left loses its messages', async () => {
  const owner = await newMember();
  const groupId = await newGroup(owner);
  await post(groupId, owner, 'Anyone?');
  must(await owner.act('groups.leave', { groupId }));
  await sweepClosedGroups(server);
  expect(await textsOnServer(groupId)).toEqual([]);
});

test('a member’s list follows their groups, and holds up to 1,000', async () => {
  const [owner, busy] = await Promise.all([newMember(), newMember()]);
  const groupId = await newGroup(owner, [busy], { type: 'channel' });
  const list = db.doc(paths.groupList(busy.id));
  expect((await list.get()).data()).toEqual({ ids: [groupId] });
  await busy.act('groups.leave', { groupId });
  expect((await list.get()).data()).toEqual({ ids: [] });

  await list.set({ ids: Array.from({ length: 1000 }, (_, number) => `group-${number}`) });
  const form = { groupId: `group-${busy.id}`, title: 'One more', userIds: [] };
  expect([
    await reasonOf(busy.act('groups.join', { groupId })),
    await reasonOf(busy.act('groups.create', form)),
    (await owner.act('groups.add', { groupId, userIds: [busy.id] })).value.leftOutIds,
  ]).toEqual(['too-many-groups', 'too-many-groups', [busy.id]]);
});

test('a channel is found by its words in any order', async () => {
  const owner = await newMember();
  const word = owner.username.slice(2);
  const titles = [`أخبار ${word} البصرة`, `أخبار ${word} بغداد`];
  for (const title of titles) await newGroup(owner, [], { type: 'channel', title });
  const found = await owner.act('groups.findChannels', { query: `بصره اخبار ${word}` });
  expect(found.value.map(({ title }) => title)).toEqual([titles[0]]);
});
