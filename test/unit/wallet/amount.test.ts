// Model-labelled cases.
import fc from 'fast-check';
import { LANGUAGES } from '@domain/language';
import { parseAmount, suggestThousands } from '@domain/wallet/amount';
import { createNumberFormats } from '@/i18n/numbers';

test.each([
  ['25000', 25000],
  ['25,000', 25000],
  ['25 000', 25000],
  ['25\u00a0000', 25000],
  ['25،000', 25000],
  ['٢٥٬٠٠٠', 25000],
  ['٢٥,٠٠٠', 25000],
  ['٢٥.٠٠٠', 25000],
  ['2٥۰00', 25000],
  [' 25000 ', 25000],
  ['250', 250],
  ['1234', 1234],
  ['250.000', 250000],
  ['1,000,000', 1000000],
  ['25,000 د.ع', 25000],
  ['\u200f٢٥٬٠٠٠\u00a0د.ع.\u200f', 25000],
  ['IQD\u00a025,000', 25000],
  ['٢٥٠٠٠ دينار', 25000],
  ['25 الف', 25000],
  ['٢٥ ألف دينار', 25000],
  ['٥ آلاف', 5000],
  ['٢٥ هەزار دینار', 25000],
  ['25k', 25000],
  ['1 مليون', 1000000],
  ['۲۵۰۰۰ دیناری عێراقی', 25000],
  ['١ ملیۆن', 1000000],
  ['25 K IQD', 25000],
])('reads %j as %d', (typed, value) => {
  expect(parseAmount(typed)).toEqual({ ok: true, value });
});

test.each([
  ['', 'amount-empty'],
  ['د.ع', 'amount-not-a-number'],
  ['0', 'amount-below-minimum'],
  ['25', 'amount-below-minimum'],
  ['1,000,001', 'amount-above-maximum'],
  ['99999999999999999999', 'amount-above-maximum'],
  ['٥٠٠٠-', 'amount-negative'],
  ['\u061c-\u200f٢٬٠٠٠\u00a0د.ع.\u200f', 'amount-negative'],
  ['250.50', 'amount-fraction'],
  ['25,000.00', 'amount-fraction'],
  ['٢٥٠٫٥', 'amount-fraction'],
  ['٢٥٠٫٠٠٠', 'amount-ambiguous'],
  ['1,000.000', 'amount-ambiguous'],
  ['2500,000', 'amount-bad-grouping'],
  ['0.250', 'amount-ambiguous'],
  ['2.5 الف', 'amount-fraction'],
  ['1e3', 'amount-not-a-number'],
  ['$500', 'amount-other-currency'],
  ['500 دولار', 'amount-other-currency'],
  ['5000+500', 'amount-not-a-number'],
  ['249', 'amount-below-minimum'],
  ['.500', 'amount-not-a-number'],
  ['500²', 'amount-not-a-number'],
  ['1.000 الف', 'amount-ambiguous'],
  ['25 الف و 500', 'amount-not-a-number'],
])('refuses %j as %s', (typed, reason) => {
  expect(parseAmount(typed)).toEqual({ ok: false, reason });
});

test('reads back any amount as the app writes it, in every language', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 250, max: 1_000_000 }),
      fc.constantFrom(...LANGUAGES),
      (value, language) => {
        expect(parseAmount(createNumberFormats(language).dinars(value))).toEqual({
          ok: true,
          value,
        });
      },
    ),
  );
});

test('offers thousands only for an amount too small to be meant', () => {
  expect(['٢٥', '249', '250', '0', 'x'].map(suggestThousands)).toEqual([
    25_000,
    249_000,
    null,
    null,
    null,
  ]);
});
