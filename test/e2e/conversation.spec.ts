import { HOUR_MS } from '@domain/time';
import { writeReadMark } from '../../dev/samples/builders';
import { expect, test } from '../support/browser';
import { expectState, messageOn, openChat, say, startChat } from '../support/steps/chats';
import { newChat, newMember, server, writeNumbered } from '../support/fixtures';

async function longChat(newPhone, { count, unread }) {
  const [member, friend, phone] = await Promise.all([
    newMember(),
    newMember({ displayName: 'Friend' }),
    newPhone(),
  ]);
  const chatId = await newChat(friend, member);
  await writeNumbered(chatId, friend, count, { gapMs: HOUR_MS });
  await writeReadMark(server, chatId, member.id, Date.now() - (unread + 0.5) * HOUR_MS);
  await phone.signIn(member);
  return { phone, friend };
}

test('a long chat opens at its newest, pages back to its first, and jumps back @chats', async ({
  newPhone,
}) => {
  const { phone, friend } = await longChat(newPhone, { count: 150, unread: 0 });
  await openChat(phone, friend);
  await expect(messageOn(phone, 'm150')).toBeInViewport({ ratio: 1 });

  const pills = new Set();
  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, -600);
    for (const pill of await phone.text(/^(Today|Yesterday)$/).allInnerTexts()) pills.add(pill);
    await expect(messageOn(phone, 'm1')).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [50] });
  expect([...pills]).toContain('Yesterday');

  await phone.tap('Jump to newest');
  await expect(messageOn(phone, 'm150')).toBeInViewport({ ratio: 1 });
  await expect(phone.button('Jump to newest')).toBeHidden();
});

test('a screen taller than what the device holds is filled @chats', async ({ newPhone }) => {
  const { phone, friend } = await longChat(newPhone, { count: 40, unread: 0 });
  await phone.page.setViewportSize({ width: 700, height: 2400 });
  await openChat(phone, friend);
  await expect(messageOn(phone, 'm1')).toBeAttached();
});

test('an older page arrives without moving what is being read @chats', async ({ newPhone }) => {
  const { phone, friend } = await longChat(newPhone, { count: 90, unread: 0 });
  // Cut off any sooner, the device would not know that there are earlier messages.
  await phone.hasStored('gaps\\":[{');
  await phone.setAirplaneMode(true);
  await openChat(phone, friend);
  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, -900);
    // A list that is still opening goes back to its end.
    await phone.page.waitForTimeout(1000);
    await expect(phone.text('Earlier messages load when you are online.')).toBeInViewport({
      timeout: 150,
    });
  }).toPass({ intervals: [50] });

  await phone.setAirplaneMode(false);
  await expect(messageOn(phone, 'm66')).toBeAttached();
  await expect(messageOn(phone, 'm67')).toBeInViewport();
});

test('a chat opens at its first unread message, and sending goes to the end @chats', async ({
  newPhone,
}) => {
  const { phone, friend } = await longChat(newPhone, { count: 90, unread: 60 });
  await expect(phone.row('chat', 'Friend').getByRole('img', { name: '60 unread' })).toBeVisible();
  await openChat(phone, friend);
  await expect(phone.text('Unread messages')).toBeInViewport();
  await expect(messageOn(phone, 'm31')).toBeInViewport();

  await say(phone, 'caught up');
  await expectState(phone, 'caught up', 'sent');
  await expect(messageOn(phone, 'caught up')).toBeInViewport({ ratio: 1 });
});

test('a draft survives leaving and a restart, and a text too long is kept @chats', async ({
  newPerson,
}) => {
  const [phone, friend] = await Promise.all([newPerson(), newMember({ displayName: 'Friend' })]);
  const composer = phone.field('Message');
  await startChat(phone, friend);
  await composer.fill('half a thought');
  await phone.tap('Back');
  await expect(phone.row('chat', 'Draft')).toContainText('half a thought');
  await phone.restart();
  await openChat(phone, friend);
  await expect(composer).toHaveValue('half a thought');

  await composer.fill('س'.repeat(4001));
  await phone.sees('4,001 of 4,000 characters');
  await expect(phone.button('Send')).toBeDisabled();
  await say(phone, 'س'.repeat(4000));
  await expectState(phone, `${'س'.repeat(700)}…`, 'sent');
  await phone.tap('Back');
  await expect(phone.row('chat', 'Friend')).not.toContainText('Draft');
});

test('each message has its own direction, markup stays text, and links open @chats', async ({
  newPerson,
  baseURL,
}) => {
  const [phone, friend] = await Promise.all([newPerson({}, { locale: 'ar' }), newMember()]);
  const link = `${baseURL}/favicon.ico`;
  await startChat(phone, friend);
  for (const text of ['شلونك؟', '<b>Fine</b>, thanks!', `شوف ${link}، حلو`]) await say(phone, text);
  await expect(phone.text('شلونك؟')).toHaveCSS('direction', 'rtl');
  await expect(phone.text('<b>Fine</b>, thanks!')).toHaveCSS('direction', 'ltr');

  const opening = phone.page.context().waitForEvent('page');
  await phone.page.getByRole('link').click();
  await expect(await opening).toHaveURL(link);
});

test('the list puts the latest chat first, and its search forgives spelling @chats', async ({
  newPerson,
}) => {
  const phone = await newPerson();
  const names = async () => (await phone.rowsFromTop('chat')).map((row) => row.split('\n')[0]);
  const writers = [];
  for (const displayName of ['فاطمة', 'ڕۆژان']) {
    const friend = await newMember({ displayName });
    const chatId = await newChat(friend, phone.member);
    writers.push(() => writeNumbered(chatId, friend, 1));
    await writers.at(-1)();
  }
  await expect.poll(names).toEqual(['ڕۆژان', 'فاطمة']);
  await writers[0]();
  await expect.poll(names).toEqual(['فاطمة', 'ڕۆژان']);

  await phone.tap('Search chats');
  await phone.field('Search chats').fill('روژان');
  await expect.poll(names).toEqual(['ڕۆژان']);
  await phone.field('Search chats').fill('nobody');
  await phone.sees('No chats match');
});
