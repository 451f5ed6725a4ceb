// Records a file that the server stores itself, so that it is served and swept like an upload.
import { kindOfKey, type StoredFile } from '@domain/media/file';
import { paths } from '@domain/paths';
import { anyShard } from '@domain/shards';
import type { Server } from '../platform/server';
import { ABANDONED_AFTER_MS, uploadSchema } from './uploads';

export async function recordFile(
  { db, now }: Server,
  file: StoredFile,
  place: { ownerId: string; shownIn: string },
): Promise<void> {
  await db.doc(paths.upload(file.mediaKey)).create(
    uploadSchema.encode({
      ...place,
      kind: kindOfKey(file.mediaKey),
      declaredBytes: file.sizeBytes,
      state: 'ready',
      file,
      shard: anyShard(),
      checkAt: now() + ABANDONED_AFTER_MS,
    }),
  );
}
