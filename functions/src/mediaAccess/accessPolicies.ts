// Who may see a file, which depends on the document that shows it.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { checkRole, isSuspended } from '@domain/account/account';
import { typeOfChat } from '@domain/chats/conversation';
import { hasExpired, timerSchema } from '@domain/chats/timer';
import { storedInstant } from '@domain/time';
import { mayRead } from '../chats/membership';
import { maySeePiece } from '../engagement/pieces';
import { isBlockedEitherWay } from '../people/blocks';
import { checkReach } from '../people/checkReach';
import type { Caller } from '../platform/handler';
import type { Server } from '../platform/server';
import { viewStatus } from '../statuses/viewStatus';
import type { UploadRecord } from '../media/uploads';
import { findShowing, type ShowingCollection } from '../media/shownIn';

interface AccessPolicy {
  /** The file is no longer its uploader's own, so their blocks do not hide it. */
  isCommon?(document: DocumentSnapshot): boolean;
  /** `allows` reads the blocks itself, so they need not be read twice. */
  checksBlocks?: true;
  allows(server: Server, caller: Caller, document: DocumentSnapshot): Promise<boolean> | boolean;
}

const always = (): boolean => true;

const ACCESS_POLICIES: Record<ShowingCollection, AccessPolicy> = {
  // Invite previews and channel search show this photo to people who have not joined.
  conversations: { isCommon: always, allows: always },
  exhibits: {
    isCommon: always,
    allows: ({ now }, { account }) =>
      checkRole(account, 'moderator').ok && !isSuspended(account, now()),
  },
  messages: {
    isCommon: (message) => typeOfChat(String(message.get('conversationId'))) === 'channel',
    async allows({ db, now }, { userId }, message) {
      const createdAt = storedInstant.parse(message.get('createdAt'));
      const timerSeconds = timerSchema.safeParse(message.get('timerSeconds')).data;
      if (hasExpired({ createdAt, timerSeconds }, now())) return false;
      return mayRead(db, String(message.get('conversationId')), userId);
    },
  },
  posts: {
    checksBlocks: true,
    allows: (server, { userId }, post) => maySeePiece(server, userId, 'post', post),
  },
  statuses: {
    allows: async (server, { userId }, status) => (await viewStatus(server, userId, status)).ok,
  },
  // Until it is ready, the file still has the sound that its author may be replacing.
  reels: {
    checksBlocks: true,
    allows: (server, { userId }, reel) => maySeePiece(server, userId, 'reel', reel),
  },
  sounds: {
    isCommon: always,
    allows: (_server, _caller, sound) => sound.get('isOffered') === true,
  },
  users: {
    checksBlocks: true,
    allows: async ({ db }, { userId }, { id }) =>
      userId === id || (await checkReach(db, userId, id, 'whoCanSeePhoto')).ok,
  },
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
  const skipsBlocks = policy.checksBlocks ?? policy.isCommon?.(document);
  const [isAllowed, isBlocked] = await Promise.all([
    policy.allows(server, caller, document),
    !skipsBlocks && isBlockedEitherWay(server.db, caller.userId, upload.ownerId),
  ]);
  return isAllowed && !isBlocked;
}
