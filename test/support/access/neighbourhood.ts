// Access to statements, debt books and sulfas.
import { randomUUID } from 'node:crypto';
import { collections, paths } from '@domain/paths';
import { CHAT } from '../chatData';
import { billingOf, debtPaymentOf, fillBook, lineOf } from '../debts';
import { db, server } from '../fixtures';
import { newGroups } from '../groups';
import { proposeSulfa, startSulfa, sulfaOf } from '../sulfa';
import { ownerOnly, SERVER_ONLY } from './rows';

/** A page in the owner's book. The strangers try a friend's. */
const pageOfMine =
  (isLinked, inputOf = (page) => page) =>
  async ({ owner, me, friends }) => {
    const customerId = (me.isFriend ? me : friends[0]).id;
    const [page] = await fillBook(server, owner, 1, () => ({ customerId, isLinked }));
    return inputOf(page);
  };

// A page is named within the caller's own book, so the owner's is simply not there for others.
const inOwnersBook = (input, suspended = 'page-unavailable') => ({
  ...ownerOnly('page-unavailable'),
  given: (scene) => pageOfMine(true)({ ...scene, me: {} }),
  input,
  suspended,
});

const NOT_SHARED = { stranger: 'page-unavailable', blocked: 'page-unavailable' };

const circleOf = async ({ owner, friends }) => [
  (await newGroups(server, [owner, ...friends], 1))[0],
  [owner, ...friends],
];

export const actions = {
  'debts.accept': { input: pageOfMine(false), ...NOT_SHARED },
  'debts.addLine': inOwnersBook((page) => lineOf(page, 'took', 250)),
  'debts.answerLine': inOwnersBook(({ pageId }) => ({
    pageId,
    lineId: 'first',
    kind: 'correction',
  })),
  'debts.billMonth': { input: ({ me }) => fillBook(server, me, 1).then(() => billingOf(me, 250)) },
  'debts.dispute': {
    input: pageOfMine(true, (page) => ({ ...page, lineId: 'first' })),
    ...NOT_SHARED,
    suspended: 'ok',
  },
  'debts.invite': {
    async input({ owner, me }) {
      await db.recursiveDelete(db.collection(collections.debtPages(me.id)));
      const [{ pageId }] = await fillBook(server, me, 1);
      return { pageId, customerId: owner.id };
    },
    blocked: 'cannot-reach',
  },
  'debts.remind': inOwnersBook(({ pageId }) => ({ pageId }), 'suspended'),
  'debts.savePage': {
    input: () => ({ pageId: randomUUID(), name: 'Abu Ali', quantity: 5 }),
    suspended: 'ok',
  },
  'debts.unlink': { input: pageOfMine(true), ...NOT_SHARED, suspended: 'ok' },

  'sulfa.change': {
    given: async (scene) => ({ sulfa: await proposeSulfa(...(await circleOf(scene))) }),
    input: ({ sulfa }) => ({ sulfaId: sulfa.id, change: { kind: 'accept' } }),
    stranger: 'not-allowed',
  },
  'sulfa.propose': {
    given: async (scene) => ({ chatId: (await circleOf(scene))[0] }),
    input: ({ chatId, owner, me }) => sulfaOf(chatId, [me, owner]),
    stranger: 'not-a-member',
    blocked: 'cannot-reach',
  },
  'sulfa.remind': {
    ...ownerOnly('nothing-owed'),
    given: async (scene) => ({ sulfa: await startSulfa(...(await circleOf(scene))) }),
    input: ({ sulfa }) => ({ sulfaId: sulfa.id }),
    stranger: 'not-allowed',
  },

  'wallet.payDebt': {
    input: pageOfMine(true, (page) => debtPaymentOf(page, 250)),
    stranger: 'page-unavailable',
    blocked: 'cannot-reach',
  },
  'wallet.readStatement': {
    input: () => ({ kind: 'wallet', dates: { from: '2027-01-01', to: '2027-01-31' }, after: null }),
    suspended: 'ok',
  },
};

const sharedWithPeer = (isLinked) => ({
  [paths.debtPage('owner', 'page')]: { customerId: 'peer', isLinked },
});

// A customer lists their pages, and a member their sulfas, by a query that neighbourhood.test.ts covers.
export const documents = {
  billingRun: [['owner', '2027-03'], SERVER_ONLY],
  debtBook: [['owner'], SERVER_ONLY],
  debtLine: [['owner', 'page', 'line'], { owner: 'list', peer: 'list' }, {}, sharedWithPeer(true)],
  'debtLine of a page that is only offered': [
    ['owner', 'page', 'line'],
    { owner: 'list' },
    {},
    sharedWithPeer(false),
  ],
  debtPage: [['owner', 'page'], { owner: 'list' }, { customerId: 'peer', isLinked: true }],
  sulfa: [['sulfa'], { owner: 'get', peer: 'get' }, { chatId: CHAT, memberIds: ['owner'] }],
};
