// A document is stored as it came, unless it is a photo or a video that says where it was taken.
import { readFile, writeFile } from 'node:fs/promises';
import { refuse, succeed, type Result } from '@domain/result';
import { blankLocation } from './blankLocation';
import type { Cleaned, Cleaner } from './cleaner';
import { convert, probe, WITHOUT_TAGS } from './ffmpeg';
import { loadSharp } from './loadSharp';
import { sniff } from './sniff';

const cleanPicture: Cleaner = async (filePath) => {
  const picture = await readFile(filePath);
  blankLocation(picture);
  await writeFile(filePath, picture);
  return succeed({ filePath });
};

// PNG compresses and checksums its tags, so it is written anew, which loses no pixel.
const cleanPng: Cleaner = async (received) => {
  const sharp = loadSharp();
  const { exif, xmp, comments } = await sharp(received).metadata();
  if (!exif && !xmp && !comments) return succeed({ filePath: received });
  const filePath = `${received}.png`;
  await sharp(received, { autoOrient: true }).keepIccProfile().toFile(filePath);
  return succeed({ filePath });
};

async function cleanMovie(received: string, container: string): Promise<Result<Cleaned>> {
  const movie = await probe(received);
  if (!movie.ok) return movie;
  const { format, streams, video } = movie.value;
  const tagNames = [format, ...streams].flatMap(({ tags }) => Object.keys(tags));
  // Action cameras and drones keep their whole route in a data track.
  const hasDataTrack = video && streams.some((stream) => stream.codec_type === 'data');
  if (!hasDataTrack && !/location|gps|xmp/i.test(tagNames.join()))
    return succeed({ filePath: received });

  const filePath = `${received}.repacked`;
  const isMp4 = container === 'mov' && !format.tags.major_brand?.startsWith('qt');
  const repacked = await convert(received, [
    ...['-map', '0:v?', '-map', '0:a?', '-map', '0:s?', '-c', 'copy', ...WITHOUT_TAGS],
    ...['-f', isMp4 ? 'mp4' : container, filePath],
  ]);
  return repacked.ok ? succeed({ filePath }) : repacked;
}

export const cleanDocument: Cleaner = async (received) => {
  const format = await sniff(received);
  switch (format) {
    case 'avif':
    case 'heic':
    case 'jpeg':
    case 'tiff':
    case 'webp':
      return cleanPicture(received);
    case 'png':
      return cleanPng(received).catch(() => refuse('file-damaged'));
    case 'matroska':
    case 'mov':
      return cleanMovie(received, format);
    case 'avi':
    case 'flv':
    case 'gif':
    case 'mpeg':
    case 'wmv':
    case undefined:
      return succeed({ filePath: received });
  }
};
