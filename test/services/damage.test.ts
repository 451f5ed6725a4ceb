// One malformed document or stored row costs only itself, and the rest comes back from the server.
import { paths } from '@domain/paths';
import { HOUR_MS } from '@domain/time';
import { writeHistory } from '../../dev/samples/builders';
import { age } from '../../dev/server/passTime';
import { eventually } from '../support/eventually';
import { startPhone } from '../support/headlessPhone';
import { db, newChat, newMember, server, textsOnServer, writeNumbered } from '../support/fixtures';

async function phoneWithAChat() {
  const [owner, friend] = await Promise.all([newMember(), newMember()]);
  const chatId = await newChat(owner, friend);
  await writeHistory(server, chatId, [{ senderId: friend.id, text: 'old', at: Date.now() }]);
  await age(db.doc(paths.conversation(chatId)), HOUR_MS);
  const phone = await startPhone(owner);
  await phone.hasSaved('bookmarks/messages');
  return { owner, friend, chatId, phone };
}

/** Closes the app, and puts `json` in each row whose key matches. */
function spoil(phone, pattern, json) {
  phone.kill();
  const { rows } = phone.device.storage;
  for (const key of Object.keys(rows)) if (pattern.test(key)) rows[key] = json;
}

test('an unreadable bookmark leaves no hole in a chat', async () => {
  const { friend, chatId, phone } = await phoneWithAChat();
  spoil(phone, /bookmarks\/messages/, '{');
  await writeNumbered(chatId, friend, 60);
  await phone.launch();
  await eventually(() => expect(phone.unreadIn(chatId)).toBe(61));
  await phone.loadsAll(chatId);
  expect(phone.shown(chatId)).toHaveLength(61);
});

test('an unreadable row of the chats list comes back whole, even if it is overwritten offline', async () => {
  const { owner, chatId, phone } = await phoneWithAChat();
  const newer = await newMember();
  await writeNumbered(await newChat(owner, newer), newer, 1);
  const syncCursor = () =>
    phone.device.storage.rows[`members/${owner.id}/cache/bookmarks/messages`];
  await eventually(() => expect(Number(syncCursor())).toBeGreaterThan(Date.now() - HOUR_MS / 2));

  spoil(phone, /summaries\//, '[]');
  phone.proxy.set('down');
  await phone.launch();
  await phone.hasSaved('bookmarks/memberships":"0"');
  spoil(phone, /summaries\//, '{}');
  phone.proxy.set('up');
  await phone.launch();

  await eventually(() => expect(phone.chats.summaries[chatId]).toBeDefined());
  phone.member.chats.timeline.fillSummary(chatId);
  await eventually(() => {
    const { lastMessage, unreadAt } = phone.chats.summaries[chatId];
    expect([lastMessage?.content.text, unreadAt.length]).toEqual(['old', 1]);
  });
});

test('an unreadable or unsendable entry holds back no other in the outbox', async () => {
  const { chatId, phone } = await phoneWithAChat();
  phone.goOffline();
  for (const text of ['unreadable', 'unsendable', 'sound']) await phone.send(chatId, text);
  const [unreadable, unsendable] = phone.chats.outbox;
  spoil(phone, new RegExp(unreadable.id), '{"id":');
  spoil(phone, new RegExp(unsendable.id), JSON.stringify({ ...unsendable, firstTriedAt: 1e300 }));
  phone.proxy.set('up');
  await phone.launch();

  await eventually(async () => expect(await textsOnServer(chatId)).toEqual(['old', 'sound']));
  expect(phone.shown(chatId)).toContain('unsendable:failed');
  expect(phone.device.errors.splice(0)[0].message).toBe(
    'A row of the durable store could not be read',
  );
});

test('a malformed account, profile or wallet leaves the device’s copy on show', async () => {
  const { owner, phone } = await phoneWithAChat();
  const shown = () => [phone.member.account.store.getState(), phone.wallet.wallet];
  await Promise.all(['account', 'profile', 'wallet'].map((row) => phone.hasSaved(`cache/${row}"`)));
  // Recording this device's use changes the account once more.
  await phone.hasSaved('Test phone');
  const before = shown();
  await db.doc(paths.account(owner.id)).update({ role: 7 });
  await db.doc(paths.profile(owner.id)).update({ displayName: 7 });
  await db.doc(paths.wallet(owner.id)).update({ lastSentAt: 'never' });

  await eventually(() => expect(new Set(phone.device.errors.map(String)).size).toBe(3));
  expect(shown()).toEqual(before);
  phone.kill();
  phone.device.errors.length = 0;
});
