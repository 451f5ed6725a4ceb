// The documents of the chat of `owner` and `peer`, as a phone writes them.
import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { paths } from '@domain/paths';
import { SHARDS } from '@domain/shards';

export const CHAT = 'owner_peer';
const inChat = { conversationId: CHAT, participantIds: ['owner', 'peer'] };

export const messageData = (overrides = {}) => ({
  ...inChat,
  id: randomUUID(),
  senderId: 'owner',
  content: { kind: 'text', text: 'هلو' },
  shard: SHARDS.at(-1),
  firstTriedAt: new Date(),
  createdAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
  ...overrides,
});

export const POLL = {
  kind: 'poll',
  question: 'متى؟',
  options: ['الجمعة', 'السبت', 'الأحد'],
  allowsSeveral: false,
};

/** Their group, in which `owner` has asked something. */
export const groupWithPoll = (poll = {}) => ({
  [paths.conversation('group-1')]: { timerSeconds: null },
  [paths.member('group-1', 'owner')]: { userId: 'owner', role: 'owner' },
  [paths.member('group-1', 'peer')]: { userId: 'peer', role: 'member' },
  [paths.message('group-1', 'poll')]: messageData({ content: { ...POLL, ...poll } }),
});

export const voteData = (overrides = {}) => ({
  conversationId: 'group-1',
  messageId: 'poll',
  userId: 'owner',
  positions: [0],
  isCounted: false,
  updatedAt: serverTimestamp(),
  ...overrides,
});

export const cursorData = (overrides = {}) => ({
  ...inChat,
  userId: 'owner',
  deliveredUpTo: new Date(2000),
  readUpTo: new Date(1000),
  updatedAt: serverTimestamp(),
  ...overrides,
});
