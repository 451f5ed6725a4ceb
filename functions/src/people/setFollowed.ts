// Follows or unfollows someone.
import { followActivityIdOf } from '@domain/activity/activity';
import { paths } from '@domain/paths';
import { mayReach } from '@domain/people/reach';
import { MAX_FOLLOWED } from '@domain/profiles/contracts';
import { DONE, refuse } from '@domain/result';
import { writeActivity } from '../activity/writeActivity';
import { recordChoice } from '../platform/choices';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { countOf } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import { lockEdges, writeEdge } from './edges';
import { followsOf } from './follows';

export const setFollowed: Handler<'people.setFollowed'> = {
  rateLimit: perHour(300),
  async run(server, { userId: ownerId }, { userId: otherId, isFollowed, chosenAt }) {
    const { db, now } = server;
    if (ownerId === otherId) return refuse('yourself');
    if (isFollowed) {
      const [[other], followedCount] = await Promise.all([
        readAll(db, paths.profile(otherId)),
        countOf(followsOf(db, ownerId, 'following')),
      ]);
      if (!other.exists) return refuse('person-not-found');
      if (followedCount >= MAX_FOLLOWED) return refuse('following-too-many');
    }

    return db.runTransaction(async (transaction) => {
      const [sendersEdge, recipientsEdge] = await lockEdges(db, transaction, ownerId, otherId);
      const choice = { userId: ownerId, subject: `follow_${otherId}`, chosenAt };
      const recorded = await recordChoice(server, transaction, choice);
      if (!recorded.ok || sendersEdge.isFollowed === isFollowed) return recorded;
      const reach = mayReach({ sendersEdge, recipientsEdge, audience: 'everyone' });
      if (isFollowed && !reach.ok) return reach;
      writeEdge(db, transaction, { ownerId, otherId, isFollowed, followedAt: new Date(now()) });
      const id = followActivityIdOf(ownerId);
      const activity = { kind: 'follow', id, actorId: ownerId, createdAt: now() } as const;
      if (isFollowed) writeActivity(db, transaction, otherId, activity);
      else transaction.delete(db.doc(paths.activity(otherId, id)));
      return DONE;
    });
  },
};
