// Takes a message's content away. Its tombstone tells every phone to drop its copy too.
import { FieldValue, GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { MESSAGE_DETAILS } from '@domain/chats/message';
import { releaseMedia } from '../media/release';
import type { Server } from '../platform/server';
import { deleteAll } from '../platform/sweep';

// Another job may be emptying its closed group.
function unlessGone(error: { code?: GrpcStatus }): void {
  if (error.code !== GrpcStatus.NOT_FOUND) throw error;
}

/** A deleted message keeps its place in the chat. An expired one leaves no trace. */
export function replaceWithTombstone(
  { now }: Server,
  message: DocumentReference,
  kind: 'deleted' | 'expired',
  cause: { byAdmin?: true } = {},
): Promise<unknown> {
  return message
    .update({
      content: { kind, ...cause },
      // Dated to 1970, it is out of the way of readers who page back through the chat.
      ...(kind === 'expired' && { createdAt: new Date(0), timerSeconds: FieldValue.delete() }),
      ...Object.fromEntries(MESSAGE_DETAILS.map((field) => [field, FieldValue.delete()])),
      sweepAt: new Date(now()),
      updatedAt: FieldValue.serverTimestamp(),
    })
    .catch(unlessGone);
}

export async function removeAttachments(server: Server, message: DocumentReference): Promise<void> {
  await releaseMedia(server, message.path);
  // One read finds its reactions, votes and versions, and most messages have none.
  await Promise.all((await message.listCollections()).map(deleteAll));
}
