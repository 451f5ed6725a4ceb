// Follows or unfollows someone. A private account gets a request instead.
import { sum } from 'es-toolkit';
import { accountSchema, hasProfile, isPrivateAccount, isUnderAge } from '@domain/account/account';
import { followActivityIdOf } from '@domain/activity/activity';
import { collections, paths } from '@domain/paths';
import { followsOrAsks, mayReach } from '@domain/people/reach';
import { MAX_FOLLOWED } from '@domain/profiles/contracts';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { writeActivity } from '../activity/writeActivity';
import { recordChoice } from '../platform/choices';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { countOf } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import { lockEdges, writeEdge } from './edges';
import { endFollow, followsOf } from './follows';

export const setFollowed: Handler<'people.setFollowed'> = {
  rateLimit: perHour(300),
  async run(server, { userId: ownerId }, { userId: otherId, isFollowed, chosenAt }) {
    const { db, now } = server;
    if (ownerId === otherId) return refuse('yourself');
    if (isFollowed) {
      const requests = db.collection(collections.edges(ownerId)).where('isRequested', '==', true);
      const counts = await Promise.all(
        [followsOf(db, ownerId, 'following'), requests].map(countOf),
      );
      if (sum(counts) >= MAX_FOLLOWED) return refuse('following-too-many');
    }
    const other = isFollowed ? await readOne(db, paths.account(otherId), accountSchema) : null;
    if (isFollowed && !(other && hasProfile(other))) return refuse('person-not-found');

    return db.runTransaction<Result<'requested' | null>>(async (transaction) => {
      const [sendersEdge, recipientsEdge] = await lockEdges(db, transaction, ownerId, otherId);
      const choice = { userId: ownerId, subject: `follow_${otherId}`, chosenAt };
      const recorded = await recordChoice(server, transaction, choice);
      if (!recorded.ok) return recorded;
      if (!other) {
        if (followsOrAsks(sendersEdge)) endFollow(db, transaction, ownerId, otherId);
        return DONE;
      }
      if (followsOrAsks(sendersEdge)) return succeed(sendersEdge.isRequested ? 'requested' : null);
      const reach = mayReach({ sendersEdge, recipientsEdge, audience: 'everyone' });
      if (!reach.ok) return reach;

      const isRequested = isPrivateAccount(other, now());
      const follow = { isFollowed: !isRequested, isRequested, followedAt: new Date(now()) };
      writeEdge(db, transaction, { ownerId, otherId, ...follow });
      // A name can carry a message, so a stranger's request to a teenager waits unannounced.
      if (!isRequested || recipientsEdge.isContact || !isUnderAge(other, now())) {
        writeActivity(db, transaction, otherId, {
          kind: isRequested ? 'followRequest' : 'follow',
          id: followActivityIdOf(ownerId),
          actorId: ownerId,
          createdAt: now(),
        });
      }
      return succeed(isRequested ? 'requested' : null);
    });
  },
};
