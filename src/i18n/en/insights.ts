// A creator's figures, in English.
export const insights = {
  title: 'Insights',
  earnings: 'Earned from gifts',
  period: 'Period',
  periods: { week: 'Week', month: 'Month' },
  earlier: 'Earlier',
  later: 'Later',
  measures: {
    views: 'Views',
    watchThrough: 'Watched to the end',
    followers: 'New followers',
    giftsIqd: 'Gifts',
  },
  percent: '{{number, grouped}}%',
  bestReels: 'Most viewed',
  noReels: 'Your reels show here once people watch them.',
  latestGifts: 'Latest gifts',
};
