// Eidiyas, in English.
export const eidiya = {
  name: 'Eidiya',
  nameForEach: 'Eidiya, for each',
  send: 'Send an Eidiya',
  shareCount: 'Number of shares',
  greeting: 'Greeting (optional)',
  usualGreeting: 'Eid Mubarak!',
  pinHelp: 'Enter your PIN to hold this for 24 hours. What is not opened stays yours.',
  line: 'Eidiya: {{greeting}}',
  from: 'From {{name}}',
  open: 'Open',
  breakSeal: 'Open the envelope',
  envelope: 'The sealed envelope',
  replay: 'Watch it open again',
  openedCount: '{{done, grouped}} of {{all, grouped}} opened',
  holding: 'Eidiya: {{amount}} held',
  sentTitle: 'Your Eidiya was sent',
  sentHelp: 'Its envelope is in the chat.',
  standings: {
    sealed: 'Open it by {{time}}',
    opened: '{{amount}} is in your wallet',
    waiting: 'What is not opened by {{time}} stays yours.',
    empty: 'Every share has been opened.',
    over: 'Time is up. The rest stayed with the sender.',
    notYours: 'It is for those who have been in the chat since it was sent.',
  },
  refusals: {
    'eidiya-empty': 'Others were quicker: every share has been opened.',
    'eidiya-not-yours': 'This Eidiya is for those who were here when it was sent.',
    'eidiya-out-of-reach':
      'You cannot receive money from this person right now. If only contacts can pay you, add them first.',
    'eidiya-over': 'This Eidiya can no longer be opened.',
    'eidiya-share-count': 'Enter a number of shares from 1 to 100.',
    'eidiya-too-many-shares': 'There are more shares than people to open them.',
    'too-many-eidiyas':
      'You have 30 Eidiyas waiting to be opened. Send this one when one of them ends.',
  },
};
