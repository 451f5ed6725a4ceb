// Deletes files that nothing shows: abandoned, cancelled, replaced, deleted or expired.
import { collections } from '@domain/paths';
import { SHARDS } from '@domain/shards';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import type { Server } from '../platform/server';
import { forEachDocument } from '../platform/sweep';
import { isShown } from './shownIn';
import {
  CHUNK_URL_LIFE_MS,
  chunkPrefixOf,
  readUpload,
  recordOf,
  removeObjects,
  type UploadRecord,
} from './uploads';

/** Deletes a file even if a document shows it. Resolves to false if `isSpared` kept it. */
export async function destroyUpload(
  { bucket, db, now }: Server,
  key: string,
  isSpared?: (upload: UploadRecord) => Promise<boolean>,
): Promise<boolean> {
  const isDropped = await commitOptimistically(db, async (writes) => {
    const upload = await readUpload(db, key);
    if (!upload) return true;
    if (await isSpared?.(upload)) return false;
    // Chunks can still arrive on URLs already handed out, so the sweep comes back for them.
    const dropped = {
      state: 'dropped',
      shownIn: null,
      checkAt: new Date(now() + CHUNK_URL_LIFE_MS),
    };
    writes.update(upload.snapshot.ref, dropped, unchangedSince(upload.snapshot));
    return true;
  });
  if (isDropped && bucket) await removeObjects(bucket, key);
  return isDropped;
}

/** Resolves to false, and leaves the file, if a document shows it or `isSpared` says so. */
export function dropUpload(
  server: Server,
  key: string,
  isSpared: (upload: UploadRecord) => boolean = () => false,
): Promise<boolean> {
  return destroyUpload(server, key, async (upload) => isSpared(upload) || isShown(server, upload));
}

/** Call it after a document has lost its content. It is safe to repeat. */
export async function releaseMedia(server: Server, documentPath: string): Promise<void> {
  const bound = server.db.collection(collections.uploads).where('shownIn', '==', documentPath);
  await forEachDocument(bound, ({ id }) => dropUpload(server, id));
}

export async function sweepUploads(server: Server): Promise<void> {
  const { bucket, db, now } = server;
  if (!bucket) return;

  const check = async ({ key, state, checkAt, snapshot }: UploadRecord): Promise<void> => {
    if (await dropUpload(server, key, (latest) => latest.checkAt !== checkAt)) {
      if (state === 'dropped') await snapshot.ref.delete();
      return;
    }
    await removeObjects(bucket, chunkPrefixOf(key));
    // One that was used meanwhile fails its precondition, and rightly keeps its new time.
    await Promise.allSettled([snapshot.ref.update({ checkAt: null }, unchangedSince(snapshot))]);
  };
  const due = db
    .collection(collections.uploads)
    .where('shard', 'in', SHARDS)
    .where('checkAt', '<=', new Date(now()));
  await forEachDocument(due, (stored) => check(recordOf(stored)));
}
