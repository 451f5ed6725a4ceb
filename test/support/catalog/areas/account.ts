// Signing in, Settings, the app lock, shares from other apps, toasts and the crash screen.
import { expect } from '@playwright/test';
import { PIN_RESET_WAIT_MS } from '@domain/account/pinReset';
import { refuse } from '@domain/result';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { act } from '../../../../dev/samples/builders';
import { anotherCode, codesSentTo, newNumber, server } from '../../fixtures';
import { post } from '../../groups';
import { resetPreferences, shareInto } from '../../steps/phone';
import { REMARKS } from '../cast';
import { dialog, inTab, passage, screen, sheet, state } from '../entry';
import { BACK, enterPin, row, scrollTo, setAccount, tab, type } from '../moves';
import { ALERT, beforeTime, css, heading, item, PERSON, PIN_FIELD, PIN_LOCKED } from '../signs';
import { answer, removeStubs, stubbed } from '../stubs';

const DATABASE = '**/google.firestore.v1.Firestore/**';
const toSettings = [tab('account'), 'account.settings'];
const enterCode = (change) =>
  type('account.code', async ({ sara }) => change((await codesSentTo(sara.phone))[0]));
const confirmOwner = ({ page }) => void page.once('dialog', (question) => question.accept());
const lockOut = answer('verifyCode', () =>
  refuse('pin-locked', { retryAt: Date.now() + 15 * MINUTE_MS }),
);

const retireBuild = answer('requestCode', () =>
  refuse('update-required', { updateUrl: 'https://example.com/istikan' }),
);

const signingIn = [
  state('welcome', [], 'account.tagline', { route: 'Welcome', isMain: true }),
  {
    name: 'welcome-by-mail',
    tap: 'account.email.use',
    shows: 'account.email.help',
    back: ['account.phone.use'],
  },
  state('wrong-number', [type('account.phone.label', '0770 12'), 'account.sendCode'], ALERT),
  stubbed(
    'update-required',
    [retireBuild, type('account.phone.label', '07700000999'), 'account.sendCode'],
    'common.updateHelp',
    { back: ['common.tryAgain'] },
  ),
  state('code', [(phone, { sara }) => phone.askForCode(sara.phone)], 'account.codeTitle', {
    route: 'Code',
    isMain: true,
    back: [BACK],
    onward: [
      state('wrong-code', [enterCode(anotherCode)], ALERT),
      state('two-factor-pin', [enterCode(String)], PIN_FIELD),
      stubbed('sign-in-locked', [lockOut, enterPin], PIN_LOCKED),
    ],
  }),
  passage(
    [
      ({ page }) => page.route(DATABASE, (route) => route.abort()),
      (phone) => phone.passCode(newNumber()),
    ],
    [],
    [
      state('loading', [], css('body:not(:has(input)) [role=progressbar]'), {
        route: 'AccountLoading',
      }),
      state('profile-setup', [removeStubs], 'account.setupTitle', {
        route: 'ProfileSetup',
        isMain: true,
        onward: [state('profile-refused', ['common.continue'], ALERT)],
      }),
    ],
  ),
];

const sessionAt = (at) => ({
  id: 'other',
  deviceName: 'samsung SM-A155F',
  signedInAt: new Date(at),
  lastUsedAt: new Date(at),
});
const listOldPhone = setAccount('member', () => ({
  'sessions.other': sessionAt(Date.now() - 3 * DAY_MS),
}));
const signInElsewhere = setAccount('newcomer', () => ({ lastSignIn: sessionAt(Date.now()) }));
const setPinElsewhere = setAccount('newcomer', () => ({
  pinProbation: { signedInAt: new Date(), until: new Date(Date.now() + DAY_MS) },
}));

const inSettings = [
  screen('Address', 'account.email.add', 'account.email.help'),
  screen('Address', 'account.phone.label', 'account.phone.change', { name: 'change-number' }),
  screen('Privacy', 'privacy.title', 'privacy.settings.whoCanCall', {
    isMain: true,
    empty: 'privacy.underAge',
    offline: 'privacy.reachSection',
    onward: [
      sheet('who-can-call', 'privacy.settings.whoCanCall', 'privacy.audienceHelp'),
      state('privacy-foot', [scrollTo('statuses.editCloseFriends')], 'statuses.whoSees'),
      screen('CloseFriends', 'statuses.editCloseFriends', PERSON, { empty: 'people.emptyTitle' }),
    ],
  }),
  screen('BlockedList', 'privacy.blocked', PERSON, { empty: 'privacy.noneBlocked' }),
  state('settings-middle', [scrollTo('privacy.appLock')], 'privacy.appLock'),
  sheet('two-factor', 'account.twoFactor', 'account.currentPinHelp', {
    empty: 'account.newPinHelp',
  }),
  screen('NewPin', 'account.changePin', 'account.newPinHelp'),
  screen('ForgotPin', 'pinReset.forgot', 'pinReset.help'),
  screen('Devices', 'devices.title', item('device'), {
    isMain: true,
    before: [listOldPhone],
    empty: 'devices.noOthers',
    onward: [sheet('other-devices', 'devices.endAll.label', 'devices.endAll.help')],
  }),
  screen('HiddenAccounts', 'reels.hiddenAccounts', PERSON, { empty: 'reels.noHidden' }),
  state(
    'staying-connected',
    [scrollTo('notifications.stayConnected')],
    'notifications.batteryHelp',
    { isMain: true },
  ),
  state('settings-foot', [scrollTo('account.signOut')], 'account.signOut'),
  sheet('language', 'account.language', heading('account.language')),
  screen('Look', 'account.appearance', 'account.previewSent'),
  screen('Help', 'help.title', 'help.staySafe', {
    onward: [state('limits', [scrollTo(row('detail'))], 'help.lock')],
  }),
  screen('Deletion', 'deletion.request', 'deletion.help', {
    onward: [sheet('confirm-deletion', 'deletion.confirm', 'deletion.confirmTitle')],
  }),
  dialog('sign-out', 'account.signOut', 'account.signOutHelp'),
];

