// Takes a deleted member out of every chat, with all that they sent.
import { FieldValue, type Query } from 'firebase-admin/firestore';
import { membershipSchema, typeOfChat } from '@domain/chats/conversation';
import { collectionGroups, paths } from '@domain/paths';
import { reactionRollUp, voteRollUp } from '../chats/messageRollUps';
import { replaceWithTombstone } from '../chats/tombstones';
import { leave } from '../groups/leaveGroup';
import { rollUp, type RollUp } from '../platform/rollUp';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';

function ownedBy({ db }: Server, group: string, userId: string): Query {
  return db.collectionGroup(group).where('userId', '==', userId).orderBy('updatedAt', 'desc');
}

/** Each is taken back and counted first, so that the totals stay true. */
function purgeChoices(server: Server, userId: string, kind: RollUp, none: object): Promise<void> {
  return drain(ownedBy(server, kind.collectionId, userId), async ({ ref }) => {
    await ref.update({ ...none, isCounted: false, updatedAt: FieldValue.serverTimestamp() });
    await rollUp(kind, ref);
    await ref.delete();
  });
}

export function purgeReactions(server: Server, userId: string): Promise<void> {
  return purgeChoices(server, userId, reactionRollUp, { emoji: null });
}

export function purgeVotes(server: Server, userId: string): Promise<void> {
  return purgeChoices(server, userId, voteRollUp, { positions: [] });
}

export function purgeMemberships(server: Server, userId: string): Promise<void> {
  return drain(ownedBy(server, collectionGroups.members, userId), async (member) => {
    const { conversationId: chatId } = membershipSchema.parse(member.data());
    if (typeOfChat(chatId) !== 'direct') await leave(server, chatId, userId);
    for (const pathOf of [paths.cursor, paths.typing, paths.member]) {
      await server.db.doc(pathOf(chatId, userId)).delete();
    }
  });
}

export function purgeMessages(server: Server, userId: string): Promise<void> {
  // An expired tombstone is dated to 1970, so a run that is resumed does not read it again.
  const sent = server.db
    .collectionGroup(collectionGroups.messages)
    .where('senderId', '==', userId)
    .where('createdAt', '>', new Date(0));
  return drain(sent, ({ ref }) => replaceWithTombstone(server, ref, 'expired'));
}
