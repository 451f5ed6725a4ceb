// Signs one URL for each chunk that has not arrived, bound to that chunk's size and type.
import type { UploadPlan } from '@domain/media/contracts';
import { CHUNK_TYPE, chunksOf } from '@domain/media/file';
import type { Instant } from '@domain/time';
import type { Bucket } from '../platform/s3Bucket';
import { CHUNK_URL_LIFE_MS, chunkPrefixOf } from './uploads';

export async function planUpload(
  bucket: Bucket,
  { key, declaredBytes }: { key: string; declaredBytes: number },
  arrivedNames: string[],
  now: Instant,
): Promise<UploadPlan> {
  const missing = chunksOf(declaredBytes)
    .filter(({ start }) => !arrivedNames.includes(chunkPrefixOf(key) + start))
    .map(async ({ start, length }) => {
      const url = await bucket.sign(chunkPrefixOf(key) + start, {
        method: 'PUT',
        headers: { 'content-length': String(length), 'content-type': CHUNK_TYPE },
        from: now,
        forMs: CHUNK_URL_LIFE_MS,
      });
      return { start, length, url };
    });
  return { key, missing: await Promise.all(missing) };
}
