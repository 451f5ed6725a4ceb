// Joins an upload's chunks, checks what the file really is, and stores its clean form.
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { chunk } from 'es-toolkit';
import { CHUNK_BYTES, previewKeyOf, type StoredFile } from '@domain/media/file';
import { refuse, succeed, type Result } from '@domain/result';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import type { Bucket } from '../platform/s3Bucket';
import type { Server } from '../platform/server';
import { CLEANERS } from './clean/cleaners';
import { dropUpload } from './release';
import { chunksOfUpload } from './uploadPlan';
import { chunkPrefixOf, readUpload, removeObjects, type UploadRecord } from './uploads';
import { inWorkFolder } from './workFolder';

const READS_AT_ONCE = 20;

async function* bytesOf(bucket: Bucket, names: string[]): AsyncGenerator<Uint8Array> {
  for (const batch of chunk(names, READS_AT_ONCE)) yield* await Promise.all(batch.map(bucket.read));
}

async function store(
  bucket: Bucket,
  { key, kind, declaredBytes }: UploadRecord,
  folder: string,
): Promise<Result<StoredFile>> {
  const chunks = chunksOfUpload({ key, declaredBytes }, await bucket.list(chunkPrefixOf(key)));
  if (!chunks.every(({ hasArrived }) => hasArrived)) return refuse('file-damaged');
  const names = chunks.map(({ name }) => name);
  const received = path.join(folder, 'received');
  const highWaterMark = READS_AT_ONCE * CHUNK_BYTES;
  await pipeline(bytesOf(bucket, names), createWriteStream(received, { highWaterMark }));

  const cleaned = await CLEANERS[kind](received);
  if (!cleaned.ok) return cleaned;
  const { filePath, preview, ...measures } = cleaned.value;
  const [sizeBytes] = await Promise.all([
    bucket.write(key, filePath),
    preview && bucket.write(previewKeyOf(key), preview),
  ]);
  return succeed({ mediaKey: key, sizeBytes, ...measures });
}

// The member may have cancelled meanwhile, and a dropped upload stays dropped.
function markReady({ db }: Server, file: StoredFile): Promise<Result<StoredFile>> {
  return commitOptimistically(db, async (writes) => {
    const snapshot = (await readUpload(db, file.mediaKey))?.snapshot;
    if (!snapshot) return refuse('upload-expired');
    writes.update(snapshot.ref, { state: 'ready', file }, unchangedSince(snapshot));
    return succeed(file);
  });
}

/** Safe to repeat, also at the same time. */
export async function cleanUpload(server: Server, key: string): Promise<Result<StoredFile>> {
  const { bucket, db } = server;
  if (!bucket) return refuse('media-unavailable');
  const upload = await readUpload(db, key);
  if (!upload) return refuse('upload-expired');
  if (upload.file) return succeed(upload.file);

  const stored = await inWorkFolder((folder) => store(bucket, upload, folder));
  const ready = stored.ok ? await markReady(server, stored.value) : stored;
  if (ready.ok) await removeObjects(bucket, chunkPrefixOf(key));
  // Its chunks may be missing only because another run has just finished with them.
  else if (!(await dropUpload(server, key, ({ file }) => file !== null)))
    return cleanUpload(server, key);
  return ready;
}
