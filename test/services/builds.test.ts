// Older and newer builds, and their data, beside this one.
import { randomUUID } from 'node:crypto';
import { logger } from 'firebase-functions';
import { BUILD } from '@domain/builds';
import { MUTED_FOR_GOOD } from '@domain/chats/chatSettings';
import { collections, paths } from '@domain/paths';
import { setMinimumBuild } from '@functions/admin/builds';
import { runJobs } from '@functions/jobs';
import { reconcile } from '@functions/ledger/reconcile';
import { migrate } from '@functions/migrations/migrate';
import { describeContent } from '@/i18n/describeContent';
import { createLocale } from '@/i18n/locale';
import { act, must, writeHistory } from '../../dev/samples/builders';
import { eventually, until } from '../support/eventually';
import { db, newChat, newMember, newMemberOf, read } from '../support/fixtures';
import { newGroup, post } from '../support/groups';
import { startPhone } from '../support/headlessPhone';
import { newProject, signed } from '../support/money';
import { restoreRelease } from '../support/releases/restore';
import { startFunctionsHost } from '../support/simulation/functionsHost';

const locale = createLocale('en');
const hosts = [];
afterAll(() => hosts.forEach((host) => host.close()));

async function routeTo(project) {
  hosts.push(await startFunctionsHost(project));
  return { projectId: project.projectId, functionsPort: hosts.at(-1).port };
}

const linesOn = (phone, chatId) =>
  phone.chats.histories[chatId].messages.map(
    ({ content }) => describeContent(content, locale).text,
  );

describe('from a newer build', () => {
  test('a message is kept and unread, and shows its content after the update', async () => {
    const [me, friend] = await Promise.all([newMember(), newMember()]);
    const chatId = await newChat(me, friend);
    const phone = await startPhone(me);
    const model = await read(paths.message(chatId, await post(chatId, friend, 'before')));
    const [id, at] = [randomUUID(), new Date()];
    const content = { kind: 'hologram', text: 'From the future' };
    await db
      .doc(paths.message(chatId, id))
      .set({ ...model, id, content, createdAt: at, updatedAt: at });
    await post(chatId, friend, 'after');

    phone.member.chats.timeline.open(chatId);
    await eventually(() =>
      expect(linesOn(phone, chatId)).toEqual(['before', 'Update Istikan to see this', 'after']),
    );
    expect(phone.chats.summaries[chatId].unreadAt).toHaveLength(3);

    // An update cannot teach this build a kind, so the saved kind becomes one that it knows.
    const { storage } = phone.device;
    const key = `members/${me.id}/cache/history/${chatId}`;
    await until(() => storage.rows[key]?.includes('after'));
    phone.goOffline();
    phone.kill();
    storage.rows[key] = storage.rows[key].replace('hologram', 'text');
    await phone.launch();
    phone.member.chats.timeline.open(chatId);
    await eventually(() =>
      expect(linesOn(phone, chatId)).toEqual(['before', 'From the future', 'after']),
    );
  });

  test('a reaction, timer, notice, role, refusal, activity or ledger type costs only that detail', async () => {
    const [me, owner] = await Promise.all([newMember({ balanceIqd: 750 }), newMember()]);
    const groupId = await newGroup(owner, [me]);
    const messageId = await post(groupId, owner, 'words', { timerSeconds: 3600 });
    const noticeId = await post(groupId, owner, '');
    const [entry] = (await db.collection(collections.ledger(paths.wallet(me.id))).get()).docs;
    await Promise.all([
      db.doc(paths.message(groupId, messageId)).update({ reactions: { '🫖': 2, '👍': 1 } }),
      db
        .doc(paths.message(groupId, noticeId))
        .update({ content: { kind: 'notice', event: 'themed' } }),
      db.doc(paths.member(groupId, me.id)).update({ role: 'guest' }),
      db.doc(paths.account(me.id)).update({ role: 'merchant' }),
      db.doc(paths.activity(me.id, entry.id)).update({ kind: 'poke' }),
      entry.ref.update({ type: 'cashback' }),
    ]);

    const phone = await startPhone(me);
    phone.member.chats.timeline.open(groupId);
    await eventually(() => {
      expect(linesOn(phone, groupId).slice(-2)).toEqual(['words', 'Update Istikan to see this']);
      expect(phone.chats.histories[groupId].messages.at(-2)).toMatchObject({
        timerSeconds: 3600,
        reactions: { '🫖': 2, '👍': 1 },
      });
      expect(phone.chats.summaries[groupId]).toMatchObject({
        role: 'member',
        unreadAt: [expect.any(Number)],
      });
      expect(phone.member.account.store.getState().account.role).toBe('member');
      expect(phone.member.activity.store.getState().activity.entries).toMatchObject([
        { kind: 'unsupported' },
      ]);
      expect(phone.wallet.statement.entries).toMatchObject([{ type: 'other', amountIqd: 750 }]);
    });
    expect(locale.explain({ reason: 'too-much-tea' })).toContain('Update Istikan to see why');
  });
});

