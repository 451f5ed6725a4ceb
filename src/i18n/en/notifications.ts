// Notifications and their settings, in English.
export const notifications = {
  withoutPreview: 'Tap to see what is new.',
  previews: 'Show previews',
  previewsHelp: 'Notifications say what a message holds.',
  denied: 'This phone does not let Istikan show notifications.',
  somethingNew: 'Something new is waiting in Istikan',
  replyUnsent: 'Your reply was not sent',
  connected: 'Listening for messages and calls',
  inCall: 'Call in progress',
  stayConnected: 'Stay connected',
  stayConnectedOn: 'Messages, money and calls reach you while Istikan is closed.',
  stayConnectedOff: 'Nothing reaches you until you open Istikan.',
  battery: 'Battery use',
  batteryHelp: 'Set Istikan to unrestricted, or the phone may stop it.',
  understood: 'Got it',
  delivery: {
    live: 'Istikan stays connected while it is closed, so that messages and calls reach you. Set its battery use to unrestricted, or the phone may stop it. You can turn this off in Settings.',
    periodic:
      'On an iPhone, calls ring only while Istikan is open. While it is closed, notifications can be hours late, or wait until you open it.',
  },
  buttons: {
    reply: 'Reply',
    markRead: 'Mark as read',
    answer: 'Answer',
    decline: 'Decline',
    hangUp: 'Hang up',
  },
  channels: {
    messages: 'Messages',
    calls: 'Calls',
    money: 'Money',
    other: 'Other activity',
    lockScreen: 'Lock screen reminder',
    connection: 'Staying connected',
  },
};
