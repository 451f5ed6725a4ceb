// Contacts, profiles and followers.
import { succeed } from '@domain/result';
import { NAMES } from '../cast';
import { BACK, control, profileOf, tab, type } from '../moves';
import { answer, stubbed } from '../stubs';
import { item, PERSON, pictureIn, SERVED, UNREACHABLE } from '../signs';
import { dialog, pill, screen, sheet, state, tabScreen } from '../entry';

const POSTS = 'profiles.sections.posts';

// The browser's address book holds the sample people's numbers, which the screen catalog's people lack.
// Those found take the address book's names from then on, so no other entry may name them.
const inAddressBook = answer('people.matchNumbers', async ({ numbers }, { member, crowd }) => {
  const theirs = crowd.slice(1, 4).map(({ phone }) => phone);
  const { value } = await member.act('people.matchNumbers', { numbers: theirs });
  return succeed(value.map(({ person }, index) => ({ person, number: numbers[index] })));
});

const inOwnProfile = [
  pill('own-reels', [POSTS, 'profiles.sections.reels'], pictureIn('reel-tile'), {
    empty: 'reels.emptyTitle',
  }),
  pill('tagged', [POSTS, 'profiles.sections.tagged'], pictureIn('post-tile'), {
    empty: 'posts.empty.tagged',
  }),
  screen('FollowList', 'profiles.counts.followers', PERSON, {
    ...SERVED,
    empty: 'profiles.nobodyYet',
    onward: [
      dialog('remove-follower', 'profiles.remove', 'profiles.removeHelp'),
      pill('following', ['profiles.counts.followers', 'profiles.counts.following'], PERSON),
    ],
  }),
  screen('EditProfile', 'account.editProfile', 'account.usernameHelp', {
    onward: [sheet('photo', 'media.changePhoto', 'media.camera')],
  }),
  screen('ProfileQr', 'profiles.qr', 'profiles.shareLink'),
  screen('Activity', 'activity.title', item('activity'), {
    isMain: true,
    empty: 'activity.emptyTitle',
  }),
  screen('ContactList', 'people.contacts', PERSON, {
    empty: 'people.emptyTitle',
    onward: [
      screen('AddressBook', 'people.addressBook', 'people.addressBookHelp', {
        onward: [
          { name: 'address-book', before: ['people.findFriends'], error: 'refusals.unreachable' },
          stubbed(
            'address-book-empty',
            [answer('people.matchNumbers', () => succeed([])), 'people.findFriends'],
            'people.addressBookEmpty',
            { back: [BACK, 'people.addressBook'] },
          ),
          stubbed('address-book-matches', [inAddressBook, 'people.findFriends'], PERSON),
        ],
      }),
      state('nobody-found', [type('people.search', 'no_such_name')], 'refusals.person-not-found', {
        error: UNREACHABLE,
      }),
      sheet('contact', control('people.moreAbout', { name: NAMES.uncle }), 'wallet.sendMoney', {
        before: [type('people.search', NAMES.uncle)],
        onward: [dialog('block', 'people.block', 'people.blockHelp')],
      }),
    ],
  }),
];

export const people = {
  newcomer: [
    state('with-requests', [tab('account')], 'profiles.followRequests', {
      back: [tab('chats')],
      onward: [screen('FollowList', 'profiles.followRequests', PERSON, { name: 'requests' })],
    }),
  ],
  member: [
    tabScreen('Profile', 'account', pictureIn('post-tile'), {
      ...SERVED,
      empty: 'posts.empty.posts',
      onward: inOwnProfile,
    }),
    screen('Person', profileOf(NAMES.sara), pictureIn('post-tile'), { ...SERVED, isMain: true }),
    screen('Person', profileOf(NAMES.uncle), 'posts.empty.posts', { name: 'long-name' }),
  ],
};