test('below the minimum build the app stops, also after a restart, and keeps its outbox', async () => {
  const project = newProject();
  const [me, friend] = await Promise.all(
    [1, 2].map(() => newMemberOf(project, { pin: undefined })),
  );
  const [chatId, route] = await Promise.all([newChat(me, friend), routeTo(project)]);
  const phone = await startPhone(me, undefined, route);
  const update = () => phone.app.updates.store.getState();
  const updateUrl = 'https://example.com/get';

  // A first message needs a request, and so cannot slip out ahead of the refusal.
  const stranger = await newMemberOf(project, { pin: undefined });
  const newChatId = chatId.replace(friend.id, stranger.id).split('_').sort().join('_');
  phone.goOffline();
  must(await phone.send(newChatId, 'Still here'));
  await setMinimumBuild(project, { build: BUILD + 1, updateUrl });
  project.now = () => Date.now() + 61_000;
  phone.goOnline();
  await eventually(() =>
    expect([update(), phone.member]).toEqual([{ isRequired: true, updateUrl }, null]),
  );
  await phone.hasSaved('retiredBuild');
  await phone.restart();
  expect([update().isRequired, phone.member]).toEqual([true, null]);
  expect((await phone.app.updates.checkAgain()).reason).toBe('update-required');

  project.now = Date.now;
  await setMinimumBuild(project, { build: BUILD, updateUrl });
  must(await phone.app.updates.checkAgain());
  await until(
    async () => !(await project.db.collection(collections.messages(newChatId)).get()).empty,
  );

  const reply = await fetch(`http://127.0.0.1:${route.functionsPort}/api`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: { action: 'chats.countReactions', input: {} } }),
  });
  expect((await reply.json()).result.result.reason).toBe('update-required');
});

test('all that release 1 stored opens whole, and what it had not sent goes out', async () => {
  const { project, device, memberId, friendId, chatId, groupId, messageId, postId } =
    await restoreRelease(1);
  const stored = async (path) => (await project.db.doc(path).get()).data();
  const logged = jest.spyOn(logger, 'error');
  expect((await migrate(project)).format).toBe(2);
  expect((await stored(paths.groupList(memberId))).ids).toContain(groupId);

  const phone = await startPhone({ id: memberId }, device, {
    ...(await routeTo(project)),
    isOffline: true,
  });
  const { account, activity, agents, calls, chats, media, people, statuses } = phone.member;
  const one = { entries: [expect.anything()] };
  expect(phone.chats).toMatchObject({
    hasSynced: true,
    sharesPresence: false,
    drafts: { [chatId]: 'Half a thought' },
    outbox: [{ content: { text: 'Still to send' }, stage: 'queued' }],
    settings: { [groupId]: { mutedUntil: MUTED_FOR_GOOD } },
    summaries: { [groupId]: { role: 'owner', group: { title: 'Picnic' } } },
  });
  expect(phone.wallet).toMatchObject({
    wallet: { balanceIqd: 8250, heldIqd: 1250 },
    withdrawalHolds: { entries: [{ amountIqd: 500, state: 'pending' }] },
    eidiyaHolds: one,
    bills: { entries: [{}, {}] },
    giftCatalog: [{ priceIqd: 250 }],
    statement: { entries: [250, 1000, -3000, 10_000].map((amountIqd) => ({ amountIqd })) },
    payment: { intent: { amountIqd: 300 }, outcome: null },
  });
  expect(account.store.getState()).toMatchObject({
    account: { role: 'agent' },
    profile: { username: 'sample_one' },
  });
  expect(activity.store.getState().activity.entries.length).toBeGreaterThan(5);
  expect(agents.store.getState()).toMatchObject({ floatIqd: 3000, floatStatement: one });
  expect(calls.store.getState().callLog).toMatchObject(one);
  expect(media.store.getState().recordings).toMatchObject({ [groupId]: { durationMs: 2000 } });
  expect(Object.values(media.publisher.store.getState().publications)).toMatchObject([
    { work: { caption: 'Still a draft' } },
  ]);
  expect(people.store.getState()).toMatchObject({
    edges: { [friendId]: { isContact: true } },
    people: { [friendId]: {} },
  });
  expect(statuses.store.getState()).toMatchObject({ hasRings: true, rings: { [friendId]: {} } });
  chats.timeline.open(chatId);
  agents.directory.load('basra');
  await eventually(() => {
    expect(linesOn(phone, chatId).at(-1)).toBe('هلو');
    expect(agents.store.getState().directory.basra).toHaveLength(2);
  });
  expect(linesOn(phone, chatId)).not.toContain('Update Istikan to see this');

  await writeHistory(project, groupId, [
    { senderId: friendId, text: 'Since then', at: Date.now() },
  ]);
  phone.goOnline();
  await eventually(async () => {
    expect(phone.shown(groupId).at(-1)).toBe('Since then');
    expect(linesOn(phone, chatId).slice(-2)).toEqual(['هلو', 'Still to send']);
    expect(phone.wallet.payment.outcome.reason).toBe('payment-abandoned');
    expect((await stored(paths.reaction(groupId, messageId, memberId))).emoji).toBe('👍');
    expect((await stored(paths.chatSettings(memberId, groupId))).mutedUntil.toMillis()).toBe(
      MUTED_FOR_GOOD,
    );
    expect((await stored(paths.edge(memberId, friendId))).isHidden).toBe(true);
    expect(await stored(paths.like({ kind: 'post', id: postId }, memberId))).toBeUndefined();
  });

  const asFriend = async (action, input) => must(await act(project, friendId, action, input));
  const piece = { kind: 'post', id: postId };
  await asFriend('wallet.transfer', signed({ payeeId: memberId, amountIqd: 250, note: '' }));
  for (const [action, input, count] of [
    ['posts.list', { list: { kind: 'feed' } }, 2],
    ['reels.list', { feed: { kind: 'following' } }, 1],
    ['engagement.listComments', { piece }, 1],
    ['people.listFollows', { userId: memberId, side: 'followers' }, 1],
  ])
    expect((await asFriend(action, { ...input, after: null })).items).toHaveLength(count);
  await runJobs(project);
  const later = { ...project, now: () => Date.now() + 2 * 86_400_000 };
  await reconcile(later);
  await runJobs(later);
  await eventually(() =>
    expect(phone.wallet.wallet).toMatchObject({ balanceIqd: 8500, heldIqd: 0 }),
  );
  expect([(await reconcile(project)).differences, logged.mock.calls]).toEqual([[], []]);
});
