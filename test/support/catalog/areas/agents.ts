// The agent console, and a member at the counter.
import { BACK, enterPin, setAccount, tab, type } from '../moves';
import { ALERT, heading, item, labelled, WHEN_ONLINE } from '../signs';
import { screen, state } from '../entry';

const setTwoFactor = (twoFactorEnabled) => setAccount('agent', () => ({ twoFactorEnabled }));

const atCounter = [
  state('unknown-code', [type('wallet.memberCode', '1234'), 'wallet.findMember'], ALERT),
  state(
    'top-up',
    [type('wallet.memberCode', ({ customer }) => customer.memberCode), 'wallet.findMember'],
    labelled('wallet.amount'),
  ),
  state('identity-card', ['limits.identity.service'], 'limits.identity.help'),
  state('cash-out', ['wallet.entries.withdrawal'], 'agents.askForCode'),
  state(
    'confirm',
    [type('agents.withdrawalCode', ({ customer }) => customer.withdrawalCode)],
    'wallet.confirm.cashOut.help',
  ),
  state('verdict', ['account.confirm', enterPin], 'agents.cashOut.doneHelp'),
];

export const agents = {
  agent: [
    state('wallet', [tab('wallet')], 'agents.console', {
      back: [tab('chats')],
      onward: [
        state('needs-two-factor', [setTwoFactor(false), 'agents.console'], 'safeguards.gateTitle', {
          back: [BACK, setTwoFactor(true)],
        }),
        screen('AgentConsole', 'agents.console', item('detail'), {
          isMain: true,
          offline: WHEN_ONLINE,
          onward: [
            {
              name: 'day-before',
              tap: 'agents.dayBefore',
              shows: heading('calendar.yesterday'),
              back: ['agents.dayAfter'],
              onward: [
                state('quiet-day', Array(3).fill('agents.dayBefore'), 'agents.quietDayTitle', {
                  back: Array(3).fill('agents.dayAfter'),
                }),
              ],
            },
            screen('Statement', 'statement.titles.float', item('statement')),
            screen('ServeMember', 'agents.serve', 'wallet.memberCodeHint', { onward: atCounter }),
          ],
        }),
      ],
    }),
  ],
};
