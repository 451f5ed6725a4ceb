// The Statuses tab, in Sorani.
import type { statuses as source } from '../en/statuses';
import type { Translation } from '../translation';

export const statuses: Translation<typeof source> = {
  tab: 'ستۆرییەکان',
  emptyTitle: 'هێشتا هیچ ستۆرییەک نییە',
  emptyHelp: 'ساتەکانی ناسیاوەکانت بۆ ماوەی ڕۆژێک لێرە دەردەکەون.',
};
