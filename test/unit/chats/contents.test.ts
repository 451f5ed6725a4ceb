import { range } from 'es-toolkit';
import fc from 'fast-check';
import { mentionBeingTyped, mentions } from '@domain/chats/mentions';
import { parsePoll } from '@domain/chats/poll';
import { pixelsOf, turned, WHOLE_PHOTO, withCornerMoved, withCropMoved } from '@domain/media/crop';
import { splitNumbers } from '@domain/people/phone';
import { excerptFor } from '@domain/people/search';
import { messageIdsOf } from '@/screens/chats/messageIdsOf';
import { withAlbums } from '@/services/chats/messageRows';

test.each([
  ['اتصل 0770 000 1234 بسرعة', ['+9647700001234']],
  ['رقمي٠٧٨٠٠٠٠١٢٣٤.', ['+9647800001234']],
  ['+964 750 000-1234 or 009647700001234', ['+9647500001234', '+9647700001234']],
  ['07700001234 07800001234', ['+9647700001234', '+9647800001234']],
  ['London: +44 20 7946 0000', ['+442079460000']],
  ['077000012345, 7700001234, 25000000 IQD, 2027-01-09, ID07700001234', []],
])('the numbers in "%s"', (text, numbers) => {
  const spans = splitNumbers(text);
  expect(spans.flatMap(({ number }) => number ?? [])).toEqual(numbers);
  expect(spans.map((span) => span.text).join('')).toBe(text);
});

test.each([
  ['يا@Ali تعال', {}, true],
  ['@ali, tea?', {}, true],
  ['@alia', {}, false],
  ['me@ali.iq and https://a.iq/@ali', {}, false],
  ['@ali', { isForwarded: true }, false],
  ['@ali', { conversationId: 'channel-1' }, false],
])('"%s" with %j mentions ali: %s', (text, more, expected) => {
  const message = { conversationId: 'group-1', content: { kind: 'text', text }, ...more };
  expect(mentions(message, 'ali')).toBe(expected);
});

test('a mention is being typed only at the start of a word', () => {
  expect(['@', 'هلو @زين', 'me@ali', '@ali '].map(mentionBeingTyped)).toEqual([
    '',
    'زين',
    null,
    null,
  ]);
});

test.each([
  [' ', ['a', 'b'], 'question-empty'],
  ['x'.repeat(201), ['a', 'b'], 'question-too-long'],
  ['When?', ['a', ' ', ''], 'options-too-few'],
  ['When?', ['a', 'x'.repeat(61)], 'option-too-long'],
  ['When?', ['Friday', ' Friday\u200f'], 'options-repeated'],
  ['When?', ['a', '', 'b'], undefined],
])('a poll of "%s" and %j is refused as %s', (question, options, reason) => {
  expect(parsePoll({ question, options, allowsSeveral: false }).reason).toBe(reason);
});

test('pictures sent together are one row, until something else comes between them', () => {
  const row = (id, more = {}) => ({
    id,
    senderId: 'a',
    albumId: 'x',
    content: { kind: 'image' },
    ...more,
  });
  const rows = [
    row(1),
    row(2, { content: { kind: 'video' } }),
    row(3, { failure: 'unreachable' }),
    row(4),
    row(5, { senderId: 'b' }),
    row(6, { albumId: undefined }),
    row(7, { albumId: undefined }),
    ...range(8, 20).map((id) => row(id)),
  ];
  expect(withAlbums(rows).map(messageIdsOf)).toEqual([
    [1, 2],
    [3],
    [4],
    [5],
    [6],
    [7],
    range(8, 18),
    [18, 19],
  ]);
});

test('an excerpt starts just before what was found', () => {
  expect(excerptFor('كراده', 'a b c d e f\nبالكرّادة g')).toBe('…c d e f بالكرّادة g');
  expect(excerptFor('', 'a b')).toBe('a b');
});

test('however a crop is dragged and turned, it keeps some of the photo and stays within it', () => {
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const move = fc.constantFrom(
    withCropMoved,
    (crop) => turned({ quarterTurns: 0, crop }).crop,
    (crop, dx, dy) => withCornerMoved(crop, ['left', 'top'], dx, dy),
    (crop, dx, dy) => withCornerMoved(crop, ['right', 'bottom'], dx, dy),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(move, distance, distance)), (moves) => {
      const crop = moves.reduce((before, [apply, dx, dy]) => apply(before, dx, dy), WHOLE_PHOTO);
      const { originX, originY, width, height } = pixelsOf(crop, { width: 333, height: 7 });
      return (
        Math.min(
          originX,
          originY,
          width - 1,
          height - 1,
          333 - originX - width,
          7 - originY - height,
        ) >= 0
      );
    }),
  );
});
