// The moderator console.
import { WORDS } from '../cast';
import { counted, row, scrollTo, tab } from '../moves';
import { css, item, PERSON, SERVED, UNREACHABLE, WHEN_ONLINE } from '../signs';
import { dialog, pill, screen, sheet, state } from '../stop';

const inConsole = [
  screen('Case', row('case', WORDS.spam), css('img[alt]:not([alt=""])'), {
    isMain: true,
    error: UNREACHABLE,
    onward: [
      state('record', [scrollTo(row('detail'))], 'cases.cleanRecord'),
      dialog('remove', 'cases.remove', 'cases.removeTitle'),
      sheet('suspend', 'cases.suspend', PERSON),
    ],
  }),
  pill('suspended', ['cases.lists.queue', 'cases.lists.suspended'], item('suspended'), {
    ...SERVED,
    onward: [dialog('lift', counted('cases.lift'), 'cases.liftTitle')],
  }),
];

export const moderation = {
  moderator: [
    state('profile', [tab('account')], 'cases.console', {
      back: [tab('chats')],
      onward: [
        screen('ModeratorConsole', 'cases.console', item('case'), {
          isMain: true,
          offline: WHEN_ONLINE,
          onward: inConsole,
        }),
      ],
    }),
  ],
};
