// The real services and the phone's own adapters, on a phone that pauses timers as Android does.
import { FieldValue } from 'firebase-admin/firestore';
import { defineTask } from 'expo-task-manager';
import { REGION } from '@domain/api';
import { HEARTBEAT_MS } from '@domain/calls/side';
import { paths } from '@domain/paths';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { backgroundRefresh } from '@/native/notifications/backgroundRefresh';
import { createPhoneNotifications } from '@/native/notifications/phoneNotifications';
import { must } from '../../dev/samples/builders';
import { callData, sideData } from '../support/callData';
import { eventually, until } from '../support/eventually';
import { db, newChat, newMember, read, textsOnServer } from '../support/fixtures';
import { newGroup, post } from '../support/groups';
import { startPhone } from '../support/headlessPhone';
import { createMemoryDevice } from '../support/memoryDevice';
import { signed } from '../support/money';
import {
  android,
  AppState,
  powerOff,
  runHeadless,
  setAppState,
  timers,
} from '../support/simulatedPhone';

jest.mock('react-native', () => jest.requireActual('../support/simulatedPhone'));
jest.mock('expo-audio', () => ({ getRecordingPermissionsAsync: async () => ({ granted: true }) }));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: async () => ({ granted: true }) }));
jest.mock('expo-secure-store', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: async () => {},
  unregisterTaskAsync: async () => {},
}));

const PROMPTLY_MS = 2000;

afterEach(() => {
  powerOff();
  android.scheduled.clear();
  setAppState('active');
});

async function phoneWithAFriend(adaptersOf = createPhoneNotifications) {
  const [me, ali] = await Promise.all([newMember(), newMember({ displayName: 'Ali' })]);
  const chatId = await newChat(me, ali);
  const device = createMemoryDevice();
  const phone = await startPhone(
    me,
    Object.assign(device, { appState: AppState }, adaptersOf(device.reportError)),
  );
  await until(() => phone.member.people.store.getState().people[ali.id]);
  await until(() => phone.member.activity.store.getState().activity);
  return { me, ali, chatId, phone };
}

async function connectedPhone() {
  const made = await phoneWithAFriend();
  await until(() => android.service);
  return made;
}

const pay = async (from, to) =>
  must(await from.act('wallet.transfer', signed({ payeeId: to.id, amountIqd: 3000, note: '' })));

/** Resolves to the call, which the caller can end. */
async function ring(caller, callee) {
  const call = callData(caller.id, callee.id, { createdAt: FieldValue.serverTimestamp() });
  const side = db.doc(paths.callSide(call.id, caller.id));
  const report = (ending) => sideData(call, { ending, updatedAt: FieldValue.serverTimestamp() });
  await db
    .batch()
    .set(db.doc(paths.call(call.id)), call)
    .set(side, report(null))
    .commit();
  return { id: call.id, hangUp: () => side.set(report('hung-up')) };
}

const wordsOf = (shown) =>
  shown.map(({ title, body = '' }) => `${title} | ${body}`.replace(/\p{Cf}/gu, ''));
const shows = (channel, words) => () => expect(wordsOf(android.on(channel))).toEqual(words);
const phaseOn = (phone) => phone.member.calls.store.getState().phase.name;

test('with the service on, a message, a payment and a call each alert within 2 s, and nothing is read', async () => {
  const { me, ali, chatId, phone } = await connectedPhone();
  const customer = await newMember({ balanceIqd: 10_000 });
  setAppState('background');
  await eventually(async () =>
    expect(await read(paths.presence(me.id))).toMatchObject({ isOnline: false }),
  );

  await timers.within(
    PROMPTLY_MS,
    () => post(chatId, ali, 'tea?'),
    shows('messages', ['Ali | tea?']),
  );
  await timers.within(
    PROMPTLY_MS,
    () => pay(customer, me),
    shows('money', [expect.stringContaining('3,000')]),
  );
  let call;
  await timers.within(
    PROMPTLY_MS,
    async () => (call = await ring(ali, me)),
    shows('calls', ['Incoming voice call | Ali']),
  );
  expect(phone.device.calls.sounding).toEqual(['ring']);
  expect(wordsOf(android.onLockScreen())).toEqual([
    'Something new is waiting in Istikan | ',
    'Incoming voice call | Ali',
  ]);

  await android.press(android.on('calls')[0], 'Decline');
  await eventually(async () =>
    expect(await read(paths.call(call.id))).toMatchObject({ ending: 'declined' }),
  );
  expect([android.on('calls'), phone.device.calls.sounding]).toEqual([[], []]);

  await eventually(async () => {
    const { deliveredUpTo, readUpTo } = await read(paths.cursor(chatId, me.id));
    expect([deliveredUpTo.toMillis() > 0, readUpTo.toMillis()]).toEqual([true, 0]);
  });
  await android.press(android.on('messages')[0], 'Mark as read');
  await until(async () => (await read(paths.cursor(chatId, me.id))).readUpTo.toMillis() > 0);
});

test('with the service off, the same three bring silence until the app is opened', async () => {
  const { me, ali, chatId, phone } = await connectedPhone();
  const customer = await newMember({ balanceIqd: 10_000 });
  await phone.app.preferences.choose({ staysConnected: false });
  await until(() => !android.service && android.scheduled.size === 0);
  setAppState('background');

  const readBefore = phone.proxy.grpc.documentsRead;
  await Promise.all([post(chatId, ali, 'tea?'), pay(customer, me), ring(ali, me)]);
  // All three have reached the phone, where they wait behind its paused timers.
  await until(() => phone.proxy.grpc.documentsRead >= readBefore + 3 && timers.overdueCount() >= 3);
  await timers.pass(PROMPTLY_MS);
  expect([
    android.shown.size,
    phone.device.calls.sounding,
    phone.chats.summaries[chatId].unreadAt,
  ]).toEqual([0, [], []]);

  setAppState('active');
  await until(() => phone.chats.summaries[chatId].unreadAt.length === 1);
});

