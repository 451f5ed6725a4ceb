import { serverTimestamp } from 'firebase/firestore';
import { collections, paths } from '@domain/paths';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { answerOf } from '@/services/core/queries';
import { writeHistory } from '../../dev/samples/builders';
import { eventually, until } from '../support/eventually';
import { db, newChat, newMember, server, textsOnServer, writeNumbered } from '../support/fixtures';
import { isCaughtUp, startPhone } from '../support/headlessPhone';

const numbered = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => `m${from + index}`);

async function readerAndWriter() {
  const [reader, writer] = await Promise.all([newMember(), newMember()]);
  return { reader, writer, chatId: await newChat(writer, reader) };
}

test('a live burst larger than the listener’s window leaves no hole', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  const phone = await startPhone(reader);
  phone.read(chatId);
  await writeNumbered(chatId, writer, 150);
  await phone.shows(chatId, numbered(1, 150));
});

test('a message stamped before the newest but committed after it still arrives', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  const phone = await startPhone(reader);
  const now = Date.now();
  await writeHistory(server, chatId, [{ senderId: writer.id, text: 'later', at: now }]);
  await phone.hasSaved('later');
  phone.goOffline();
  await writeHistory(server, chatId, [{ senderId: writer.id, text: 'earlier', at: now - 15_000 }]);
  phone.goOnline();
  await phone.shows(chatId, ['earlier', 'later']);
});

test('a late commit behind a full window arrives, and a reconnect then reads no message again', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  const quietId = await newChat(await newMember(), reader);
  const phone = await startPhone(reader);
  const stampedAt = Date.now() - 3000;
  await writeNumbered(chatId, writer, 40);
  await eventually(() => expect(phone.unreadIn(chatId)).toBe(40));
  await writeHistory(server, quietId, [{ senderId: reader.id, text: 'late', at: stampedAt }]);
  await phone.shows(quietId, ['late:sent']);

  await phone.hasSaved(`bookmarks/messages":"${phone.chats.summaries[chatId].activeAt}`);
  await until(() => isCaughtUp(phone));
  phone.goOffline();
  phone.proxy.grpc.documentsRead = 0;
  await writeHistory(server, quietId, [{ senderId: reader.id, text: 'new', at: Date.now() }]);
  phone.goOnline();
  await phone.shows(quietId, ['late:sent', 'new:sent']);
  expect(phone.proxy.grpc.documentsRead).toBeLessThan(25);
});

test('a new device reads a few messages, gives every row its preview and count, and can page to the start', async () => {
  const { reader, writer, chatId: busyId } = await readerAndWriter();
  const oldFriend = await newMember();
  const quietId = await newChat(oldFriend, reader);
  await writeHistory(server, quietId, [
    { senderId: oldFriend.id, text: 'long ago', at: Date.now() - 900 * HOUR_MS },
  ]);
  await writeNumbered(busyId, writer, 130, { gapMs: HOUR_MS, readBy: [reader] });

  const phone = await startPhone(reader);
  await phone.shows(busyId, numbered(107, 130));
  await eventually(() => expect([busyId, quietId].map(phone.unreadIn)).toEqual([0, 1]));
  await phone.loadsAll(busyId);
  expect(phone.shown(busyId)).toEqual(numbered(1, 130));
});

test('paging passes messages that share one timestamp', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  await writeNumbered(chatId, writer, 120, { gapMs: 0 });
  const phone = await startPhone(reader);
  await phone.loadsAll(chatId);
  expect(phone.shown(chatId).sort()).toEqual(numbered(1, 120).sort());
});

test('a page that is read while one of its messages is sent again leaves no hole', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  const startedAt = Date.now() - HOUR_MS;
  const messages = numbered(1, 100).map((text, index) => ({
    id: text,
    senderId: text === 'm50' ? reader.id : writer.id,
    text,
    at: startedAt + index,
  }));
  await writeHistory(server, chatId, messages);
  const phone = await startPhone(reader);
  await until(() => isCaughtUp(phone));

  phone.proxy.grpc.writeLagMs = 3000;
  const { database } = phone.member;
  const stamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  void database.commit((batch) => batch.set(database.doc(paths.message(chatId, 'm50')), stamps));
  await phone.loadsAll(chatId);
  expect(phone.shown(chatId)).toEqual(numbered(1, 100).with(49, 'm50:sent'));
});

