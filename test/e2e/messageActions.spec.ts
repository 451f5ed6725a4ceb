import { paths } from '@domain/paths';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { sweepMessages } from '@functions/chats/sweepMessages';
import { age } from '../../dev/server/passTime';
import { expect, test } from '../support/browser';
import { db, newChat, newMember, server, textsOnServer, writeNumbered } from '../support/fixtures';
import { newGroup, post } from '../support/groups';
import { expectState, messageOn, openChat, say } from '../support/steps/chats';
import {
  bubbleOn,
  checkbox,
  fromMenu,
  longPress,
  longPressOn,
  radio,
} from '../support/steps/groups';
import { twoInAChat } from '../support/steps/media';

const quoteIn = (phone, text) => messageOn(phone, text).getByTestId('quote');

async function search(phone, query) {
  await fromMenu(phone, 'Search in chat');
  await phone.field('Search in chat').fill(query);
}

const setHidden = ({ page }, isHidden) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isHidden ? 'hidden' : 'visible',
  );

test('check 3: after 24 hours a timed message has gone from both devices, online or not @groups @core', async ({
  newPerson,
}) => {
  const [sender, reader] = await twoInAChat(newPerson);
  const chatId = await newChat(sender.member, reader.member);
  await fromMenu(sender, /^Disappearing messages/);
  await radio(sender, '24 hours').click();
  await reader.sees('set new messages to disappear after 24 hours');
  await say(sender, 'fleeting');
  await expect(
    messageOn(reader, 'fleeting').getByRole('img', { name: 'Disappears after 24 hours' }),
  ).toBeVisible();
  await fromMenu(reader, /^Disappearing messages/);
  await radio(reader, 'Off').click();
  await reader.sees('You turned off disappearing messages');
  await longPressOn(reader, 'fleeting', 'Reply');
  await say(reader, 'lasting');
  await expect(quoteIn(sender, 'lasting')).toContainText('fleeting');
  await expectState(reader, 'lasting', 'read');
  await reader.hasStored('fleeting');

  // One device has only its own clock, and the other only the server's sweep.
  reader.proxy.set('down');
  await reader.page.clock.setSystemTime(Date.now() + DAY_MS + MINUTE_MS);
  await reader.restart();
  await openChat(reader, sender.member);
  await age(db.doc(paths.conversation(chatId)), DAY_MS);
  await sweepMessages(server);
  expect(await textsOnServer(chatId)).not.toContain('fleeting');
  for (const phone of [sender, reader]) {
    await expect(quoteIn(phone, 'lasting')).toHaveText('This message is no longer here');
    await phone.doesNotSee('fleeting');
    await search(phone, 'fleeting');
    await phone.sees('No matches');
    await expect.poll(phone.stored).not.toContain('fleeting');
  }
});

