// A page of the feed, or of one of a profile's grids.
import type { Query } from 'firebase-admin/firestore';
import { collections, paths } from '@domain/paths';
import type { PostList } from '@domain/posts/contracts';
import { succeed } from '@domain/result';
import { followedIdsOf } from '../people/follows';
import { maySeeProfile } from '../people/visibility';
import type { Handler } from '../platform/handler';
import { containingAny, newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { showPosts } from './showPosts';

const PAGE_SIZES = { feed: 10, posts: 18, tagged: 18 };

async function sourcesOf(server: Server, viewerId: string, list: PostList): Promise<Query[]> {
  const { db } = server;
  const posts = db.collection(collections.posts);
  if (list.kind === 'feed') {
    const ids = [viewerId, ...(await followedIdsOf(db, viewerId))];
    return containingAny(posts, 'ownerIds', ids);
  }
  if (!(await maySeeProfile(server, viewerId, list.userId))) return [];
  return [
    posts.where(
      list.kind === 'posts' ? 'ownerIds' : 'taggedUserIds',
      'array-contains',
      list.userId,
    ),
  ];
}

export const listPosts: Handler<'posts.list'> = {
  rateLimit: perHour(1200),
  allowsSuspended: true,
  async run(server, { userId }, { list, after }) {
    const paging = { after, size: PAGE_SIZES[list.kind], pathOf: paths.post };
    const { items, next } = await newestPage(await sourcesOf(server, userId, list), paging);
    return succeed({ items: await showPosts(server, userId, items), next });
  },
};
