// Tells what a file is from its first bytes, whatever it was called.
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF.{4}WEBP/s,
  tiff: /^(II\*\0|MM\0\*)/,
  heif: /^.{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1|avi[fs]|crx )/s,
  mov: /^\0.{3}(ftyp|moov|mdat|free|wide)/s,
  matroska: /^\x1aE\xdf\xa3/,
};
export type Format = keyof typeof SIGNATURES;

export async function sniff(filePath: string): Promise<Format | undefined> {
  const head = (await buffer(createReadStream(filePath, { end: 15 }))).toString('latin1');
  return (Object.keys(SIGNATURES) as Format[]).find((format) => SIGNATURES[format].test(head));
}
