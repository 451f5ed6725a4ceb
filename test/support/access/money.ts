// Access to wallets and to agents' work.
import { randomUUID } from 'node:crypto';
import { paths } from '@domain/paths';
import { cashOutOf, givingOf, memberCodeOf, newGift, newWithdrawal, signed } from '../money';
import { OWNER_LISTS, OWNER_READS, ownerOnly, SERVER_ONLY } from './rows';

const ownersWithdrawal = async ({ owner }) => ({
  hold: await newWithdrawal(owner, 250),
  memberCode: await memberCodeOf(owner),
});

export const actions = {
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

  'wallet.cancelWithdrawal': {
    ...ownerOnly('withdrawal-code-wrong'),
    given: ownersWithdrawal,
    input: ({ hold }) => ({ holdId: hold.id }),
    suspended: 'withdrawal-code-wrong',
  },
  'wallet.findMember': {
    input: async ({ owner }) => ({ memberCode: await memberCodeOf(owner) }),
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
  float: [['owner'], OWNER_READS],
  gift: [['tea'], { owner: 'list', peer: 'list', stranger: 'list' }],
  hold: [['owner', 'hold'], { owner: 'list' }],
  issuance: [['ref'], SERVER_ONLY],
  ledgerEntry: [[paths.wallet('owner'), 'ref'], OWNER_LISTS],
  'ledgerEntry of a float': [[paths.float('owner'), 'ref'], OWNER_LISTS],
  memberCode: [['code'], SERVER_ONLY],
  operation: [['owner', 'key'], OWNER_READS],
  reconciliation: [['2027-03-10'], SERVER_ONLY],
  wallet: [['owner'], OWNER_READS],
};
