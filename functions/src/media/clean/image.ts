// Turns a photo into an upright JPEG with no tags.
import type { Sharp } from 'sharp';
import { MAX_PHOTO_PIXELS } from '@domain/media/file';
import { refuse, succeed } from '@domain/result';
import type { Cleaner } from './cleaner';
import { loadSharp } from './loadSharp';
import { sniff } from './sniff';

const PREVIEW_PIXELS = 560;

function asJpeg(filePath: string, longestSide: number, quality: number): Sharp {
  const sharp = loadSharp();
  return sharp(filePath, { failOn: 'error', autoOrient: true })
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality });
}

function previewOf(filePath: string): Promise<Buffer> {
  return asJpeg(filePath, PREVIEW_PIXELS, 65).toBuffer();
}

export const cleanImage: Cleaner = async (received) => {
  const format = await sniff(received);
  if (format !== 'jpeg' && format !== 'png' && format !== 'webp') return refuse('file-mislabelled');
  const filePath = `${received}.jpg`;
  return Promise.all([
    asJpeg(received, MAX_PHOTO_PIXELS, 82).toFile(filePath),
    previewOf(received),
  ]).then(
    ([{ width, height }, preview]) => succeed({ filePath, preview, width, height }),
    () => refuse('file-damaged'),
  );
};
