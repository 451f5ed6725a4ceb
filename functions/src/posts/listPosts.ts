// A page of the feed, or of a grid: a profile's, a hashtag's or what the member has saved.
import type { Query } from 'firebase-admin/firestore';
import { collections, paths } from '@domain/paths';
import type { PostList } from '@domain/posts/contracts';
import { hashtagKeyOf } from '@domain/reels/hashtags';
import { succeed } from '@domain/result';
import { savedPage } from '../engagement/saves';
import { followedIdsOf } from '../people/follows';
import { maySeeProfile } from '../people/visibility';
import type { Handler } from '../platform/handler';
import { containingAny, newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { showPosts } from './showPosts';

const FEED_SIZE = 10;
const GRID_SIZE = 18;

async function sourcesOf(
  server: Server,
  viewerId: string,
  list: Exclude<PostList, { kind: 'saved' }>,
): Promise<Query[]> {
  const { db } = server;
  const posts = db.collection(collections.posts);
  if (list.kind === 'feed') {
    const ids = [viewerId, ...(await followedIdsOf(db, viewerId))];
    return containingAny(posts, 'ownerIds', ids);
  }
  if (list.kind === 'hashtag')
    return [posts.where('hashtags', 'array-contains', hashtagKeyOf(list.hashtag))];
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
    const paging = { after, size: list.kind === 'feed' ? FEED_SIZE : GRID_SIZE };
    const { items, next } = await (list.kind === 'saved'
      ? savedPage(server.db, userId, { ...paging, kind: 'post' })
      : newestPage(await sourcesOf(server, userId, list), { ...paging, pathOf: paths.post }));
    return succeed({ items: await showPosts(server, userId, items), next });
  },
};
