// Asks a server for part of a file.
import type { ByteRange } from '@domain/media/file';

export function rangeHeader({ start, length }: ByteRange): Record<string, string> {
  return { range: `bytes=${start}-${start + length - 1}` };
}
