// A shop, a generator owner and a circle of three, each through two months.
import { paths } from '@domain/paths';
import { baghdadDate, baghdadMonth, DAY_MS } from '@domain/time';
import { isolate } from '@/i18n/bidi';
import { createLocale } from '@/i18n/locale';
import { must } from '../../dev/samples/builders';
import { age } from '../../dev/server/passTime';
import { expect, test } from '../support/browser';
import { newPage, pagesOf } from '../support/debts';
import { balanceOf, db, newMember } from '../support/fixtures';
import { newGroup } from '../support/groups';
import { choosePill } from '../support/steps/agents';
import { checkbox } from '../support/steps/groups';
import { choose, saved } from '../support/steps/media';
import {
  BACK,
  expectIn,
  fill,
  payWithPin,
  press,
  printedPage,
  writeFor,
} from '../support/steps/neighbourhood';
import { answer, passDays } from '../support/sulfa';

// They lie over the top bar for four seconds each, and there are many here.
const TAPS_PASS_TOASTS =
  ':has(> * > [role=status]), :has(> * > [role=status]) * { pointer-events: none !important }';

async function sellAtTheTill({ ali, sara, t, format }) {
  await press(ali, 'till.name', 'till.addAmount');
  await fill(ali, 'wallet.amount', format.digits(7500));
  await press(ali, 'common.done', 'till.poster');
  await fill(ali, 'till.shopName', 'أسواق الأمانة');
  const { bytes } = await saved(ali, t('till.save'));
  await press(ali, 'till.print');
  expect(await printedPage(ali)).toContain('data:image/png');
  await press(ali, BACK);

  await press(sara, BACK, 'wallet.scan');
  await choose(sara, t('till.fromPhoto'), {
    name: 'poster.png',
    mimeType: 'image/png',
    buffer: bytes,
  });
  await expect(sara.field(t('wallet.amount'))).toHaveValue(format.grouped(7500));
  await press(sara, 'common.continue');
  const tone = ali.page.waitForRequest(/money.*\.wav/);
  await payWithPin(sara);
  await press(sara, 'till.tools');

  const verdict = ali.row('till-verdict', 'Sara');
  await expect(verdict.getByText(format.dinars(7500))).toHaveCount(2);
  await tone;
  await ali.doesNotSee(sara.member.username);
  await press(ali, 'common.done');
  await ali.row('transaction', 'Sara').last().click();
  await expectIn(ali, 'detail', 'Sara');
  await ali.doesNotSee(sara.member.username);
  await expect(ali.page.getByRole('link')).toHaveCount(0);
  await press(ali, BACK, BACK);
}

async function lendAndCollect({ ali, sara, t, format }) {
  await press(ali, 'debts.book');
  await ali.sees(t('debts.emptyTitle'));
  await ali.setAirplaneMode(true);
  await press(ali, 'debts.addCustomer');
  await fill(ali, 'debts.name', 'أم حسن');
  await press(ali, 'common.save');
  await writeFor(ali, 'أم حسن', 'took', format.grouped(25_000));
  await writeFor(ali, 'أم حسن', 'cash', format.grouped(5000));
  await expectIn(ali, 'book-total', format.dinars(20_000));
  await ali.sees(t('debts.unsentCount', { number: 3 }));
  await ali.setAirplaneMode(false);

  await ali.row('customer', 'أم حسن').click();
  await expect(ali.row('debt-line', '')).toHaveCount(2);
  await ali.doesNotSee(t('debts.marks.unsent'));
  await press(ali, 'debts.share');
  await fill(ali, 'people.search', sara.member.username);
  await checkbox(ali, 'Sara').click();
  await press(ali, 'debts.offer');
  await sara.row('own-debt', 'Ali').click();
  await press(sara, 'sulfa.accept', 'debts.pay');
  await fill(sara, 'wallet.amount', format.digits(8000));
  await press(sara, 'common.continue');
  await payWithPin(sara);
  await expectIn(ali, 'debt', format.dinars(12_000));

  for (const pathOf of [paths.debtBook, paths.wallet])
    await age(db.doc(pathOf(ali.member.id)), 31 * DAY_MS);
  await press(ali, 'debts.write');
  await ali.tap(format.grouped(50_000));
  await press(ali, 'debts.lines.took');
  await sara.row('debt-line', format.dinars(50_000)).click();
  await press(sara, 'debts.dispute.label');
  await ali.row('debt-line', t('debts.marks.disputed')).click();
  await press(ali, 'debts.strike.label');
  await expectIn(sara, 'debt-line', t('debts.marks.struck'));
  await press(ali, 'debts.remind');
  await expect(sara.page.getByRole('status')).toContainText(format.dinars(12_000));
  await press(sara, 'debts.pay', 'common.continue');
  await payWithPin(sara);
  await press(ali, BACK);
  await expectIn(ali, 'customer', t('debts.settled'));
  await press(ali, BACK);
}

