// The Activity list, in English.
export const activity = {
  title: 'Activity',
  unseen: 'New',
  newFollower: 'New follower',
  emptyTitle: 'Nothing yet',
  emptyHelp: 'Money, gifts, likes, comments and tags show here.',
  transferIn: {
    title: 'Money received',
    body: '{{amount}} from {{name}}',
  },
  giftIn: {
    title: 'Gift received',
    body: 'A gift of {{amount}} from {{name}}',
  },
  returnIn: {
    title: 'Payment returned',
    body: '{{amount}} back from {{name}}',
  },
  eidiyaOut: {
    title: 'Your Eidiya was opened',
    body: '{{amount}} to {{name}}',
  },
  topup: {
    title: 'Wallet topped up',
    body: '{{amount}} added by {{name}}',
  },
  withdrawal: {
    title: 'Withdrawal completed',
    body: '{{amount}} in cash from {{name}}',
  },
};
