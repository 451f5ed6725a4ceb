// The chat in which a bill or an Eidiya is posted.
import { directChatId, peerOf, typeOfChat } from '@domain/chats/conversation';
import { collections } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import type { MoneyCard } from '@domain/wallet/cards';
import { checkMayWrite } from '../chats/mayWrite';
import { findChat, openDirectChat, postMessage } from '../chats/serverMessages';
import { checkReach } from '../people/checkReach';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';

interface CardChat {
  /** Everyone who is in the chat now, but the sender. */
  otherIds: string[];
  post(writes: Writes, id: string, content: MoneyCard): Promise<void>;
}

async function enterDirect(
  server: Server,
  senderId: string,
  chatId: string,
): Promise<Result<CardChat>> {
  const { db } = server;
  const peerId = peerOf(chatId, senderId);
  if (chatId !== directChatId(senderId, peerId)) return refuse('not-a-member');
  const verdicts = await Promise.all([
    checkReach(db, senderId, peerId, 'whoCanMessage'),
    checkReach(db, senderId, peerId, 'whoCanPay'),
  ]);
  for (const verdict of verdicts) if (!verdict.ok) return verdict;
  return succeed({
    otherIds: [peerId],
    async post(writes, id, content) {
      const chat = await openDirectChat(server, writes, senderId, peerId);
      postMessage(db, writes, chat, { id, senderId, content });
    },
  });
}

async function enterGroup(
  { db }: Server,
  senderId: string,
  chatId: string,
): Promise<Result<CardChat>> {
  const [allowed, chat] = await Promise.all([
    checkMayWrite(db, chatId, senderId),
    findChat(db, chatId),
  ]);
  if (!allowed.ok) return allowed;
  if (!chat) return refuse('not-a-member');
  const roster = await db.collection(collections.members(chatId)).orderBy('rank').select().get();
  return succeed({
    otherIds: roster.docs.map(({ id }) => id).filter((id) => id !== senderId),
    post: async (writes, id, content) => postMessage(db, writes, chat, { id, senderId, content }),
  });
}

export async function enterChat(
  server: Server,
  senderId: string,
  chatId: string,
): Promise<Result<CardChat>> {
  switch (typeOfChat(chatId)) {
    case 'direct':
      return enterDirect(server, senderId, chatId);
    case 'group':
      return enterGroup(server, senderId, chatId);
    case 'channel':
      // A card names people, and subscribers never learn of one another.
      return refuse('not-allowed');
  }
}
