// A family's everyday chats. The mother's phone is in Arabic, her daughter's in English and her sister's in Sorani.
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { paths } from '@domain/paths';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { enrol } from '../../dev/samples/builders';
import { SAMPLE_PEOPLE } from '../../dev/samples/people';
import { drawPicture } from '../../dev/samples/pictures';
import { test } from '../support/browser';
import { control, perform, row, tab } from '../support/catalog/moves';
import { db, newChat, newMember, newNumber, server, writeNumbered } from '../support/fixtures';
import { looksOf, taggedPhoto } from '../support/mediaFiles';
import { expectState, messageOn, openChat, say } from '../support/steps/chats';
import { bubbleOn, checkbox, longPress, longPressOn } from '../support/steps/groups';
import { attach, expectDrawn, saved } from '../support/steps/media';
import { newGroup, newGroups, post } from '../support/groups';

const SMALL = { viewport: { width: 360, height: 640 } };
const ARABIC = { ...SMALL, locale: 'ar', colorScheme: 'dark' };
const SORANI = { ...SMALL, locale: 'ckb' };

const family = (newPerson) =>
  Promise.all([
    newPerson({ displayName: 'أم سارة' }, ARABIC),
    newPerson({ displayName: 'Sara' }, SMALL),
    newPerson({ displayName: 'شیلان' }, SORANI),
  ]);

/** Taps controls by the keys of their labels, in the phone's own language. */
const tap = (phone, ...controls) => perform(controls, phone);
const fill = (phone, key, text, values) => phone.field(phone.t(key, values)).fill(text);
const sees = (phone, key) => phone.sees(phone.t(key));
const mark = (within, phone, key) => within.getByRole('img', { name: phone.t(key) });

async function holdMessage(phone, text, ...controls) {
  await longPressOn(phone, text);
  await tap(phone, ...controls);
}

async function holdChat(phone, name, ...controls) {
  await longPress(phone, phone.row('chat', name), phone.page.getByRole('dialog'));
  await tap(phone, ...controls);
}

/** Resolves to what a phone would hand to its share sheet. */
async function shared(phone, target) {
  const text = phone.page
    .waitForEvent('dialog')
    .then((sheet) => sheet.dismiss().then(() => sheet.defaultValue()));
  await tap(phone, target);
  return text;
}

async function drag({ page }, [fromX, fromY], [toX, toY]) {
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 6 });
  await page.mouse.up();
}

test('a mother signs up with no Latin letter, finds her family, invites, and is sent contacts @everyday @people', async ({
  newPerson,
  newPhone,
}) => {
  // The members in the browser's address book.
  const [mother, sister, daughter, , sisterId] = await Promise.all([
    newPhone(ARABIC),
    newPhone(SORANI),
    newPerson({ displayName: 'Sara' }, SMALL),
    enrol(server, SAMPLE_PEOPLE.ali),
    enrol(server, SAMPLE_PEOPLE.rojan),
    enrol(server, SAMPLE_PEOPLE.zainab),
  ]);
  await Promise.all([
    mother.passCode(newNumber()),
    sister.signIn({ ...SAMPLE_PEOPLE.rojan, id: sisterId }),
  ]);
  await fill(mother, 'account.displayName', 'فاطمة حسن');
  await expect(mother.field(mother.t('account.username'))).toHaveValue(/^fatima_hasan\d*$/);
  for (const [part, digits] of Object.entries({ day: '٧', month: '٣', year: '١٩٧٥' }))
    await fill(mother, `account.${part}`, digits);
  await tap(mother, 'common.continue');

  await tap(mother, 'people.addressBook');
  await expect(mother.row('person', 'Ali from work')).toBeVisible();
  await tap(mother, control('people.addAll', { number: 3 }));
  await mother.seesToast(mother.t('people.addedAll'));
  const invitation = await shared(
    mother,
    control('people.inviteNamed', { name: 'The generator man' }),
  );
  await mother.row('person', 'ڕۆژان').click();
  await fill(mother, 'chats.message', 'هلو ');
  await tap(mother, 'emoji.title', 'emoji.groups.food');
  await mother.tap('🍉');
  await tap(mother, 'chats.send');
  await sister.seesToast('هلو 🍉');
  await holdMessage(sister, 'هلو 🍉', 'emoji.another');
  await sister.tap('😍');
  await expect(checkbox(mother, '😍 ١')).toBeVisible();
  await tap(mother, 'common.back');
  await mother.hasStored('Ali from work');
  await mother.restart();
  await tap(mother, 'chats.new');
  await expect(mother.row('person', 'Ali from work')).toBeVisible();
  await tap(mother, 'common.close');

  await mother.openTab('account');
  await tap(mother, 'profiles.qr');
  const link = await shared(mother, 'profiles.shareLink');
  expect(invitation).toContain(link);
  await daughter.page.goto(link);
  await daughter.sees('فاطمة حسن');
  await tap(daughter, 'profiles.message', 'media.attach', 'people.card', 'people.fromAddressBook');
  await checkbox(daughter, 'The generator man').click();
  await daughter.tap('Send');
  await mother.seesToast('The generator man');
  await say(daughter, 'ورقم علي ٠٧٨٠ ٠٠٠ ٠٠٠٢');
  const number = mother.row('message', 'ورقم علي').getByRole('link');
  await expect(number).toBeVisible();
  await mother.row('contact-card', 'The generator man').click();
  await expect(mother.button(mother.t('people.inviteToApp'))).toBeVisible();
  await tap(mother, 'common.back');
  await number.click();
  await expect(mother.row('person', 'Ali from work')).toBeVisible();
  await tap(mother, 'common.back', 'media.attach');
  await tap(mother, 'people.card');
  await checkbox(mother, 'Ali from work').click();
  await tap(mother, 'chats.send');
  // The name in her address book stays on her phone.
  await expect(daughter.row('contact-card', SAMPLE_PEOPLE.ali.displayName)).toBeVisible();
});

