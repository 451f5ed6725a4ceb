// Keeps downloaded files within a limit, removing the oldest first.
import { MEGABYTE } from '@domain/media/file';
import type { Files } from '@/types/media';

const MAX_CACHE_BYTES = 1024 * MEGABYTE;
// Listing every file is slow on a cheap phone.
const CHECK_EVERY_BYTES = 50 * MEGABYTE;

/** The returned function is told the size of each new file. */
export function createCacheTrimmer(
  files: Files,
  folder: string,
): (addedBytes: number) => Promise<void> {
  let uncheckedBytes = Infinity;
  return async (addedBytes) => {
    uncheckedBytes += addedBytes;
    if (uncheckedBytes < CHECK_EVERY_BYTES) return;
    uncheckedBytes = 0;
    let keptBytes = 0;
    for (const file of (await files.list(folder)).sort((a, b) => b.savedAt - a.savedAt)) {
      keptBytes += file.sizeBytes;
      if (keptBytes > MAX_CACHE_BYTES) await files.removeFolder(file.path.replace(/\/[^/]+$/, ''));
    }
  };
}