test('a message is answered by a swipe, reacted to, copied, forwarded, deleted and reported @groups @core', async ({
  newPerson,
}) => {
  const [zainab, ali] = await twoInAChat(newPerson, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const sara = await newMember({ displayName: 'Sara' });
  const elsewhere = [await newGroup(zainab.member), await newChat(zainab.member, sara)];
  await zainab.sees('online');
  await ali.field('Message').pressSequentially('tea?');
  await expect(zainab.page.getByTestId('typing')).toBeVisible();
  await ali.tap('Send');

  await bubbleOn(zainab, 'tea?').hover();
  await expect(zainab.page.getByTestId('typing')).toBeHidden();
  const { y, height } = await bubbleOn(zainab, 'tea?').boundingBox();
  await zainab.page.mouse.down();
  await zainab.page.mouse.move(330, y + height / 2, { steps: 4 });
  await zainab.page.mouse.up();
  await say(zainab, 'always');
  await expect(quoteIn(ali, 'always')).toContainText('tea?');

  await longPressOn(zainab, 'tea?');
  await checkbox(zainab, 'React with 👍').click();
  await longPress(ali, checkbox(ali, '👍 1'), ali.page.getByRole('dialog').getByText('Zainab'));
  await ali.tap('Close');
  await longPressOn(zainab, 'tea?', 'Copy');
  await zainab.seesToast('Copied');
  expect(await zainab.page.evaluate(() => navigator.clipboard.readText())).toBe('tea?');

  await longPressOn(zainab, 'tea?', 'Forward');
  for (const name of ['Picnic', 'Sara']) await checkbox(zainab, name).click();
  await zainab.tap('Forward');
  for (const chatId of elsewhere) await expect.poll(() => textsOnServer(chatId)).toContain('tea?');

  await longPressOn(ali, 'tea?', 'Delete');
  await ali.tap('Delete for all');
  await expect(quoteIn(zainab, 'always')).toContainText('This message was deleted');
  await zainab.doesNotSee('tea?');
  await longPressOn(ali, 'm1', 'Delete');
  await expect(ali.button('Delete for all')).toBeHidden();
  await ali.tap('Delete for me');
  await expect(messageOn(ali, 'm1')).toBeHidden();
  await expect(messageOn(zainab, 'm1')).toBeVisible();

  await longPressOn(ali, 'always', 'Report');
  await radio(ali, 'Spam').click();
  await ali.page.getByRole('switch').click();
  await ali.tap('Send report');
  await ali.seesToast('Report sent');
  await ali.sees('You blocked this person.');
});

test('a quote and a search reach far back, and a chat is pinned and cleared @groups', async ({
  newPhone,
}) => {
  const [me, friend, other, phone] = await Promise.all([
    newMember(),
    newMember({ displayName: 'Friend' }),
    newMember({ displayName: 'Other' }),
    newPhone(),
  ]);
  const chatId = await newChat(friend, me);
  await post(chatId, friend, 'سڵاو ڕۆژان', { at: Date.now() - 2 * DAY_MS });
  const replyToId = await post(chatId, friend, 'وين رُوژان؟', { at: Date.now() - 2 * HOUR_MS });
  await writeNumbered(chatId, friend, 450, { gapMs: MINUTE_MS, readBy: [me] });
  await post(chatId, me, 'answer', { replyToId });
  await post(await newChat(other, me), other, 'newer');
  await phone.signIn(me);
  await openChat(phone, friend);
  await quoteIn(phone, 'answer').getByText('وين رُوژان؟').click();
  await expect(bubbleOn(phone, 'وين رُوژان؟')).toBeInViewport();

  await search(phone, 'روژان');
  await phone.sees('1 of 1');
  await phone.tap('Search further back');
  await phone.tap('Earlier match');
  await phone.sees('2 of 2');
  await expect(messageOn(phone, 'سڵاو ڕۆژان')).toBeInViewport();
  await phone.tap('Close');
  await fromMenu(phone, 'Clear chat', 'Clear chat');
  await phone.sees('No messages yet');
  await phone.tap('Back');

  await longPress(phone, phone.row('chat', 'Friend'), phone.button('Pin to top'));
  await phone.tap('Pin to top');
  await expect
    .poll(async () => (await phone.rowsFromTop('chat'))[0])
    .toMatch(/Friend\s+No messages/);
});

test('news shows as a toast or in the tray and opens its chat; last seen can be hidden @groups', async ({
  newPerson,
}) => {
  const [zainab, ali] = await twoInAChat(newPerson);
  await ali.page.evaluate(() => {
    window.tray = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.tray.push(this);
      }
    };
  });
  await ali.tap('Back');
  await say(zainab, 'one');
  await expect(ali.page.getByRole('tab', { name: '1 unread' })).toBeVisible();
  await ali.seesToast('one');
  await expectState(zainab, 'one', 'read');

  await ali.tap('Back');
  await ali.openSettings();
  await ali.page.getByRole('switch', { name: 'Show previews' }).click();
  await setHidden(ali, true);
  await zainab.sees(/^last seen/);
  await say(zainab, 'two');
  await expect
    .poll(() => ali.page.evaluate(() => tray.map(({ title, body }) => [title, body])))
    .toEqual([['Zainab', 'Tap to see what is new.']]);
  await setHidden(ali, false);
  await zainab.sees('online');
  await ali.tap(/Who can reach you/);
  await ali.page.getByRole('switch', { name: 'Online and last seen' }).click();
  await zainab.sees(`@${ali.member.username}`);
  await ali.page.evaluate(() => tray[0].onclick());
  await expect(messageOn(ali, 'two')).toBeVisible();

  await fromMenu(zainab, 'Mute', 'For 8 hours');
  await zainab.tap('Back');
  await say(ali, 'three');
  await expect(zainab.row('chat', 'three').getByRole('img', { name: 'Muted' })).toBeVisible();
  expect(await zainab.page.getByRole('status').count()).toBe(0);
  await expect(zainab.page.getByRole('tab', { name: 'unread' })).toBeHidden();
});
