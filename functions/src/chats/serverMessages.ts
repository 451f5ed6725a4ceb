// Puts a message that only the server may write into a chat, as part of a larger commit.
import { randomUUID } from 'node:crypto';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import {
  conversationSchema,
  directChatId,
  participantsOf,
  typeOfChat,
  type ChatDetails,
} from '@domain/chats/conversation';
import type { Content } from '@domain/chats/content';
import type { TimerSeconds } from '@domain/chats/timer';
import { paths } from '@domain/paths';
import { anyShard } from '@domain/shards';
import { writeEdge } from '../people/edges';
import type { Writes } from '../platform/commit';
import { readOne } from '../platform/documents';
import type { Server } from '../platform/server';
import { membershipDocument } from './membership';

export interface Destination {
  id: string;
  timerSeconds: TimerSeconds | null;
}

type FoundChat = Destination & ChatDetails;

export async function findChat(db: Firestore, id: string): Promise<FoundChat | null> {
  const chat = await readOne(db, paths.conversation(id), conversationSchema);
  return chat && { id, ...chat };
}

/** Finds the chat of two people, or creates it. The caller has checked "may A reach B". */
export async function openDirectChat(
  { db, now }: Server,
  writes: Writes,
  starterId: string,
  peerId: string,
): Promise<FoundChat> {
  const id = directChatId(starterId, peerId);
  const existing = await findChat(db, id);
  if (existing) return existing;

  writes.create(db.doc(paths.conversation(id)), {
    type: 'direct',
    createdBy: starterId,
    timerSeconds: null,
    updatedAt: FieldValue.serverTimestamp(),
  });
  const membership = { conversationId: id, role: 'member', joinedAt: now(), ended: null } as const;
  for (const userId of new Set([starterId, peerId])) {
    writes.create(db.doc(paths.member(id, userId)), membershipDocument({ ...membership, userId }));
  }
  // Or a teenager who opened the chat could not be answered.
  if (peerId !== starterId)
    writeEdge(db, writes, { ownerId: starterId, otherId: peerId, mayAnswer: true });
  return { id, ...conversationSchema.parse({}) };
}

export function postMessage(
  db: Firestore,
  writes: Writes,
  { id: conversationId, timerSeconds }: Destination,
  { id = randomUUID(), senderId, content }: { id?: string; senderId: string; content: Content },
): void {
  writes.create(db.doc(paths.message(conversationId, id)), {
    id,
    conversationId,
    ...(typeOfChat(conversationId) === 'direct' && {
      participantIds: participantsOf(conversationId),
    }),
    senderId,
    content,
    ...(timerSeconds && { timerSeconds }),
    shard: anyShard(),
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
