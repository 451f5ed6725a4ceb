// Reads a message for a member of its chat, unless it has expired or been deleted.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isSaid } from '@domain/chats/content';
import { messageSchema, type Message } from '@domain/chats/message';
import { hasExpired } from '@domain/chats/timer';
import { paths } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { decode, readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { readMembership } from './membership';

export async function readSaid(
  { db, now }: Server,
  readerId: string,
  chatId: string,
  messageId: string,
): Promise<Result<{ message: Message; stored: DocumentSnapshot }>> {
  const [membership, [stored]] = await Promise.all([
    readMembership(db, chatId, readerId),
    readAll(db, paths.message(chatId, messageId)),
  ]);
  if (!membership) return refuse('not-a-member');
  const message = decode(stored, messageSchema);
  return message && isSaid(message.content) && !hasExpired(message, now())
    ? succeed({ message, stored })
    : refuse('message-gone');
}
