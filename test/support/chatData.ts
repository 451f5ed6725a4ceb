// The documents of the chat of `owner` and `peer`, as a phone writes them.
import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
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

export const cursorData = (overrides = {}) => ({
  ...inChat,
  userId: 'owner',
  deliveredUpTo: new Date(2000),
  readUpTo: new Date(1000),
  updatedAt: serverTimestamp(),
  ...overrides,
});
