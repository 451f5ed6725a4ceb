// What comes from other apps, and the invite page, in English.
export const sharing = {
  title: 'Send to a chat',
  files: 'Files to send: {{number}}',
  inviteHelp: 'You are invited to a chat on Istikan. Install the app, then come back to this link.',
  openInvite: 'Open in Istikan',
};
