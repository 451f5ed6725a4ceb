// Access to reels, and to the likes and comments that they share with posts.
import { randomUUID } from 'node:crypto';
import { newComment, newReel } from '../reels';
import { NO_INPUT, ownerOnly, SERVER_ONLY } from './rows';

const PIECE = { kind: 'reel', id: 'r1' };
const OWNERS = { authorId: 'owner', userId: 'owner' };
const HIDDEN_BY_A_BLOCK = { given: ({ owner }) => newReel(owner), blocked: 'piece-gone' };

export const actions = {
  'engagement.addComment': {
    ...HIDDEN_BY_A_BLOCK,
    input: ({ piece }) => ({ piece, commentId: randomUUID(), text: 'Nice' }),
  },
  'engagement.deleteComment': {
    ...ownerOnly('not-allowed'),
    given: async ({ owner }) => newComment(owner, (await newReel(owner)).piece),
    input: ({ piece, id }) => ({ piece, commentId: id }),
    suspended: 'not-allowed',
  },
  'engagement.listComments': {
    ...HIDDEN_BY_A_BLOCK,
    input: ({ piece }) => ({ piece, after: null }),
    suspended: 'ok',
  },
  'engagement.pinComment': {
    ...ownerOnly('not-allowed'),
    ...HIDDEN_BY_A_BLOCK,
    input: ({ piece }) => ({ piece, commentId: null }),
  },
  'engagement.setCommentLiked': {
    given: async ({ owner }) => newComment(owner, (await newReel(owner)).piece),
    input: ({ piece, id }) => ({ piece, commentId: id, isLiked: true }),
    blocked: 'piece-gone',
  },
  'engagement.setSaved': {
    ...HIDDEN_BY_A_BLOCK,
    input: ({ piece }) => ({ piece, isSaved: true }),
    suspended: 'ok',
  },
  'engagement.preview': {
    ...HIDDEN_BY_A_BLOCK,
    input: ({ piece }) => ({ piece }),
    suspended: 'ok',
  },
  'engagement.setCommentsOff': {
    ...ownerOnly('not-allowed'),
    ...HIDDEN_BY_A_BLOCK,
    input: ({ piece }) => ({ piece, areCommentsOff: true }),
    suspended: 'not-allowed',
  },
  'engagement.setLiked': { ...HIDDEN_BY_A_BLOCK, input: ({ piece }) => ({ piece, isLiked: true }) },

  publishReel: {
    ...ownerOnly('not-allowed'),
    given: ({ owner }) => newReel(owner),
    input: ({ videoKey }) => ({ videoKey, caption: '', topics: [], soundId: null }),
  },
  'reels.delete': {
    ...ownerOnly('not-allowed'),
    given: ({ owner }) => newReel(owner),
    input: ({ id }) => ({ reelId: id }),
    suspended: 'not-allowed',
  },
  'reels.editCaption': {
    ...ownerOnly('piece-gone'),
    given: ({ owner }) => newReel(owner),
    input: ({ id }) => ({ reelId: id, caption: 'Tea' }),
  },
  'reels.export': {
    ...HIDDEN_BY_A_BLOCK,
    input: ({ id }) => ({ reelId: id }),
    friend: 'export-not-allowed',
    stranger: 'export-not-allowed',
  },
  'reels.getInsights': { input: () => ({ period: 'week', periodsAgo: 0 }), suspended: 'ok' },
  'reels.setAllowsExport': {
    ...ownerOnly('piece-gone'),
    given: ({ owner }) => newReel(owner),
    input: ({ id }) => ({ reelId: id, allowsExport: true }),
    suspended: 'piece-gone',
  },
  'reels.list': {
    given: ({ owner }) => newReel(owner),
    input: ({ owner }) => ({ feed: { kind: 'author', userId: owner.id }, after: null }),
    isEmpty: ({ items }) => items.length === 0,
    blocked: 'empty',
    suspended: 'ok',
  },
  'reels.listUnfinished': { ...NO_INPUT, suspended: 'ok' },
  'reels.recordWatches': {
    given: ({ owner }) => newReel(owner),
    input: ({ id }) => ({ watches: [{ reelId: id, signal: 'skipped' }] }),
    suspended: 'ok',
  },
  'reels.search': {
    input: ({ owner }) => ({ query: owner.username }),
    isEmpty: ({ people }) => people.length === 0,
    blocked: 'empty',
    suspended: 'ok',
  },
  'reels.setHidden': {
    input: ({ owner }) => ({ userId: owner.id, isHidden: true }),
    suspended: 'ok',
  },
};

const ANY_MEMBER = { owner: 'get list', peer: 'get list', stranger: 'get list' };

export const documents = {
  comment: [[PIECE, 'c1'], SERVER_ONLY, OWNERS],
  commentLike: [['reels/r1/comments/c1', 'owner'], SERVER_ONLY, OWNERS],
  monthsViews: [['owner', '2027-01'], SERVER_ONLY],
  save: [['owner', PIECE], SERVER_ONLY],
  like: [[PIECE, 'owner'], SERVER_ONLY, OWNERS],
  piece: [[PIECE], SERVER_ONLY, OWNERS],
  reel: [['r1'], SERVER_ONLY, { ...OWNERS, totals: { likeCount: 9, giftTotalIqd: 9000 } }],
  removal: [[{ kind: 'reel', id: 'r1' }], SERVER_ONLY],
  reelFeed: [['f1'], SERVER_ONLY, { viewerId: 'owner' }],
  sound: [['s1'], ANY_MEMBER],
  taste: [['owner'], SERVER_ONLY],
  watcher: [['r1', 'owner'], SERVER_ONLY],
};