test('a call keeps its microphone and heartbeat behind another app, and ends on the peer’s hang-up', async () => {
  const { me, ali, phone } = await connectedPhone();
  await phone.app.preferences.choose({ staysConnected: false });
  await until(() => !android.service);
  const call = await ring(ali, me);
  await until(() => phaseOn(phone) === 'ringing');
  phone.member.calls.accept(call.id, false);
  await until(() => android.hasMicrophone() && phone.device.calls.links.size === 1);
  const [link] = phone.device.calls.links;
  link.events.onState('linked');
  const mySide = () => read(paths.callSide(call.id, me.id));
  await until(async () => (await mySide())?.talkedMs > 1000);

  setAppState('background');
  const { talkedMs } = await mySide();
  await timers.pass(HEARTBEAT_MS);
  await until(async () => (await mySide()).talkedMs > talkedMs);
  expect([phaseOn(phone), android.hasMicrophone()]).toEqual(['talking', true]);

  await timers.within(PROMPTLY_MS, call.hangUp, () =>
    expect(phone.device.calls.links.size).toBe(0),
  );
  await until(() => !android.service);
});

test('after a reboot, with no screen, the outbox goes, what was missed alerts, and Reply answers it', async () => {
  const { me, ali, chatId, phone } = await connectedPhone();
  setAppState('background');
  await until(async () => (await read(paths.presence(me.id)))?.isOnline === false);
  phone.goOffline();
  await phone.send(chatId, 'on my way');
  await phone.hasSaved('hasSynced');
  const presence = await read(paths.presence(me.id));
  phone.kill();
  powerOff();

  await post(chatId, ali, 'where are you?');
  await post(chatId, ali, '<b>hello</b>');
  phone.proxy.set('up');
  Object.assign(phone.device, createPhoneNotifications(phone.device.reportError));
  await phone.load();
  android.runSchedule();
  await eventually(() =>
    expect(android.on('messages')).toMatchObject([
      { android: { badgeCount: 2, style: { text: 'where are you?<br>&lt;b&gt;hello&lt;/b&gt;' } } },
    ]),
  );

  await android.press(android.on('messages')[0], 'Reply', ' nearly there ');
  await eventually(async () =>
    expect((await textsOnServer(chatId)).slice(2)).toEqual(['on my way', 'nearly there']),
  );
  expect([android.shown.size, phone.chats.summaries[chatId].unreadAt]).toEqual([0, []]);
  expect(await read(paths.presence(me.id))).toEqual(presence);
});

test('an idle hour off screen costs no writes and at most 30 reads, and only what can alert is heard', async () => {
  const { me, ali, phone } = await connectedPhone();
  const groupId = await newGroup(ali, [me]);
  await until(() => phone.chats.summaries[groupId]?.lastMessage);
  // As a conversation that was left open does.
  let seenAt;
  phone.member.chats.presence.watch(ali.id, (presence) => (seenAt = presence?.seenAt));
  const showAliAt = (at) =>
    db.doc(paths.presence(ali.id)).set({ isShared: true, isOnline: true, seenAt: new Date(at) });
  // Sync reads its newest changes once more after 10 s, which belongs to the start.
  await timers.pass(11_000);
  await showAliAt(1000);
  await until(() => seenAt === 1000);
  setAppState('background');
  await until(async () => (await read(paths.presence(me.id)))?.isOnline === false);

  const before = { ...phone.proxy.grpc };
  const fetches = jest.spyOn(globalThis, 'fetch');
  for (let passedMs = 0; passedMs < HOUR_MS; passedMs += 2 * MINUTE_MS) {
    await timers.pass(2 * MINUTE_MS);
    await showAliAt(2000 + passedMs);
  }
  const { documentsRead, writeCount } = phone.proxy.grpc;
  const requests = fetches.mock.calls.filter(([url]) => String(url).includes(REGION));
  fetches.mockRestore();
  expect(before.writeCount).toBeGreaterThan(0);
  expect([writeCount - before.writeCount, requests, seenAt]).toEqual([0, [], 1000]);
  expect(documentsRead - before.documentsRead).toBeLessThanOrEqual(30);

  await timers.within(
    PROMPTLY_MS,
    () => post(groupId, ali, 'lunch?'),
    shows('messages', ['Picnic | Ali: lunch?']),
  );
  setAppState('active');
  await until(() => seenAt > 1000);
});

test('on iOS, a background refresh fetches, alerts and sends the outbox', async () => {
  const { ali, chatId, phone } = await phoneWithAFriend(() => ({ push: backgroundRefresh }));
  phone.goOffline();
  await phone.send(chatId, 'on my way');
  setAppState('background');
  phone.proxy.set('up');
  await post(chatId, ali, 'where are you?');
  await timers.pass(HOUR_MS);
  expect([phone.device.tray.shown.size, await textsOnServer(chatId)]).toEqual([
    0,
    ['where are you?'],
  ]);

  const [, refresh] = defineTask.mock.lastCall;
  await runHeadless(refresh);
  expect([...phone.device.tray.shown.values()]).toMatchObject([
    { title: 'Ali', body: 'where are you?' },
  ]);
  expect(await textsOnServer(chatId)).toEqual(['where are you?', 'on my way']);
});
