// The chats list, a conversation, and what can be done with a message.
import { purgeEdges, purgeOwnTrees } from '@functions/deletion/commonSteps';
import { server } from '../../fixtures';
import { NAMES, REMARKS, WORDS } from '../cast';
import { BACK, CLOSE, control, longPressOn, row, saying, tab, type } from '../moves';
import { css, item, labelled, PERSON, REPORT_FORM, written } from '../signs';
import { dialog, inNewChat, passage, screen, sheet, state, tabScreen } from '../entry';

const longPressMessage = longPressOn(row('message', WORDS.newest), 'toolbar');
const fromMenu = { before: ['messages.menu'] };
const fromToolbar = { before: [longPressMessage] };
const openChatWith = (personOf) => [
  type('chats.search', (fixtures) => personOf(fixtures).username),
  (phone, fixtures) => phone.row('chat', personOf(fixtures).displayName),
];
const deletedUserOf = ({ crowd }) => crowd[5];
const deletedName = (phone) => saying(phone.t('deletion.deletedAccount'))(phone);

const inConversation = [
  sheet('menu', 'messages.menu', 'messages.clear.label', {
    onward: [
      dialog('clear', 'messages.clear.label', 'messages.clear.help'),
      dialog('delete', 'messages.remove.label', 'messages.remove.help'),
    ],
  }),
  sheet('timer', 'messages.timer', 'messages.timerHelp', fromMenu),
  sheet('mute', 'messages.mute', 'messages.muteFor.week', fromMenu),
  state('toolbar', [longPressMessage], css('[role=toolbar]'), { back: [CLOSE], isMain: true }),
  sheet('forward', 'messages.forward', css('[role=checkbox]'), {
    ...fromToolbar,
    onward: [state('forward-no-matches', [type('chats.search', 'zzz')], 'chats.noMatches')],
  }),
  sheet('more', 'messages.more', 'messages.select', fromToolbar),
  state(
    'several',
    [longPressMessage, 'messages.more', 'messages.select'],
    css('[aria-checked=true]'),
    { back: [CLOSE] },
  ),
  { name: 'emoji', tap: 'emoji.title', shows: written('😀'), back: ['emoji.keyboard'] },
  screen('ChatInfo', control('people.moreAbout', { name: NAMES.ali }), item('common-group'), {
    isMain: true,
    onward: [screen('Starred', 'messages.starred', 'messages.noneStarred')],
  }),
  screen('Lookup', saying(WORDS.number), 'people.dial'),
  sheet('report', 'moderation.report', REPORT_FORM, fromToolbar),
  dialog('delete-message', 'common.delete', 'messages.deleteHelp', fromToolbar),
  state('reply', [longPressMessage, 'messages.reply'], labelled('messages.cancelReply'), {
    back: ['messages.cancelReply'],
  }),
  state('reactions', [longPressOn(saying('❤️'), 'dialog')], PERSON, { back: [CLOSE] }),
  state(
    'search-in-chat',
    ['messages.menu', 'messages.search', type('messages.search', 'المتنبي')],
    labelled('messages.olderMatch'),
    { back: [CLOSE] },
  ),
];

const inList = [
  sheet('new', 'chats.new', PERSON, { empty: 'chats.newChat' }),
  state('row-menu', [longPressOn(row('chat', NAMES.sara), 'dialog')], 'messages.pin', {
    back: [CLOSE],
  }),
  passage(
    [longPressOn(row('chat', NAMES.sara), 'dialog'), 'messages.archive'],
    [row('archive'), longPressOn(row('chat', NAMES.sara), 'dialog'), 'messages.unarchive', BACK],
    [screen('ArchivedChats', row('archive'), 'chats.archivedHelp')],
  ),
  screen('Conversation', row('chat', WORDS.newest), item('message', WORDS.question), {
    isMain: true,
    offline: 'chats.offlineHelp',
    onward: inConversation,
  }),
  {
    name: 'search',
    tap: 'chats.search',
    shows: css('[role=searchbox]'),
    back: [CLOSE],
    onward: [
      state('found', [type('chats.search', 'المتنبي')], item('found-message')),
      state('no-matches', [type('chats.search', 'zzz')], 'chats.noMatches'),
      state(
        'stranger',
        [type('chats.search', NAMES.stranger), row('chat', NAMES.stranger)],
        'people.block',
        {
          back: [BACK],
          onward: [
            passage(
              [control('people.moreAbout', { name: NAMES.stranger })],
              [BACK],
              [screen('Person', 'profiles.view', 'profiles.private', { name: 'private-profile' })],
            ),
            state('failed', [type('chats.message', 'منو حضرتك؟'), 'chats.send'], 'chats.retry', {
              back: ['common.delete'],
            }),
          ],
        },
      ),
      state(
        'blocked',
        openChatWith(({ outcasts }) => outcasts[0]),
        'refusals.you-blocked',
        { back: [BACK] },
      ),
      state(
        'with-deleted',
        [
          ...openChatWith(deletedUserOf),
          (_, fixtures) => purgeOwnTrees(server, deletedUserOf(fixtures).id),
          (_, fixtures) => purgeEdges(server, deletedUserOf(fixtures).id),
        ],
        'refusals.account-deleted',
        {
          back: [BACK],
          onward: [
            state('deleted-profile', [deletedName, deletedName], 'refusals.piece-gone', {
              back: [BACK, BACK],
            }),
          ],
        },
      ),
    ],
  },
];

export const chats = {
  member: [
    tabScreen('Chats', 'chats', item('chat', WORDS.newest), {
      before: [tab('wallet')],
      empty: 'chats.emptyTitle',
      offline: 'chats.offlineHelp',
      onward: inList,
    }),
  ],
  newcomer: [
    inNewChat([
      state('conversation-empty', [], 'chats.sayHello'),
      state('shared-media-empty', ['messages.menu', 'groups.sharedMedia'], 'groups.noMedia', {
        back: [BACK],
      }),
      state(
        'queued',
        [(phone) => phone.setAirplaneMode(true), type('chats.message', REMARKS[0]), 'chats.send'],
        labelled('chats.states.queued'),
        { back: [(phone) => phone.setAirplaneMode(false)] },
      ),
    ]),
  ],
};