test('a typo is mended, last month’s address is found, and chats are kept in order @everyday', async ({
  newPhone,
  newPerson,
}) => {
  const [member, mother, daughter, sister] = await Promise.all([
    newMember({ displayName: 'أم سارة' }),
    newPhone(ARABIC),
    newPerson({ displayName: 'Sara' }, SMALL),
    newPerson({ displayName: 'شیلان' }, SORANI),
  ]);
  const [chatId] = await Promise.all([
    newChat(member, daughter.member),
    newChat(member, sister.member),
    newGroups(server, [member, daughter.member], 1),
  ]);
  const address = 'بيت خالتي بالكرّادة، زقاق ١٢';
  await post(chatId, daughter.member, address, { at: Date.now() - 30 * DAY_MS });
  await writeNumbered(chatId, daughter.member, 70, { gapMs: MINUTE_MS, readBy: [member] });
  await Promise.all([mother.signIn(member), openChat(daughter, member)]);
  await expect(mother.row('chat', 'm70')).toBeVisible();

  await tap(mother, 'chats.search');
  await fill(mother, 'chats.search', 'زقاق كراده');
  await tap(mother, 'messages.searchEarlier');
  await mother.row('found-message', address).click();
  await expect(messageOn(mother, address)).toBeInViewport();
  await holdMessage(mother, address, 'messages.more');
  await tap(mother, 'messages.star');
  await holdMessage(mother, address, 'messages.more', 'messages.pinMessage');
  await daughter.row('pinned', address).click();
  await expect(messageOn(daughter, address)).toBeInViewport();

  await say(mother, 'نوصل بالسبعة');
  await tap(daughter, 'chats.jumpToNewest');
  await holdMessage(daughter, 'نوصل بالسبعة', 'messages.reply');
  await say(daughter, 'So early?');
  await expect(messageOn(mother, 'So early?')).toBeVisible();
  await mother.setAirplaneMode(true);
  await holdMessage(mother, 'نوصل بالسبعة');
  await tap(mother, 'messages.edit');
  await fill(mother, 'messages.editing', 'نوصل بالتسعة');
  await tap(mother, 'common.save');
  await expect(bubbleOn(mother, 'نوصل بالتسعة')).toContainText(mother.t('messages.edited'));
  await mother.setAirplaneMode(false);
  await expect(bubbleOn(daughter, 'نوصل بالتسعة')).toContainText('edited');
  await daughter.doesNotSee('بالسبعة');

  await holdMessage(mother, 'نوصل بالتسعة', 'messages.more', 'messages.select');
  await checkbox(mother, 'So early?').click();
  await tap(mother, 'messages.forward');
  for (const name of ['شیلان', mother.t('chats.withSelf')]) await checkbox(mother, name).click();
  await tap(mother, 'messages.forward');
  await mother.page.getByRole('status').click();
  await openChat(sister, member);
  for (const text of ['نوصل بالتسعة', 'So early?'])
    await expect(messageOn(sister, text)).toBeVisible();
  await holdMessage(sister, 'So early?');
  await tap(sister, 'messages.more', 'messages.select');
  await checkbox(sister, 'نوصل بالتسعة').click();
  await tap(sister, 'common.delete', 'messages.deleteForMe');
  await sees(sister, 'chats.sayHello');

  await tap(mother, control('people.moreAbout', { name: 'Sara' }));
  await expect(mother.row('common-group', 'Group 1')).toBeVisible();
  await tap(mother, 'messages.starred');
  await expect(mother.row('found-message', address)).toBeVisible();
  await tap(mother, 'common.back', 'messages.search');
  await fill(mother, 'messages.search', 'زقاق');
  await holdMessage(mother, address, 'common.delete', 'messages.deleteForMe');
  await mother.doesNotSee(address);
  await tap(mother, 'common.back');
  await sees(mother, 'chats.noMatches');
  await tap(mother, 'common.close');

  await holdChat(mother, 'Sara', 'messages.markUnread');
  await expect(mark(mother.row('chat', 'Sara'), mother, 'chats.markedUnread')).toBeVisible();
  await holdChat(mother, 'شیلان', 'messages.archive');
  await expect(mother.row('chat', 'شیلان')).toBeHidden();
  await mother.row('chat', mother.t('chats.withSelf')).click();
  await expect(messageOn(mother, 'So early?')).toBeVisible();
  await tap(mother, 'common.back', 'chats.archived');
  await holdChat(mother, 'شیلان', 'messages.unarchive');
  await sees(mother, 'chats.noneArchived');
});

