// Whether a member may write in a chat. firestore.rules states it again for direct writes.
import { Firestore } from 'firebase-admin/firestore';
import { directChatId, isAdmin, peerOf, typeOfChat } from '@domain/chats/conversation';
import { groupSchema, isForAdminsToWrite } from '@domain/groups/group';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { checkReach } from '../people/checkReach';
import { readOne } from '../platform/documents';
import { readMembership } from './membership';

export async function checkMayWrite(
  db: Firestore,
  chatId: string,
  userId: string,
): Promise<Result> {
  if (typeOfChat(chatId) === 'direct') {
    const peerId = peerOf(chatId, userId);
    if (chatId !== directChatId(userId, peerId)) return refuse('not-a-member');
    return peerId === userId ? DONE : checkReach(db, userId, peerId, 'whoCanMessage');
  }
  const [membership, group] = await Promise.all([
    readMembership(db, chatId, userId),
    readOne(db, paths.conversation(chatId), groupSchema),
  ]);
  if (!membership) return refuse('not-a-member');
  return isAdmin(membership.role) || !isForAdminsToWrite(chatId, group)
    ? DONE
    : refuse('admins-only');
}
