// The server's record of a file, and the objects that it stands for.
import { chunk } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { RESEND_WINDOW_MS } from '@domain/chats/message';
import { mediaKindSchema, MEGABYTE, storedFileSchema } from '@domain/media/file';
import { paths } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { DAY_MS, HOUR_MS, storedInstant } from '@domain/time';
import { decode } from '../platform/documents';
import { consumeRateLimit, perDay } from '../platform/rateLimit';
import type { Bucket } from '../platform/s3Bucket';
import type { Server } from '../platform/server';

export const ABANDONED_AFTER_MS = DAY_MS;
/** A message may land long after its file was attached, from a phone that went offline. */
export const AWAIT_DOCUMENT_MS = RESEND_WINDOW_MS + DAY_MS;
export const CHUNK_URL_LIFE_MS = HOUR_MS;
export const DAILY_BYTES = perDay(2048 * MEGABYTE);
const REMOVALS_AT_ONCE = 25;

export const uploadSchema = z.object({
  ownerId: z.string(),
  kind: mediaKindSchema,
  declaredBytes: z.int(),
  /** open → ready once it is checked. Either → dropped, which the sweep later forgets. */
  state: z.enum(['open', 'ready', 'dropped']),
  file: storedFileSchema.nullable(),
  /** The path of the one document that shows it. That decides who may download it. */
  shownIn: z.string().nullable(),
  shard: z.int(),
  /** When the sweep next asks whether that document does show it. Null once it has seen so. */
  checkAt: storedInstant.nullable(),
});
export type Upload = z.infer<typeof uploadSchema>;

export interface UploadRecord extends Upload {
  key: string;
  snapshot: DocumentSnapshot;
}

export function recordOf(snapshot: DocumentSnapshot): UploadRecord {
  return { ...uploadSchema.parse(snapshot.data()), key: snapshot.id, snapshot };
}

/** Null for a file that never was, or has been dropped. */
export async function readUpload(db: Firestore, key: string): Promise<UploadRecord | null> {
  const snapshot = await db.doc(paths.upload(key)).get();
  const upload = decode(snapshot, uploadSchema);
  return upload && upload.state !== 'dropped' ? { ...upload, key, snapshot } : null;
}

export async function readOwnUpload(
  db: Firestore,
  key: string,
  userId: string,
): Promise<Result<UploadRecord>> {
  const upload = await readUpload(db, key);
  if (!upload) return refuse('upload-expired');
  return upload.ownerId === userId ? succeed(upload) : refuse('not-allowed');
}

export async function spendBytes(server: Server, userId: string, bytes: number): Promise<Result> {
  const subject = `bytes:${userId}`;
  const spent = await consumeRateLimit(server, subject, DAILY_BYTES, bytes);
  if (spent.ok) return spent;
  // A refused video must leave room for a voice message.
  await consumeRateLimit(server, subject, DAILY_BYTES, -bytes);
  return refuse('upload-allowance', { retryAt: spent.retryAt });
}

export function chunkPrefixOf(key: string): string {
  return `${key}-chunk-`;
}

export async function removeObjects(bucket: Bucket, prefix: string): Promise<void> {
  for (const names of chunk(await bucket.list(prefix), REMOVALS_AT_ONCE)) {
    await Promise.all(names.map(bucket.remove));
  }
}
