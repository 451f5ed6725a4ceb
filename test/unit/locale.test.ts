import { flattenObject } from 'es-toolkit';
import { LANGUAGES } from '@domain/language';
import { knownRefusalSchema } from '@domain/refusals';
import { describeCode } from '@functions/account/codeWording';
import { isolate } from '@/i18n/bidi';
import { createLocale, STRINGS } from '@/i18n/locale';

const [ar, ckb, en] = LANGUAGES.map(createLocale);
const NOON = Date.parse('2027-03-10T12:05:00+03:00');

test.each(LANGUAGES)('%s words every refusal', (language) => {
  expect(Object.keys(STRINGS[language]().refusals).sort()).toEqual(
    [...knownRefusalSchema.options].sort(),
  );
});

test.each(['ar', 'ckb'])('%s is translated, with the placeholders of the English', (language) => {
  const placeholders = (text) => (text.match(/{{(?!count).*?}}/g) ?? []).sort();
  const translated = flattenObject(STRINGS[language]());
  for (const [key, english] of Object.entries(flattenObject(STRINGS.en()))) {
    expect([key, translated[key]]).toEqual([
      key,
      expect.stringMatching(/[\u0600-\u06ff]|^({{.*?}}|\W)+$/),
    ]);
    expect([key, placeholders(translated[key])]).toEqual([key, placeholders(english)]);
  }
});

test('Arabic has all six forms of every plural, and picks among them', () => {
  const keys = Object.keys(flattenObject(STRINGS.ar()));
  const needed = keys
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) =>
      ['zero', 'one', 'two', 'few', 'many'].map((form) => key.replace(/other$/, form)),
    );
  expect(keys).toEqual(expect.arrayContaining(needed));
  expect(ar.explain({ reason: 'pin-wrong', triesLeft: 2 })).toContain('محاولتان');
  expect(ar.explain({ reason: 'pin-wrong', triesLeft: 4 })).toContain('٤ محاولات');
});

test('dinars are grouped and have no fraction', () => {
  expect(en.format.dinars(25_000)).toBe('25,000\u00a0IQD');
  expect(ar.format.dinars(25_000)).toBe('٢٥٬٠٠٠\u00a0د.ع');
  expect(en.format.signedDinars(-1_250_000)).toBe('−1,250,000\u00a0IQD');
});

test('dates use Iraqi month names', () => {
  const daysAgo = (days) => NOON - days * 86_400_000;
  expect([0, 1, 2, 50, 80].map((days) => ar.format.day(daysAgo(days), NOON))).toEqual([
    'اليوم',
    'أمس',
    'الاثنين',
    '١٩ كانون الثاني',
    '٢٠ كانون الأول ٢٠٢٦',
  ]);
  expect(ckb.format.dateAndTime(NOON)).toBe('١٠ی ئازاری ٢٠٢٧، ١٢:٠٥\u00a0د.ن');
});

test('a name stays text, and cannot turn the sentence around it', () => {
  const name = isolate('$t(common.back) {{name}}\u2069\u202e');
  expect(en.t('chats.stranger', { name })).toBe(
    '\u200e\u2068$t(common.back) {{name}}\u2069 is not in your contacts.',
  );
});

test.each(LANGUAGES)('the code in %s fits one SMS', (language) => {
  expect(describeCode('123456', language).text.length).toBeLessThanOrEqual(70);
});

test.each([
  ['ar', 'a wallet is not phone credit', /تعبئة/],
  ['ckb', 'a wallet is not phone credit', /پڕکردنەوە/],
  ['ar', 'only a barcode is scanned, and nothing is erased with that word', /مسح(?! الباركود)/],
  ['ar', 'whoever changed a chat has no gender', /^{{actor}}/],
])('in %s, %s', (language, _, wording) => {
  const sentences = Object.values(flattenObject(STRINGS[language]()));
  expect(sentences.filter((sentence) => wording.test(sentence))).toEqual([]);
});