test('after a month away, the newest message alone marks no earlier one as read', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  const phone = await startPhone(reader);
  await writeNumbered(chatId, writer, 3);
  await until(() => phone.unreadIn(chatId) === 3);

  const { store, timeline } = phone.member.chats;
  let looks = 0;
  store.subscribe(({ summaries }, before) => {
    const isFirstBack = summaries[chatId].lastMessage && !before.summaries[chatId].lastMessage;
    if (isFirstBack && ++looks === 1) timeline.markSeen(chatId, Infinity);
  });
  const lastConnected = `members/${reader.id}/cache/followedAt/messages`;
  await phone.hasSaved(lastConnected);
  phone.goOffline();
  await until(() => phone.status === 'offline');
  phone.device.storage.rows[lastConnected] = String(Date.now() - 45 * DAY_MS);
  phone.goOnline();
  await until(() => looks > 0 && isCaughtUp(phone));
  expect(phone.unreadIn(chatId)).toBe(3);
});

test('messages of one moment each count as unread, once', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  const phone = await startPhone(reader);
  const at = Date.now();
  for (const count of [1, 2]) {
    await writeHistory(server, chatId, [{ senderId: writer.id, text: 'twin', at }]);
    await phone.shows(chatId, Array(count).fill('twin'));
  }
  await phone.member.chats.timeline.receive(phone.chats.histories[chatId].messages.slice(1));
  expect(phone.chats.summaries[chatId].unreadAt).toHaveLength(2);
});

test('what was read offline clears the count on another device, even across a restart', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  const [phone, tablet] = await Promise.all([startPhone(reader), startPhone(reader)]);
  await writeNumbered(chatId, writer, 3);
  for (const device of [phone, tablet]) {
    await eventually(() => expect(device.chats.summaries[chatId].unreadAt).toHaveLength(3));
  }

  phone.goOffline();
  phone.read(chatId);
  await phone.hasSaved(`\\"readUpTo\\":${phone.chats.summaries[chatId].myMarks.readUpTo}`);
  await phone.restart();
  phone.goOnline();
  await eventually(() => expect(tablet.chats.summaries[chatId].unreadAt).toEqual([]));
});

test('a malformed document is reported and hides nothing else', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  await db
    .collection(collections.messages(chatId))
    .add({ participantIds: [reader.id], updatedAt: new Date() });
  await writeNumbered(chatId, writer, 2);
  const phone = await startPhone(reader);
  expect(phone.shown(chatId)).toEqual(['m1', 'm2']);
  phone.kill();
  expect(phone.device.errors.splice(0)[0].message).toBe('Malformed document in messages');
});

test('a page asked for on a connection that has gone silent arrives after a reconnect', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  await writeNumbered(chatId, writer, 60, { gapMs: HOUR_MS, readBy: [reader] });
  const phone = await startPhone(reader);
  phone.member.chats.timeline.open(chatId);
  await eventually(() => expect(phone.chats.summaries[chatId].missed).toBeNull());
  phone.proxy.set('silent');
  phone.member.chats.timeline.loadOlder(chatId);
  await eventually(() => expect(phone.status).not.toBe('online'));
  phone.proxy.set('up');
  await phone.shows(chatId, numbered(1, 60));
});

test('a write that is confirmed before the listener hears of it has nothing read again', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  await writeNumbered(chatId, writer, 40, { gapMs: 1000, readBy: [reader] });
  const phone = await startPhone(reader);
  Object.assign(phone.proxy.grpc, { listenLagMs: 200, documentsRead: 0 });
  for (const text of ['1', '2', '3']) {
    await phone.send(chatId, text);
    await eventually(() => expect(phone.chats.outbox).toEqual([]));
  }
  expect(phone.proxy.grpc.documentsRead).toBeLessThan(20);
});

test('a message whose acknowledgement was lost, and that fell into a gap, leaves the outbox', async () => {
  const { reader, writer, chatId } = await readerAndWriter();
  const phone = await startPhone(reader);
  await phone.send(chatId, 'first');
  await phone.hasSentAll();
  phone.proxy.set('one-way');
  await phone.send(chatId, 'mine');
  await eventually(async () => expect(await textsOnServer(chatId)).toContain('mine'));
  const at = Date.now();
  await writeHistory(
    server,
    chatId,
    numbered(1, 40).map((text, index) => ({ senderId: writer.id, text, at: at + index })),
  );
  phone.goOnline();
  await phone.hasSentAll();
  await phone.loadsAll(chatId);
  expect(phone.runOf(chatId).messages.map(({ content }) => content.text)).toEqual([
    'first',
    'mine',
    ...numbered(1, 40),
  ]);
});

test('a list asked for on a connection that has gone silent arrives after a reconnect', async () => {
  const { reader, chatId } = await readerAndWriter();
  const phone = await startPhone(reader);
  phone.proxy.set('silent');
  const { chats, connection, queries } = phone.member;
  const page = queries.fetchQuery({
    queryKey: ['sharedMedia'],
    queryFn: () => answerOf(connection, () => chats.sharedMedia(chatId)(null)),
  });
  await eventually(() => expect(phone.status).not.toBe('online'));
  phone.proxy.set('up');
  expect(await page).toEqual({ ok: true, value: { items: [], next: null } });
});
