// Joins an upload's chunks, checks what the file really is, and stores its clean form.
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { chunk, isSubset } from 'es-toolkit';
import { CHUNK_BYTES, chunksOf, previewKeyOf, type StoredFile } from '@domain/media/file';
import { refuse, succeed, type Result } from '@domain/result';
import { hasPassed } from '@domain/time';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import type { Handler } from '../platform/handler';
import { keepingLease, LEASE_MS } from '../platform/lease';
import { perHour } from '../platform/rateLimit';
import type { Bucket } from '../platform/s3Bucket';
import type { Server } from '../platform/server';
import { CLEANERS } from './clean/cleaners';
import { dropUpload } from './release';
import {
  chunkPrefixOf,
  readOwnUpload,
  readUpload,
  removeObjects,
  type UploadRecord,
} from './uploads';
import { inWorkFolder } from './workFolder';

/** Temporary files count as memory: each call may hold a 100 MB file three times over. */
export const FINISH_RESOURCES = {
  memory: '2GiB',
  cpu: 2,
  concurrency: 4,
  timeoutSeconds: 540,
} as const;

const READS_AT_ONCE = 20;

async function* bytesOf(bucket: Bucket, names: string[]): AsyncGenerator<Uint8Array> {
  for (const batch of chunk(names, READS_AT_ONCE)) yield* await Promise.all(batch.map(bucket.read));
}

async function store(
  bucket: Bucket,
  { key, kind, declaredBytes }: UploadRecord,
  folder: string,
): Promise<Result<StoredFile>> {
  const names = chunksOf(declaredBytes).map(({ start }) => chunkPrefixOf(key) + start);
  if (!isSubset(await bucket.list(chunkPrefixOf(key)), names)) return refuse('file-damaged');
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

/** Null while another call holds the upload. */
function takeLease(
  { db, now }: Server,
  key: string,
  userId: string,
): Promise<Result<UploadRecord | null>> {
  return commitOptimistically(db, async (writes) => {
    const upload = await readOwnUpload(db, key, userId);
    if (!upload.ok || upload.value.file) return upload;
    const { busyUntil, snapshot } = upload.value;
    if (!hasPassed(busyUntil ?? 0, now())) return succeed(null);
    writes.update(
      snapshot.ref,
      { busyUntil: new Date(now() + LEASE_MS) },
      unchangedSince(snapshot),
    );
    return upload;
  });
}

// The member may have cancelled meanwhile, and a dropped upload stays dropped.
function markReady({ db }: Server, file: StoredFile): Promise<Result<StoredFile>> {
  return commitOptimistically(db, async (writes) => {
    const snapshot = (await readUpload(db, file.mediaKey))?.snapshot;
    if (!snapshot) return refuse('upload-expired');
    writes.update(
      snapshot.ref,
      { state: 'ready', file, busyUntil: null },
      unchangedSince(snapshot),
    );
    return succeed(file);
  });
}

export const finishUpload: Handler<'finishUpload'> = {
  rateLimit: perHour(3000),
  allowsNoProfile: true,
  async run(server, { userId }, { key }) {
    const { bucket } = server;
    if (!bucket) return refuse('media-unavailable');
    const leased = await takeLease(server, key, userId);
    if (!leased.ok) return leased;
    const upload = leased.value;
    if (!upload || upload.file) return succeed(upload?.file ?? null);

    try {
      const stored = await keepingLease(
        server,
        upload.snapshot.ref.path,
        inWorkFolder((folder) => store(bucket, upload, folder)),
      );
      const ready = stored.ok ? await markReady(server, stored.value) : stored;
      await (ready.ok ? removeObjects(bucket, chunkPrefixOf(key)) : dropUpload(server, key));
      return ready;
    } catch (error) {
      await upload.snapshot.ref.update({ busyUntil: null });
      throw error;
    }
  },
};
