// The Statuses tab, in English.
export const statuses = {
  tab: 'Statuses',
  emptyTitle: 'No statuses yet',
  emptyHelp: 'Your contacts’ moments show here for a day.',
};
