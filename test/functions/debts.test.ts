// The debt book and its monthly bills, in a project whose books no other test touches.
import { sumBy } from 'es-toolkit';
import { collections, paths } from '@domain/paths';
import { baghdadMonth, DAY_MS } from '@domain/time';
import { finishBillingRuns } from '@functions/debts/billMonth';
import { purgeDebts } from '@functions/debts/purgeDebts';
import { must } from '../../dev/samples/builders';
import {
  billingOf,
  debtPaymentOf,
  fillBook,
  lineOf,
  linesOf,
  newPage,
  pagesOf,
  writeLine,
} from '../support/debts';
import { signed } from '../support/money';
import { newNeighbourhood } from '../support/neighbourhood';
import { outcomesAtOnce } from '../support/outcomes';

const { project, newNeighbours, balanceOf, eventsOf, setAccount, differences } = newNeighbourhood();
const { db } = project;

let keeper, customer, page;
beforeEach(async () => {
  [keeper, customer] = await newNeighbours(0, 50_000);
  page = await newPage(keeper, { customer, owedIqd: 10_000, quantity: 5 });
});

const pay = (amountIqd) => customer.act('wallet.payDebt', debtPaymentOf(page, amountIqd));
const stored = () => db.doc(paths.debtPage(keeper.id, page.pageId));

async function expectDebt(owedIqd) {
  expect((await stored().get()).get('owedIqd')).toBe(owedIqd);
  expect(sumBy(await linesOf(page, project), ({ amountIqd }) => amountIqd)).toBe(owedIqd);
}

test('a line that is sent twice counts once, and a correction or a dispute only adds lines', async () => {
  const took = lineOf(page, 'took', 4000);
  expect(await outcomesAtOnce(2, () => keeper.act('debts.addLine', took))).toEqual({ ok: 2 });
  const cashId = await writeLine(keeper, page, 'cash', 1000);
  const before = await linesOf(page, project);
  const answer = async (lineId, kind) =>
    (await keeper.act('debts.answerLine', { pageId: page.pageId, lineId, kind })).reason;

  expect(await answer(cashId, 'upheld')).toBe('not-allowed');
  for (const lineId of [took.lineId, took.lineId, cashId])
    must(await customer.act('debts.dispute', { ...page, lineId }));
  await expectDebt(13_000);
  await answer(took.lineId, 'correction');
  await answer(took.lineId, 'correction');
  await answer(cashId, 'upheld');

  await expectDebt(9000);
  expect((await stored().get()).get('disputedIds')).toEqual([]);
  expect((await linesOf(page, project)).slice(0, 3)).toEqual(before);
  expect(await eventsOf(customer)).toEqual(['invited', 'took', 'cash', 'correction', 'upheld']);
  expect(await eventsOf(keeper)).toEqual(['linked', 'dispute', 'dispute']);
});

test('two devices paying one debt never overpay, and a returned payment is owed again', async () => {
  expect(await outcomesAtOnce(2, () => pay(6000))).toEqual({ ok: 1, 'more-than-owed': 1 });
  const { refId } = must(await pay(4000));
  expect((await pay(250)).reason).toBe('nothing-owed');
  await expectDebt(0);
  const striking = { pageId: page.pageId, lineId: `wallet_${refId}`, kind: 'correction' };
  expect((await keeper.act('debts.answerLine', striking)).reason).toBe('not-allowed');

  must(await keeper.act('wallet.returnPayment', signed({ refId, payeeId: customer.id })));
  await expectDebt(4000);
  expect([await balanceOf(keeper), await balanceOf(customer)]).toEqual([6000, 44_000]);
});

test('a reminder goes once in a Baghdad day', async () => {
  const noon = Date.parse('2027-03-10T12:00+03:00');
  const remind = async (at) =>
    (await keeper.act('debts.remind', { pageId: page.pageId }, { ...project, now: () => at }))
      .reason;
  expect([
    await remind(noon),
    await remind(noon + DAY_MS / 3),
    await remind(noon + DAY_MS / 2),
  ]).toEqual([undefined, 'already-reminded', undefined]);
});