async function readTheStatement({ ali, t, format }) {
  await press(ali, 'statement.titles.wallet', 'statement.dates.other');
  for (const [key, days] of [
    ['from', -10],
    ['to', 1],
  ]) {
    const [year, month, day] = baghdadDate(Date.now() + days * DAY_MS).split('-');
    const date = ali.page.getByRole('group', { name: t(`statement.${key}`) });
    for (const [part, digits] of Object.entries({ year, month, day }))
      await date.getByLabel(t(`account.${part}`), { exact: true }).fill(format.digits(digits));
  }
  await press(ali, 'statement.show');
  for (const [total, amountIqd] of Object.entries({ opening: 15_500, in: 12_000, closing: 27_500 }))
    await expectIn(ali, 'detail', t(`agents.totals.${total}`) + format.dinars(amountIqd));
  const { bytes } = await saved(ali, t('statement.csv'));
  expect(bytes.toString()).toContain(',12000,27500');
  await press(ali, 'statement.pdf');
  await expect.poll(() => printedPage(ali)).toContain(format.dinars(27_500));
  await fill(ali, 'statement.search', format.grouped(12_000));
  await expectIn(ali, 'transaction', 'Sara');
  await fill(ali, 'statement.search', 'nobody');
  await ali.sees(t('statement.emptyHelp'));
}

async function billTheStreet({ ali, sara, t, format }) {
  await newPage(ali.member, { name: 'بيت سارة', quantity: 5, customer: sara.member });
  await press(ali, 'monthlyBills.name');
  await expectIn(ali, 'customer', 'بيت سارة');
  await press(ali, 'monthlyBills.addSubscriber');
  await fill(ali, 'debts.name', 'أبو كرار');
  await fill(ali, 'monthlyBills.quantity', format.decimal(2.5));
  await press(ali, 'common.save');
  await expect.poll(async () => (await pagesOf(ali.member)).length).toBe(2);

  const [first, second] = [-1, 0].map((months) => format.month(baghdadMonth(Date.now(), months)));
  async function bill(month, unitPriceIqd) {
    await choosePill(ali, month);
    await press(ali, ['monthlyBills.bill', { number: 2 }]);
    await fill(ali, 'monthlyBills.unitPrice', format.digits(unitPriceIqd));
    await press(ali, 'monthlyBills.preview');
    await expect(ali.row('bill-preview', 'أبو كرار')).toContainText(
      format.dinars(2.5 * unitPriceIqd),
    );
    await press(ali, 'monthlyBills.send');
    await ali.sees(t('bills.paidCount', { done: 0, all: 2 }));
  }

  await bill(first, 8000);
  await writeFor(ali, 'أبو كرار', 'cash');
  await ali.sees(t('bills.paidCount', { done: 1, all: 2 }));
  await bill(second, 12_000);

  await sara.row('own-debt', format.dinars(100_000)).click();
  await expectIn(sara, 'debt-line', t('debts.lines.bill', { month: first }));
  await sara.doesNotSee('أبو كرار');
  await press(sara, 'debts.pay');
  await sara.tap(format.grouped(50_000));
  await press(sara, 'common.continue');
  await payWithPin(sara);
  await expectIn(ali, 'customer', t('monthlyBills.unpaid', { amount: format.dinars(50_000) }));
  await choosePill(ali, first);
  await ali.sees(t('bills.allPaid'));
}

