// Makes a reel's sizes, and then shows it or marks it as failed.
import { logger } from 'firebase-functions';
import { paths } from '@domain/paths';
import type { Reel } from '@domain/reels/reel';
import type { Rendition } from '@domain/reels/renditions';
import { DONE, refuse, type Result } from '@domain/result';
import { dropUpload } from '../media/release';
import { removeObjects } from '../media/uploads';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll, readOne } from '../platform/documents';
import { consumeRateLimit, perDay } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { asReadyDocument, storedReelSchema, type StoredReel } from './storedReel';
import { sourcePrefixOf, storeRenditions } from './storeRenditions';

const ENCODINGS = perDay(50);

/** False if the reel was deleted meanwhile. */
function saveOutcome(
  { db, now }: Server,
  reel: Reel,
  renditions: Result<Rendition[]>,
): Promise<boolean> {
  return commitOptimistically(db, async (writes) => {
    const [stored, author] = await readAll(db, paths.reel(reel.id), paths.account(reel.authorId));
    const isPrivate = author.get('isPrivate') === true;
    const outcome = renditions.ok
      ? asReadyDocument({ ...reel, renditions: renditions.value, createdAt: now() }, isPrivate)
      : { state: 'failed' };
    if (stored.exists) writes.update(stored.ref, outcome, unchangedSince(stored));
    return stored.exists;
  });
}

async function makeReady(server: Server, reel: StoredReel): Promise<Result<unknown>> {
  const allowed = await consumeRateLimit(server, `encodings:${reel.authorId}`, ENCODINGS);
  const renditions = allowed.ok
    ? await storeRenditions(server, reel).catch((error: unknown) => {
        logger.error('A reel could not be processed', error);
        return refuse('reel-not-processed');
      })
    : allowed;
  if (await saveOutcome(server, reel, renditions)) return renditions;
  await dropUpload(server, reel.videoKey);
  return refuse('piece-gone');
}

export async function encodeReel(server: Server, id: string): Promise<Result<unknown>> {
  const reel = await readOne(server.db, paths.reel(id), storedReelSchema);
  if (!reel) return refuse('piece-gone');
  const ready = reel.state === 'ready' ? DONE : await makeReady(server, reel);
  // What the author cut away is not kept.
  if (ready.ok && server.bucket) await removeObjects(server.bucket, sourcePrefixOf(reel.videoKey));
  return ready;
}
