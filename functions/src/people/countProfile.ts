// The three counts on a profile. Across a block it looks like a profile with nothing on it.
import { collections } from '@domain/paths';
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { countOf } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import { followsOf } from './follows';
import { isBlockedEitherWay } from './blocks';

export const countProfile: Handler<'people.count'> = {
  rateLimit: perHour(1200),
  allowsSuspended: true,
  async run({ db }, caller, { userId }) {
    const [isHidden, posts, followers, following] = await Promise.all([
      isBlockedEitherWay(db, caller.userId, userId),
      countOf(db.collection(collections.posts).where('ownerIds', 'array-contains', userId)),
      countOf(followsOf(db, userId, 'followers')),
      countOf(followsOf(db, userId, 'following')),
    ]);
    return succeed(
      isHidden ? { posts: 0, followers: 0, following: 0 } : { posts, followers, following },
    );
  },
};
