// The three sizes of a reel, and which of them a link can carry.
import { invariant } from 'es-toolkit/util';
import { z } from 'zod';

/** The shorter side, in pixels. */
export const RENDITION_SIZES = [360, 540, 720] as const;
export type RenditionSize = (typeof RENDITION_SIZES)[number];

export const USABLE_SHARE = 0.7;

export const renditionSchema = z.object({
  size: z.literal(RENDITION_SIZES),
  /** Measured on the file, with its sound. */
  bitsPerS: z.int(),
});
export type Rendition = z.infer<typeof renditionSchema>;

/** The largest takes the place of the upload, whose own sound its author may have replaced. */
export function renditionKeyOf(videoKey: string, size: RenditionSize): string {
  return size === 720 ? videoKey : `${videoKey}-${size}p.mp4`;
}

/** `throughputBitsPerS` is zero when it is not known. */
export function pickRendition(renditions: Rendition[], throughputBitsPerS: number): Rendition {
  const fitting = renditions.filter(
    ({ bitsPerS }) => bitsPerS <= USABLE_SHARE * throughputBitsPerS,
  );
  const picked = fitting.at(-1) ?? renditions[0];
  invariant(picked, 'A reel has no renditions');
  return picked;
}
