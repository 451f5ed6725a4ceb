// Makes a reel of an upload, and starts its encoding. Any number of requests make one reel.
import { paths } from '@domain/paths';
import { checkReelLength, reelIdOf, type Reel, type ReelOrder } from '@domain/reels/reel';
import { librarySoundSchema, soundCreditSchema } from '@domain/reels/sound';
import { refuse, succeed, type Result } from '@domain/result';
import { CANVAS } from '@domain/statuses/drawing';
import { SECOND_MS } from '@domain/time';
import { bindUpload } from '../media/bind';
import { startEncoding } from '../media/encodings';
import { readOwnUpload } from '../media/uploads';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll, readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { storedReelSchema } from './storedReel';

async function draftReel(
  { db, now }: Server,
  writes: Writes,
  authorId: string,
  { soundId, ...order }: ReelOrder,
): Promise<Result<Reel>> {
  const id = reelIdOf(order.videoKey);
  const sound =
    soundId === null ? null : await readOne(db, paths.sound(soundId), librarySoundSchema);
  if (soundId !== null && !sound?.isOffered) return refuse('sound-withdrawn');

  const file = await bindUpload(db, writes, order.videoKey, {
    ownerId: authorId,
    shownIn: paths.reel(id),
    kinds: ['video'],
  });
  if (!file.ok) return file;
  const { durationMs: wholeMs = 0, width = 1, height = 1 } = file.value;
  const { startMs = 0, endMs = wholeMs, overlayKey } = order.edit ?? {};
  const durationMs = Math.min(endMs, wholeMs) - startMs;
  const overlay = overlayKey ? await readOwnUpload(db, overlayKey, authorId) : null;
  if (overlay && !(overlay.ok && overlay.value.file)) return refuse('upload-expired');
  const length = checkReelLength(durationMs);
  if (!length.ok) return length;

  return succeed({
    ...order,
    id,
    authorId,
    sound: sound && soundCreditSchema.parse(sound),
    renditions: [],
    durationS: durationMs / SECOND_MS,
    aspect: overlay ? CANVAS.width / CANVAS.height : width / height,
    createdAt: now(),
  });
}

export const publishReel: Handler<'publishReel'> = {
  rateLimit: perHour(1200),

  run: (server, { userId }, order) =>
    commitOptimistically<Result<'processing' | 'ready'>>(server.db, async (writes) => {
      const id = reelIdOf(order.videoKey);
      const [stored] = await readAll(server.db, paths.reel(id));
      const earlier = decode(stored, storedReelSchema);
      if (earlier) {
        if (earlier.authorId !== userId) return refuse('not-allowed');
        if (earlier.state === 'ready') return succeed('ready');
        writes.update(stored.ref, { state: 'processing' }, unchangedSince(stored));
      } else {
        const reel = await draftReel(server, writes, userId, order);
        if (!reel.ok) return reel;
        writes.create(stored.ref, storedReelSchema.encode({ ...reel.value, state: 'processing' }));
      }
      startEncoding(server, writes, userId, { kind: 'reel', id });
      return succeed('processing');
    }),
};
