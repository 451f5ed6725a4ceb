// Stores a ready reel from files that are already rendered. The samples and the tests share it.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { invariant } from 'es-toolkit';
import { mediaKeyOf, previewKeyOf } from '@domain/media/file';
import { paths } from '@domain/paths';
import type { Reel } from '@domain/reels/reel';
import { RENDITION_SIZES, renditionKeyOf } from '@domain/reels/renditions';
import { recordFile } from '@functions/media/recordFile';
import type { Server } from '@functions/platform/server';
import { bitsPerSecond } from '@functions/reels/encodeRenditions';
import { asReadyDocument } from '@functions/reels/storedReel';
import { CLIP_S, RENDERED, type SceneName } from './catalog';

export function reelOf(authorId: string, details: Partial<Reel>): Reel {
  const id = randomUUID();
  return {
    id,
    authorId,
    videoKey: mediaKeyOf(authorId, id, 'video'),
    caption: '',
    topics: [],
    sound: null,
    renditions: [],
    durationS: CLIP_S,
    aspect: 9 / 16,
    createdAt: Date.now(),
    ...details,
  };
}

/** `videoStem` is the path of its videos, up to the `-360p.mp4`. */
export async function plantReel(
  server: Server,
  draft: Reel,
  scene: SceneName,
  videoStem = path.join(RENDERED, scene),
): Promise<Reel> {
  const { bucket, db } = server;
  const { id, authorId, videoKey, durationS } = draft;
  invariant(bucket, 'There is nowhere to store a reel');

  await bucket.write(previewKeyOf(videoKey), path.join(RENDERED, `${scene}.jpg`));
  const reel: Reel = { ...draft, renditions: [] };
  let sizeBytes = 0;
  for (const size of RENDITION_SIZES) {
    sizeBytes = await bucket.write(renditionKeyOf(videoKey, size), `${videoStem}-${size}p.mp4`);
    reel.renditions.push({ size, bitsPerS: bitsPerSecond(sizeBytes, durationS) });
  }
  await recordFile(
    server,
    { mediaKey: videoKey, sizeBytes },
    { ownerId: authorId, shownIn: paths.reel(id) },
  );
  const author = await db.doc(paths.account(authorId)).get();
  await db.doc(paths.reel(id)).create(asReadyDocument(reel, author.get('isPrivate')));
  return reel;
}
