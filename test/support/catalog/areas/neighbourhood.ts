// The till, the statement, the debt book, monthly bills and the sulfa.
import { TITLES } from '../cast';
import { BACK, CLOSE, control, row, type } from '../moves';
import { heading, item, labelled, SERVED } from '../signs';
import { dialog, inTab, passage, screen, sheet, state } from '../entry';

const AMOUNT = labelled('wallet.amount');
const CUSTOMER = item('customer');
const LINE = item('debt-line');

const debtBook = [
  sheet('add-customer', 'debts.addCustomer', labelled('debts.name')),
  screen('DebtPage', row('customer'), LINE, {
    onward: [
      sheet('write-line', 'debts.write', AMOUNT),
      dialog('strike-out', row('debt-line'), 'debts.strike.help'),
    ],
  }),
];

const preview = state(
  'bills-preview',
  [
    control('monthlyBills.bill', { number: 3 }),
    type('monthlyBills.unitPrice', '12000'),
    'monthlyBills.preview',
  ],
  item('bill-preview'),
  { back: [CLOSE, CLOSE] },
);

export const neighbourhood = {
  member: [
    inTab('wallet', [
      screen('MoneyTools', 'till.tools', 'till.help', {
        isMain: true,
        onward: [
          screen('Till', 'till.name', item('member-code'), {
            onward: [screen('Poster', 'till.poster', item('poster'))],
          }),
          screen('Statement', 'statement.titles.wallet', item('statement'), {
            ...SERVED,
            isMain: true,
            onward: [sheet('dates', 'statement.dates.other', labelled('statement.from'))],
          }),
          screen('DebtBook', 'debts.book', CUSTOMER, {
            isMain: true,
            empty: heading('debts.emptyTitle'),
            onward: debtBook,
          }),
          screen('MonthlyBills', 'monthlyBills.name', CUSTOMER, { onward: [preview] }),
          screen('DebtPage', row('own-debt'), LINE, { name: 'own-debt' }),
          screen('Sulfa', row('sulfa'), item('turn'), { isMain: true }),
        ],
      }),
    ]),
    passage(
      [row('chat', TITLES.picnic)],
      [BACK],
      [screen('NewSulfa', 'sulfa.name', labelled('sulfa.amount'), { before: ['media.attach'] })],
    ),
  ],
};
