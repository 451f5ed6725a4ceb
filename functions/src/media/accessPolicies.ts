// The documents that can show a file, and who may see the file that each shows.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isSuspended } from '@domain/account/account';
import { hasExpired, timerSchema } from '@domain/chats/timer';
import { storedInstant } from '@domain/time';
import { readMembership } from '../chats/membership';
import { blockedAmong, isBlockedEitherWay } from '../people/blocks';
import type { Caller } from '../platform/handler';
import type { Server } from '../platform/server';
import { viewStatus } from '../statuses/viewStatus';
import type { UploadRecord } from './uploads';

interface AccessPolicy {
  /** The field that holds the key, or a list of keys. */
  field: string;
  /** The file is no longer its uploader's own, so their blocks do not hide it. */
  isCommon?: true;
  allows(server: Server, caller: Caller, document: DocumentSnapshot): Promise<boolean> | boolean;
}

/** By collection. */
const ACCESS_POLICIES: Record<string, AccessPolicy> = {
  // Invite previews and channel search show this photo to people who have not joined.
  conversations: { field: 'photoKey', isCommon: true, allows: () => true },
  exhibits: {
    field: 'mediaKeys',
    isCommon: true,
    allows: ({ now }, { account }) => account.role === 'moderator' && !isSuspended(account, now()),
  },
  messages: {
    field: 'content.mediaKey',
    async allows({ db, now }, { userId }, message) {
      const createdAt = storedInstant.parse(message.get('createdAt'));
      const timerSeconds = timerSchema.safeParse(message.get('timerSeconds')).data;
      if (hasExpired({ createdAt, timerSeconds }, now())) return false;
      return (await readMembership(db, String(message.get('conversationId')), userId)) !== null;
    },
  },
  posts: {
    field: 'mediaKeys',
    allows: async ({ db }, { userId }, post) =>
      (await blockedAmong(db, userId, post.get('ownerIds'))).size === 0,
  },
  statuses: {
    field: 'scene.media.mediaKey',
    allows: async (server, { userId }, status) => (await viewStatus(server, userId, status)).ok,
  },
  // Until it is ready, the file still has the sound that its author may be replacing.
  reels: { field: 'videoKey', allows: (_server, _caller, reel) => reel.get('state') === 'ready' },
  sounds: {
    field: 'audioKey',
    isCommon: true,
    allows: (_server, _caller, sound) => sound.get('isOffered') === true,
  },
  users: { field: 'avatarKey', allows: () => true },
};

async function findShowing(
  { db }: Server,
  { key, shownIn }: UploadRecord,
): Promise<{ policy: AccessPolicy; document: DocumentSnapshot } | null> {
  if (!shownIn) return null;
  const document = await db.doc(shownIn).get();
  const policy = ACCESS_POLICIES[document.ref.parent.id];
  return policy && [document.get(policy.field)].flat().includes(key) ? { policy, document } : null;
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
  const { policy, document } = showing;
  const [isAllowed, isBlocked] = await Promise.all([
    policy.allows(server, caller, document),
    !policy.isCommon && isBlockedEitherWay(server.db, caller.userId, upload.ownerId),
  ]);
  return isAllowed && !isBlocked;
}
