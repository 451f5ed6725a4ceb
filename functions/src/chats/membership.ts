// Reads and writes who belongs to a chat. A membership is ended rather than deleted, so that the
// member's devices learn of it.
import { FieldValue, type DocumentData, type Firestore } from 'firebase-admin/firestore';
import { membershipSchema, rankOf, typeOfChat, type Membership } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { readOne } from '../platform/documents';

/** Null for a stranger, and for someone who left or was removed. */
export async function readMembership(
  db: Firestore,
  conversationId: string,
  userId: string,
): Promise<Membership | null> {
  const membership = await readOne(db, paths.member(conversationId, userId), membershipSchema);
  return membership?.ended === null ? membership : null;
}

/** A channel is open to anyone whom its admins have not removed. */
export async function mayRead(
  db: Firestore,
  conversationId: string,
  userId: string,
): Promise<boolean> {
  const membership = await readOne(db, paths.member(conversationId, userId), membershipSchema);
  return typeOfChat(conversationId) === 'channel'
    ? membership?.ended !== 'removed'
    : membership?.ended === null;
}

/** Only a current member has a rank, so ordering by it lists the roster. */
export function membershipDocument(membership: Membership): DocumentData {
  const updatedAt = FieldValue.serverTimestamp();
  return {
    ...membershipSchema.encode(membership),
    ...(membership.ended === null && { rank: rankOf(membership.role), rankedAt: updatedAt }),
    updatedAt,
  };
}
