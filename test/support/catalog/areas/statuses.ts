// The rings, the player and the editor.
import { CLOSE, DISCARD, row, type } from '../moves';
import { noDocuments, stubbed } from '../stubs';
import { item, labelled, pictureIn, WHEN_ONLINE } from '../signs';
import { dialog, inTab, screen, sheet, state, tabScreen } from '../entry';

const player = { stay: ['statuses.pause'], back: [CLOSE] };

const write = [
  'statuses.add',
  'statuses.tools.text',
  type('statuses.typeHere', 'صباح الخير يا بغداد'),
  'common.done',
];

const inOwnStatus = [
  sheet('viewers', row('viewer-count'), item('viewer')),
  stubbed('no-viewers', [noDocuments('viewings'), row('viewer-count')], 'statuses.noViewersHelp', {
    back: [CLOSE],
  }),
  sheet('own-menu', 'profiles.more', 'statuses.sendToChat', {
    onward: [dialog('delete', 'common.delete', 'statuses.deleteHelp')],
  }),
];

const inEditor = [
  state('pen', ['statuses.tools.pen'], labelled('statuses.penWidth')),
  state('grounds', ['statuses.tools.ground'], labelled('statuses.gradient')),
  sheet('editor-media', 'statuses.media', 'statuses.takePhoto'),
  sheet('audience', 'statuses.audiences.contacts', 'statuses.audienceHelp'),
  dialog('discard', CLOSE, 'publishing.status.discard'),
];

export const statuses = {
  newcomer: [
    inTab('statuses', [
      state('no-audience', write, 'statuses.nobodySees', {
        back: [CLOSE, DISCARD],
        onward: [sheet('add-people', 'statuses.addPeople', 'people.findFriends')],
      }),
    ]),
  ],
  member: [
    tabScreen('Statuses', 'statuses', item('ring'), {
      empty: 'statuses.emptyTitle',
      offline: item('own-ring'),
      onward: [
        screen('StatusPlayer', row('own-ring'), item('lettering'), {
          ...player,
          offline: WHEN_ONLINE,
          onward: inOwnStatus,
        }),
        state('from-a-friend', [row('ring')], pictureIn('scene'), {
          ...player,
          isMain: true,
          onward: [sheet('menu', 'profiles.more', 'statuses.mute')],
        }),
        {
          name: 'sharing',
          before: [...write, 'statuses.share'],
          offline: 'publishing.status.waiting',
          back: ['common.cancel', DISCARD],
        },
        sheet('add', 'statuses.add', 'statuses.takePhoto'),
        screen('StatusEditor', 'statuses.tools.text', labelled('statuses.typeHere'), {
          before: ['statuses.add'],
          back: ['common.done', CLOSE],
        }),
        state('written', write, item('lettering'), {
          isMain: true,
          back: [CLOSE, DISCARD],
          onward: inEditor,
        }),
      ],
    }),
  ],
};
