// The Reels tab, in English.
export const reels = {
  tab: 'Reels',
  emptyTitle: 'No reels yet',
  emptyHelp: 'Short videos from around Iraq show here.',
};
