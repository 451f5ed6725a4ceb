// Binds a photo to a document that the server writes, such as a profile or a group.
import { DONE, refuse, type Result } from '@domain/result';
import { unchangedSince, type Writes } from '../platform/commit';
import type { Server } from '../platform/server';
import { readOwnUpload, readUpload } from './uploads';

interface Replacement {
  /** Who is setting the photo. It must be their own upload. */
  ownerId: string;
  shownIn: string;
  key: string | null;
  formerKey: string | null;
}

/** For use inside the commit that stores `key`. The next sweep deletes the former photo. */
export async function replacePhoto(
  { db, now }: Pick<Server, 'db' | 'now'>,
  writes: Writes,
  { ownerId, shownIn, key, formerKey }: Replacement,
): Promise<Result> {
  if (key === formerKey) return DONE;
  if (key) {
    const upload = await readOwnUpload(db, key, ownerId);
    if (!upload.ok) return upload;
    const { kind, file, snapshot } = upload.value;
    if (kind !== 'image' || !file || upload.value.shownIn) return refuse('not-allowed');
    writes.update(snapshot.ref, { shownIn }, unchangedSince(snapshot));
  }
  const former = formerKey && (await readUpload(db, formerKey));
  if (former) writes.update(former.snapshot.ref, { checkAt: new Date(now()) });
  return DONE;
}
