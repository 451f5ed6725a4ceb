// A stored file: its key, its limits, and what the server finds out about it.
import { findKey } from 'es-toolkit/object';
import { z } from 'zod';
import { DONE, refuse, type Result } from '../result';
import { MINUTE_MS } from '../time';

export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const MAX_FILE_BYTES = 100 * MEGABYTE;
export const CHUNK_BYTES = 512 * KILOBYTE;
/** A link that keeps dropping gets smaller chunks. */
export const CHUNK_SIZES = [16, 8, 4, 2, 1].map((parts) => CHUNK_BYTES / parts);
export const CHUNK_TYPE = 'application/octet-stream';
export const MAX_VIDEO_MS = 60 * MINUTE_MS;
export const MAX_VOICE_MS = 5 * MINUTE_MS;
export const MAX_VIDEO_PIXELS = 1280;
export const MAX_FILES_AT_ONCE = 10;

export const mediaKindSchema = z.enum(['document', 'image', 'video', 'voice']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

// iOS plays a local file only if its name ends as its format does.
const EXTENSIONS: Record<MediaKind, string> = {
  document: 'bin',
  image: 'jpg',
  video: 'mp4',
  voice: 'm4a',
};
const KEY = /^[A-Za-z0-9-]{1,64}_[A-Za-z0-9-]{1,64}\.(bin|jpg|m4a|mp4)/;

export const mediaKeySchema = z.string().regex(new RegExp(`${KEY.source}$`));
/** A key, or the key of something made from that file. */
export const variantKeySchema = z
  .string()
  .regex(new RegExp(`${KEY.source}(-preview\\.jpg|-\\d{3}p\\.mp4)?$`));

export function mediaKeyOf(ownerId: string, id: string, kind: MediaKind): string {
  return `${ownerId}_${id}.${EXTENSIONS[kind]}`;
}

export function kindOfKey(key: string): MediaKind {
  return mediaKindSchema.parse(findKey(EXTENSIONS, (extension) => key.endsWith(extension)));
}

/** The small picture of a photo or a video. */
export function previewKeyOf(key: string): string {
  return `${key}-preview.jpg`;
}

export function originalKeyOf(variantKey: string): string {
  return KEY.exec(variantKey)?.[0] ?? variantKey;
}

export const storedFileSchema = z.object({
  mediaKey: mediaKeySchema,
  sizeBytes: z.int(),
  width: z.int().optional(),
  height: z.int().optional(),
  durationMs: z.int().optional(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

export function checkFileSize(sizeBytes: number): Result {
  if (sizeBytes === 0) return refuse('file-empty');
  return sizeBytes > MAX_FILE_BYTES ? refuse('file-too-large') : DONE;
}

export interface ByteRange {
  start: number;
  length: number;
}

export function chunksOf(sizeBytes: number, chunkBytes = CHUNK_BYTES): ByteRange[] {
  return Array.from({ length: Math.ceil(sizeBytes / chunkBytes) }, (_, index) => {
    const start = index * chunkBytes;
    return { start, length: Math.min(chunkBytes, sizeBytes - start) };
  });
}

/** Stands for the uploader in the key of a file that is so far only on this device. */
export const LOCAL_OWNER = 'local';

export function isLocalKey(key: string): boolean {
  return key.startsWith(`${LOCAL_OWNER}_`);
}
