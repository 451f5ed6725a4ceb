// The Activity list, in English.
export const activity = {
  title: 'Activity',
  unseen: 'New',
  newFollower: 'New follower',
  followRequest: 'Follow request',
  followAccepted: 'Your follow request was accepted',
  emptyTitle: 'Nothing yet',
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
  lists: {
    money: 'Money',
    social: 'People',
  },
  emptyHelp: {
    money: 'Payments, gifts and top-ups show here.',
    social: 'Likes, comments and tags show here.',
  },
  returnAsked: {
    title: 'A payment is asked back',
    body: '{{name}} asks for {{amount}} back',
  },
  returnDeclined: {
    title: 'A return was declined',
    body: '{{amount}} stays with {{name}}',
  },
  reversalIn: {
    title: 'A transaction was reversed',
    body: '{{amount}} back from {{name}}',
  },
  reversalOut: {
    title: 'A transaction was reversed',
    body: '{{amount}} went back to {{name}}',
  },
  reversalAsked: {
    title: 'An agent asks to reverse a top-up',
    body: '{{name}} asks for {{amount}} back',
  },
  reversalDeclined: {
    title: 'A reversal was declined',
    body: '{{amount}} stays with {{name}}',
  },
  eidiyaExpired: {
    title: 'Your Eidiya has ended',
    body: '{{amount}} was not opened, and is free to spend',
  },
  withdrawalExpired: {
    title: 'Your withdrawal has expired',
    body: '{{amount}} is free to spend again',
  },
};
