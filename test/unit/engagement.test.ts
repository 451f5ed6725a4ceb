import { NO_TOTALS, withLike } from '@domain/engagement/piece';

test.each([
  ['is new', false, true, 6],
  ['is counted already', true, true, 5],
  ['is taken back', true, false, 4],
])('a like that %s', (_, wasLiked, isLiked, likeCount) => {
  const listed = { totals: { ...NO_TOTALS, likeCount: 5 }, isLiked: wasLiked, readAt: 100 };
  expect(withLike(listed, isLiked)).toMatchObject({ isLiked, totals: { likeCount } });
});
