// A member's say over who follows them: accepting a request, and declining or removing.
import { followActivityIdOf } from '@domain/activity/activity';
import { paths } from '@domain/paths';
import { followsOrAsks } from '@domain/people/reach';
import { DONE, refuse } from '@domain/result';
import { writeActivity } from '../activity/writeActivity';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { lockEdges, writeEdge } from './edges';
import { acceptanceIdOf, endFollow } from './follows';

export const acceptFollower: Handler<'people.acceptFollower'> = {
  rateLimit: perHour(600),
  run: ({ db, now }, { userId }, { userId: followerId }) =>
    db.runTransaction(async (transaction) => {
      const [theirs] = await lockEdges(db, transaction, followerId, userId);
      if (theirs.isFollowed) return DONE;
      if (!theirs.isRequested) return refuse('follow-request-gone');

      writeEdge(db, transaction, {
        ownerId: followerId,
        otherId: userId,
        isFollowed: true,
        isRequested: false,
        isApproved: true,
        followedAt: new Date(now()),
      });
      transaction.delete(db.doc(paths.activity(userId, followActivityIdOf(followerId))));
      const happening = { id: acceptanceIdOf(userId), actorId: userId, createdAt: now() };
      writeActivity(db, transaction, followerId, { kind: 'followAccepted', ...happening });
      return DONE;
    }),
};

export const removeFollower: Handler<'people.removeFollower'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  run: ({ db }, { userId }, { userId: followerId }) =>
    db.runTransaction(async (transaction) => {
      const [theirs] = await lockEdges(db, transaction, followerId, userId);
      if (followsOrAsks(theirs)) endFollow(db, transaction, followerId, userId);
      return DONE;
    }),
};
