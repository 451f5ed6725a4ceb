// One post, or a page of them, as one member may see it. A query cannot honour blocks, so every
// list comes through here.
import { compact } from 'es-toolkit';
import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import { collections, paths } from '@domain/paths';
import type { PostList } from '@domain/posts/contracts';
import { asSeenBy, postSchema, type ShownPost } from '@domain/posts/post';
import { refuse, succeed } from '@domain/result';
import { readEngagements } from '../engagement/readEngagements';
import { followedIdsOf } from '../people/follows';
import { cutOffAmong, isCutOff } from '../people/isCutOff';
import { decodeItem, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { containingAny, newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';

const PAGE_SIZES = { feed: 10, posts: 18, tagged: 18 };

async function show(
  server: Server,
  viewerId: string,
  snapshots: DocumentSnapshot[],
): Promise<ShownPost[]> {
  const posts = snapshots.map((snapshot) => decodeItem(snapshot, postSchema));
  const namedIds = compact(posts).flatMap(({ ownerIds, taggedUserIds }) => [
    ...ownerIds,
    ...taggedUserIds,
  ]);
  const [cutOff, engagements] = await Promise.all([
    cutOffAmong(server.db, viewerId, namedIds),
    readEngagements(server, viewerId, snapshots),
  ]);
  return posts.flatMap((post, position) => {
    const engagement = engagements[position];
    if (!post || !engagement || post.ownerIds.some((id) => cutOff.has(id))) return [];
    const taggedUserIds = post.taggedUserIds.filter((id) => !cutOff.has(id));
    return { ...asSeenBy(viewerId, post), taggedUserIds, engagement };
  });
}

async function sourcesOf(db: Firestore, viewerId: string, list: PostList): Promise<Query[]> {
  const posts = db.collection(collections.posts);
  if (list.kind === 'feed') {
    const ids = [viewerId, ...(await followedIdsOf(db, viewerId))];
    return containingAny(posts, 'ownerIds', ids);
  }
  if (await isCutOff(db, viewerId, list.userId)) return [];
  return [
    posts.where(
      list.kind === 'posts' ? 'ownerIds' : 'taggedUserIds',
      'array-contains',
      list.userId,
    ),
  ];
}

export const listPosts: Handler<'posts.list'> = {
  allowance: perHour(1200),
  allowsSuspended: true,
  async run(server, { userId }, { list, after }) {
    const paging = { after, size: PAGE_SIZES[list.kind], pathOf: paths.post };
    const { items, next } = await newestPage(await sourcesOf(server.db, userId, list), paging);
    return succeed({ items: await show(server, userId, items), next });
  },
};

export const getPost: Handler<'posts.get'> = {
  allowance: perHour(3000),
  allowsSuspended: true,
  async run(server, { userId }, { postId }) {
    const stored = await readAll(server.db, paths.post(postId));
    const [post] = await show(
      server,
      userId,
      stored.filter(({ exists }) => exists),
    );
    return post ? succeed(post) : refuse('piece-gone');
  },
};
