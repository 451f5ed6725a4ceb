import fc from 'fast-check';
import { toInstant, toTimestampParts } from '@domain/time';
import {
  coveredBy,
  justAfter,
  NO_HISTORY as EMPTY,
  trimmed,
  withChanges,
  withGap,
  withPage,
} from '@/services/chats/historyMerge';

const message = (at, text = 'hi') => ({
  id: `m${at}`,
  content: { text },
  createdAt: at,
  updatedAt: at,
});
const range = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => message(from + index));

test('pages that arrive in any order, some twice, leave the newest messages with no hole', () => {
  const pages = [0, 1, 2, 3, 4, 5].map((page) => range(page * 90 + 1, page * 90 + 90));
  fc.assert(
    fc.property(
      fc.shuffledSubarray([...pages, pages[0], pages[3]], { minLength: 8 }),
      (arrivals) => {
        const history = arrivals.reduce(
          (cached, page) => trimmed(withChanges(cached, page)),
          EMPTY,
        );
        expect(history.messages).toEqual(range(341, 540));
      },
    ),
  );
});

test('after trimming, only paging back brings older messages in', () => {
  const cached = trimmed(withChanges(EMPTY, range(1, 300)));
  expect(withChanges(cached, range(10, 20))).toBe(cached);
  const covered = { after: message(61), before: message(101) };
  expect(withPage(cached, range(61, 100), covered).messages).toEqual(range(61, 300));
});

test('a change replaces a held message, and one in a gap is left out', () => {
  const changed = (at) => ({ ...message(at, 'changed'), updatedAt: 999 });
  const held = withGap(withChanges(EMPTY, range(50, 51)), {
    after: justAfter(0),
    before: message(50),
  });
  const history = withChanges(held, [changed(3), changed(51)]);
  expect(withChanges(history, range(51, 51)).messages).toEqual([message(50), changed(51)]);
});

test('whatever gaps open and pages come, each message is either held or in exactly one gap', () => {
  const chat = range(1, 40);
  const step = fc.tuple(fc.boolean(), fc.nat(40), fc.nat(15));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let history = withChanges(EMPTY, chat);
      for (const [isPage, from, length] of steps) {
        const stretch = { after: justAfter(from), before: justAfter(from + length) };
        const page = chat.slice(from, from + length);
        history = isPage ? withPage(history, page, stretch) : withGap(history, stretch);
      }
      for (const one of chat) {
        const gaps = history.gaps.filter(
          ({ after, before }) =>
            after.createdAt < one.createdAt && one.createdAt <= before.createdAt,
        );
        expect(gaps.length + Number(history.messages.includes(one))).toBe(1);
      }
    }),
  );
});

test('a page that was on its way while a gap opened leaves no message out of both', () => {
  const chat = range(1, 30);
  const stretch = fc.tuple(fc.nat(30), fc.nat(20));
  const between = ([from, length]) => ({
    after: message(from),
    before: message(from + length + 1),
  });
  const isIn = ({ after, before }, { createdAt }) =>
    after.createdAt < createdAt && createdAt < before.createdAt;
  fc.assert(
    fc.property(stretch, stretch, (first, second) => {
      const asked = between(first);
      const page = chat.filter((one) => isIn(asked, one));
      const gapped = withGap(withGap(withChanges(EMPTY, chat), asked), between(second));
      const { messages, gaps } = withPage(gapped, page, coveredBy(page, asked, gapped));
      for (const one of chat)
        expect(gaps.filter((gap) => isIn(gap, one)).length + Number(messages.includes(one))).toBe(
          1,
        );
    }),
    {
      examples: [
        [
          [10, 5],
          [5, 20],
        ],
      ],
    },
  );
});

test('a history of the longest messages still fits a storage row', () => {
  const longest = range(1, 200).map(({ createdAt }) => message(createdAt, '🌹'.repeat(4000)));
  const { messages } = trimmed(withChanges(EMPTY, longest));
  expect(messages.at(-1).id).toBe('m200');
  expect(Buffer.byteLength(JSON.stringify(messages))).toBeLessThan(500_000);
});

test('a server timestamp survives the trip through milliseconds', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1.7e9, max: 2.1e9 }),
      fc.nat(999_999),
      (seconds, microseconds) => {
        const timestamp = { seconds, nanoseconds: microseconds * 1000 };
        expect(toTimestampParts(toInstant(timestamp))).toEqual(timestamp);
      },
    ),
  );
});
