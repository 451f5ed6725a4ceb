// The wallet: sending, topping up, withdrawing and receipts.
import { kebabCase } from 'es-toolkit';
import { GOVERNORATES } from '@domain/agents/governorates';
import { collections, paths } from '@domain/paths';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { deleteAll } from '@functions/platform/sweep';
import { act, must } from '../../../../dev/samples/builders';
import { signed } from '../../money';
import { loseRepliesOf } from '../../steps/wallet';
import { db, server } from '../../fixtures';
import { NAMES } from '../cast';
import {
  BACK,
  CLOSE,
  denyDevices,
  DISCARD,
  enterPin,
  grantDevices,
  row,
  saying,
  scrollTo,
  setAccount,
  type,
} from '../moves';
import { removeStubs } from '../stubs';
import {
  ALERT,
  beforeTime,
  css,
  heading,
  item,
  labelled,
  PIN_FIELD,
  PIN_LOCKED,
  WHEN_ONLINE,
} from '../signs';
import { dialog, pill, screen, sheet, state, tabScreen } from '../entry';

const ENTRY = item('transaction');
const toAmount = ['wallet.send', type('people.search', NAMES.uncle)];
const payee = row('person', NAMES.uncle);
const toConfirmation = [
  ...toAmount,
  payee,
  type('wallet.amount', '25000'),
  type('wallet.noteOptional', 'اشتراك المولدة'),
  'common.continue',
];
const filter = (name, more = {}) =>
  pill(kebabCase(name), ['wallet.filters.all', `wallet.filters.${name}`], ENTRY, {
    before: [scrollTo(`wallet.filters.${name}`)],
    ...more,
  });
// By its whole name: in Sorani, a top-up's row holds the same word.
const topUp = (phone) => phone.button(phone.t('wallet.topUp'));
const received = (phone) => phone.row('transaction', NAMES.sara).first();

const governorate = (id) => saying(new RegExp(Object.values(GOVERNORATES[id].names).join('|')));

// The sample data, which another test may have added, has an agent in every governorate.
const emptyMuthanna = () =>
  deleteAll(db.collection(collections.agents).where('governorate', '==', 'muthanna'));

const inTopUp = [
  sheet('governorates', 'agents.changeGovernorate', css('[role=radio]')),
  state('agents', [scrollTo(row('agent'))], item('agent')),
  sheet('agent', row('agent'), labelled('media.map')),
  pill('agents-map', ['agents.views.list', 'agents.views.map'], labelled('media.map')),
  state(
    'no-agents',
    [emptyMuthanna, 'agents.changeGovernorate', governorate('muthanna')],
    'agents.emptyTitle',
    {
      back: ['agents.changeGovernorate', governorate('karbala')],
    },
  ),
];

const lockPin = setAccount('member', () => ({
  pinLockedUntil: new Date(Date.now() + 15 * MINUTE_MS),
}));
const unlockPin = setAccount('member', () => ({ pinLockedUntil: null }));
const loseRequests = ({ page }) => page.route('**/wallet', (route) => route.abort());
const isChecking = (phone) => phone.sees(phone.t('wallet.checking'));

const setWallet =
  (fields) =>
  (_, { member }) =>
    db.doc(paths.wallet(member.id)).update(fields);
const sent = (phone) => phone.row('transaction', 'اشتراك المولدة').first();
async function payAndAskBack(_, { member, ali }) {
  const payment = signed({ payeeId: member.id, amountIqd: 15_000, note: '' });
  const { refId } = must(await act(server, ali.id, 'wallet.transfer', payment));
  must(await act(server, ali.id, 'wallet.askForReturn', { refId }));
}
const topUpNow = (_, { member, agent }) =>
  act(server, agent.id, 'agents.topUp', signed({ memberId: member.id, amountIqd: 50_000 }));
const toastLeaves = ({ page }) => page.getByRole('status').waitFor({ state: 'detached' });

const safeguards = [
  state('frozen', [setWallet({ freeze: { signedInAt: new Date() } })], 'safeguards.unfreeze', {
    back: [setWallet({ freeze: null })],
    onward: [sheet('unfreeze', 'safeguards.unfreeze', 'account.currentPinHelp')],
  }),
  state(
    'frozen-by-operator',
    [setWallet({ isFrozenByOperator: true })],
    'refusals.frozen-by-operator',
    { back: [setWallet({ isFrozenByOperator: false })] },
  ),
  screen('Limits', 'limits.open', item('limit'), { isMain: true }),
  state(
    'capped',
    [setWallet({ cap: { leftIqd: 25_000, until: new Date(Date.now() + 3 * DAY_MS) } })],
    beforeTime('safeguards.capped'),
    {
      back: [setWallet({ cap: null })],
    },
  ),
  state('money-banner', [topUpNow], css('[role=status]'), { back: [toastLeaves] }),
];

