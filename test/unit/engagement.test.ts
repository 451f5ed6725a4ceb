import { NO_TOTALS } from '@domain/engagement/piece';
import { latestEngagement } from '@/stores/engagementStore';

test.each([
  ['is still on its way', false, Infinity, [true, 6]],
  ['came after the list was read', false, 101, [true, 6]],
  ['is in the list already', true, 101, [true, 5]],
  ['was taken back on another device since', false, 99, [false, 5]],
])('a like that %s', (_, isListedAsLiked, until, expected) => {
  const listed = { totals: { ...NO_TOTALS, likeCount: 5 }, isLiked: isListedAsLiked, readAt: 100 };
  const { isLiked, totals } = latestEngagement(listed, { like: { value: true, until } });
  expect([isLiked, totals.likeCount]).toEqual(expected);
});
