// The documents that can show a file, and who may see the file that each shows.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isSuspended } from '@domain/account/account';
import { hasExpired, timerSchema } from '@domain/chats/timer';
import { storedInstant } from '@domain/time';
import { readMembership } from '../chats/membership';
import { cutOffAmong, isCutOff } from '../people/isCutOff';
import type { Caller } from '../platform/handler';
import type { Server } from '../platform/server';
import { viewStatus } from '../statuses/viewStatus';
import type { UploadRecord } from './uploads';

interface Place {
  /** The field that holds the key, or a list of keys. */
  field: string;
  /** The file is no longer its uploader's own, so their blocks do not hide it. */
  isCommon?: true;
  admits(server: Server, caller: Caller, document: DocumentSnapshot): Promise<boolean> | boolean;
}

/** By collection. */
const PLACES: Record<string, Place> = {
  // Invite previews and channel search show this photo to people who have not joined.
  conversations: { field: 'photoKey', isCommon: true, admits: () => true },
  exhibits: {
    field: 'mediaKeys',
    isCommon: true,
    admits: ({ now }, { account }) => account.role === 'moderator' && !isSuspended(account, now()),
  },
  messages: {
    field: 'content.mediaKey',
    async admits({ db, now }, { userId }, message) {
      const createdAt = storedInstant.parse(message.get('createdAt'));
      const timerSeconds = timerSchema.safeParse(message.get('timerSeconds')).data;
      if (hasExpired({ createdAt, timerSeconds }, now())) return false;
      return (await readMembership(db, String(message.get('conversationId')), userId)) !== null;
    },
  },
  posts: {
    field: 'mediaKeys',
    admits: async ({ db }, { userId }, post) =>
      (await cutOffAmong(db, userId, post.get('ownerIds'))).size === 0,
  },
  statuses: {
    field: 'scene.media.mediaKey',
    admits: async (server, { userId }, status) => (await viewStatus(server, userId, status)).ok,
  },
  // Until it is ready, the file still has the sound that its author may be replacing.
  reels: { field: 'videoKey', admits: (_server, _caller, reel) => reel.get('state') === 'ready' },
  sounds: {
    field: 'audioKey',
    isCommon: true,
    admits: (_server, _caller, sound) => sound.get('isOffered') === true,
  },
  users: { field: 'avatarKey', admits: () => true },
};

async function findShowing(
  { db }: Server,
  { key, shownIn }: UploadRecord,
): Promise<{ place: Place; document: DocumentSnapshot } | null> {
  if (!shownIn) return null;
  const document = await db.doc(shownIn).get();
  const place = PLACES[document.ref.parent.id];
  return place && [document.get(place.field)].flat().includes(key) ? { place, document } : null;
}

export async function isShown(server: Server, upload: UploadRecord): Promise<boolean> {
  return (await findShowing(server, upload)) !== null;
}

export async function maySee(
  server: Server,
  caller: Caller,
  upload: UploadRecord,
): Promise<boolean> {
  const showing = upload.file && (await findShowing(server, upload));
  if (!showing) return false;
  const { place, document } = showing;
  const [isAdmitted, isBlocked] = await Promise.all([
    place.admits(server, caller, document),
    !place.isCommon && isCutOff(server.db, caller.userId, upload.ownerId),
  ]);
  return isAdmitted && !isBlocked;
}