const sending = [
  state('recent-payees', ['wallet.send'], item('recent-payee'), { back: [BACK] }),
  screen('SendMoney', payee, labelled('wallet.amount'), {
    before: toAmount,
    back: [BACK, BACK],
    isMain: true,
  }),
  state('insufficient', [...toAmount, payee, type('wallet.amount', '999000')], ALERT, {
    back: [BACK, DISCARD, BACK],
  }),
  state('confirm', toConfirmation, 'wallet.confirm.transfer.help', {
    isMain: true,
    back: [CLOSE, BACK, DISCARD, BACK],
    onward: [
      state('pin', ['account.confirm'], PIN_FIELD),
      state('wrong-pin', [type('account.pin', '000000')], ALERT),
      state('pin-locked', [lockPin], PIN_LOCKED, { back: [unlockPin] }),
    ],
  }),
  state(
    'checking',
    [...toConfirmation, 'account.confirm', (phone) => loseRepliesOf(phone, 'wallet'), enterPin],
    heading('wallet.checking'),
    {
      back: ['common.done'],
      onward: [state('paid', [removeStubs], 'wallet.shareReceipt', { route: 'Payment' })],
    },
  ),
  state(
    'not-sent',
    [...toConfirmation, 'account.confirm', loseRequests, enterPin, isChecking, removeStubs],
    heading('wallet.notSent'),
    { back: ['common.done'] },
  ),
  state('locked', [lockPin], PIN_LOCKED, { back: [unlockPin] }),
];

export const wallet = {
  member: [
    tabScreen('Wallet', 'wallet', item('withdrawal'), {
      empty: 'wallet.emptyTitle',
      offline: 'common.offline',
      onward: [
        ...safeguards,
        screen('TopUp', topUp, item('agent'), {
          isMain: true,
          offline: WHEN_ONLINE,
          onward: inTopUp,
        }),
        screen('Withdraw', 'wallet.withdraw', 'withdrawals.requests', {
          empty: 'withdrawals.help',
        }),
        state(
          'withdraw-pin',
          ['wallet.withdraw', type('wallet.amount', '5000'), 'common.continue'],
          PIN_FIELD,
          { back: [CLOSE, BACK, DISCARD] },
        ),
        state(
          'withdrawal-ended',
          ['wallet.withdraw', 'withdrawals.states.completed'],
          'withdrawals.explained.completed',
          { back: [BACK, BACK] },
        ),
        screen('Scan', 'wallet.scan', 'wallet.memberCodeHint', {
          onward: [pill('my-code', ['wallet.scan', 'wallet.myCode'], item('member-code'))],
        }),
        state('scan-denied', [denyDevices, 'wallet.scan'], 'common.openSettings', {
          back: [BACK, grantDevices],
        }),
        screen('Withdrawal', row('withdrawal'), item('withdrawal-code'), {
          // It was made before this phone signed in.
          before: [setAccount('member', () => ({ lastSignInWithoutPinAt: null }))],
          isMain: true,
          onward: [
            dialog('cancel-withdrawal', 'withdrawals.cancel', 'withdrawals.cancelHelp', {
              back: ['common.keep'],
            }),
          ],
        }),
        state('transactions', [scrollTo(row('transaction'))], ENTRY, { isMain: true }),
        filter('transfers', {
          onward: [
            screen('Receipt', received, item('detail'), {
              isMain: true,
              onward: [
                sheet(
                  'return',
                  'wallet.confirm.return.act',
                  heading('wallet.confirm.return.check'),
                ),
              ],
            }),
            screen('Receipt', sent, 'recourse.ask', {
              name: 'sent-receipt',
              onward: [sheet('report-payment', 'recourse.report', 'recourse.reportHelp')],
            }),
          ],
        }),
        ...['gifts', 'topUps', 'withdrawals'].map((name) => filter(name)),
        state(
          'asked-back',
          [payAndAskBack, 'recourse.marks.asked', toastLeaves],
          'bills.decline.label',
          { back: [BACK] },
        ),
        ...sending,
      ],
    }),
  ],
};
