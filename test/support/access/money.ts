// Access to wallets and to agents' work.
import { randomUUID } from 'node:crypto';
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { moveMoney } from '@functions/ledger/moveMoney';
import { must } from '../../../dev/samples/builders';
import { CHAT } from '../chatData';
import { billOf, newBill, newEidiya, paymentOf } from '../chatMoney';
import { newMember, PIN, server } from '../fixtures';
import { newGroup } from '../groups';
import {
  cashOutOf,
  givingOf,
  memberCodeOf,
  newAgent,
  newCardNumber,
  newGift,
  newWithdrawal,
  signed,
} from '../money';
import { NO_INPUT, OWNER_LISTS, OWNER_READS, ownerOnly, SERVER_ONLY } from './rows';

const ownersWithdrawal = async ({ owner }) => ({
  hold: await newWithdrawal(owner, 250),
  memberCode: await memberCodeOf(owner),
});

const ownersBill = async ({ owner, friends }) => ({
  bill: await newBill(owner, await newGroup(owner, friends), friends, 250),
});

const ownersTransferTo = async (owner, { id: payeeId }) =>
  must(await owner.act('wallet.transfer', signed({ payeeId, amountIqd: 250, note: '' })));

// Past the gate, since the cast are not agents yet.
async function topUpOf(agent, member) {
  const movement = { kind: 'topUp', actorId: agent.id, memberId: member.id, amountIqd: 250 };
  return must(await moveMoney(server, { movement, idempotencyKey: randomUUID(), pin: null }));
}

const askedToReverse = {
  given: async () => ({ agent: await newAgent(5000) }),
  async input({ agent, me, friends }) {
    const { refId } = await topUpOf(agent, me.isFriend ? me : friends[0]);
    must(await agent.act('agents.askToReverse', { refId }));
    return { refId };
  },
  stranger: 'not-allowed',
};

