import { directChatId } from '@domain/chats/conversation';
import { expect, test } from '../support/browser';
import { newMember, textsOnServer } from '../support/fixtures';
import { routeAction } from '../support/routeAction';
import { expectMessages, expectState, openChat, say, startChat } from '../support/steps/chats';

/** Ali has the chat open. Zainab is on her chats list. */
async function aliAndZainab(newPerson) {
  const [ali, zainab] = await Promise.all([
    newPerson({ displayName: 'Ali' }),
    newPerson({ displayName: 'Zainab' }),
  ]);
  await startChat(ali, zainab.member);
  await say(ali, 'هلو');
  await expectState(ali, 'هلو', 'delivered');
  const chatId = directChatId(ali.member.id, zainab.member.id);
  return { ali, zainab, onServer: () => textsOnServer(chatId) };
}

test('check 2: a text sent in airplane mode is queued, then delivered once @chats @core', async ({
  newPerson,
}) => {
  const { ali, zainab, onServer } = await aliAndZainab(newPerson);
  await ali.setAirplaneMode(true);
  await say(ali, 'from the air');
  await ali.sees('You are offline');
  await expectState(ali, 'from the air', 'queued');

  await ali.setAirplaneMode(false);
  await expectState(ali, 'from the air', 'delivered');
  await expect(
    zainab.row('chat', 'from the air').getByRole('img', { name: '2 unread' }),
  ).toBeVisible();
  await openChat(zainab, ali.member);
  await expectState(ali, 'from the air', 'read');
  for (const phone of [ali, zainab]) await expectMessages(phone, ['هلو', 'from the air']);
  expect(await onServer()).toEqual(['هلو', 'from the air']);

  await zainab.tap('Back');
  await expect(zainab.page.getByRole('img', { name: 'unread' })).toHaveCount(0);
});

test('with no network the app reopens on its chats, and its queue goes in order @chats', async ({
  newPerson,
}) => {
  const { ali, zainab } = await aliAndZainab(newPerson);
  await ali.hasStored('/history/');
  ali.proxy.set('down');
  for (const text of ['1', '2', '3']) await say(ali, text);

  ali.proxy.set('silent');
  await ali.restart();
  await expect(ali.row('chat', 'Zainab').getByRole('img', { name: 'Queued' })).toBeVisible();
  await ali.sees('You are offline');
  await openChat(ali, zainab.member);
  await expectMessages(ali, ['هلو', '1', '2', '3']);

  ali.proxy.set('up');
  await say(ali, '4');
  await openChat(zainab, ali.member);
  await expectState(ali, '4', 'read');
  for (const phone of [ali, zainab]) await expectMessages(phone, ['هلو', '1', '2', '3', '4']);
});

test('a server that stops answering shows as offline, and the composer still works @chats', async ({
  newPerson,
}) => {
  const { ali, onServer } = await aliAndZainab(newPerson);
  ali.proxy.set('silent');
  await say(ali, 'one');
  await ali.sees('You are offline');
  await say(ali, 'two');
  await expectState(ali, 'two', 'queued');

  ali.proxy.set('up');
  await expectState(ali, 'two', 'delivered');
  expect(await onServer()).toEqual(['هلو', 'one', 'two']);
});

test('three failed attempts show a message as failed, and Retry sends it @chats', async ({
  newPerson,
}) => {
  const [phone, friend] = await Promise.all([newPerson(), newMember()]);
  let attempts = 0;
  await routeAction(phone, 'chats.startDirect', (route) => {
    attempts += 1;
    return route.abort();
  });
  await startChat(phone, friend);
  await say(phone, 'hi');
  await expectState(phone, 'hi', 'failed');
  expect(attempts).toBe(3);

  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await expectState(phone, 'hi', 'sent');
});

test('signing out warns of an unsent message and leaves nothing for the next person @chats @account', async ({
  newPerson,
}) => {
  const { ali, onServer } = await aliAndZainab(newPerson);
  const aliId = ali.member.id;
  ali.proxy.set('silent');
  await say(ali, 'never sent');
  await ali.tap('Back');
  await ali.openSettings();
  await ali.tap('Sign out');
  await ali.sees('1 message has not been sent and will be lost.');
  await ali.tap('Cancel');
  await ali.signOut();

  ali.proxy.set('up');
  await ali.signIn(await newMember());
  await ali.sees('Start a chat');
  expect(await ali.stored()).not.toMatch(new RegExp(`${aliId}|never sent|هلو|Zainab`));
  expect(await onServer()).toEqual(['هلو']);
});
