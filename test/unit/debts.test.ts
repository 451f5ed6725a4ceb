import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { withUnpaid } from '@domain/debts/charges';
import { answerTo, newLine } from '@domain/debts/line';
import {
  billLine,
  billOfMonth,
  parseQuantity,
  quantitySchema,
  unbilledAmong,
} from '@domain/debts/monthlyBills';
import { blankPage, byLongestOwing, owingSince, withLine } from '@domain/debts/page';
import { billsAfterStop, debtsAfter, recordOf, roundOf } from '@domain/sulfa/rounds';
import { changeSulfa, roundOpensAt } from '@domain/sulfa/sulfa';
import { baghdadDate, DAY_MS } from '@domain/time';
import { dueIdsOf, withShare } from '@domain/wallet/bill';

const day = (number) => Date.parse('2027-03-01T12:00+03:00') + (number - 1) * DAY_MS;
const line = (kind, amountIqd, on) => newLine({ id: `${kind}${on}`, kind, amountIqd }, day(on));
const pageWith = (...lines) =>
  lines.reduce(withLine, { ...blankPage({ keeperId: 'k', pageId: 'p' }, day(0)), quantity: 5 });
const MARCH = billLine('2027-03', { quantity: 5, unitPriceIqd: 10_000 }, day(1));
const APRIL = billLine('2027-04', { quantity: 5, unitPriceIqd: 12_000 }, day(32));

describe('a page', () => {
  test('payments go to the oldest charge, so a regular who never reaches zero is not the longest owing', () => {
    const regular = pageWith(line('took', 5000, 1), line('took', 3000, 20), line('cash', 6000, 21));
    const [late, settled] = [pageWith(line('took', 500, 10)), pageWith()];
    expect(owingSince(regular)).toBe(day(20));
    expect(byLongestOwing([settled, regular, late])).toEqual([late, regular, settled]);
  });

  test('a month is paid in order, and is unpaid again when its cash is struck out', () => {
    const cash = line('cash', 70_000, 33);
    const unpaid = (page) =>
      ['2027-03', '2027-04'].map((month) => billOfMonth(page, month).unpaidIqd);
    expect(unpaid(pageWith(MARCH, APRIL, cash))).toEqual([0, 40_000]);
    expect(unpaid(pageWith(MARCH, APRIL, cash, answerTo(cash, 'correction', day(34))))).toEqual([
      50_000, 60_000,
    ]);
    expect(unpaid(pageWith(MARCH, APRIL, answerTo(APRIL, 'correction', day(34))))).toEqual([
      50_000, 0,
    ]);
  });

  test('a paid bill is remembered through a month of shopping, and a year of it stays small', () => {
    const days = (count) => Array.from({ length: count }, (_, index) => index + 2);
    const paidDaily = days(50).flatMap((on) => [line('took', 1000, on), line('cash', 1000, on)]);
    expect(
      unbilledAmong([pageWith(MARCH, line('cash', 50_000, 1), ...paidDaily)], '2027-03'),
    ).toEqual([]);

    const neverPaid = pageWith(...days(365).map((on) => line('took', 1000, on)));
    expect([neverPaid.charges.length, owingSince(neverPaid)]).toEqual([60, day(2)]);
    expect(sumBy(withUnpaid(neverPaid), ({ unpaidIqd }) => unpaidIqd)).toBe(365_000);
  });

  test.each([
    ['', 0],
    ['٥', 5],
    [' ۲٫۵ ', 2.5],
    ['2,3', 2.3],
    ['10 أمبير', 10],
    ['1,000', undefined],
    ['-1', undefined],
    ['a', undefined],
  ])('the quantity “%s” is %s', (typed, quantity) => {
    expect(parseQuantity(typed).value).toBe(quantity);
    expect(quantitySchema.safeParse(quantity).data).toBe(quantity);
  });
});

describe('a sulfa', () => {
  const memberIds = ['a', 'b', 'c', 'd'];
  const sulfa = {
    id: 's',
    chatId: 'group-g',
    organiserId: 'd',
    amountIqd: 1000,
    memberIds,
    state: 'started',
    roundCount: 1,
    swaps: [],
  };

  test('that starts on the 31st keeps to the end of each month', () => {
    const start = Date.parse('2027-01-31T00:30+03:00');
    const dates = (period) =>
      [2, 3].map((round) => baghdadDate(roundOpensAt(period, start, round)));
    expect(dates('month')).toEqual(['2027-02-28', '2027-03-31']);
    expect(dates('week')).toEqual(['2027-02-07', '2027-02-14']);
  });

  test('swaps only turns to come, and only when the other has asked', () => {
    const change = (from, actorId, kind, userId) => changeSulfa(from, actorId, { kind, userId });
    const asked = change(sulfa, 'd', 'askSwap', 'b').value;
    expect(change(sulfa, 'd', 'askSwap', 'a').reason).toBe('swap-too-late');
    expect(change(sulfa, 'd', 'askSwap', 'outsider').reason).toBe('swap-too-late');
    expect(change(asked, 'd', 'acceptSwap', 'b').reason).toBe('swap-withdrawn');
    expect(change(asked, 'b', 'dropSwap', 'd').value).toEqual(sulfa);
    expect(change(asked, 'b', 'acceptSwap', 'd').value).toEqual({
      ...sulfa,
      memberIds: ['a', 'd', 'c', 'b'],
    });
    expect(change(sulfa, 'a', 'stop').reason).toBe('not-allowed');
  });

  test('leaves everyone even once what is due after a stop has been paid, whoever had paid before', () => {
    const payers = fc.array(fc.subarray(memberIds), { minLength: 1, maxLength: 3 });
    const pay = (bill, ids) => ids.reduce((paid, id) => withShare(paid, id, 'paid'), bill);
    fc.assert(
      fc.property(payers, (paidIds) => {
        const rounds = paidIds.map((ids, at) =>
          pay(
            roundOf(sulfa, memberIds[at]),
            ids.filter((id) => id !== memberIds[at]),
          ),
        );
        const settled = billsAfterStop(sulfa, rounds).map((bill) => pay(bill, dueIdsOf(bill)));
        expect(debtsAfter(settled)).toEqual([]);
        for (const { paidIqd, receivedIqd } of memberIds.map((id) => recordOf(settled, id)))
          expect(paidIqd).toBe(receivedIqd);
      }),
    );
  });
});
