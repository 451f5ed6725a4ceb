// A creator's figures, in Sorani.
import type { insights as source } from '../en/insights';
import type { Translation } from '../translation';

export const insights: Translation<typeof source> = {
  title: 'ئامارەکان',
  earnings: 'داهاتت لە دیارییەکان',
  period: 'ماوە',
  periods: { week: 'هەفتە', month: 'مانگ' },
  earlier: 'ماوەی پێشوو',
  later: 'ماوەی دواتر',
  measures: {
    views: 'بینینەکان',
    watchThrough: 'تا کۆتایی بینراوە',
    followers: 'فۆڵۆوەری نوێ',
    giftsIqd: 'دیارییەکان',
  },
  percent: '{{number, grouped}}٪',
  bestReels: 'زۆرترین بینراو',
  noReels: 'ڕیڵەکانت لێرە دەردەکەون کاتێک خەڵک دەیانبینن.',
  latestGifts: 'دوایین دیارییەکان',
};
