// The counts on a profile. To someone who may not see it, it is a profile with nothing on it.
import { collections } from '@domain/paths';
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { countOf } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import { followsOf } from './follows';
import { maySeeProfile } from './visibility';

export const countProfile: Handler<'people.count'> = {
  rateLimit: perHour(1200),
  allowsSuspended: true,
  async run(server, caller, { userId }) {
    const { db } = server;
    const [isVisible, posts, followers, following, requests] = await Promise.all([
      maySeeProfile(server, caller.userId, userId),
      countOf(db.collection(collections.posts).where('ownerIds', 'array-contains', userId)),
      countOf(followsOf(db, userId, 'followers')),
      countOf(followsOf(db, userId, 'following')),
      userId === caller.userId ? countOf(followsOf(db, userId, 'requests')) : 0,
    ]);
    if (!isVisible) return succeed({ posts: 0, followers: 0, following: 0, isHidden: true });
    return succeed({ posts, followers, following, ...(requests > 0 && { requests }) });
  },
};
