import { paths } from '@domain/paths';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { orderedChatIds } from '@/services/chats/chatRows';
import { eventually } from '../support/eventually';
import { db, newChat, newMember, read } from '../support/fixtures';
import { DAY_SECONDS, post, WEEK_SECONDS } from '../support/groups';
import { startPhone } from '../support/headlessPhone';

async function pair() {
  const [one, other] = await Promise.all([newMember(), newMember()]);
  return { one, other, chatId: await newChat(one, other) };
}

const heldBy = (phone, chatId) =>
  (phone.chats.histories[chatId]?.messages ?? []).filter(
    ({ content }) => content.kind !== 'notice',
  );
const holds = (phone, chatId, texts) =>
  eventually(() =>
    expect(heldBy(phone, chatId).map(({ content }) => content.text ?? content.kind)).toEqual(texts),
  );
const hasForgotten = (phone, text) =>
  eventually(() =>
    expect(
      JSON.stringify([phone.chats, phone.device.storage.rows, [...phone.device.tray.shown]]),
    ).not.toContain(text),
  );
const moveClock = (phone, byMs) => phone.app.clock.correct(Date.now() + byMs, Date.now());

// Not by moving its clock, which the server's next reply would put right.
async function restartAfter(phone, awayMs) {
  await phone.hasSaved('followedAt/messages');
  phone.kill();
  const { rows } = phone.device.storage;
  for (const key of Object.keys(rows).filter((one) => one.includes('/followedAt/')))
    rows[key] = String(rows[key] - awayMs);
  await phone.launch();
  await eventually(() => expect(phone.member).toBeTruthy());
}

test('from a phone two days slow, a timed message comes last and lives 24 hours', async () => {
  const { one, other, chatId } = await pair();
  await other.act('chats.setTimer', { chatId, timerSeconds: DAY_SECONDS });
  await post(chatId, other, 'earlier');
  const [slow, reader] = await Promise.all([startPhone(one), startPhone(other)]);
  moveClock(slow, -2 * DAY_MS);
  const sentAfter = Date.now();
  await slow.send(chatId, 'timed');
  for (const phone of [slow, reader]) {
    await holds(phone, chatId, ['earlier', 'timed']);
    await eventually(() =>
      expect(phone.chats.summaries[chatId].nextExpiryAt).toBeGreaterThan(sentAfter + DAY_MS),
    );
    expect(phone.chats.summaries[chatId].nextExpiryAt).toBeLessThan(Date.now() + DAY_MS);
  }
});

test('a phone two days fast loses no timed message', async () => {
  const { one, other, chatId } = await pair();
  const fast = await startPhone(one);
  moveClock(fast, 2 * DAY_MS);
  await post(chatId, other, 'timed', { timerSeconds: DAY_SECONDS });
  await holds(fast, chatId, ['timed']);
});

test('the newest message expires while the phone is off and offline, and leaves no trace', async () => {
  const { one, other, chatId } = await pair();
  const phone = await startPhone(one);
  phone.app.attention.setState({ isInForeground: false });
  await post(chatId, other, 'lasting');
  await post(chatId, other, 'secret', { timerSeconds: DAY_SECONDS });
  await phone.hasSaved('secret');
  await eventually(() =>
    expect([
      phone.chats.summaries[chatId].unreadAt.length,
      phone.device.tray.shown.get(chatId)?.count,
    ]).toEqual([2, 2]),
  );

  phone.goOffline();
  moveClock(phone, DAY_MS + MINUTE_MS);
  await phone.restart();
  expect(phone.chats.summaries[chatId]).toMatchObject({
    lastMessage: { content: { text: 'lasting' } },
    unreadAt: [expect.any(Number)],
  });
  await hasForgotten(phone, 'secret');
});

test('a queued message takes the shorter of the timers when typed and when sent', async () => {
  const { one, other, chatId } = await pair();
  const phone = await startPhone(one);
  const texts = [];
  for (const timerSeconds of [WEEK_SECONDS, DAY_SECONDS, null]) {
    phone.goOffline();
    texts.push(`before ${timerSeconds}`);
    await phone.send(chatId, texts.at(-1));
    await other.act('chats.setTimer', { chatId, timerSeconds });
    phone.goOnline();
    await holds(phone, chatId, texts);
    await eventually(() => expect(phone.chats.summaries[chatId].timerSeconds).toBe(timerSeconds));
  }
  expect(heldBy(phone, chatId).map(({ timerSeconds }) => timerSeconds)).toEqual([
    WEEK_SECONDS,
    DAY_SECONDS,
    DAY_SECONDS,
  ]);
});

