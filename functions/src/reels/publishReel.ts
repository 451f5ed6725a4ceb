// Makes a reel of an upload and processes it. Any number of calls make one reel, processed once.
import { logger } from 'firebase-functions/logger';
import { paths } from '@domain/paths';
import { checkReelLength, reelIdOf, type Reel, type ReelOrder } from '@domain/reels/reel';
import type { Rendition } from '@domain/reels/renditions';
import { librarySoundSchema, soundCreditSchema } from '@domain/reels/sound';
import { refuse, succeed, type Result } from '@domain/result';
import { hasPassed, SECOND_MS } from '@domain/time';
import { bindUpload } from '../media/bind';
import { dropUpload } from '../media/release';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll, readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { keepingLease, LEASE_MS } from '../platform/lease';
import { perDay, perHour, consumeRateLimit } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { asReadyDocument, storedReelSchema } from './storedReel';
import { storeRenditions } from './storeRenditions';

export const PUBLISH_RESOURCES = {
  memory: '2GiB',
  cpu: 4,
  concurrency: 2,
  timeoutSeconds: 540,
} as const;
const ENCODINGS = perDay(50);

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
  const { durationMs = 0, width = 1, height = 1 } = file.value;
  const length = checkReelLength(durationMs);
  if (!length.ok) return length;

  return succeed({
    ...order,
    id,
    authorId,
    sound: sound && soundCreditSchema.parse(sound),
    renditions: [],
    durationS: durationMs / SECOND_MS,
    aspect: width / height,
    createdAt: now(),
  });
}

/** The reel if this call is to process it, else its state. */
function takeLease(
  server: Server,
  userId: string,
  order: ReelOrder,
): Promise<Result<Reel | 'processing' | 'ready'>> {
  const { db, now } = server;
  return commitOptimistically<Result<Reel | 'processing' | 'ready'>>(db, async (writes) => {
    const [stored] = await readAll(db, paths.reel(reelIdOf(order.videoKey)));
    const earlier = decode(stored, storedReelSchema);
    const busyUntil = now() + LEASE_MS;

    if (!earlier) {
      const reel = await draftReel(server, writes, userId, order);
      if (reel.ok)
        writes.create(
          stored.ref,
          storedReelSchema.encode({ ...reel.value, state: 'processing', busyUntil }),
        );
      return reel;
    }
    if (earlier.authorId !== userId) return refuse('not-allowed');
    if (earlier.state === 'ready') return succeed('ready');
    if (!hasPassed(earlier.busyUntil ?? 0, now())) return succeed('processing');
    writes.update(
      stored.ref,
      { state: 'processing', busyUntil: new Date(busyUntil) },
      unchangedSince(stored),
    );
    return succeed(earlier);
  });
}

/** False if the reel was deleted meanwhile. */
function letGo({ db, now }: Server, reel: Reel, renditions: Result<Rendition[]>): Promise<boolean> {
  return commitOptimistically(db, async (writes) => {
    const [stored] = await readAll(db, paths.reel(reel.id));
    const outcome = renditions.ok
      ? asReadyDocument({ ...reel, renditions: renditions.value, createdAt: now() })
      : { state: 'failed', busyUntil: null };
    if (stored.get('state') === 'processing')
      writes.update(stored.ref, outcome, unchangedSince(stored));
    return stored.exists;
  });
}

export const publishReel: Handler<'publishReel'> = {
  rateLimit: perHour(1200),
  async run(server, { userId }, order) {
    const leased = await takeLease(server, userId, order);
    if (!leased.ok) return leased;
    const reel = leased.value;
    if (typeof reel === 'string') return succeed(reel);

    const allowed = await consumeRateLimit(server, `encodings:${userId}`, ENCODINGS);
    const renditions = allowed.ok
      ? await keepingLease(server, paths.reel(reel.id), storeRenditions(server, reel)).catch(
          (error: unknown) => {
            logger.error('A reel could not be processed', error);
            return refuse('reel-not-processed');
          },
        )
      : allowed;

    if (await letGo(server, reel, renditions)) return renditions.ok ? succeed('ready') : renditions;
    await dropUpload(server, reel.videoKey);
    return refuse('piece-gone');
  },
};
