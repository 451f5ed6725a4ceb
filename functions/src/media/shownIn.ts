// Finds the document that shows a file.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Server } from '../platform/server';
import type { UploadRecord } from './uploads';

/** By collection: the field that holds the key, or a list of keys. */
const KEY_FIELDS = {
  conversations: 'photoKey',
  exhibits: 'mediaKeys',
  messages: 'content.mediaKey',
  posts: 'mediaKeys',
  reels: 'videoKey',
  sounds: 'audioKey',
  statuses: 'scene.media.mediaKey',
  users: 'avatarKey',
};

export type ShowingCollection = keyof typeof KEY_FIELDS;

export async function findShowing(
  { db }: Server,
  { key, shownIn }: UploadRecord,
): Promise<{ collection: ShowingCollection; document: DocumentSnapshot } | null> {
  if (!shownIn) return null;
  const document = await db.doc(shownIn).get();
  const collection = document.ref.parent.id as ShowingCollection;
  const keys: unknown[] = [document.get(KEY_FIELDS[collection])].flat();
  return keys.includes(key) ? { collection, document } : null;
}

export async function isShown(server: Server, upload: UploadRecord): Promise<boolean> {
  return (await findShowing(server, upload)) !== null;
}
