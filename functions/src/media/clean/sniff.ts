// Reads what format a stored file has.
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { formatOf, SIGNATURE_BYTES, type Format } from '@domain/media/format';

export async function sniff(filePath: string): Promise<Format | undefined> {
  return formatOf(await buffer(createReadStream(filePath, { end: SIGNATURE_BYTES - 1 })));
}
