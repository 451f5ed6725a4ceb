// Withdrawal requests, in English.
export const withdrawals = {
  help: 'Get a code, and collect the cash from any agent within 24 hours.',
  requests: 'Your requests',
  requested: 'Requested',
  madeAt: 'Withdrawal, {{time}}',
  codeFor: 'Your code for {{amount}}',
  validUntil: 'Valid until {{time}}',
  cancel: 'Cancel this withdrawal',
  cancelTitle: 'Cancel this withdrawal?',
  cancelHelp: 'Its code stops working, and you can spend the money again.',
  release: 'Release the money',
  states: {
    pending: 'Pending',
    completed: 'Completed',
    expired: 'Expired',
    cancelled: 'Cancelled',
  },
  explained: {
    pending:
      'Show both codes to an agent, at their counter. Never give them by phone or in a chat.',
    completed: 'The agent completed it, to pay you this amount in cash.',
    expired: 'It was not collected within 24 hours. The money stayed in your wallet.',
    cancelled: 'Its code no longer works. The money stayed in your wallet.',
  },
};
