// Many groups and long absences. The large cases have a project of their own, since the emulator
// runs every listener's query again over a whole collection at each commit.
import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { collections, paths } from '@domain/paths';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { replaceWithTombstone } from '@functions/chats/tombstones';
import { orderedChatIds } from '@/services/chats/chatRows';
import { writeHistory } from '../../dev/samples/builders';
import { eventually, until } from '../support/eventually';
import { newChat, newMemberOf } from '../support/fixtures';
import { newGroups } from '../support/groups';
import { isCaughtUp, startPhone } from '../support/headlessPhone';
import { emptyProject, newProject } from '../support/money';
import { startFunctionsHost } from '../support/simulation/functionsHost';

const cleanUps = [];
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

const numbered = (from, to) => range(from, to + 1).map((number) => `m${number}`);

async function twoPeople() {
  const project = newProject();
  const [reader, writer] = await Promise.all(
    ['Reader', 'Writer'].map((displayName) =>
      newMemberOf(project, { displayName, pin: undefined }),
    ),
  );
  const host = await startFunctionsHost(project);
  cleanUps.push(host.close, () => emptyProject(project));
  const route = { projectId: project.projectId, functionsPort: host.port };
  // A minute apart, starting a week ago.
  let at = Date.now() - 7 * DAY_MS;
  const write = (chatId, texts, sender = writer) =>
    writeHistory(
      project,
      chatId,
      texts.map((text) => ({ id: text, senderId: sender.id, text, at: (at += MINUTE_MS) })),
    );
  const readUpTo = async (chatId) => {
    const cursor = await project.db.doc(paths.cursor(chatId, reader.id)).get();
    const messages = project.db.collection(collections.messages(chatId));
    return (await messages.where('createdAt', '==', cursor.get('readUpTo') ?? 0).get()).docs[0]?.id;
  };
  const chatId = await newChat(writer, reader);
  return {
    project,
    reader,
    writer,
    chatId,
    write,
    readUpTo,
    newPhone: () => startPhone(reader, undefined, route),
  };
}

test('the 300th group is as live as the first, on a new device too, and a quiet reconnect reads at most 60', async () => {
  const { project, reader, writer, write, newPhone } = await twoPeople();
  const ids = await newGroups(project, [writer, reader], 300);
  const activeIds = [299, 3, 150, 77, 31].map((index) => ids[index]);
  for (const id of activeIds) await write(id, numbered(1, id === ids[150] ? 40 : 1));
  const phone = await newPhone();
  await until(() => isCaughtUp(phone) && ids.every((id) => phone.chats.summaries[id].group));
  expect(orderedChatIds(phone.chats).slice(0, 5)).toEqual(activeIds.toReversed());
  expect(activeIds.map(phone.unreadIn)).toEqual([1, 1, 40, 1, 1]);

  const toasts = [];
  phone.app.toasts.subscribe(({ toast }) => toast && toasts.push(toast.title));
  const say = (id) =>
    writeHistory(project, id, [
      { id: randomUUID(), senderId: writer.id, text: 'news', at: Date.now() },
    ]);
  const { id, group } = phone.chats.summaries[orderedChatIds(phone.chats)[299]];
  await say(id);
  await eventually(() =>
    expect([orderedChatIds(phone.chats)[0], phone.unreadIn(id), toasts]).toEqual([
      id,
      1,
      [group.title],
    ]),
  );

  // It is quiet once the memberships, which are only seconds old, are behind the sync cursors.
  const joined = await project.db.doc(paths.member(ids[299], reader.id)).get();
  const syncCursorOf = (name) =>
    phone.device.storage.rows[`members/${reader.id}/cache/bookmarks/${name}`];
  await until(() =>
    ['memberships', 'cursors'].every(
      (name) => syncCursorOf(name) >= joined.get('updatedAt').toMillis(),
    ),
  );
  phone.goOffline();
  phone.proxy.grpc.documentsRead = 0;
  await say(ids[3]);
  phone.goOnline();
  await until(
    () => phone.chats.summaries[ids[3]].reportedMarks.deliveredUpTo > Date.now() - DAY_MS,
  );
  expect(phone.proxy.grpc.documentsRead).toBeLessThanOrEqual(60);
});

