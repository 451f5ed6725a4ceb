// Turns a reel's upload into its stored sizes. Its poster is the upload's own first frame.
import { paths } from '@domain/paths';
import type { Reel } from '@domain/reels/reel';
import { renditionKeyOf, type Rendition } from '@domain/reels/renditions';
import { librarySoundSchema } from '@domain/reels/sound';
import { refuse, succeed, type Result } from '@domain/result';
import { fetchInto, inWorkFolder } from '../media/workFolder';
import { readOne } from '../platform/documents';
import type { Server } from '../platform/server';
import { encodeRenditions } from './encodeRenditions';

export async function storeRenditions(
  { bucket, db }: Server,
  reel: Reel,
): Promise<Result<Rendition[]>> {
  if (!bucket) return refuse('media-unavailable');
  const sound = reel.sound && (await readOne(db, paths.sound(reel.sound.id), librarySoundSchema));
  if (reel.sound && !sound) return refuse('sound-withdrawn');

  return inWorkFolder(async (folder) => {
    const download = (key: string): Promise<string> => fetchInto(folder, bucket, key);
    const sources = await Promise.all([download(reel.videoKey), sound && download(sound.audioKey)]);
    const encoded = await encodeRenditions(...sources);
    if (!encoded.ok) return encoded;
    // In order, so that the upload is replaced last and a run that is cut short can start again.
    for (const { size, filePath } of encoded.value)
      await bucket.write(renditionKeyOf(reel.videoKey, size), filePath);
    return succeed(encoded.value.map(({ size, bitsPerS }) => ({ size, bitsPerS })));
  });
}
