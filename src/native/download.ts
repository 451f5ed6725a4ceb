// Android gives a download up after 10 s of silence, which is common here. This goes on from the
// last byte, for as long as the caller is willing to wait.
import { File } from 'expo-file-system';
import type { ProgressOptions } from '@/types/media';
import { withScratchFile } from './scratchFile';

const sizeOf = (file: File): number => (file.exists ? file.size : 0);

/** `range` is a Range header's value. */
export async function downloadResuming(
  url: string,
  file: File,
  { onProgress, signal }: ProgressOptions,
  range?: string,
): Promise<void> {
  const [firstByte = '0', lastByte = ''] = range?.match(/\d+/g) ?? [];

  /** Resolves to false after a timeout, with what came until then in `target`. */
  async function fetchRest(target: File): Promise<boolean> {
    const hadBytes = sizeOf(file);
    const rest = `bytes=${Number(firstByte) + hadBytes}-${lastByte}`;
    try {
      await File.downloadFileAsync(url, target, {
        headers: range || hadBytes > 0 ? { range: rest } : undefined,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? (hadBytes + bytesWritten) / (hadBytes + totalBytes) : 0),
      });
      return true;
    } catch (error) {
      if (signal.aborted || !String(error).includes('SocketTimeoutException')) throw error;
      return false;
    }
  }

  let isWhole = await fetchRest(file);
  while (!isWhole) {
    isWhole = await withScratchFile(async (rest) => {
      const hasEnded = await fetchRest(rest);
      if (rest.exists) file.write(await rest.bytes(), { append: file.exists });
      return hasEnded;
    });
  }
}
