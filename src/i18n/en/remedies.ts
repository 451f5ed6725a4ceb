// Reversals, and what the operator can stop, in English.
export const remedies = {
  ask: 'Ask to reverse this top-up',
  askUntil: 'For a mistake, until {{time}}',
  askHelp:
    'The whole {{amount}} comes back to your float once they approve it with their PIN. Then credit the right amount.',
  send: 'Send the request',
  asked: 'You asked to reverse this. Nothing moves until they approve it on their phone.',
  declined: 'They declined to reverse it. Istikan’s support can look into it, with this reference.',
  askedOfYou:
    '{{name}} asks to reverse this top-up. Approve only if it was a mistake, and they credit the right amount or give your cash back.',
  wasReversed: '{{amount}} of this was reversed',
  reversed: 'Reversed',
  partlyReversed: 'Partly reversed',
  reverses: 'Reverses',
  refusals: {
    'account-disabled': 'Istikan has disabled this account. Contact support to open it again.',
    'frozen-by-operator':
      'Istikan has frozen this wallet, so you cannot pay, be paid or withdraw. Only support can unfreeze it.',
    'money-paused':
      'Istikan has paused payments, top-ups and withdrawals for everyone. Your balance stays yours. Try again later.',
    'reversal-too-late': 'More than 30 minutes have passed. Ask Istikan’s support to reverse it.',
  },
};