export const actions = {
  'agents.askToReverse': {
    role: 'agent',
    async input({ owner, me, friends }) {
      const { refId } = await topUpOf(me.isFriend ? me : friends[0], owner);
      return { refId };
    },
    stranger: 'not-allowed',
  },
  'agents.checkIdentity': {
    role: 'agent',
    // A wallet takes one card, so the strangers serve someone else.
    input: async ({ owner, me }) => ({
      memberId: (me.isFriend ? owner : await newMember()).id,
      cardNumber: newCardNumber(),
      pin: PIN,
    }),
    blocked: 'member-unavailable',
  },
  // A withdrawal takes the member's own code, so a block does not keep them from their cash.
  'agents.cashOut': {
    role: 'agent',
    // A member may have five withdrawals pending, so the strangers serve someone else.
    input: async ({ owner, me, friends }) =>
      cashOutOf(await newWithdrawal(me.isFriend ? owner : friends[0], 250)),
  },
  'agents.findWithdrawal': {
    role: 'agent',
    given: ownersWithdrawal,
    input: ({ hold, memberCode }) => ({ memberCode, code: hold.code }),
  },
  'agents.topUp': {
    role: 'agent',
    input: ({ owner }) => signed({ memberId: owner.id, amountIqd: 250 }),
    blocked: 'member-unavailable',
  },

  'wallet.approveReversal': {
    ...askedToReverse,
    input: async (scene) =>
      signed({ ...(await askedToReverse.input(scene)), payeeId: scene.agent.id }),
  },
  'wallet.askForReturn': {
    ...ownerOnly('not-allowed'),
    given: ({ owner, friends }) => ownersTransferTo(owner, friends[0]),
    input: ({ refId }) => ({ refId }),
  },
  'wallet.cancelWithdrawal': {
    ...ownerOnly('withdrawal-code-wrong'),
    given: ownersWithdrawal,
    input: ({ hold }) => ({ holdId: hold.id }),
    suspended: 'withdrawal-code-wrong',
  },
  'wallet.changeBill': {
    ...ownerOnly('not-allowed'),
    given: ownersBill,
    input: ({ bill }) => ({ billId: bill.id, change: { kind: 'close' } }),
    suspended: 'not-allowed',
  },
  'wallet.checkPayee': { input: ({ owner }) => ({ payeeId: owner.id }) },
  'wallet.declineReturn': {
    async input({ owner, me, friends }) {
      const { refId } = await ownersTransferTo(owner, me.isFriend ? me : friends[0]);
      must(await owner.act('wallet.askForReturn', { refId }));
      return { refId };
    },
    stranger: 'not-allowed',
    suspended: 'ok',
  },
  'wallet.declineReversal': { ...askedToReverse, suspended: 'ok' },
  'wallet.getTiers': { ...NO_INPUT, suspended: 'ok' },
  'wallet.freeze': { ...NO_INPUT, suspended: 'ok' },
  'wallet.unfreeze': { input: () => ({ pin: PIN }), suspended: 'ok' },
  'wallet.findMember': {
    input: async ({ owner }) => ({ memberCode: await memberCodeOf(owner) }),
  },
  'wallet.openEidiya': {
    given: async ({ owner, friends }) => ({
      hold: await newEidiya(owner, await newGroup(owner, friends), 250, friends.length),
    }),
    input: ({ hold }) => ({ holdId: hold.id }),
    owner: 'eidiya-not-yours',
    stranger: 'eidiya-not-yours',
    blocked: 'eidiya-out-of-reach',
  },
  'wallet.payBill': {
    given: ownersBill,
    input: ({ bill }) => paymentOf(bill),
    stranger: 'not-allowed',
    blocked: 'cannot-reach',
  },
  'wallet.returnPayment': {
    async input({ owner, me, friends }) {
      const { refId } = await ownersTransferTo(owner, me.isFriend ? me : friends[0]);
      return signed({ refId, payeeId: owner.id });
    },
    stranger: 'not-allowed',
  },
  'wallet.sendBill': {
    input: ({ owner, me }) => billOf(directChatId(owner.id, me.id), [owner], 250),
    blocked: 'cannot-reach',
  },
  'wallet.sendEidiya': {
    input: ({ owner, me, friends }) =>
      signed({
        chatId: directChatId(owner.id, (me.isFriend ? me : friends[0]).id),
        shareIqd: 250,
        shareCount: 1,
        greeting: '',
      }),
    stranger: 'not-a-member',
    blocked: 'cannot-reach',
  },
  'wallet.sendGift': {
    given: async () => ({ gift: await newGift(250) }),
    input: ({ gift, owner }) => givingOf(gift, owner),
    blocked: 'cannot-reach',
  },
  'wallet.settle': { input: () => ({ idempotencyKey: randomUUID() }), suspended: 'ok' },
  'wallet.transfer': {
    input: ({ owner }) => signed({ payeeId: owner.id, amountIqd: 250, note: 'hello' }),
    blocked: 'cannot-reach',
  },
  'wallet.withdraw': { input: () => signed({ amountIqd: 250 }) },
};

export const documents = {
  agent: [['owner'], { owner: 'get list', peer: 'get list', stranger: 'get list' }],
  approval: [['id'], SERVER_ONLY],
  bannedAddress: [['key'], SERVER_ONLY],
  // Bills are listed by party, which gifts.test.ts covers.
  bill: [['b1'], { owner: 'get', peer: 'get' }, { chatId: CHAT, partyIds: ['owner'] }],
  float: [['owner'], OWNER_READS],
  gift: [['tea'], { owner: 'list', peer: 'list', stranger: 'list' }],
  guestList: [['hold'], SERVER_ONLY],
  hold: [['owner', 'hold'], { owner: 'list' }],
  identityCard: [['key'], SERVER_ONLY],
  issuance: [['ref'], SERVER_ONLY],
  issuer: [['key'], SERVER_ONLY],
  issuingCeiling: [[], SERVER_ONLY],
  ledgerEntry: [[paths.wallet('owner'), 'ref'], OWNER_LISTS],
  'ledgerEntry of a float': [[paths.float('owner'), 'ref'], OWNER_LISTS],
  memberCode: [['code'], SERVER_ONLY],
  moneyPause: [[], { owner: 'get', peer: 'get', stranger: 'get' }],
  operation: [['owner', 'key'], OWNER_READS],
  reconcileProgress: [[], SERVER_ONLY],
  reconciliation: [['2027-03-10'], SERVER_ONLY],
  voucher: [['key'], SERVER_ONLY],
  wallet: [['owner'], OWNER_READS],
};
