// Access to chats, groups and calls.
import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { callData, sideData } from '../callData';
import { CHAT, cursorData, messageData } from '../chatData';
import { db } from '../fixtures';
import { groupOf, newGroup } from '../groups';
import { NO_INPUT, ownAffair, ownerOnly, SERVER_ONLY } from './rows';

const RINGING = callData('peer', 'owner', { id: 'c0' });
const ADMINS_ONLY = { ...ownerOnly('admins-only'), stranger: 'not-a-member' };

async function ownersGroup({ owner, friends }) {
  const groupId = await newGroup(owner, friends);
  return { groupId, invite: (await groupOf(groupId)).inviteCode };
}

export const actions = {
  'calls.getIceServers': NO_INPUT,
  'calls.record': {
    async input({ owner, me }) {
      const call = callData(owner.id, me.isFriend ? me.id : 'another', { createdAt: new Date() });
      await db.doc(paths.call(call.id)).set({ ...call, state: 'ended', ending: 'hung-up' });
      return { callId: call.id };
    },
    stranger: 'not-allowed',
    suspended: 'ok',
  },

  'chats.setTimer': {
    input: ({ owner, me }) => ({ chatId: directChatId(owner.id, me.id), timerSeconds: null }),
    blocked: 'cannot-reach',
  },
  'chats.setReadReceipts': { input: () => ({ hidesReadReceipts: false }), suspended: 'ok' },
  'chats.startDirect': { input: ({ owner }) => ({ userId: owner.id }), blocked: 'cannot-reach' },
  'chats.tellTime': { ...NO_INPUT, suspended: 'ok' },

  'groups.add': {
    ...ADMINS_ONLY,
    given: ownersGroup,
    input: ({ groupId, me }) => ({ groupId, userIds: [me.id] }),
  },
  'groups.changeMember': {
    ...ADMINS_ONLY,
    given: ownersGroup,
    input: ({ groupId, friends }) => ({ groupId, userId: friends[0].id, change: 'promote' }),
  },
  'groups.create': {
    input: () => ({ groupId: `group-${randomUUID()}`, title: 'Picnic', userIds: [] }),
  },
  'groups.edit': {
    ...ADMINS_ONLY,
    given: ownersGroup,
    input: ({ groupId }) => ({ groupId, title: 'Mine now' }),
  },
  'groups.findChannels': { input: () => ({ query: 'news' }), suspended: 'ok' },
  'groups.join': {
    given: ({ owner }) => ownersGroup({ owner, friends: [] }),
    input: ({ groupId, invite, me }) => ({ groupId, invite: me.isFriend ? invite : null }),
    stranger: 'invite-invalid',
    blocked: 'invite-invalid',
  },
  'groups.leave': {
    given: ownersGroup,
    input: ({ groupId }) => ({ groupId }),
    stranger: 'not-a-member',
    suspended: 'ok',
  },
  'groups.previewInvite': {
    given: ownersGroup,
    input: ({ invite }) => ({ invite }),
    suspended: 'ok',
  },
  'groups.resetInvite': {
    ...ADMINS_ONLY,
    given: ownersGroup,
    input: ({ groupId }) => ({ groupId }),
  },
};

export const documents = {
  // Calls are listed by participant, which calls.test.ts covers.
  call: [
    ['c1'],
    { owner: 'get create', peer: 'get', blocked: 'get', suspended: 'get' },
    callData('owner', 'peer', { id: 'c1' }),
  ],
  callSide: [
    ['c0', 'owner'],
    { owner: 'get create update', peer: 'get', blocked: 'get', suspended: 'get' },
    sideData(RINGING),
    { [paths.call('c0')]: RINGING },
  ],
  chatSettings: [
    ['owner', CHAT],
    ownAffair('get list create update'),
    { conversationId: CHAT, hiddenIds: ['m1'], updatedAt: serverTimestamp() },
    { [paths.message(CHAT, 'm1')]: messageData() },
  ],
  conversation: [[CHAT], { owner: 'get', peer: 'get' }],
  cursor: [[CHAT, 'owner'], { ...ownAffair('get create update'), peer: 'get' }, cursorData()],
  groupList: [['owner'], SERVER_ONLY],
  invite: [['code'], SERVER_ONLY],
  member: [[CHAT, 'owner'], { owner: 'get', peer: 'get' }],
  message: [
    [CHAT, 'm1'],
    { owner: 'get list create', peer: 'get list', blocked: 'get list', suspended: 'get list' },
    messageData({ id: 'm1' }),
  ],
  pacing: [
    ['owner', 'messages'],
    ownAffair('get create update'),
    { subject: 'any', recentWrites: 2, writeId: 'w1', updatedAt: serverTimestamp() },
    { [paths.pacing('owner', 'messages')]: { recentWrites: 1, updatedAt: serverTimestamp() } },
  ],
  reaction: [
    [CHAT, 'm0', 'owner'],
    { owner: 'get list create update', peer: 'list', blocked: 'get list', suspended: 'get list' },
    {
      conversationId: CHAT,
      messageId: 'm0',
      userId: 'owner',
      emoji: '🌹',
      isCounted: false,
      updatedAt: serverTimestamp(),
    },
    { [paths.message(CHAT, 'm0')]: messageData() },
  ],
  typing: [
    [CHAT, 'owner'],
    { owner: 'list create update', peer: 'list', blocked: 'list', suspended: 'list' },
    { userId: 'owner', typedAt: serverTimestamp() },
  ],
};