test('a group has a description, mentions, a poll and admins, and a channel is read first @everyday', async ({
  newPerson,
}) => {
  const everyone = await family(newPerson);
  const [mother, daughter, sister] = everyone;
  await newGroups(
    server,
    everyone.map(({ member }) => member),
    1,
  );
  const info = control('people.moreAbout', { name: 'Group 1' });
  await holdChat(sister, 'Group 1', 'messages.mute', 'messages.muteFor.always');
  for (const phone of [mother, daughter]) await phone.row('chat', 'Group 1').click();

  await say(daughter, 'Win a free car!');
  await fill(mother, 'chats.message', 'تعالي @شيل');
  await mother.row('mention', 'شیلان').click();
  await tap(mother, 'chats.send');
  await expect(mark(sister.row('chat', 'Group 1'), sister, 'chats.mentioned')).toBeVisible();
  await sister.seesToast('تعالي');
  await expect(sister.row('message', 'تعالي')).toContainText('@شیلان');
  await holdMessage(mother, 'Win a free car!', 'common.delete', 'messages.deleteForAll');
  await sees(daughter, 'messages.deletedByAdmin');

  await tap(mother, 'media.attach', 'polls.poll');
  await fill(mother, 'polls.question', 'شنو نتغدى؟');
  await tap(mother, 'chats.send');
  await sees(mother, 'refusals.options-too-few');
  for (const [index, option] of ['دولمة', 'كباب', 'مسگوف'].entries())
    await fill(mother, 'polls.option', option, { number: index + 1 });
  await tap(mother, 'chats.send');
  for (const option of ['كباب', 'دولمة']) await checkbox(daughter, option).click();
  await checkbox(sister, 'دولمة').click();
  await expect(checkbox(daughter, 'دولمة 2')).toBeChecked();
  await expect(checkbox(mother, 'دولمة ٢')).not.toBeChecked();
  await expect(checkbox(mother, 'كباب ٠')).toBeVisible();
  await expectState(mother, 'شنو نتغدى؟', 'read');
  await holdMessage(mother, 'شنو نتغدى؟', 'messages.more', 'messages.whoRead');
  await expect(mother.row('person', '')).toHaveCount(2);
  await mother.doesNotSee(mother.t('messages.deliveredTo'));

  await tap(mother, 'common.close', info, 'groups.edit');
  await fill(mother, 'groups.description', 'غداء الجمعة ببيت جدو');
  await tap(mother, 'common.save', 'groups.onlyAdminsWrite');
  await sees(sister, 'groups.onlyAdminsWriteHere');
  await expect(sister.field(sister.t('chats.message'))).toBeHidden();
  await tap(daughter, info);
  await daughter.sees('غداء الجمعة ببيت جدو');

  // Larger than any other test's, and than any earlier run's.
  const title = `وصفات ${randomUUID().slice(0, 6)}`;
  const channelId = await newGroup(mother.member, [], { type: 'channel', title });
  await db
    .doc(paths.conversation(channelId))
    .update({ memberCount: Math.floor(Date.now() / MINUTE_MS) });
  await post(channelId, mother.member, 'كليجة بالتمر');
  await tap(daughter, 'common.back', 'common.back', 'chats.new', 'groups.find');
  await daughter.row('suggested-channel', title).click();
  await expect(messageOn(daughter, 'كليجة بالتمر')).toBeVisible();
  await daughter.tap('Subscribe');
  await daughter.sees('Only admins post here.');
});

