// A long absence, and the text and files that people really send.
import sharp from 'sharp';
import { paths } from '@domain/paths';
import { expect, test } from '../support/browser';
import { drawnOrder } from '../support/drawnOrder';
import { newChat, newMember, read, textsOnServer, writeNumbered } from '../support/fixtures';
import { post } from '../support/groups';
import { animation, lettersOnClear, longScreenshot } from '../support/mediaFiles';
import { expectState, messageOn, openChat, say } from '../support/steps/chats';
import { fromMenu, longPressOn } from '../support/steps/groups';
import { attach, twoInAChat } from '../support/steps/media';

test('300 unread at 200 kbit/s open at the first, fill on scrolling, and are read only as far as seen @chats', async ({
  newPerson,
}) => {
  const [phone, friend] = await Promise.all([newPerson(), newMember({ displayName: 'Friend' })]);
  const chatId = await newChat(friend, phone.member);
  await phone.setAirplaneMode(true);
  await writeNumbered(chatId, friend, 300, { gapMs: 60_000 });
  const minutesUnread = async () =>
    (Date.now() - ((await read(paths.cursor(chatId, phone.member.id)))?.readUpTo.toMillis() ?? 0)) /
    60_000;
  phone.proxy.slowTo({ kbps: 200, roundTripMs: 100 });
  await phone.setAirplaneMode(false);
  await expect(phone.row('chat', 'Friend')).toContainText(/m300.*99\+/);

  await openChat(phone, friend);
  await expect(phone.text('Unread messages')).toBeInViewport();
  await expect(messageOn(phone, 'm1')).toBeInViewport();
  await expect.poll(minutesUnread).toBeLessThan(300);
  expect(await minutesUnread()).toBeGreaterThan(272);

  await messageOn(phone, 'm1').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 400);
    await expect(messageOn(phone, 'm50')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await expect.poll(minutesUnread).toBeLessThan(255);
  expect(await minutesUnread()).toBeGreaterThan(205);

  await phone.tap('Jump to newest');
  await expect(messageOn(phone, 'm300')).toBeInViewport();
  await expect(messageOn(phone, 'm295')).toBeInViewport();
  await expect.poll(minutesUnread).toBeLessThan(10);
});

test('numbers and lines are drawn in order, a huge text is clipped, and a queued one is cancelled @chats', async ({
  newPerson,
}) => {
  const [phone, friend] = await Promise.all([newPerson(), newMember({ displayName: 'Friend' })]);
  const chatId = await newChat(friend, phone.member);
  const drawn = {
    'رقمي 0780 000 1234': '07800001234يمقر',
    'اتصل +964 780 000 1234': '+9647800001234لصتا',
    '٠٧٨٠ ٠٠٠ ١٢٣٤': '٠٧٨٠٠٠٠١٢٣٤',
    'Hi\nاشتريت iPhone جديد!': 'Hi!ديدجiPhoneتيرتشا',
  };
  for (const text of Object.keys(drawn)) await post(chatId, friend, text);
  await openChat(phone, friend);
  // A list that is opening replaces its rows, and a replaced row has no place to measure.
  for (const [text, order] of Object.entries(drawn)) {
    const message = phone.row('message', '').getByText(text.split(/\s/)[0]);
    await expect.poll(() => drawnOrder(message)).toBe(order);
  }

  const heightOf = async (text) => (await messageOn(phone, text).boundingBox())?.height;
  for (const text of ['ok', '😂']) await post(chatId, friend, text);
  // One line holds a short text and its time.
  await expect.poll(() => heightOf('ok')).toBeLessThan(45);
  await expect.poll(() => heightOf('😂')).toBeGreaterThan(65);

  await post(chatId, friend, `Top${'\n'.repeat(3990)}Foot`);
  const huge = phone.row('message', 'Top');
  await phone.tap('Read more');
  await expect(huge).toContainText('Foot');
  expect((await huge.boundingBox()).height).toBeLessThan(300);

  await phone.setAirplaneMode(true);
  await say(phone, 'regret');
  await longPressOn(phone, 'regret', 'Cancel sending');
  await say(phone, 'deleted with the chat');
  await fromMenu(phone, 'Delete chat', 'Delete chat');
  await post(chatId, friend, 'again');
  await phone.setAirplaneMode(false);
  await openChat(phone, friend);
  await say(phone, 'meant');
  await expect
    .poll(async () => (await textsOnServer(chatId)).slice(-2))
    .toEqual(['again', 'meant']);
});

test('a long screenshot, a see-through picture and an animation arrive as they were, each with its caption @media', async ({
  newPerson,
}) => {
  const [sender, reader] = await twoInAChat(newPerson);
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  await attach(sender, 'gallery', [
    { name: 'long.png', mimeType: 'image/png', buffer: await longScreenshot() },
    { name: 'letters.png', mimeType: 'image/png', buffer: await lettersOnClear() },
    { name: 'dance.gif', mimeType: 'image/gif', buffer: await animation('gif') },
    { name: 'IMG_1.HEIC', mimeType: 'image/heic', buffer: heic },
  ]);
  for (const [index, caption] of ['long', 'letters', 'dance'].entries()) {
    await sender.page.getByRole('radio', { name: `${index + 1} of 4` }).click();
    await sender.field('Add a caption').fill(caption);
  }
  await sender.tap('Send');
  await sender.sees('HEIC files cannot be converted here');

  async function pictureIn(within) {
    const bytes = await within
      .locator('img')
      .last()
      .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
    return sharp(Buffer.from(bytes));
  }
  const album = reader.row('message', 'dance');
  await expect(album).toContainText(/long.*letters.*dance/s);
  const [long, letters, dance] = await album.getByRole('button', { name: 'Photo' }).all();
  expect((await (await pictureIn(dance)).metadata()).pages).toBe(3);
  const [{ min, mean }] = (await (await pictureIn(letters)).stats()).channels;
  expect([min < 50, mean > 150]).toEqual([true, true]);

  await long.click();
  const whole = reader.page.getByRole('img', { name: 'Photo' }).last();
  await expect.poll(() => whole.evaluate((image) => image.naturalWidth)).toBeGreaterThan(720);
  expect((await whole.boundingBox()).width).toBe(reader.page.viewportSize().width);

  await reader.member.act('people.setBlocked', { userId: sender.member.id, isBlocked: true });
  await sender.restart();
  await openChat(sender, reader.member);
  await attach(sender, 'gallery', [
    { name: 'letters.png', mimeType: 'image/png', buffer: await lettersOnClear() },
  ]);
  await sender.field('Add a caption').fill('refused');
  await sender.tap('Send');
  await expectState(sender, 'refused', 'failed');
  await expect(sender.button('Cancel upload')).toHaveCount(0);
});
