import { parseInvite } from '@domain/groups/invite';
import { splitLinks } from '@domain/links';
import { matchesSearch } from '@domain/people/search';
import { isFoundBy, searchesFor, termsOf } from '@domain/searchTerms';

const CODE = '0123456789abcdef01234567';
const LINK = `istikan://join?invite=${CODE}`;

test.each([
  CODE,
  LINK,
  `\u2066${LINK}\u2069`,
  `انضم إلى «سفرة» على استكان:\n${LINK}، تعال`,
  `http://localhost:8100/join?x=1&invite=${CODE.toUpperCase()}`,
  LINK.replace('0123', '٠١٢٣'),
])('the invite in %j is found', (typed) => {
  expect(parseInvite(typed).value).toBe(CODE);
});

test.each(['', 'hello', LINK.slice(0, -1), `${LINK}0`, LINK + ' '.repeat(1e6)])(
  'text number %# is no invite',
  (typed) => {
    expect(parseInvite(typed).reason).toBe('invite-invalid');
  },
);

test.each([LINK, LINK.replace('//', '///')])('%s can be tapped in a message', (link) => {
  expect(splitLinks(`تعال ${link} هنا`).flatMap(({ url }) => url ?? [])).toEqual([link]);
});

test.each([
  ['أخبار الكرّادة', 'اخبار', true],
  ['أخبار الكرّادة', 'کراده', true],
  ['أخبار الكرّادة', 'اخبار الكر', true],
  ['هەواڵی هەولێر', 'ههولير', true],
  ['⚽ Basra-FC: news', 'fc NEWS', true],
  ['The very long name of a channel', 'the very long name of a channel', true],
  ['أخبار البصرة', 'اخبار بصرة', true],
  ['أخبار البصرة', 'البصره اخبار', true],
  ['أخبار البصرة', 'اخبار بغداد', false],
  ['عبدالله', 'عبد الله', true],
  ['Basra', 'asra', false],
])('%s is found by %s: %s', (title, query, isFound) => {
  const terms = termsOf(title);
  const isCandidate = searchesFor(query)
    .flat()
    .some((term) => terms.includes(term));
  expect(isCandidate && isFoundBy(query, terms)).toBe(isFound);
});

test('a search on the device takes words in any order too', () => {
  const finds = (query) => matchesSearch(query, 'أخبار البصرة');
  expect(['بصرة اخبار', 'اخبار بغداد'].map(finds)).toEqual([true, false]);
});