const suspend = (suspension) => setAccount('newcomer', () => ({ suspension }));
const resetPin = setAccount('newcomer', () => ({
  pinReset: { addressKind: 'phone', readyAt: new Date(Date.now() + PIN_RESET_WAIT_MS) },
}));
// Storage that a newer release wrote stops the start.
const storeFormat =
  (version) =>
  ({ page }) =>
    page.evaluate((stored) => localStorage.setItem('device/format', stored), version);
async function takeCrashReport({ errors }) {
  await expect.poll(() => errors).toEqual([expect.stringContaining('a newer Istikan')]);
  errors.pop();
}
const asNewcomer =
  (action) =>
  (_, { newcomer }) =>
    act(server, newcomer.id, action, {});
const writeInGroup = (_, { picnicId, uncle }) => post(picnicId, uncle, REMARKS[3]);

/** By where it lies, since it may have left by itself. */
async function swipeToastAway({ page: { mouse } }) {
  await mouse.move(180, 50);
  await mouse.down();
  await mouse.move(180, 10, { steps: 2 });
  await mouse.up();
}

export const account = {
  visitor: signingIn,
  member: [
    inTab('account', [
      screen('SettingsMenu', 'account.settings', 'privacy.help', {
        isMain: true,
        onward: inSettings,
      }),
    ]),
    state('delivery-notice', [resetPreferences], 'notifications.delivery.live', {
      isMain: true,
      back: ['notifications.understood'],
    }),
    state(
      'incoming-share',
      [(phone) => shareInto(phone, { text: REMARKS[3] })],
      heading('sharing.title'),
      { route: 'IncomingShare', isMain: true, back: [BACK] },
    ),
    state(
      'deletion-while-suspended',
      [
        ...toSettings,
        'deletion.request',
        setAccount('member', () => ({ suspension: { until: null } })),
        scrollTo('deletion.confirm'),
      ],
      'deletion.suspendedWallet',
      { back: [setAccount('member', () => ({ suspension: null })), BACK, BACK, tab('chats')] },
    ),
    state('toast', [writeInGroup], css('[role=status]'), { back: [swipeToastAway] }),
    state(
      'app-lock',
      [
        ...toSettings,
        confirmOwner,
        'privacy.appLock',
        (phone) => phone.hasStored('locksApp').then(phone.restart),
      ],
      'privacy.lockedHelp',
      {
        back: [confirmOwner, 'privacy.unlock'],
      },
    ),
  ],
  newcomer: [
    state('being-deleted', [asNewcomer('account.requestDeletion')], 'deletion.review', {
      back: [asNewcomer('account.cancelDeletion')],
      onward: [
        state('deletion-requested', ['deletion.review'], 'deletion.cancel', { back: [BACK] }),
      ],
    }),
    state('suspended', [suspend({ reason: 'spam', until: null })], 'cases.limits', {
      back: [suspend(null)],
    }),
    state('pin-being-reset', [resetPin], beforeTime('pinReset.pendingNotice'), {
      back: [setAccount('newcomer', () => ({ pinReset: null }))],
    }),
    state('new-sign-in', [signInElsewhere], 'devices.wasMe', {
      back: [setAccount('newcomer', () => ({ lastSignIn: null, pinProbation: null }))],
      onward: [
        state('pin-set-elsewhere', [setPinElsewhere], 'devices.pinNotice'),
        state('secure-account', ['devices.notMe'], 'devices.undoHelp', {
          route: 'SecureAccount',
          back: [BACK],
        }),
      ],
    }),
    state('crashed', [storeFormat('999'), (phone) => phone.restart()], 'common.crashHelp', {
      back: [takeCrashReport, storeFormat('1'), 'common.tryAgain', (phone) => phone.isHome()],
    }),
  ],
};
