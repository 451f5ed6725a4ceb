// Cautions before a payment, and what can be done after one, in English.
export const recourse = {
  firstPayment: 'You have never paid this person before.',
  newMember: 'They joined Istikan this week.',
  unchecked: 'Istikan could not check whether you have paid this person before.',
  ask: 'Ask for it back',
  askHelp: 'They can return it or decline',
  asked: 'You asked for it back',
  declined: 'They declined to return it. If you were cheated, report this payment.',
  askedOfYou: '{{name}} asks for this payment back.',
  youDeclined: 'You declined to return this.',
  marks: {
    asked: 'Asked back',
    declined: 'Return declined',
  },
  report: 'Report this payment',
  reportHelp:
    'Moderators see this payment, your name and what you write. They can suspend an account, but cannot take money back.',
  whatHappened: 'What happened?',
  payersWords: 'In the payer’s words',
};
