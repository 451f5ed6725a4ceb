// Uploads a file and sends it, through the real handlers. The samples and the tests share it.
import { randomUUID } from 'node:crypto';
import { contentSchema } from '@domain/chats/content';
import { directChatId } from '@domain/chats/conversation';
import { CHUNK_TYPE, type MediaKind, type StoredFile } from '@domain/media/file';
import { succeed, type Result } from '@domain/result';
import { openDirectChat, postMessage } from '@functions/chats/serverMessages';
import { commitOptimistically } from '@functions/platform/commit';
import type { Server } from '@functions/platform/server';
import { act, must } from './builders';
import { finishEncoding } from './finishEncoding';

export async function uploadAs(
  server: Server,
  userId: string,
  kind: MediaKind,
  bytes: Uint8Array,
): Promise<Result<StoredFile>> {
  const plan = await act(server, userId, 'media.startUpload', { kind, sizeBytes: bytes.length });
  if (!plan.ok) return plan;
  for (const { url, start, length } of plan.value.missing) {
    const body = new Uint8Array(bytes.subarray(start, start + length));
    await fetch(url, { method: 'PUT', headers: { 'content-type': CHUNK_TYPE }, body });
  }
  const { key } = plan.value;
  for (;;) {
    const finished = await act(server, userId, 'finishUpload', { key });
    if (!finished.ok) return finished;
    if (finished.value) return succeed(finished.value);
    const encoded = await finishEncoding(server, userId, { kind: 'upload', id: key });
    if (!encoded.ok) return encoded;
  }
}

/** Writes a message in the chat of two people, and attaches its file if it has one. */
export async function sendAs(
  server: Server,
  [senderId, readerId]: [string, string],
  fields: Partial<StoredFile> & Record<string, unknown>,
): Promise<{ conversationId: string; messageId: string }> {
  const messageRef = { conversationId: directChatId(senderId, readerId), messageId: randomUUID() };
  if (fields.mediaKey)
    must(await act(server, senderId, 'media.attach', { key: fields.mediaKey, ...messageRef }));
  await commitOptimistically(server.db, async (writes) => {
    const chat = await openDirectChat(server, writes, senderId, readerId);
    const content = contentSchema.parse(fields);
    postMessage(server.db, writes, chat, { id: messageRef.messageId, senderId, content });
  });
  return messageRef;
}
