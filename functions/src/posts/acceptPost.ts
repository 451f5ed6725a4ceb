// Accepts an invitation to co-author, which puts the post on both profiles.
import { isBlockedEitherWay } from '../people/blocks';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changePost } from './changePost';
import { takeBack, tell } from './postActivity';

export const acceptPost: Handler<'posts.accept'> = {
  rateLimit: perHour(120),
  run: (server, { userId }, { postId }) =>
    changePost(server.db, postId, async ({ authorId, coAuthorId, coAuthorState }, writes) => {
      const isInvited = coAuthorId === userId && coAuthorState !== 'declined';
      if (!isInvited || (await isBlockedEitherWay(server.db, userId, authorId))) return null;
      if (coAuthorState === 'pending') {
        takeBack(server.db, writes, userId, { kind: 'coAuthorInvite', postId });
        tell(server, writes, authorId, { kind: 'coAuthorAccepted', postId, actorId: userId });
      }
      return { coAuthorState: 'accepted', ownerIds: [authorId, userId] };
    }),
};
