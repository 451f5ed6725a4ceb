// Whether a member may write in a chat. firestore.rules states it again for direct writes.
import { Firestore } from 'firebase-admin/firestore';
import { directChatId, isAdmin, peerOf, typeOfChat } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { checkReach } from '../people/checkReach';
import { readAll } from '../platform/documents';
import { readMembership } from './membership';

export async function checkMayWrite(
  db: Firestore,
  chatId: string,
  userId: string,
): Promise<Result> {
  const type = typeOfChat(chatId);
  if (type === 'direct') {
    const peerId = peerOf(chatId, userId);
    if (chatId !== directChatId(userId, peerId)) return refuse('not-a-member');
    return peerId === userId ? DONE : checkReach(db, userId, peerId, 'whoCanMessage');
  }
  const [membership, [group]] = await Promise.all([
    readMembership(db, chatId, userId),
    readAll(db, paths.conversation(chatId)),
  ]);
  if (!membership) return refuse('not-a-member');
  const isOpen = type === 'group' && !group.get('onlyAdminsWrite');
  return isOpen || isAdmin(membership.role) ? DONE : refuse('admins-only');
}
