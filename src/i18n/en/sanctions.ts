// Decisions as members are told them, and appeals, in English.
export const sanctions = {
  title: 'Decisions and appeals',
  review: 'Details',
  none: 'No decisions about you',
  noneHelp: 'If moderators remove something of yours or suspend you, the reason shows here.',
  removed: 'Removed',
  appeal: 'Appeal',
  appealHelp: 'You can appeal once. A different moderator will look at it.',
  why: 'Why is the decision wrong?',
  send: 'Send appeal',
  appeals: {
    open: 'Your appeal is waiting for another moderator.',
    granted: 'Overturned on appeal. You may publish again anything that was removed.',
    refused: 'Another moderator upheld this decision.',
  },
  told: {
    contentRemoved: {
      title: 'Moderators removed something of yours',
      body: 'Reason: {{reason}}. You can appeal once.',
    },
    suspended: {
      title: 'Your account was suspended',
      body: 'Reason: {{reason}}. You can appeal once.',
    },
    reportActioned: {
      title: 'Your report was reviewed',
      body: '{{reason}}: moderators took action. Thank you.',
    },
    reportDismissed: {
      title: 'Your report was reviewed',
      body: '{{reason}}: moderators found no broken rule. You can still block anyone.',
    },
    appealGranted: { title: 'Your appeal succeeded', body: 'The decision was overturned.' },
    appealRefused: { title: 'Your appeal did not succeed', body: 'The decision stands.' },
  },
  refusals: {
    'already-appealed': 'You have already appealed this decision.',
    'appeal-empty': 'Say why the decision is wrong.',
    'own-decision': 'You made this decision, so another moderator must hear the appeal.',
  },
};