async function saveInTurns({ ali, sara, t, format }) {
  const noor = await newMember({ displayName: 'Noor', balanceIqd: 100_000 });
  const chatId = await newGroup(ali.member, [noor]);
  must(await ali.member.act('groups.add', { groupId: chatId, userIds: [sara.member.id] }));
  const payTo = (name) => ['sulfa.pay', { amount: format.dinars(10_000), name: isolate(name) }];

  await press(ali, BACK);
  await ali.openTab('chats');
  await ali.row('chat', 'Picnic').click();
  await press(
    ali,
    'media.attach',
    'sulfa.name',
    'sulfa.orders.chosen',
    ['sulfa.earlier', { name: isolate('Sara') }],
    ['sulfa.earlier', { name: isolate('Sara') }],
  );
  await ali.tap(format.grouped(10_000));
  await press(ali, 'sulfa.propose');
  await sara.row('sulfa', 'Picnic').click();
  await press(sara, 'sulfa.accept');
  await expectIn(ali, 'money-card', t('sulfa.states.proposed', { done: 2, all: 3 }));
  const sulfa = (await db.collection('sulfas').where('chatId', '==', chatId).get()).docs[0].data();
  must(await answer(noor, sulfa, 'accept'));

  await press(ali, ['bills.payAmount', { amount: format.dinars(10_000) }]);
  await payWithPin(ali);
  await sara.row('turn', t('bills.paidCount', { done: 1, all: 2 })).click();
  await press(sara, 'debts.remind', 'bills.markCash');
  await sara.sees(t('bills.allPaid'));
  await press(sara, 'sulfa.view');

  await ali.row('money-card', t('sulfa.round', { round: 1 })).click();
  await press(ali, 'sulfa.view');
  must(await answer(noor, sulfa, 'askSwap', ali.member));
  await press(ali, 'sulfa.swap.accept');
  await expect(sara.row('turn', '').nth(1)).toContainText('Noor');

  await passDays(sulfa, 31);
  await press(sara, payTo('Noor'));
  await payWithPin(sara);
  await press(ali, 'sulfa.stop.label');
  await ali.page
    .getByRole('dialog')
    .getByRole('button', { name: t('sulfa.stop.label') })
    .click();
  await expect(ali.row('sulfa-debt', '')).toContainText([
    t('sulfa.owes', { name: isolate('Ali'), amount: format.dinars(10_000) }),
  ]);
  await press(sara, payTo('Ali'));
  await payWithPin(sara);
  await ali.sees(t('sulfa.even'));
  // Noor paid Sara in cash.
  expect(await Promise.all([ali.member, sara.member, noor].map(balanceOf))).toEqual([
    100_000, 90_000, 110_000,
  ]);
}

const JOURNEYS = {
  'a shop takes payments, keeps its debts and reads its statement': [
    0,
    sellAtTheTill,
    lendAndCollect,
    readTheStatement,
  ],
  'a generator owner bills two months, and sees who has paid': [0, billTheStreet],
  'a circle of three pays two rounds, swaps a turn, stops and ends even': [100_000, saveInTurns],
};

for (const locale of ['en', 'ar']) {
  for (const [title, [balanceIqd, ...steps]] of Object.entries(JOURNEYS)) {
    test(`${title}, in ${locale} @neighbourhood`, async ({ newPerson }) => {
      const [ali, sara] = await Promise.all(
        [
          { displayName: 'Ali', balanceIqd },
          { displayName: 'Sara', balanceIqd: 100_000 },
        ].map(async (details) => {
          const phone = await newPerson(details, { locale, reducedMotion: 'reduce' });
          await phone.page.addStyleTag({ content: TAPS_PASS_TOASTS });
          await phone.openTab('wallet');
          await press(phone, 'till.tools');
          return phone;
        }),
      );
      for (const step of steps) await step({ ali, sara, ...createLocale(locale) });
    });
  }
}