test('a deletion reaches a phone that was offline, and a resend does not revive it', async () => {
  const { one, other, chatId } = await pair();
  const [sender, tablet, reader] = await Promise.all(
    [one, one, other].map((owner) => startPhone(owner)),
  );
  reader.app.attention.setState({ isInForeground: false });
  await sender.send(chatId, 'first');
  await holds(sender, chatId, ['first']);
  await eventually(() =>
    expect(Object.keys(sender.device.storage.rows).join()).not.toContain('outbox/'),
  );
  sender.proxy.set('one-way');
  await sender.send(chatId, 'regret');
  await reader.hasSaved('regret');
  reader.goOffline();

  const { id } = heldBy(reader, chatId)[1];
  for (let repeat = 0; repeat < 2; repeat += 1)
    expect((await tablet.member.chats.deleteForAll(chatId, id)).ok).toBe(true);
  sender.goOffline();
  await sender.restart();
  expect(sender.chats.outbox.at(-1)).toMatchObject({ id, stage: 'queued' });
  for (const phone of [sender, reader]) {
    phone.goOnline();
    await hasForgotten(phone, 'regret');
    await holds(phone, chatId, ['first', 'deleted']);
  }
  expect(reader.chats.summaries[chatId].unreadAt).toHaveLength(1);
  expect((await read(paths.message(chatId, id))).content).toEqual({ kind: 'deleted' });
});

test('a phone away for longer than tombstones last drops what it held', async () => {
  const { one, other, chatId } = await pair();
  await post(chatId, other, 'lasting');
  const id = await post(chatId, other, 'regret');
  const phone = await startPhone(one);
  await phone.hasSaved('regret');
  phone.goOffline();
  await db.doc(paths.message(chatId, id)).delete();
  await restartAfter(phone, 33 * DAY_MS);
  phone.goOnline();
  await holds(phone, chatId, ['lasting']);
  await hasForgotten(phone, 'regret');
});

test('a deletion that comes while a feed starts anew leaves the chat whole', async () => {
  const { one, other, chatId } = await pair();
  await post(chatId, other, 'first');
  const id = await post(chatId, other, 'regret');
  const [phone, theirs] = await Promise.all([startPhone(one), startPhone(other)]);
  phone.goOffline();
  await restartAfter(phone, 33 * DAY_MS);
  phone.proxy.grpc.listenLagMs = 1000;
  phone.goOnline();
  await holds(phone, chatId, []);
  await theirs.member.chats.deleteForAll(chatId, id);
  await holds(phone, chatId, ['first', 'deleted']);
});

test('deleting for me, clearing and deleting a chat work offline, and reach my other devices only', async () => {
  const { one, other, chatId } = await pair();
  await post(chatId, other, 'first');
  const id = await post(chatId, other, 'unwanted');
  const [phone, tablet, theirs] = await Promise.all(
    [one, one, other].map((owner) => startPhone(owner)),
  );
  phone.goOffline();
  phone.member.chats.settings.hide(chatId, id);
  await phone.hasSaved('hiddenIds');
  await hasForgotten(phone, 'unwanted');
  await phone.restart();
  phone.goOnline();
  await holds(tablet, chatId, ['first']);

  phone.goOffline();
  await post(chatId, other, 'on its way');
  phone.member.chats.settings.clear(chatId);
  expect(orderedChatIds(phone.chats)).toEqual([chatId]);
  phone.goOnline();
  for (const device of [phone, tablet]) await holds(device, chatId, ['on its way']);

  phone.member.chats.settings.clear(chatId, { andDelete: true });
  await eventually(() => expect(orderedChatIds(tablet.chats)).toEqual([]));
  await post(chatId, other, 'again');
  await holds(tablet, chatId, ['again']);
  await eventually(() => expect(orderedChatIds(tablet.chats)).toEqual([chatId]));
  await holds(theirs, chatId, ['first', 'unwanted', 'on its way', 'again']);
});
