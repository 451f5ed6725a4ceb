// Fetches a large file a part at a time and keeps each, so that a cut or a restart costs one part.
import { chunksOf, MEGABYTE } from '@domain/media/file';
import type { Files, ProgressOptions } from '@/types/media';
import { rangeHeader } from './rangeHeader';

const PART_BYTES = MEGABYTE;

// The storage is asked, because a message's own word for the size is its sender's.
async function sizeAt(url: string, signal: AbortSignal): Promise<number> {
  const reply = await fetch(url, { headers: rangeHeader({ start: 0, length: 1 }), signal });
  const sizeBytes = Number(reply.headers.get('content-range')?.split('/')[1]);
  if (!sizeBytes) throw new Error(`A range was answered with ${reply.status}`);
  return sizeBytes;
}

export async function downloadInParts(
  files: Files,
  url: string,
  path: string,
  { onPart, onProgress, signal }: ProgressOptions & { onPart(): void },
): Promise<void> {
  const sizeBytes = await sizeAt(url, signal);
  if (sizeBytes <= PART_BYTES) return files.download(url, path, { onProgress, signal });

  const partPaths: string[] = [];
  for (const range of chunksOf(sizeBytes, PART_BYTES)) {
    // Each has the file's own name, by which a block finds what its uploader sent.
    const partPath = `${path}-parts/${path.split('/').at(-1)}-${range.start}`;
    partPaths.push(partPath);
    if (await files.uriOf(partPath)) continue;

    const ofWhole = (fraction: number): void =>
      onProgress((range.start + fraction * range.length) / sizeBytes);
    await files.download(url, partPath, { onProgress: ofWhole, signal }, rangeHeader(range));
    onPart();
  }
  await files.join(partPaths, path);
  await files.removeFolder(`${path}-parts`);
}
