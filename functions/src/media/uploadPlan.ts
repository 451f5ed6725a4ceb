// Works out which chunks have arrived, and signs a URL for each missing one, bound to its size and type.
import { sumBy } from 'es-toolkit';
import type { UploadPlan } from '@domain/media/contracts';
import { CHUNK_BYTES, CHUNK_SIZES, CHUNK_TYPE, chunksOf, type ByteRange } from '@domain/media/file';
import type { Instant } from '@domain/time';
import type { Bucket } from '../platform/s3Bucket';
import { CHUNK_URL_LIFE_MS, chunkPrefixOf } from './uploads';

// A link that needs small chunks could not carry the URLs for a whole file.
const SMALL_CHUNKS_PER_PLAN = 32;

interface Declared {
  key: string;
  declaredBytes: number;
}

interface Chunk extends ByteRange {
  name: string;
  hasArrived: boolean;
}

/** Covers the file exactly. Each size is half of the last, so chunks of any sizes nest. */
export function chunksOfUpload(
  { key, declaredBytes }: Declared,
  arrivedNames: string[],
  wantedBytes: number = CHUNK_BYTES,
): Chunk[] {
  const arrived = new Set(arrivedNames);

  function cover(start: number, size: number): Chunk[] {
    if (start >= declaredBytes) return [];
    const name = chunkPrefixOf(key) + (size === CHUNK_BYTES ? start : `${start}-${size}`);
    const length = Math.min(size, declaredBytes - start);
    const whole = { start, length, name, hasArrived: arrived.has(name) };
    if (whole.hasArrived || size === CHUNK_SIZES[0]) return [whole];
    const halves = [...cover(start, size / 2), ...cover(start + size / 2, size / 2)];
    return size > wantedBytes || halves.some(({ hasArrived }) => hasArrived) ? halves : [whole];
  }

  return chunksOf(declaredBytes).flatMap(({ start }) => cover(start, CHUNK_BYTES));
}

export async function planUpload(
  bucket: Bucket,
  upload: Declared & { chunkBytes: number },
  arrivedNames: string[],
  now: Instant,
): Promise<UploadPlan> {
  const { key, chunkBytes } = upload;
  const missing = chunksOfUpload(upload, arrivedNames, chunkBytes).filter((one) => !one.hasArrived);
  const signed = missing
    .slice(0, chunkBytes < CHUNK_BYTES ? SMALL_CHUNKS_PER_PLAN : undefined)
    .map(async ({ start, length, name }) => {
      const url = await bucket.sign(name, {
        method: 'PUT',
        headers: { 'content-length': String(length), 'content-type': CHUNK_TYPE },
        from: now,
        forMs: CHUNK_URL_LIFE_MS,
      });
      return { start, length, url };
    });
  const missingBytes = sumBy(missing, ({ length }) => length);
  return { key, missing: await Promise.all(signed), missingBytes };
}
