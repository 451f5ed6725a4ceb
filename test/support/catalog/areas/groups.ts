// Groups, channels and invitations.
import { INVITE_PARAMETER } from '@domain/groups/invite';
import { NAMES, TITLES } from '../cast';
import { BACK, control, row, scrollTo, type } from '../moves';
import { ALERT, item, PERSON, UNREACHABLE, WHEN_ONLINE, written } from '../signs';
import { dialog, pill, screen, sheet, state } from '../entry';

const ALL = 'groups.filters.all';
const fromPlus = { before: ['chats.new'] };
const infoOf = (name) => control('people.moreAbout', { name });
const find = (text) => type('groups.findField', text);
const linkTo = (code) => `istikan://join?${INVITE_PARAMETER}=${code}`;

const inInfo = [
  dialog('reset-link', 'groups.reset', 'groups.resetHelp'),
  screen('EditGroup', 'groups.edit', 'groups.group.help'),
  sheet('add-members', 'groups.group.add', PERSON),
  state('roster', [scrollTo(row('person', NAMES.uncle))], PERSON),
  sheet('member', row('person', NAMES.uncle), 'groups.changes.promote', {
    onward: [dialog('remove-member', 'groups.changes.remove', 'groups.removeHelp')],
  }),
  dialog('leave', 'groups.group.leave', 'groups.handOver'),
];

export const groups = {
  member: [
    pill('groups', [ALL, 'groups.filters.group'], item('chat'), {
      empty: 'groups.group.none',
      onward: [
        screen('Conversation', row('chat', TITLES.picnic), item('message'), {
          name: 'group',
          isMain: true,
          onward: [
            screen('NewPoll', 'polls.poll', 'polls.allowSeveral', { before: ['media.attach'] }),
            sheet('votes', 'polls.seeVotes', PERSON),
            screen('GroupInfo', infoOf(TITLES.picnic), item('invite-link'), {
              isMain: true,
              offline: WHEN_ONLINE,
              onward: inInfo,
            }),
          ],
        }),
      ],
    }),
    pill('channels', [ALL, 'groups.filters.channel'], item('chat'), {
      empty: 'groups.channel.none',
      onward: [
        screen('Conversation', row('chat', TITLES.news), item('message'), {
          name: 'channel',
          onward: [
            screen('GroupInfo', infoOf(TITLES.news), item('invite-link'), { name: 'channel-info' }),
          ],
        }),
      ],
    }),
    screen('NewGroup', 'groups.group.new', 'groups.group.help', {
      ...fromPlus,
      onward: [state('new-group-refused', ['groups.group.create'], ALERT)],
    }),
    screen('NewGroup', 'groups.channel.new', 'groups.channel.help', {
      ...fromPlus,
      name: 'new-channel',
    }),
    screen('FindChannels', 'groups.find', 'groups.findHelp', {
      ...fromPlus,
      onward: [
        state('found', [find(TITLES.unjoined)], item('channel'), {
          error: UNREACHABLE,
          onward: [screen('ChannelPreview', row('channel'), item('message'))],
        }),
        state('none-found', [find('zzzz')], 'groups.nothingFound'),
        state('dead-link', [find(linkTo('0'.repeat(24)))], 'groups.cannotJoin'),
      ],
    }),
    state(
      'invite',
      [({ page }, { inviteCode }) => page.goto(`/join?${INVITE_PARAMETER}=${inviteCode}`)],
      written(TITLES.unjoined),
      {
        route: 'Invite',
        back: [BACK, ({ page }) => page.evaluate(() => history.replaceState(null, '', '/'))],
      },
    ),
  ],
};
