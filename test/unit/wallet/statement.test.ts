import { amountInQr, parseMemberCode, qrTextOf, withCheckDigit } from '@domain/wallet/memberCode';
import { parseDate, totalsOf, usualDates } from '@domain/wallet/statement';
import { createLocale } from '@/i18n/locale';
import { statementCsv, statementHtml } from '@/i18n/statementFiles';

const row = (amountIqd, note, displayName, at) => ({
  entry: {
    refId: 'ab2f0089-021a',
    type: amountIqd > 0 ? 'transferIn' : 'transferOut',
    amountIqd,
    note,
    counterpartyId: 'other',
    createdAt: Date.parse(`${at}+03:00`),
  },
  counterparty: { displayName, username: 'other' },
});
const rows = [
  row(-1500, '<img src=x onerror=alert(1)>', '</table>', '2027-03-02T23:59'),
  row(4000, '=HYPERLINK("x")', 'أبو علي', '2027-03-01T00:00'),
];
const statement = {
  dates: { from: '2027-03-01', to: '2027-03-02' },
  rows,
  ...totalsOf(
    1000,
    rows.map(({ entry }) => entry),
  ),
};

test('a CSV runs from the oldest entry with its balance, and a note is never a formula', () => {
  expect(statementCsv(statement, createLocale('en')).split('\r\n').slice(1)).toEqual([
    `2027-03-01 00:00:00,Received,أبو علي,other,"'=HYPERLINK(""x"")",AB2F0089-021A,4000,5000`,
    '2027-03-02 23:59:00,Sent,</table>,other,<img src=x onerror=alert(1)>,AB2F0089-021A,-1500,3500',
    '',
    ',Opening,,,,,,1000',
    ',In,,,,,4000,',
    ',Out,,,,,-1500,',
    ',Closing,,,,,,3500',
    '',
  ]);
});

test('nothing that a member wrote becomes markup in the PDF’s page', () => {
  const profile = { displayName: '<script>', username: 'me' };
  const html = statementHtml(statement, { kind: 'wallet', profile }, createLocale('ar'));
  expect(html).toContain('dir="rtl"');
  expect(html).toContain('&lt;img src=x');
  expect(html.match(/<(img|script|\/table)/g)).toEqual(['</table', '</table']);
});

test('the usual dates are Baghdad’s, and typed ones may be in any digits', () => {
  const now = Date.parse('2028-02-29T21:30Z');
  expect(usualDates('thisMonth', now)).toEqual({ from: '2028-03-01', to: '2028-03-01' });
  expect(usualDates('lastMonth', now)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(['٢٠٢٧-٣-٧', '2027-2-30', '27-3-7'].map((typed) => parseDate(typed).value)).toEqual([
    '2027-03-07',
    undefined,
    undefined,
  ]);
});

test('a QR carries an amount only if it could be paid, and names its member either way', () => {
  const code = withCheckDigit('12345678901');
  const texts = [7500, undefined, 1, 1e9].map((amountIqd) => qrTextOf(code, amountIqd));
  expect(texts.map(amountInQr)).toEqual([7500, undefined, undefined, undefined]);
  expect(texts.map((text) => parseMemberCode(text).value)).toEqual(Array(4).fill(code));
});
