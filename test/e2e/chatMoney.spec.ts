import { createLocale } from '@/i18n/locale';
import { expect, test } from '../support/browser';
import { newBill } from '../support/chatMoney';
import { balanceOf, newChat, newMember, PIN } from '../support/fixtures';
import { newGroup } from '../support/groups';
import { heldOf } from '../support/money';
import { openChat, startChat } from '../support/steps/chats';
import { checkbox, radio } from '../support/steps/groups';
import { confirmWithPin, REFERENCE } from '../support/steps/wallet';

const cardOn = (phone, words) => phone.row('money-card', words);

async function attach(phone, tile) {
  await phone.tap(phone.t('media.attach'));
  await phone.tap(phone.t(tile));
}

async function fillAmount(phone, amount, note, submit = 'common.continue') {
  await phone.field(phone.t('wallet.amount')).fill(amount);
  await phone.field(phone.t('wallet.noteOptional')).fill(note);
  await phone.tap(phone.t(submit));
}

async function payAndLeaveReceipt(phone) {
  await confirmWithPin(phone);
  await phone.tap(phone.t('common.done'));
}

async function tapAndConfirm(phone, label) {
  const name = phone.t(label);
  await phone.tap(name);
  await phone.page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

async function payAndReturn({ ali, sara, t, format }) {
  await startChat(ali, sara.member);
  await attach(ali, 'bills.pay');
  await fillAmount(ali, format.grouped(2000), 'Taxi');
  // A toast leaves by itself, so it is watched for from the start.
  await Promise.all([sara.seesToast(t('activity.transferIn.title')), payAndLeaveReceipt(ali)]);
  await expect(cardOn(ali, 'Taxi')).toContainText(format.dinars(2000));
  await sara.tap(t('common.back'));
  await expect(sara.row('chat', 'Ali').getByRole('img', { name: t('wallet.seal') })).toBeVisible();
  await sara.doesNotSee('Taxi');
  await openChat(sara, ali.member);

  const [reference] = (await cardOn(sara, 'Taxi').innerText()).match(REFERENCE);
  await cardOn(sara, 'Taxi').click();
  await expect(sara.row('detail', t('wallet.reference'))).toContainText(reference);
  await sara.tap(t('wallet.confirm.return.act'));
  await payAndLeaveReceipt(sara);
  await expect(cardOn(ali, 'Taxi')).toContainText(t('wallet.wasReturned'));
  await expect(cardOn(ali, t('wallet.entries.returnIn'))).toBeVisible();
}

async function request({ ali, sara, t, format }) {
  await attach(ali, 'bills.request.tile');
  await fillAmount(ali, format.grouped(3000), 'Lunch', 'bills.request.send');
  await sara.tap(t('bills.pay'));
  await payAndLeaveReceipt(sara);
  for (const phone of [ali, sara]) {
    const card = cardOn(phone, t('bills.request.name'));
    await expect(card).toContainText(t('bills.states.paid'));
    await expect(card.getByRole('button')).toHaveCount(1);
  }

  const chatId = await newChat(ali.member, sara.member);
  await newBill(ali.member, chatId, [sara.member], 500, { note: 'Parking' });
  await tapAndConfirm(sara, 'bills.decline.label');
  await expect(cardOn(ali, 'Parking')).toContainText(t('bills.states.declined'));
  await newBill(ali.member, chatId, [sara.member], 750, { note: 'Samoon' });
  await tapAndConfirm(ali, 'bills.request.close.label');
  await expect(cardOn(sara, 'Samoon')).toContainText(t('bills.cancelled'));
  for (const phone of [ali, sara]) await phone.tap(t('common.back'));
}

async function collect({ ali, sara, noor, t, format }) {
  for (const phone of [ali, sara, noor]) await openChat(phone, { displayName: 'Family' });
  await attach(ali, 'bills.collection.tile');
  await ali.tap(new RegExp(t('bills.whoPays')));
  await checkbox(ali, /Bibi/).click();
  await ali.tap(t('common.done'));
  await radio(ali, t('bills.splits.total')).click();
  await fillAmount(ali, format.grouped(20_001), 'Generator', 'bills.collection.send');

  const payShare = t('bills.payAmount', { amount: format.dinars(5000) });
  for (const words of [t('bills.yourShare') + format.dinars(5000), `@${ali.member.username}`])
    await expect(cardOn(sara, 'Generator')).toContainText(words);
  await sara.tap(payShare);
  await payAndLeaveReceipt(sara);
  await expect(cardOn(noor, 'Generator')).toContainText('Sara');
  await cardOn(ali, 'Generator').click();
  await ali
    .row('share', 'Noor')
    .getByRole('button', { name: t('bills.markCash') })
    .click();
  await expect(cardOn(sara, 'Generator')).toContainText(`Noor${t('bills.states.cash')}`);
  await expect(noor.button(payShare)).toHaveCount(0);
  await tapAndConfirm(ali, 'bills.collection.close.label');
  await expect(cardOn(noor, 'Generator')).toContainText(t('bills.closedAt', { done: 2, all: 3 }));
  await ali.tap(t('common.back'));
}

async function giveEidiya({ ali, sara, noor, t, format }) {
  await attach(ali, 'eidiya.name');
  await ali.field(t('bills.splits.each')).fill(format.grouped(1000));
  await ali.field(t('eidiya.greeting')).fill('كل عام وأنتم بخير');
  await ali.tap(t('common.continue'));
  await ali.field(t('account.pin')).fill(PIN);
  for (const phone of [sara, noor]) {
    await phone.tap(t('eidiya.open'));
    await phone.tap(t('eidiya.breakSeal'));
    await phone.sees(t('eidiya.standings.opened', { amount: format.dinars(1000) }));
  }
  await expect(cardOn(ali, 'كل عام')).toContainText(/Sara.*Noor/);

  await ali.tap(t('common.back'));
  await ali.openTab('wallet');
  await ali.sees(t('eidiya.holding', { amount: format.dinars(2000) }));
  await ali.tap(t('bills.list'));
  await expect(ali.row('bill', '')).toHaveCount(4);
}

for (const locale of ['en', 'ar']) {
  test(`three people pay, request, collect and share an Eidiya in ${locale} @chat-money${locale === 'en' ? ' @core' : ''}`, async ({
    newPerson,
  }) => {
    const [ali, sara, noor, ...absent] = await Promise.all([
      newPerson({ displayName: 'Ali', balanceIqd: 10_000 }, { locale }),
      newPerson({ displayName: 'Sara', balanceIqd: 10_000 }, { locale }),
      newPerson({ displayName: 'Noor' }, { locale }),
      ...['Bibi', 'Haider'].map((displayName) => newMember({ displayName })),
    ]);
    const members = [ali, sara, noor].map(({ member }) => member);
    const scene = { ali, sara, noor, ...createLocale(locale) };
    await payAndReturn(scene);
    await request(scene);
    await newGroup(ali.member, [...members, ...absent], { title: 'Family' });
    await collect(scene);
    await giveEidiya(scene);
    expect(await Promise.all(members.map(balanceOf))).toEqual([16_000, 3000, 1000]);
    expect(await heldOf(ali.member)).toBe(2000);
  });
}
