import { parse } from 'papaparse';
import { toCsv } from '@domain/csv';
import { unusualPatterns } from '@functions/admin/unusualPatterns';

test('a CSV starts with a byte-order mark, and keeps Arabic, numbers and Baghdad’s time', () => {
  const csv = toCsv([['چاي, "حار"\nڕۆژان', -2500, null, new Date('2027-03-20T21:30:00Z')]]);
  expect(csv).toBe('\ufeff"چاي, ""حار""\nڕۆژان",-2500,,2027-03-21 00:30:00\r\n');
});

test.each([
  '=1+1',
  ' =A1\nB',
  '+964',
  '-2+3',
  '@SUM(A1)',
  '\t=1',
  '＝1',
  '07701234567',
  '1/2',
  '1E5',
])('a member’s %j stays text in a spreadsheet', (text) =>
  expect(parse(toCsv([[text, 1]]), { delimiter: ',' }).data[0]).toEqual([`'${text}`, '1']),
);

const entries = (count, type, amountIqd, more?) =>
  Array.from({ length: count }, (_, counterpartyId) => ({
    type,
    amountIqd,
    counterpartyId,
    ...more,
  }));

test.each([
  [[...entries(9, 'transferIn', 250), ...entries(2, 'topup', 1e6)], []],
  [entries(10, 'transferIn', 250, { counterpartyId: 'one' }), []],
  [entries(10, 'transferIn', 250), ['manyPayers']],
  [entries(10, 'transferOut', -270_000), ['manyPayees', 'atDailyLimit']],
  [entries(3, 'topup', 250), ['manyAgents']],
  [entries(3, 'topup', 250, { isReturned: true }), []],
  [
    [...entries(2, 'transferIn', 250_000), ...entries(1, 'withdrawal', -450_000)],
    ['passedThrough'],
  ],
])('unusual patterns of day %#', (day, patterns) => expect(unusualPatterns(day)).toEqual(patterns));
