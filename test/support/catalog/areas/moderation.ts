// The moderator console.
import { WORDS } from '../cast';
import { BACK, counted, row, scrollTo, scrollUntil, tab } from '../moves';
import { noDocuments, noItems, stubbed } from '../stubs';
import { css, item, PERSON, SERVED, UNREACHABLE, WHEN_ONLINE } from '../signs';
import { dialog, pill, screen, sheet, state } from '../entry';

const paymentCase = row('case', WORDS.cheated);
const appealedCase = (phone) => phone.row('case', phone.t('cases.appeals.open')).last();

const inConsole = [
  screen('Case', row('case', WORDS.spam), css('img[alt]:not([alt=""])'), {
    isMain: true,
    error: UNREACHABLE,
    onward: [
      state('record', [scrollTo(row('detail'))], 'cases.cleanRecord'),
      screen('Case', appealedCase, 'cases.authorSays', { name: 'appeal' }),
      dialog('dismiss', 'cases.dismiss', 'cases.dismissHelp'),
      dialog('remove', 'cases.remove', 'cases.removeTitle'),
      sheet('suspend', 'cases.suspend', PERSON),
    ],
  }),
  state('payment-case', [scrollUntil(paymentCase), paymentCase], 'recourse.payersWords', {
    back: [BACK],
  }),
  pill('decided', ['cases.lists.queue', 'cases.lists.decided'], item('case'), SERVED),
  pill('suspended', ['cases.lists.queue', 'cases.lists.suspended'], item('suspended'), {
    ...SERVED,
    onward: [dialog('lift', counted('cases.lift'), 'cases.liftTitle')],
  }),
  stubbed(
    'none-suspended',
    [noItems('moderation.listSuspended'), 'cases.lists.suspended'],
    'cases.noneSuspended',
    { back: ['cases.lists.queue'] },
  ),
];

export const moderation = {
  moderator: [
    state('profile', [tab('account')], 'cases.console', {
      back: [tab('chats')],
      onward: [
        stubbed('empty-queue', [noDocuments('cases'), 'cases.console'], 'cases.emptyQueue', {
          back: [BACK],
        }),
        screen('ModeratorConsole', 'cases.console', item('case'), {
          isMain: true,
          offline: WHEN_ONLINE,
          onward: inConsole,
        }),
      ],
    }),
  ],
};
