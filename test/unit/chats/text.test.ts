import { parseMessageText } from '@domain/chats/message';
import { directionOfText } from '@domain/text';
import { attributed } from '@/i18n/bidi';
import { splitLinks } from '@/utils/splitLinks';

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
