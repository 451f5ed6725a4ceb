// Who may see a file, which depends on the document that shows it.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { checkRole, isSuspended } from '@domain/account/account';
import { hasExpired, timerSchema } from '@domain/chats/timer';
import { storedInstant } from '@domain/time';
import { readMembership } from '../chats/membership';
import { blockedAmong, isBlockedEitherWay } from '../people/blocks';
import type { Caller } from '../platform/handler';
import type { Server } from '../platform/server';
import { viewStatus } from '../statuses/viewStatus';
import type { UploadRecord } from '../media/uploads';
import { findShowing, type ShowingCollection } from '../media/shownIn';

interface AccessPolicy {
  /** The file is no longer its uploader's own, so their blocks do not hide it. */
  isCommon?: true;
  allows(server: Server, caller: Caller, document: DocumentSnapshot): Promise<boolean> | boolean;
}

const ACCESS_POLICIES: Record<ShowingCollection, AccessPolicy> = {
  // Invite previews and channel search show this photo to people who have not joined.
  conversations: { isCommon: true, allows: () => true },
  exhibits: {
    isCommon: true,
    allows: ({ now }, { account }) =>
      checkRole(account, 'moderator').ok && !isSuspended(account, now()),
  },
  messages: {
    async allows({ db, now }, { userId }, message) {
      const createdAt = storedInstant.parse(message.get('createdAt'));
      const timerSeconds = timerSchema.safeParse(message.get('timerSeconds')).data;
      if (hasExpired({ createdAt, timerSeconds }, now())) return false;
      return (await readMembership(db, String(message.get('conversationId')), userId)) !== null;
    },
  },
  posts: {
    allows: async ({ db }, { userId }, post) =>
      (await blockedAmong(db, userId, post.get('ownerIds'))).size === 0,
  },
  statuses: {
    allows: async (server, { userId }, status) => (await viewStatus(server, userId, status)).ok,
  },
  // Until it is ready, the file still has the sound that its author may be replacing.
  reels: { allows: (_server, _caller, reel) => reel.get('state') === 'ready' },
  sounds: {
    isCommon: true,
    allows: (_server, _caller, sound) => sound.get('isOffered') === true,
  },
  users: { allows: () => true },
};

export async function maySee(
  server: Server,
  caller: Caller,
  upload: UploadRecord,
): Promise<boolean> {
  const showing = upload.file && (await findShowing(server, upload));
  if (!showing) return false;
  const { collection, document } = showing;
  const policy = ACCESS_POLICIES[collection];
  const [isAllowed, isBlocked] = await Promise.all([
    policy.allows(server, caller, document),
    !policy.isCommon && isBlockedEitherWay(server.db, caller.userId, upload.ownerId),
  ]);
  return isAllowed && !isBlocked;
}