test('returning to 5,000 unread reads at most 200, opens at the first, and marks only what was seen', async () => {
  const { project, reader, writer, chatId, write, readUpTo, newPhone } = await twoPeople();
  const groupIds = await newGroups(project, [writer, reader], 9);
  const chatIds = [chatId, ...groupIds];
  await write(chatId, ['old']);
  const phone = await newPhone();
  const leave = phone.read(chatId);
  await until(async () => isCaughtUp(phone) && (await readUpTo(chatId)) === 'old');
  leave();
  phone.goOffline();
  const counts = [3000, 1000, 500, 260, 120, 60, 40, 12, 7, 1];
  for (const [index, id] of chatIds.entries()) await write(id, numbered(1, counts[index]));

  phone.proxy.grpc.documentsRead = 0;
  const { store, timeline } = phone.member.chats;
  const shownInTurn = new Set();
  store.subscribe(() => shownInTurn.add(phone.shown(chatId).join()));
  phone.goOnline();
  await until(() => phone.runOf(chatId).newer);
  timeline.open(chatId);
  await phone.shows(chatId, ['old', ...numbered(1, 40)]);
  await eventually(() =>
    expect(chatIds.map(phone.unreadIn)).toEqual(counts.map((count) => Math.min(count, 100))),
  );
  expect(orderedChatIds(phone.chats)).toEqual(chatIds.toReversed());
  expect(phone.proxy.grpc.documentsRead).toBeLessThanOrEqual(200);
  expect([...shownInTurn].filter((shown) => shown.includes('m3000'))).toEqual([]);
  expect(phone.runOf(chatId).newer).toBeDefined();

  timeline.markSeen(chatId, Infinity);
  await eventually(async () => expect(await readUpTo(chatId)).toBe('m39'));
});

test('a catch-up that is cut goes on after a restart, and another device’s reading lowers the count', async () => {
  const { reader, chatId, write, readUpTo, newPhone } = await twoPeople();
  const phone = await newPhone();
  phone.goOffline();
  await write(chatId, numbered(1, 60));
  await write(chatId, ['mine'], reader);
  await write(chatId, numbered(61, 90));
  const stop = phone.member.chats.store.subscribe(({ summaries }) => {
    if (!summaries[chatId].missed) return;
    stop();
    phone.goOffline();
  });
  phone.goOnline();
  await phone.hasSaved('m90');
  await phone.restart();
  expect(phone.chats.summaries[chatId].missed).not.toBeNull();
  phone.goOnline();
  await eventually(() => expect(phone.unreadIn(chatId)).toBe(90));

  const tablet = await newPhone();
  tablet.member.chats.timeline.open(chatId);
  await tablet.shows(chatId, numbered(1, 40));
  tablet.member.chats.timeline.markSeen(chatId, tablet.runOf(chatId).messages[9].createdAt);
  await eventually(async () =>
    expect([await readUpTo(chatId), phone.unreadIn(chatId)]).toEqual(['m10', 80]),
  );
  phone.member.chats.timeline.open(chatId);
  await phone.shows(chatId, numbered(11, 50));
});

test.each([2, 30])('%i deletions behind a gap reach what the phone holds', async (count) => {
  const { project, chatId, write, newPhone } = await twoPeople();
  const regrets = range(count).map((number) => `regret${number}`);
  await write(chatId, [...regrets, 'kept']);
  const phone = await newPhone();
  await phone.loadsAll(chatId);
  phone.goOffline();
  for (const [index, id] of regrets.entries()) {
    const message = project.db.doc(paths.message(chatId, id));
    await replaceWithTombstone(project, message, index === 0 ? 'deleted' : 'expired');
    await message.update({ updatedAt: new Date(phone.chats.summaries[chatId].activeAt + 1) });
  }
  await write(chatId, numbered(1, 50));
  phone.goOnline();
  await eventually(() => {
    expect(phone.unreadIn(chatId)).toBe(51);
    expect(JSON.stringify([phone.chats, phone.device.storage.rows])).not.toMatch(/text\W+regret/);
  });
  await phone.loadsAll(chatId);
  expect(phone.shown(chatId)).toEqual([undefined, 'kept', ...numbered(1, 50)]);
});
