import fc from 'fast-check';
import { floatDay } from '@domain/agents/day';
import { GOVERNORATE_IDS, GOVERNORATES } from '@domain/agents/governorates';
import { isOpen } from '@domain/agents/hours';
import { DAY_MS, startOfBaghdadDay } from '@domain/time';
import { parseMemberCode, qrTextOf, withCheckDigit } from '@domain/wallet/memberCode';
import { createLocale } from '@/i18n/locale';
import { distanceKm } from '@/utils/distanceKm';

const inBaghdad = (time) => Date.parse(`2027-03-${time}+03:00`);
const CODE = '482913005575';

test.each([
  CODE,
  '4829 1300 5575',
  '4829-1300-5575\n',
  '۴۸۲۹۱۳۰۰۵۵۷۵',
  createLocale('ar').format.code(CODE, 4),
  qrTextOf(CODE),
])('the member code is read from %j', (typed) => expect(parseMemberCode(typed).value).toBe(CODE));

test.each([
  '',
  '48291300557',
  '07700000001',
  'https://example.com/482913005575',
  '4'.repeat(100_000),
])('something else is not a member code (%#)', (typed) =>
  expect(parseMemberCode(typed).reason).toBe('member-code-invalid'),
);

test('any one mistyped digit of a member code is caught', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{11}$/),
      fc.nat(11),
      fc.integer({ min: 1, max: 9 }),
      (digits, place, slip) => {
        const mistyped = [...withCheckDigit(digits)];
        mistyped[place] = (Number(mistyped[place]) + slip) % 10;
        expect(parseMemberCode(mistyped.join('')).reason).toBe('member-code-mistyped');
      },
    ),
  );
});

test('an agent’s day runs from midnight in Baghdad, and closes where the next one opens', () => {
  const ledger = [
    ['11T09:00:00', 5000],
    ['11T00:00:00', -10_000],
    ['10T23:59:59', -20_000],
    ['10T02:00:00', 100_000],
  ].map(([time, amountIqd]) => ({ createdAt: inBaghdad(time), amountIqd }));
  const today = startOfBaghdadDay(inBaghdad('11T02:59:00'));
  expect(floatDay(75_000, ledger, today)).toEqual({
    entries: ledger.slice(0, 2),
    openingIqd: 80_000,
    inIqd: 5000,
    outIqd: 10_000,
    closingIqd: 75_000,
  });
  expect(floatDay(75_000, ledger, today - DAY_MS)).toMatchObject({
    openingIqd: 0,
    inIqd: 100_000,
    outIqd: 20_000,
    closingIqd: 80_000,
  });
});

// The 12th is a Friday.
test.each([
  [540, 1260, '11T08:59', false],
  [540, 1260, '11T09:00', true],
  [540, 1260, '11T21:00', false],
  [540, 1260, '12T12:00', false],
  [600, 60, '12T00:30', true],
  [600, 60, '13T00:30', false],
  [0, 1440, '11T03:00', true],
])(
  'from minute %i to %i, shut on Fridays, at %s: open is %s',
  (opensMinute, closesMinute, time, expected) => {
    expect(isOpen({ opensMinute, closesMinute, closedWeekdays: [5] }, inBaghdad(time))).toBe(
      expected,
    );
  },
);

test('there are 19 governorates, and Basra is about 450 km from Baghdad', () => {
  expect(GOVERNORATE_IDS).toHaveLength(19);
  expect(distanceKm(GOVERNORATES.baghdad, GOVERNORATES.basra)).toBeCloseTo(448, -1);
});
