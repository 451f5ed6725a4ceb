// Tells what a file is from its first bytes, whatever it was called.
export const SIGNATURE_BYTES = 24;

const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8[79]a/,
  webp: /^RIFF.{4}WEBP/s,
  tiff: /^(II\*\0|MM\0\*)/,
  heic: /^.{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1|crx )/s,
  avif: /^.{4}ftypavi[fs]/s,
  mov: /^\0.{3}(ftyp|moov|mdat|free|wide)/s,
  matroska: /^\x1aE\xdf\xa3/,
  avi: /^RIFF.{4}AVI /s,
  flv: /^FLV\x01/,
  mpeg: /^\0\0\x01[\xb3\xba]/,
  wmv: /^0&\xb2u/,
};
export type Format = keyof typeof SIGNATURES;

const WEBP_FLAGS_AT = 20;
const WEBP_ANIMATION_FLAG = 2;

export function formatOf(start: Uint8Array): Format | undefined {
  const text = String.fromCharCode(...start);
  return (Object.keys(SIGNATURES) as Format[]).find((format) => SIGNATURES[format].test(text));
}

export function mayBeAnimated(start: Uint8Array): boolean {
  const hasFlags = /^RIFF.{4}WEBPVP8X/s.test(String.fromCharCode(...start));
  const flags = hasFlags ? (start[WEBP_FLAGS_AT] ?? 0) : 0;
  return formatOf(start) === 'gif' || (flags & WEBP_ANIMATION_FLAG) !== 0;
}

export function mayBeSeeThrough(start: Uint8Array): boolean {
  return ['avif', 'gif', 'png', 'webp'].includes(formatOf(start) ?? '');
}
