import fc from 'fast-check';
import { groupAsTyped, readDinars } from '@domain/wallet/amount';
import { amountInWords } from '@/i18n/amountInWords';
import { createLocale } from '@/i18n/locale';

const [en, ar, ckb] = ['en', 'ar', 'ckb'].map((language) => createLocale(language));
const typeKeys = (keys, { format }) =>
  [...keys].reduce((shown, key) => groupAsTyped(shown + key, shown, format.grouped), '');

test('an amount is grouped key by key, and keeps its value', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.constantFrom(en, ar),
      (value, locale) => {
        const shown = typeKeys(String(value), locale);
        expect([shown, readDinars(shown).value]).toEqual([locale.format.grouped(value), value]);
      },
    ),
  );
  expect(groupAsTyped('12,50', '12,500', en.format.grouped)).toBe('1,250');
});

test.each(['1,5', '250.50', '2,50', '25 k', '0500', '5²'])(
  '%s is left as the member wrote it',
  (text) => {
    expect([typeKeys(text, en), groupAsTyped(text, '', en.format.grouped)]).toEqual([text, text]);
  },
);

test.each([
  [250, 'two hundred fifty', 'مئتان وخمسون', 'دوو سەد و پەنجا'],
  [2000, 'two thousand', 'ألفا', 'دوو هەزار'],
  [5500, 'five thousand five hundred', 'خمسة آلاف وخمسمئة', 'پێنج هەزار و پێنج سەد'],
  [125_000, 'one hundred twenty-five thousand', 'مئة وخمسة وعشرون ألف', 'سەد و بیست و پێنج هەزار'],
  [200_000, 'two hundred thousand', 'مئتا ألف', 'دوو سەد هەزار'],
  [1_001_000, 'one million one thousand', 'مليون وألف', 'یەک ملیۆن و هەزار'],
])('%i is spelled out', (amountIqd, english, arabic, sorani) => {
  expect([en, ar, ckb].map((locale) => amountInWords(amountIqd, locale))).toEqual([
    `${english} dinars`,
    `${arabic} دينار`,
    `${sorani} دینار`,
  ]);
});

test('with 123 chosen, Arabic writes every figure that way', () => {
  const { format, explain } = createLocale('ar', 'latin');
  expect(format.signedDinars(-200_000)).toBe('−200,000\u00a0د.ع');
  expect(explain({ reason: 'amount-above-maximum' })).toContain('1,000,000');
});
