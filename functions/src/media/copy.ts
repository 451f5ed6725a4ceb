// Copies a file for another document, so that each can be deleted without the other.
import { mediaKeyOf } from '@domain/media/file';
import { paths } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { pepperedDigest } from '../platform/digest';
import type { Server } from '../platform/server';
import { AWAIT_DOCUMENT_MS, chunkPrefixOf, readUpload, uploadSchema } from './uploads';

/** Resolves to the copy's key, which a repeat returns again. The caller checks who is asking. */
export async function copyMedia(
  { bucket, db, now, pepper }: Server,
  sourceKey: string,
  { ownerId, shownIn }: { ownerId: string; shownIn: string },
): Promise<Result<string>> {
  if (!bucket) return refuse('media-unavailable');
  const source = await readUpload(db, sourceKey);
  if (!source?.file) return refuse('media-gone');
  const key = mediaKeyOf(ownerId, pepperedDigest(pepper, `${shownIn}/${sourceKey}`), source.kind);
  if ((await readUpload(db, key))?.file) return succeed(key);

  // The record comes first, so that the sweep finds a copy that was cut short.
  const record = db.doc(paths.upload(key));
  const checkAt = now() + AWAIT_DOCUMENT_MS;
  await record.set(
    uploadSchema.encode({ ...source, ownerId, shownIn, state: 'open', file: null, checkAt }),
  );
  const names = (await bucket.list(sourceKey)).filter(
    (name) => !name.startsWith(chunkPrefixOf(sourceKey)),
  );
  if (!names.includes(sourceKey)) return refuse('media-gone');
  await Promise.all(names.map((name) => bucket.copy(name, name.replace(sourceKey, key))));
  await record.update({ state: 'ready', file: { ...source.file, mediaKey: key } });
  return succeed(key);
}
