// The Reels tab, in Sorani.
import type { reels as source } from '../en/reels';
import type { Translation } from '../translation';

export const reels: Translation<typeof source> = {
  tab: 'ڕیڵز',
  emptyTitle: 'هێشتا هیچ ڕیڵێک نییە',
  emptyHelp: 'ڤیدیۆی کورت لە سەرانسەری عێراقەوە لێرە دەردەکەون.',
};