test('a freeze, a suspension, a deletion and a block each stop the payment and leave the debt', async () => {
  const reasons = [];
  must(await customer.act('wallet.freeze', {}));
  reasons.push((await pay(1000)).reason);
  must(await customer.act('wallet.unfreeze', { pin: signed().pin }));
  for (const standing of [
    { suspension: { until: new Date(Date.now() + DAY_MS) } },
    { suspension: null, deletionRequestedAt: new Date() },
  ]) {
    await setAccount(keeper, standing);
    reasons.push((await pay(1000)).reason);
    await writeLine(keeper, page, 'cash', 500);
  }
  await setAccount(keeper, { deletionRequestedAt: null });
  for (const isBlocked of [true, false])
    must(await customer.act('people.setBlocked', { userId: keeper.id, isBlocked }));
  reasons.push((await pay(1000)).reason);

  expect(reasons).toEqual([
    'wallet-frozen',
    'member-unavailable',
    'cannot-reach',
    'page-unavailable',
  ]);
  await expectDebt(9000);
  expect(await balanceOf(customer)).toBe(50_000);
});

test('a purge unlinks a customer’s page, and removes a keeper’s book', async () => {
  must(await pay(1000));
  await purgeDebts(project, customer.id);
  expect(await pagesOf(keeper, project)).toMatchObject([{ customerId: null, owedIqd: 9000 }]);
  await purgeDebts(project, keeper.id);
  expect([await pagesOf(keeper, project), await linesOf(page, project)]).toEqual([[], []]);
  expect(await differences()).toEqual([]);
});

test('only a settled customer can be removed', async () => {
  const remove = () =>
    keeper.act('debts.savePage', {
      pageId: page.pageId,
      name: 'Gone',
      quantity: 5,
      isRemoved: true,
    });
  expect((await remove()).reason).toBe('page-not-settled');
  await writeLine(keeper, page, 'cash', 10_000);
  expect(must(await remove())).toMatchObject({ isRemoved: true, customerId: null, quantity: 0 });
});

describe('monthly bills', () => {
  const bill = async (billing, on = project) =>
    (await keeper.act('debts.billMonth', billing, on)).reason;

  test('go out only as previewed, once, and later to whoever has joined since', async () => {
    const stale = await billingOf(keeper, 12_000, project);
    await newPage(keeper, { quantity: 2.5 });
    await newPage(keeper);
    expect(await bill(stale)).toBe('preview-changed');
    expect(await bill({ ...stale, month: baghdadMonth(Date.now(), 3) })).toBe('month-out-of-range');

    const billing = await billingOf(keeper, 12_000, project, stale.month);
    await Promise.all([bill(billing), bill(billing)]);
    expect(await bill(billing)).toBe('month-billed');
    await newPage(keeper, { quantity: 1 });
    expect(await bill(await billingOf(keeper, 6000, project, stale.month))).toBeUndefined();

    const debts = (await pagesOf(keeper, project)).map(({ owedIqd }) => owedIqd);
    expect(debts.sort((a, b) => a - b)).toEqual([0, 6000, 30_000, 70_000]);
    expect(await eventsOf(customer)).toEqual(['invited', 'bill']);
  });

  test('a run that is killed midway bills each once', async () => {
    await fillBook(project, keeper, 119, () => ({ quantity: 5 }));
    const billed = async () =>
      (await pagesOf(keeper, project)).filter(({ owedIqd }) => owedIqd > 50_000);
    let commits = 0;
    const runTransaction = (...args) =>
      ++commits > 2 ? Promise.reject(new Error('Killed')) : db.runTransaction(...args);
    const dying = { ...project, db: Object.assign(Object.create(db), { runTransaction }) };
    const billing = await billingOf(keeper, 10_000, project);
    await expect(bill(billing, dying)).rejects.toThrow('Killed');
    expect(await billed()).toHaveLength(100);

    await Promise.all([finishBillingRuns(project), bill(billing)]);
    expect(sumBy(await billed(), ({ owedIqd }) => owedIqd)).toBe(120 * 55_000 + 5000);
    expect((await db.collection(collections.billingRuns).get()).size).toBe(0);
    await expectDebt(60_000);
  });
});
