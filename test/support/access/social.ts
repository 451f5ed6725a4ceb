// Access to profiles, statuses and posts.
import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { paths } from '@domain/paths';
import { BLANK_SCENE } from '@domain/statuses/scene';
import { DAY_MS } from '@domain/time';
import { must } from '../../../dev/samples/builders';
import { drawPicture } from '../../../dev/samples/pictures';
import { uploadAs } from '../../../dev/samples/uploadAs';
import { server } from '../fixtures';
import { newPost } from '../posts';
import { newStatus } from '../statuses';
import { ownerOnly, SERVER_ONLY } from './rows';

const hasNoItems = ({ items }) => items.length === 0;
const followedByAFriend = ({ owner, friends }) =>
  friends[0].act('people.setFollowed', { userId: owner.id, isFollowed: true });

const OWNERS_POST = { given: ({ owner }) => newPost(owner), input: ({ postId }) => ({ postId }) };
const OWNERS_STATUS = {
  ...ownerOnly('not-allowed'),
  suspended: 'not-allowed',
  given: ({ owner }) => newStatus(owner),
  input: ({ statusId }) => ({ statusId }),
};

export const actions = {
  'people.acceptFollower': {
    input: ({ owner }) => ({ userId: owner.id }),
    friend: 'follow-request-gone',
    stranger: 'follow-request-gone',
    blocked: 'follow-request-gone',
  },
  'people.removeFollower': { input: ({ owner }) => ({ userId: owner.id }), suspended: 'ok' },
  'people.setPrivate': { input: () => ({ isPrivate: false }), suspended: 'ok' },
  'people.count': {
    given: followedByAFriend,
    input: ({ owner }) => ({ userId: owner.id }),
    isEmpty: ({ followers }) => followers === 0,
    blocked: 'empty',
    suspended: 'ok',
  },
  'people.listFollows': {
    given: followedByAFriend,
    input: ({ owner }) => ({ userId: owner.id, side: 'followers', after: null }),
    isEmpty: hasNoItems,
    blocked: 'empty',
    suspended: 'ok',
  },
  'people.setFollowed': {
    input: ({ owner }) => ({ userId: owner.id, isFollowed: true }),
    blocked: 'cannot-reach',
  },

  'posts.accept': {
    input: async ({ owner, me }) => ({
      postId: (await newPost(owner, { coAuthor: me.isFriend ? me : null })).postId,
    }),
    stranger: 'not-allowed',
    blocked: 'not-allowed',
  },
  'posts.delete': { ...OWNERS_POST, ...ownerOnly('not-allowed'), suspended: 'not-allowed' },
  'posts.editCaption': {
    ...OWNERS_POST,
    ...ownerOnly('not-allowed'),
    input: ({ postId }) => ({ postId, caption: 'Mine now' }),
  },
  'posts.get': { ...OWNERS_POST, blocked: 'piece-gone', suspended: 'ok' },
  'posts.checkNamed': {
    input: ({ owner }) => ({ taggedUserIds: [owner.id], coAuthorId: null }),
    blocked: 'cannot-tag',
  },
  'posts.invite': {
    ...ownerOnly('piece-gone'),
    given: ({ owner }) => newPost(owner),
    input: ({ postId, friends }) => ({ postId, coAuthorId: friends[0].id }),
  },
  'posts.list': {
    ...OWNERS_POST,
    input: ({ owner }) => ({ list: { kind: 'posts', userId: owner.id }, after: null }),
    isEmpty: hasNoItems,
    blocked: 'empty',
    suspended: 'ok',
  },
  'posts.publish': {
    input: async ({ owner, me }) => ({
      postId: randomUUID(),
      mediaKeys: [
        must(await uploadAs(server, me.id, 'image', await drawPicture('tea', 8, 8))).mediaKey,
      ],
      caption: '',
      taggedUserIds: [owner.id],
      coAuthorId: null,
    }),
    blocked: 'cannot-tag',
  },
  'posts.untie': {
    ...OWNERS_POST,
    given: ({ owner, friends }) => newPost(owner, { coAuthor: friends[0] }),
    input: ({ postId }) => ({ postId, tie: 'coAuthor' }),
    stranger: 'not-allowed',
    blocked: 'not-allowed',
    suspended: 'not-allowed',
  },

  flattenStatus: {
    ...OWNERS_STATUS,
    suspended: 'suspended',
    // It has no video.
    owner: 'media-gone',
    input: ({ owner, statusId }) => ({ statusId, overlayKey: `${owner.id}_overlay.bin` }),
  },
  'statuses.countViewers': OWNERS_STATUS,
  'statuses.delete': OWNERS_STATUS,
  'statuses.publish': {
    input: () => ({
      statusId: randomUUID(),
      audience: 'contacts',
      scene: { ...BLANK_SCENE, lettering: { ...BLANK_SCENE.lettering, text: 'هلو' } },
    }),
  },
  'statuses.setAudience': { input: () => ({ audience: 'contacts' }), suspended: 'ok' },
  'statuses.setCloseFriend': {
    input: ({ owner }) => ({ userId: owner.id, isCloseFriend: false }),
    suspended: 'ok',
  },
  'statuses.setMuted': {
    input: ({ owner }) => ({ userId: owner.id, isStatusMuted: false }),
    suspended: 'ok',
  },
};

const statusBy = (authorId) => ({
  authorId,
  audience: 'contacts',
  expiresAt: new Date(Date.now() + DAY_MS),
});

export const documents = {
  post: [['p1'], SERVER_ONLY, { authorId: 'owner', ownerIds: ['owner'] }],
  ring: [['owner', 'peer'], { owner: 'list' }],
  status: [
    ['today'],
    { owner: 'get', peer: 'get' },
    statusBy('owner'),
    { [paths.edge('owner', 'peer')]: { isContact: true } },
  ],
  viewing: [
    ['today', 'owner'],
    { owner: 'create', suspended: 'create', peer: 'list' },
    { statusId: 'today', viewerId: 'owner', viewedAt: serverTimestamp() },
    {
      [paths.status('today')]: statusBy('peer'),
      [paths.edge('peer', 'owner')]: { isContact: true },
    },
  ],
};
