import fc from 'fast-check';
import { toInstant, toTimestampParts } from '@domain/time';
import { trimmed, withChanges, withOlderPage } from '@/services/chats/historyMerge';

const EMPTY = { messages: [], keptFrom: 0, reachedStart: false };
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
  expect(withOlderPage(cached, range(61, 100), false).messages).toEqual(range(61, 300));
});

test('a change replaces a held message, and one from far back is left out', () => {
  const changed = (at) => ({ ...message(at, 'changed'), updatedAt: 999 });
  const history = withChanges(withChanges(EMPTY, range(50, 51)), [changed(3), changed(51)]);
  expect(withChanges(history, range(51, 51)).messages).toEqual([message(50), changed(51)]);
});

test('a message that changed before it first arrived leaves no hole', () => {
  const reactedTo = { ...message(2), updatedAt: 999 };
  expect(withChanges(EMPTY, [message(1), reactedTo, message(3)]).messages).toHaveLength(3);
  const inTwoPages = withChanges(withChanges(EMPTY, [reactedTo, message(3)]), [message(1)]);
  expect(inTwoPages.messages).toEqual([message(3)]);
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
