// The account's devices and new sign-ins, in English.
export const devices = {
  title: 'Devices',
  help: 'These can read your chats. Sign out any that you do not know or no longer have.',
  thisDevice: 'This device',
  others: 'Other devices',
  noOthers: 'No other device is listed.',
  unnamed: 'Unnamed device',
  inUse: 'In use now',
  lastUsed: 'Last used: {{time}}',
  signedIn: 'Signed in: {{time}}',
  end: 'Sign out',
  endOne: {
    label: 'Sign it out',
    title: 'Sign this device out?',
    help: 'It is signed out at once, and needs a new code.',
    done: 'That device is signed out',
  },
  endAll: {
    label: 'Sign out other devices',
    title: 'Sign out other devices?',
    help: 'Every phone but this one is signed out at once, and needs a new code.',
    done: 'Your other devices are signed out',
  },
  signInNotice: 'New sign-in to your account: {{device}}, {{time}}.',
  pinNotice: 'A newer device has set a PIN for your wallet.',
  wasMe: 'It was me',
  notMe: 'This wasn’t me',
  secure: 'Secure your account',
  secureHelp:
    'Every device newer than this one is signed out, and two-factor is turned on, so that a code alone no longer signs in.',
  undoHelp:
    'Your own PIN replaces theirs. Every newer device is signed out, and two-factor is turned on.',
  secured: 'Newer devices are signed out',
  alerts: {
    signIn: 'New sign-in to your account',
    firstPin: 'A new device has set your PIN',
    reset: 'Your PIN is being reset',
  },
  alertHelp: 'If this was not you, open Istikan now.',
};
