// Reports, in English.
export const moderation = {
  report: 'Report',
  help: 'Moderators get a copy of what you report. Nobody is told who reported it.',
  reason: 'Reason',
  reasons: {
    spam: 'Spam',
    abuse: 'Abuse',
    nudity: 'Nudity',
    fraud: 'Fraud',
    impersonation: 'Impersonation',
    blackmail: 'Blackmail',
    other: 'Something else',
  },
  targets: {
    channel: 'Channel',
    comment: 'Comment',
    group: 'Group',
    message: 'Message',
    post: 'Post',
    reel: 'Reel',
    status: 'Status',
    user: 'Profile',
    payment: 'Payment',
  },
  wordsHint: 'Optional. The outcome will show in your Activity.',
  alsoBlock: 'Also block {{name}}',
  send: 'Send report',
  sent: 'Report sent. Thank you.',
  refusals: {
    'report-too-long': 'A report can have up to 1,000 characters.',
  },
};
