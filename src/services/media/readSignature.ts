// Reads the bytes that tell a file's format.
import { SIGNATURE_BYTES } from '@domain/media/format';
import type { Files } from '@/types/media';

export function readSignature(files: Files, uri: string): Promise<Uint8Array> {
  return files.read(uri, { start: 0, length: SIGNATURE_BYTES });
}
