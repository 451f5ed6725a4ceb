// Binds a photo to a document that the server writes, such as a profile or a group.
import { DONE, type Result } from '@domain/result';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';
import { bindUpload } from './bind';
import { readUpload } from './uploads';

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
    const bound = await bindUpload(db, writes, key, { ownerId, shownIn, kinds: ['image'] });
    if (!bound.ok) return bound;
  }
  const former = formerKey && (await readUpload(db, formerKey));
  if (former) writes.update(former.snapshot.ref, { checkAt: new Date(now()) });
  return DONE;
}
