// How large a photo is kept, on the phone and the server alike.
export const PHOTO_SIDE = 2048;
// WebP holds no more.
const MAX_LENGTH = 16_383;

interface Size {
  width: number;
  height: number;
}

/** Within a square of `side`. A long picture gets twice that many pixels instead, to stay readable. */
export function fitPhoto({ width, height }: Size, side: number): Size {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  const scale = Math.min(
    1,
    Math.max(side / long, side / 2 / short),
    Math.sqrt((2 * side * side) / (width * height)),
    MAX_LENGTH / long,
  );
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}
