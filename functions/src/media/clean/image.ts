// Turns a photo into an upright JPEG with no tags, and an animation into a WebP.
import type { Sharp } from 'sharp';
import { KILOBYTE } from '@domain/media/file';
import { fitPhoto, PHOTO_SIDE } from '@domain/media/photoSize';
import { refuse, succeed, type Result } from '@domain/result';
import type { Cleaned, Cleaner } from './cleaner';
import { loadSharp } from './loadSharp';
import { sniff } from './sniff';

const SIDES = { photo: PHOTO_SIDE, preview: 560, animation: 720, movingPreview: 320 };
// A preview is downloaded unasked, so a long animation moves only once it is opened.
const MAX_PREVIEW_BYTES = 750 * KILOBYTE;

async function convert(received: string): Promise<Result<Cleaned>> {
  const sharp = loadSharp();
  const { autoOrient: upright, pages = 1 } = await sharp(received).metadata();
  const fitted = (side: number, animated: boolean): Sharp =>
    sharp(received, { failOn: 'error', autoOrient: true, animated })
      .resize({ ...fitPhoto(upright, side), fit: 'fill' })
      .flatten({ background: 'white' });
  const still = (side: number, quality: number): Sharp => fitted(side, false).jpeg({ quality });
  const moving = (side: number, quality: number): Sharp =>
    fitted(side, true).webp({ quality, effort: 1 });

  const filePath = `${received}.cleaned`;
  const isAnimated = pages > 1;
  const side = isAnimated ? SIDES.animation : SIDES.photo;
  const [stillPreview, movingPreview] = await Promise.all([
    still(SIDES.preview, 65).toBuffer(),
    isAnimated ? moving(SIDES.movingPreview, 50).toBuffer() : null,
    (isAnimated ? moving(side, 70) : still(side, 82)).toFile(filePath),
  ]);
  const preview =
    movingPreview && movingPreview.length <= MAX_PREVIEW_BYTES ? movingPreview : stillPreview;
  return succeed({ filePath, preview, ...fitPhoto(upright, side) });
}

export const cleanImage: Cleaner = async (received) => {
  const format = (await sniff(received)) ?? '';
  if (!['gif', 'jpeg', 'png', 'webp'].includes(format)) return refuse('file-mislabelled');
  return convert(received).catch(() => refuse('file-damaged'));
};
