// Binds a member's finished upload to a document that the server writes.
import type { Firestore } from 'firebase-admin/firestore';
import type { MediaKind, StoredFile } from '@domain/media/file';
import { refuse, succeed, type Result } from '@domain/result';
import { unchangedSince, type Writes } from '../platform/commit';
import { readOwnUpload } from './uploads';

/** For use inside the commit that stores `key`. */
export async function bindUpload(
  db: Firestore,
  writes: Writes,
  key: string,
  { ownerId, shownIn, kinds }: { ownerId: string; shownIn: string; kinds: MediaKind[] },
): Promise<Result<StoredFile>> {
  const upload = await readOwnUpload(db, key, ownerId);
  if (!upload.ok) return upload;
  const { kind, file, snapshot } = upload.value;
  const isFree = (upload.value.shownIn ?? shownIn) === shownIn;
  if (!kinds.includes(kind) || !file || !isFree) return refuse('not-allowed');
  writes.update(snapshot.ref, { shownIn }, unchangedSince(snapshot));
  return succeed(file);
}
