// For every kind of document: all that its owner, someone who shares a chat with them, a stranger
// and a signed-out client can do.
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { paths } from '@domain/paths';
import { defaultPrivacy } from '@domain/people/reach';
import { callData, sideData } from '../support/callData';
import { CHAT, clientOf, cursorData, isAllowed, messageData, remove, seed } from '../support/rules';

const RINGING = callData('peer', 'owner', { id: 'c0' });
const SERVER_ONLY = {};
const OWNER_READS = { owner: 'get' };
const OWNER_LISTS = { owner: 'get list' };

// Each row: the arguments of its path, who may do what, and valid data where clients may write.
const ACCESS = {
  account: [['owner'], OWNER_READS],
  address: [['key'], SERVER_ONLY],
  code: [['key'], SERVER_ONLY],
  guard: [['owner'], SERVER_ONLY],
  memberCode: [['code'], SERVER_ONLY],
  presence: [
    ['owner'],
    { owner: 'get create update' },
    { isOnline: true, seenAt: serverTimestamp() },
  ],
  profile: [['owner'], { owner: 'get', peer: 'get', stranger: 'get' }],
  settings: [['owner'], { owner: 'get update' }, defaultPrivacy(true)],
  username: [['owner'], SERVER_ONLY],

  activity: [['owner', 'item'], { owner: 'list' }],
  edge: [['owner', 'peer'], OWNER_LISTS],

  chatSettings: [
    ['owner', CHAT],
    { owner: 'list create update' },
    { conversationId: CHAT, hiddenIds: ['m1'], updatedAt: serverTimestamp() },
  ],
  conversation: [[CHAT], { owner: 'get', peer: 'get' }],
  cursor: [[CHAT, 'owner'], { owner: 'get create update', peer: 'get' }, cursorData()],
  invite: [['code'], SERVER_ONLY],
  member: [[CHAT, 'owner'], { owner: 'get', peer: 'get' }],
  message: [
    [CHAT, 'm1'],
    { owner: 'get list create', peer: 'get list' },
    messageData({ id: 'm1' }),
  ],
  reaction: [
    [CHAT, 'm0', 'owner'],
    { owner: 'list create update', peer: 'list' },
    {
      conversationId: CHAT,
      messageId: 'm0',
      userId: 'owner',
      emoji: '🌹',
      isCounted: false,
      updatedAt: serverTimestamp(),
    },
  ],
  typing: [
    [CHAT, 'owner'],
    { owner: 'list create update', peer: 'list' },
    { userId: 'owner', typedAt: serverTimestamp() },
  ],

  // Calls and sides are listed by participant, which calls.test.ts covers.
  call: [['c1'], { owner: 'get create', peer: 'get' }, callData('owner', 'peer', { id: 'c1' })],
  callSide: [['c0', 'owner'], { owner: 'create update' }, sideData(RINGING, 'owner')],

  agent: [['owner'], { owner: 'get list', peer: 'get list', stranger: 'get list' }],
  float: [['owner'], OWNER_READS],
  gift: [['tea'], { owner: 'list', peer: 'list', stranger: 'list' }],
  hold: [['owner', 'hold'], { owner: 'list' }],
  issuance: [['ref'], SERVER_ONLY],
  ledgerEntry: [[paths.wallet('owner'), 'ref'], OWNER_LISTS],
  'ledgerEntry of a float': [[paths.float('owner'), 'ref'], OWNER_LISTS],
  operation: [['owner', 'key'], OWNER_READS],
  wallet: [['owner'], OWNER_READS],

  upload: [['owner_1.jpg'], SERVER_ONLY],

  report: [['report'], SERVER_ONLY],

  audit: [['entry'], SERVER_ONLY],
  rateLimit: [['key'], SERVER_ONLY],
  reconciliation: [['2027-03-10'], SERVER_ONLY],
};

async function abilitiesOf(userId, path, data) {
  const document = doc(clientOf(userId), path);
  const siblings = collection(document.firestore, document.parent.path);
  const attempts = {
    get: () => getDoc(document),
    list: () => getDocs(query(siblings, limit(10))),
    'list-without-limit': () => getDocs(siblings),
    create: () => remove(path).then(() => setDoc(document, data)),
    update: () => seed({ [path]: data }).then(() => setDoc(document, data)),
    delete: () => deleteDoc(document),
  };
  await seed({ [path]: data });
  const abilities = [];
  for (const [name, attempt] of Object.entries(attempts)) {
    if (await isAllowed(attempt())) abilities.push(name);
  }
  return abilities.join(' ') || undefined;
}

test.each(Object.keys(ACCESS))('%s', async (name) => {
  const [args, expected, data = { userId: 'owner' }] = ACCESS[name];
  const path = paths[name.split(' ')[0]](...args);
  await seed({ [paths.message(CHAT, 'm0')]: messageData(), [paths.call('c0')]: RINGING });
  const found = {};
  for (const userId of ['owner', 'peer', 'stranger', null]) {
    found[userId ?? 'signedOut'] = await abilitiesOf(userId, path, data);
  }
  expect(found).toEqual(expected);
});

test('every kind of document has a row', () => {
  expect(Object.keys(ACCESS)).toEqual(expect.arrayContaining(Object.keys(paths)));
});

test('a collection that the rules do not name is closed', async () => {
  expect(await abilitiesOf('owner', 'anything/owner', { userId: 'owner' })).toBeUndefined();
});
