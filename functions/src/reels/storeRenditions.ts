// Turns a reel's upload into its stored sizes. Its poster is the chosen cover, or else the upload's own.
import { previewKeyOf } from '@domain/media/file';
import { extensionOf } from '@domain/media/fileName';
import { paths } from '@domain/paths';
import { renditionKeyOf, type Rendition } from '@domain/reels/renditions';
import { librarySoundSchema } from '@domain/reels/sound';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { convert } from '../media/clean/ffmpeg';
import { cleanImage } from '../media/clean/image';
import { fetchInto, inWorkFolder } from '../media/workFolder';
import { readOne } from '../platform/documents';
import type { Bucket } from '../platform/s3Bucket';
import type { Server } from '../platform/server';
import { encodeRenditions } from './encodeRenditions';
import type { StoredReel } from './storedReel';

// A frame this near the end is still there to be found.
const LAST_FRAME_MS = 250;

/** Copies of what a reel is made from. The largest size replaces the upload, and a second run must not cut that again. */
export const sourcePrefixOf = (videoKey: string): string => `${videoKey}-source`;

async function storeCover(
  bucket: Bucket,
  { videoKey, durationS, edit }: StoredReel,
  videoPath: string,
): Promise<Result> {
  if (!edit) return DONE;
  const atMs = Math.min(edit.coverMs - edit.startMs, durationS * SECOND_MS - LAST_FRAME_MS);
  const framePath = `${videoPath}-cover.jpeg`;
  const taken = await convert(videoPath, ['-frames:v', '1', '-q:v', '2', framePath], atMs);
  const cover = taken.ok ? await cleanImage(framePath) : taken;
  if (!cover.ok) return cover;
  if (cover.value.preview) await bucket.write(previewKeyOf(videoKey), cover.value.preview);
  return DONE;
}

export async function storeRenditions(
  { bucket, db }: Server,
  reel: StoredReel,
): Promise<Result<Rendition[]>> {
  if (!bucket) return refuse('media-unavailable');
  const sound = reel.sound && (await readOne(db, paths.sound(reel.sound.id), librarySoundSchema));
  if (reel.sound && !sound) return refuse('sound-withdrawn');

  const { videoKey, edit } = reel;
  const copiedKeys = await bucket.list(sourcePrefixOf(videoKey));

  return inWorkFolder(async (folder) => {
    const fetchSource = async (key: string): Promise<string> => {
      const copyKey = sourcePrefixOf(videoKey) + extensionOf(key);
      if (!copiedKeys.includes(copyKey)) await bucket.copy(key, copyKey);
      return fetchInto(folder, bucket, copyKey);
    };
    const [videoPath, soundPath, overlayPath] = await Promise.all([
      fetchSource(videoKey),
      sound && fetchInto(folder, bucket, sound.audioKey),
      edit?.overlayKey && fetchSource(edit.overlayKey),
    ]);
    const encoded = await encodeRenditions(videoPath, soundPath, { edit, overlayPath });
    if (!encoded.ok) return encoded;
    const cover = await storeCover(bucket, reel, encoded.value.at(-1)?.filePath ?? videoPath);
    if (!cover.ok) return cover;

    for (const { size, filePath } of encoded.value)
      await bucket.write(renditionKeyOf(reel.videoKey, size), filePath);
    return succeed(encoded.value.map(({ size, bitsPerS }) => ({ size, bitsPerS })));
  });
}
