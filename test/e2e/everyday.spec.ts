// A family's everyday chats. The mother's phone is in Arabic, her daughter's in English and her sister's in Sorani.
import { expect } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { enrol } from '../../dev/samples/builders';
import { SAMPLE_PEOPLE } from '../../dev/samples/people';
import { test } from '../support/browser';
import { control } from '../support/catalog/moves';
import { newChat, newMember, newNumber, server, writeNumbered } from '../support/fixtures';
import { newGroups, post } from '../support/groups';
import { messageOn, openChat, say } from '../support/steps/chats';
import {
  ARABIC,
  fill,
  holdChat,
  holdMessage,
  mark,
  sees,
  SMALL,
  SORANI,
  tap,
} from '../support/steps/everyday';
import { bubbleOn, checkbox } from '../support/steps/groups';

/** Resolves to what a phone would hand to its share sheet. */
async function shared(phone, target) {
  const text = phone.page
    .waitForEvent('dialog')
    .then((sheet) => sheet.dismiss().then(() => sheet.defaultValue()));
  await tap(phone, target);
  return text;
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

test('many groups in common do not bury Block', async ({ newPerson }) => {
  const [phone, other] = await Promise.all([newPerson(), newMember({ displayName: 'Sara' })]);
  await writeNumbered(await newChat(phone.member, other), phone.member, 1);
  await newGroups(server, [phone.member, other], 8);
  await openChat(phone, other);
  await tap(phone, control('people.moreAbout', { name: 'Sara' }));
  await expect(phone.row('common-group', 'Group')).toHaveCount(3);
  await expect(phone.button('Block')).toBeInViewport();
  await tap(phone, 'groups.showMore');
  await expect(phone.row('common-group', 'Group')).toHaveCount(8);
  await expect(phone.button('Show more')).toBeHidden();
});
