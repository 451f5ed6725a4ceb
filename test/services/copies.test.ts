// Search, stars, pins, quotes and notifications each show a message outside its chat's history.
// Stars, pins and quotes hold only its id, and all read it through `fetchReferenced`.
import { range, uniq } from 'es-toolkit';
import { MUTED_FOR_GOOD } from '@domain/chats/chatSettings';
import { paths } from '@domain/paths';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/time';
import { replaceWithTombstone } from '@functions/chats/tombstones';
import { unreadChatIds } from '@/services/chats/unreadChats';
import { keyOfMessage } from '@/stores/chatsStore';
import { must, writeHistory } from '../../dev/samples/builders';
import { eventually, until } from '../support/eventually';
import { db, newMember, server, writeNumbered } from '../support/fixtures';
import { newGroup, post } from '../support/groups';
import { startPhone } from '../support/headlessPhone';

let sender, reader, phone;

beforeEach(async () => {
  [sender, reader] = await Promise.all([newMember(), newMember()]);
});

const trayText = () => [...phone.device.tray.shown.values()].map(({ body }) => body).join('\n');

async function openSearch() {
  const search = phone.member.chats.createSearch();
  search.open();
  await until(() => search.progress.getState().hasReadDevice);
  return search;
}

const wordsIn = (copies) =>
  JSON.stringify(copies)
    .match(/secret \w+/g)
    ?.sort() ?? [];

test('what is edited away, deleted, expired or hidden survives in no copy', async () => {
  const groupId = await newGroup(sender, [reader]);
  const endings = {
    edited: (messageId) =>
      sender.act('chats.editMessage', { chatId: groupId, messageId, text: 'mended' }),
    deleted: (id) => sender.act('groups.deleteMessages', { groupId, messageIds: [id] }),
    expired: (id) => replaceWithTombstone(server, db.doc(paths.message(groupId, id)), 'expired'),
    hidden: (id) => phone.member.chats.settings.hide(groupId, id),
  };
  const names = Object.keys(endings);
  const postEach = (age, more) =>
    Promise.all(names.map((name) => post(groupId, sender, `secret ${age}_${name}`, more)));

  // The old ones lie further back than the device holds.
  const oldIds = await postEach('old', { at: Date.now() - 5 * MINUTE_MS });
  await writeNumbered(groupId, sender, 40, { gapMs: SECOND_MS });
  phone = await startPhone(reader);
  await until(() => phone.chats.summaries[groupId]?.missed === null);
  phone.app.attention.setState({ isInForeground: false });
  const newIds = await postEach('new');
  await phone.hasSaved('secret new_hidden');

  const search = await openSearch();
  const copies = () => ({
    search: wordsIn(search.find('secret')),
    referenced: wordsIn(phone.chats.referenced),
    tray: wordsIn(trayText()),
    saved: uniq(wordsIn(phone.device.storage.rows)),
  });
  const all = (...ages) =>
    ages.flatMap((age) => names.map((name) => `secret ${age}_${name}`)).sort();
  await eventually(() => expect(copies().search).toEqual(all('new')));
  search.fetchOlder();
  await eventually(() => {
    for (const id of [...oldIds, ...newIds]) phone.member.chats.fetchReferenced(groupId, id);
    expect(copies()).toEqual({
      search: all('new', 'old'),
      referenced: all('new', 'old'),
      tray: all('new'),
      saved: all('new'),
    });
  });
  expect(search.hasOlder()).toBe(false);

  for (const ids of [oldIds, newIds])
    await Promise.all(names.map((name, index) => endings[name](ids[index])));
  await eventually(() =>
    expect(copies()).toEqual({ search: [], referenced: [], tray: [], saved: [] }),
  );
  expect(search.find('mended')).toHaveLength(2);
  expect([...phone.device.tray.shown.values()]).toMatchObject([
    { body: expect.stringContaining('mended'), isCorrection: true },
  ]);
});

test('a copy of an old message is read again after sync has skipped its deletion', async () => {
  const groupId = await newGroup(sender, [reader]);
  const id = await post(groupId, sender, 'secret old', { at: Date.now() - DAY_MS });
  await writeNumbered(groupId, sender, 40, { gapMs: MINUTE_MS });
  phone = await startPhone(reader);
  const shows = (kind) =>
    eventually(() => {
      phone.member.chats.fetchReferenced(groupId, id);
      expect(phone.chats.referenced[keyOfMessage(groupId, id)].content.kind).toBe(kind);
    });
  await until(() => phone.chats.summaries[groupId]?.missed === null);
  await shows('text');

  phone.goOffline();
  must(await sender.act('groups.deleteMessages', { groupId, messageIds: [id] }));
  await writeHistory(
    server,
    groupId,
    range(40).map(() => ({ senderId: sender.id, text: 'later', at: Date.now() })),
  );
  phone.goOnline();
  await shows('deleted');
});

test('only a mention gets through a mute or the archive, and an edit can take it back', async () => {
  const [mutedId, archivedId] = await Promise.all(range(2).map(() => newGroup(sender, [reader])));
  phone = await startPhone(reader);
  await until(() =>
    [mutedId, archivedId].every((id) => phone.chats.summaries[id]?.missed === null),
  );
  phone.app.attention.setState({ isInForeground: false });
  phone.member.chats.settings.mute(mutedId, MUTED_FOR_GOOD);
  phone.member.chats.settings.archive(archivedId, true);

  const mentionIds = [];
  for (const groupId of [mutedId, archivedId]) {
    await post(groupId, sender, 'chatter', { at: Date.now() + 1 });
    mentionIds.push(
      await post(groupId, sender, `@${reader.username} tea?`, { at: Date.now() + 2 }),
    );
  }
  await eventually(() => expect(trayText().match(/tea|chatter/g)).toEqual(['tea', 'tea']));
  await eventually(() => expect(unreadChatIds(phone.chats, Date.now())).toHaveLength(2));

  must(
    await sender.act('chats.editMessage', {
      chatId: mutedId,
      messageId: mentionIds[0],
      text: 'tea?',
    }),
  );
  await eventually(() => expect(unreadChatIds(phone.chats, Date.now())).toEqual([archivedId]));
});

test('messages of the very same moment each notify once, though they arrive apart', async () => {
  const groupId = await newGroup(sender, [reader]);
  phone = await startPhone(reader);
  await until(() => phone.chats.summaries[groupId]?.missed === null);
  phone.app.attention.setState({ isInForeground: false });

  const at = Date.now() + 1;
  for (const [position, text] of ['tea', 'dates'].entries()) {
    await post(groupId, sender, text, { at });
    await until(() => phone.chats.summaries[groupId].unreadAt.length > position);
  }
  await eventually(() =>
    expect(
      trayText()
        .match(/tea|dates/g)
        .sort(),
    ).toEqual(['dates', 'tea']),
  );
});
