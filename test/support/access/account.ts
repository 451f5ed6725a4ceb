// Access to accounts and people.
import { serverTimestamp } from 'firebase/firestore';
import { defaultPrivacy } from '@domain/people/reach';
import { DONE } from '@domain/result';
import { issueCode } from '@functions/account/codes';
import { must } from '../../../dev/samples/builders';
import { newNumber, newUsername, PIN, server, yearsAgo } from '../fixtures';
import { NO_INPUT, ownAffair, OWNER_LISTS, OWNER_READS, SERVER_ONLY } from './rows';

const PUBLIC = { signedOut: 'ok', suspended: 'ok' };
const phone = (value) => ({ kind: 'phone', value });
const names = ({ me }) => ({ displayName: me.displayName, username: me.username });

async function proofOf(address) {
  return { address, code: must(await issueCode(server, address, async () => DONE)).code };
}

const NEW_ADDRESS = {
  input: async () => ({
    ...(await proofOf({ kind: 'email', value: `${newUsername()}@example.com` })),
    pin: PIN,
  }),
};
const alwaysRefused = (reason) => ({
  friend: reason,
  stranger: reason,
  blocked: reason,
  suspended: reason,
});

export const actions = {
  requestCode: { ...PUBLIC, input: () => ({ address: phone(newNumber()), language: 'ar' }) },
  verifyCode: { ...PUBLIC, input: ({ me }) => proofOf(phone(me.phone)) },
  'account.addAddress': NEW_ADDRESS,
  'account.changeAddress': NEW_ADDRESS,
  'account.cancelDeletion': { ...NO_INPUT, suspended: 'ok' },
  'account.cancelPinReset': { ...NO_INPUT, suspended: 'ok' },
  'account.changePin': { input: () => ({ pin: PIN, newPin: PIN }), suspended: 'ok' },
  'account.checkSession': { ...NO_INPUT, suspended: 'ok' },
  'account.checkUsername': { input: () => ({ username: newUsername() }) },
  'account.suggestUsername': { input: () => ({ displayName: 'زينب' }) },
  'account.createPin': {
    input: () => ({ pin: PIN }),
    ...alwaysRefused('pin-already-set'),
  },
  'account.createProfile': {
    input: (scene) => ({ ...names(scene), birthDate: yearsAgo(30) }),
    suspended: 'ok',
  },
  'account.endOtherSessions': { input: () => ({ pin: PIN }), suspended: 'ok' },
  'account.endSession': { input: () => ({ sessionId: 'a', pin: PIN }), suspended: 'ok' },
  'account.markActivitySeen': { input: () => ({ upTo: 1 }), suspended: 'ok' },
  'account.recordUse': {
    input: () => ({ device: { name: 'Phone', language: 'ar' } }),
    suspended: 'ok',
  },
  'account.rejectSignIn': { input: () => ({ pin: PIN }), suspended: 'ok' },
  'account.removeAddress': { input: () => ({ kind: 'email', pin: PIN }) },
  'account.requestDeletion': { input: () => ({ pin: PIN }), suspended: 'ok' },
  'account.resetPin': { ...PUBLIC, input: ({ me }) => proofOf(phone(me.phone)) },
  'account.setGovernorate': { input: () => ({ governorate: 'basra' }), suspended: 'ok' },
  'account.setTwoFactor': { input: () => ({ pin: PIN, enabled: false }), suspended: 'ok' },
  'account.signOut': { ...NO_INPUT, suspended: 'ok' },
  'account.undoPin': { input: () => ({ newPin: PIN }), ...alwaysRefused('pin-undo-over') },
  'account.updateProfile': { input: names },

  'people.find': {
    input: ({ owner }) => ({ query: owner.phone }),
    blocked: 'person-not-found',
    suspended: 'ok',
  },
  'people.matchNumbers': {
    input: ({ owner }) => ({ numbers: [owner.phone] }),
    isEmpty: (matches) => matches.length === 0,
    blocked: 'empty',
  },
  'people.setBlocked': {
    input: ({ owner }) => ({ userId: owner.id, isBlocked: false }),
    suspended: 'ok',
  },
  'people.addContacts': {
    input: ({ owner, me }) => ({ userIds: [me.isFriend ? owner.id : me.id] }),
    suspended: 'ok',
  },
  'people.setContact': {
    input: ({ owner, me }) => ({ userId: owner.id, isContact: me.isFriend }),
    suspended: 'ok',
  },
};

export const documents = {
  account: [['owner'], OWNER_READS],
  activity: [['owner', 'item'], { owner: 'list' }],
  address: [['key'], SERVER_ONLY],
  claim: [['key'], SERVER_ONLY],
  code: [['key'], SERVER_ONLY],
  edge: [['owner', 'peer'], OWNER_LISTS],
  pinRecord: [['owner'], SERVER_ONLY],
  presence: [
    ['owner'],
    ownAffair('get create update'),
    { isOnline: true, seenAt: serverTimestamp() },
  ],
  profile: [['owner'], { owner: 'get', peer: 'get', stranger: 'get' }],
  purge: [['owner'], SERVER_ONLY],
  rateLimit: [['key'], SERVER_ONLY],
  settings: [['owner'], ownAffair('get update'), defaultPrivacy(true)],
  username: [['owner'], SERVER_ONLY],
};
