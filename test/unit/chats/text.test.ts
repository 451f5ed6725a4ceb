import { parseDisplayName } from '@domain/account/profile';
import { parseMessageText } from '@domain/chats/message';
import { openingOf, splitLinks } from '@domain/links';
import { hashtagsOf } from '@domain/reels/hashtags';
import { characterCount, directionOfText, firstCharacters, isOnlyEmoji } from '@domain/text';
import { attributed } from '@/i18n/bidi';
import { describeCall } from '@/i18n/describeCall';
import { describeNotice } from '@/i18n/describeNotice';
import { forDrawing } from '@/i18n/forDrawing';
import { createLocale } from '@/i18n/locale';
import { initialsOf } from '@/utils/initialsOf';

test('a message holds 4,000 characters, an emoji counting as one', () => {
  expect(parseMessageText('🌹'.repeat(4000)).ok).toBe(true);
  expect(parseMessageText('س'.repeat(4001)).reason).toBe('message-too-long');
  expect(parseMessageText(' \n\u200f ').reason).toBe('message-empty');
});

test('a message keeps its inner lines, and half an emoji is made storable', () => {
  expect(parseMessageText(' one\r\n\r\ntwo \ud83c').value).toBe('one\n\ntwo \ufffd');
});

test.each([
  ['12 🌹 هلو hello', 'rtl'],
  ['"ok" تمام', 'ltr'],
  ['ڕۆژباش', 'rtl'],
  ['١٢٣ 👍', null],
])('%j runs %s', (text, direction) => {
  expect(directionOfText(text)).toBe(direction);
});

test.each([
  ['شوف example.com/a، حلو؟', ['https://example.com/a']],
  ['(see http://example.com/a?b=1).', ['http://example.com/a?b=1']],
  ['javascript:alert(1) file:///etc/hosts ftp://example.com', []],
  ['«https://example.com/c» “example.com/d”', ['https://example.com/c', 'https://example.com/d']],
  [
    'https://example.com/e😂 👉www.example.com',
    ['https://example.com/e', 'https://www.example.com'],
  ],
  ['🇮🇶example.com/f👍🏽 example.com/g…', ['https://example.com/f', 'https://example.com/g']],
  ['https://ar.wikipedia.org/wiki/طرابلس،_لبنان', ['https://ar.wikipedia.org/wiki/طرابلس،_لبنان']],
  [
    'هلو،example.com/a،شوف example.com/بغداد؟',
    ['https://example.com/a', 'https://example.com/بغداد'],
  ],
  ['It costs 25.000 today.', []],
])('%j links to %j and keeps its words', (text, urls) => {
  const spans = splitLinks(text);
  expect(spans.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(spans.map((span) => span.text).join('')).toBe(text);
});

test.each([
  ['علي', 'See you at 10', 'ltr'],
  ['Sara', 'هلو', 'rtl'],
  ['علي', '👍', 'rtl'],
])('"%s: %s" runs as its words do, or else as the name does', (name, words, direction) => {
  expect(directionOfText(attributed(name, words))).toBe(direction);
});

test('the fragment of a link is no hashtag', () => {
  expect(hashtagsOf('https://example.com/menu#prices #مسكوف')).toEqual(['#مسكوف']);
});

test('a flag, and a letter with its vowels, are each one character and are never cut', () => {
  const name = 'عَبْدُ الرَّحْمٰنِ مُحَمَّدٌ الْبَغْدَادِيُّ';
  expect([characterCount(name), parseDisplayName(name).ok]).toEqual([24, true]);
  expect(attributed('حسين العراقي 🇮🇶', 'هلو')).toContain('🇮🇶\u2069');
  expect(firstCharacters('a👨‍👩‍👧‍👦b', 2)).toBe('a👨‍👩‍👧‍👦');
  expect(parseMessageText('بِّ'.repeat(4000)).ok).toBe(true);
  expect(parseDisplayName(`a${'\u0301'.repeat(390)}`).reason).toBe('name-too-long');
});

test('a long text opens with its first lines, and with no half of a link', () => {
  const limits = { characters: 20, lines: 2 };
  expect(openingOf('one\ntwo\nthree', limits)).toBe('one\ntwo');
  expect(openingOf('see example.com.example.org/page', limits)).toBe('see');
  expect(openingOf('short', limits)).toBe('short');
});

test.each([
  ['رقمي 0780 000 1234', 'رقمي <0780_000_1234>'],
  ['(0780) 000-1234', '<(0780)_000-1234>'],
  ['٠٧٨٠ ٠٠٠', '<٠٧٨٠_|٠٠٠>'],
  ['من 10-12 شخص', 'من 10-12 شخص'],
  ['Hi\nهلو', 'Hi>\n[هلو'],
  [`a${'\u0301'.repeat(4000)}`, `a${'\u0301'.repeat(4)}`],
  [`a${'\n'.repeat(4000)}b`, 'a\n\n\nb'],
])('text %# is prepared for drawing, and only once', (text, marked) => {
  const controls = { '<': '\u2066', '[': '\u2068', '>': '\u2069', '|': '\u200e', _: '\u00a0' };
  const drawn = marked.replace(/[<[>|_]/g, (sign) => controls[sign]);
  expect([forDrawing(text, 'rtl'), forDrawing(drawn, 'rtl')]).toEqual([drawn, drawn]);
});

test.each([
  [['me'], 'Ali added you'],
  [['Sara', 'me'], 'Ali added you, with Sara'],
  [['Sara'], 'Ali added Sara'],
])('adding %j reads "%s"', (userIds, sentence) => {
  const cast = { voice: 'byOther', actorName: 'Ali', readerId: 'me', nameOf: String };
  const notice = { event: 'added', userIds, count: userIds.length };
  expect(describeNotice(notice, cast, createLocale('en')).replace(/\p{Cf}/gu, '')).toBe(sentence);
});

test.each([
  ['busy', 'Busy'],
  ['cancelled', 'Cancelled'],
  [undefined, 'No answer'],
])(
  'a call that ended as %s reads "%s" to its caller, and as missed to the other',
  (ending, detail) => {
    const detailFor = (isMine) =>
      describeCall({ media: 'audio', state: 'missed', ending }, isMine, createLocale('en')).detail;
    expect([true, false].map(detailFor)).toEqual([detail, 'Missed']);
  },
);

test('up to three emoji, of any make, count as only emoji', () => {
  const emoji = ['👍', '❤️', '❤', '🇮🇶', '👍🏽', '1️⃣', '👨‍👩‍👧‍👦', '🌹 🌹 🌹'];
  const others = ['', '1', '#', '🌹🌹🌹🌹', '🌹 هلو', 'ok 👍', '👍1', '👍\n👍'];
  expect([...emoji, ...others].filter((text) => isOnlyEmoji(text, 3))).toEqual(emoji);
});

test.each([
  ['أم سارة', 'س'],
  ['ام علي', 'ع'],
  ['أبو كرار', 'ك'],
  ['ابوحيدر', 'ح'],
  ['الكرادة', 'ك'],
  ['أبو الحسن', 'ح'],
  ['أمل', 'أ'],
  ['أم', 'أ'],
  ['أبو 🌹', 'أ'],
  ['إلهام', 'إ'],
  ['الياس', 'ا'],
  ['علي البصري', 'ع'],
  ['sara aziz toma', 'SA'],
])('the avatar of %s shows %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