test('eight photos are one album, which is cropped, swiped, saved, held back on mobile data and cleared @everyday', async ({
  newPerson,
}) => {
  const everyone = await family(newPerson);
  const [mother, daughter, sister] = everyone;
  await Promise.all([
    newGroups(
      server,
      everyone.map(({ member }) => member),
      1,
    ),
    newChat(mother.member, daughter.member),
    newChat(mother.member, sister.member),
  ]);
  await sister.page.evaluate(() => {
    Object.defineProperty(navigator.connection, 'type', { value: 'cellular' });
    navigator.connection.dispatchEvent(new Event('change'));
  });
  await sister.openSettings();
  await tap(
    sister,
    'storage.title',
    'storage.kinds.image',
    'common.back',
    'common.back',
    tab('chats'),
  );
  for (const phone of everyone) await phone.row('chat', 'Group 1').click();

  const others = ['marsh', 'tea', 'dusk', 'snow'].map((name) => drawPicture(name, 240, 240));
  const buffers = await Promise.all([taggedPhoto(), ...others, ...others.slice(1)]);
  await attach(
    mother,
    'gallery',
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await fill(mother, 'media.caption', 'من السفرة');
  // Upright it is red above blue. Turned, its left half is the blue one.
  await tap(mother, 'media.crop', 'media.rotate');
  const corner = mother.page.getByTestId('crop-right-bottom');
  await corner.hover();
  const { x, y } = await corner.boundingBox();
  await drag(mother, [x + 22, y + 22], [150, y + 22]);
  await tap(mother, 'common.done');
  await expect(mother.field(mother.t('media.caption'))).toHaveValue('من السفرة');
  await tap(mother, 'chats.send');

  const tiles = daughter.row('album', 'من السفرة').getByRole('button', { name: 'Photo' });
  await expect(tiles).toHaveCount(8);
  await expect(daughter.row('message', '')).toHaveCount(1);
  await tiles.nth(1).click();
  await expect(daughter.button('Save')).toBeVisible();
  await drag(daughter, [60, 320], [300, 320]);
  await expect(daughter.button('Previous')).toBeDisabled();
  const { width, ...looks } = await looksOf((await saved(daughter, 'Save')).bytes);
  expect([looks, width < 160]).toEqual([{ height: 240, top: 'blue' }, true]);
  await daughter.seesToast('Saved to your gallery');

  const covers = sister.button(sister.t('storage.tapToDownload'));
  await expect(covers).toHaveCount(8);
  await covers.last().click();
  await expectDrawn(sister.row('album', ''));
  await expect(covers).toHaveCount(7);

  await tap(daughter, 'common.close', 'common.back');
  await daughter.openSettings();
  await tap(daughter, 'storage.title');
  await expect(daughter.row('chat-size', 'Group 1')).toContainText(/\d+ KB/);
  await tap(daughter, 'common.clear');
  await daughter.page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();
  await sees(daughter, 'storage.empty');
  await tap(daughter, 'common.back', 'common.back', tab('chats'), row('chat', 'Group 1'));
  await expectDrawn(tiles.last());
});
