// One post, or a page of them, as one member may see it. A query cannot honour blocks, so every
// list comes through here.
import { chunk, orderBy, uniqBy } from 'es-toolkit';
import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import type { PageCursor } from '@domain/page';
import { collections, paths } from '@domain/paths';
import type { PostList } from '@domain/posts/contracts';
import { asSeenBy, postSchema, type ShownPost } from '@domain/posts/post';
import { refuse, succeed } from '@domain/result';
import { storedInstant } from '@domain/time';
import { readEngagements } from '../engagement/readEngagements';
import { followedIdsOf } from '../people/follows';
import { cutOffAmong, isCutOff } from '../people/isCutOff';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { newestAfter } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';

const PAGE_SIZES = { feed: 10, posts: 18, tagged: 18 };
const VALUES_PER_QUERY = 30;

async function show(
  server: Server,
  viewerId: string,
  snapshots: DocumentSnapshot[],
): Promise<ShownPost[]> {
  const posts = snapshots.map((snapshot) => postSchema.parse(snapshot.data()));
  const namedIds = posts.flatMap(({ ownerIds, taggedUserIds }) => [...ownerIds, ...taggedUserIds]);
  const [cutOff, engagements] = await Promise.all([
    cutOffAmong(server.db, viewerId, namedIds),
    readEngagements(server, viewerId, snapshots),
  ]);
  return posts.flatMap((post, position) => {
    const engagement = engagements[position];
    if (!engagement || post.ownerIds.some((id) => cutOff.has(id))) return [];
    const taggedUserIds = post.taggedUserIds.filter((id) => !cutOff.has(id));
    return { ...asSeenBy(viewerId, post), taggedUserIds, engagement };
  });
}

async function sourcesOf(db: Firestore, viewerId: string, list: PostList): Promise<Query[]> {
  const posts = db.collection(collections.posts);
  if (list.kind === 'feed') {
    const ids = [viewerId, ...(await followedIdsOf(db, viewerId))];
    return chunk(ids, VALUES_PER_QUERY).map((some) =>
      posts.where('ownerIds', 'array-contains-any', some),
    );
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

function cursorAt(post: DocumentSnapshot): PageCursor {
  return { at: storedInstant.parse(post.get('createdAt')), id: post.id };
}

export const listPosts: Handler<'posts.list'> = {
  allowance: perHour(1200),
  allowsSuspended: true,
  async run(server, { userId }, { list, after }) {
    const size = PAGE_SIZES[list.kind];
    const found = await Promise.all(
      (await sourcesOf(server.db, userId, list)).map((source) =>
        newestAfter(source, 'createdAt', after, paths.post).limit(size).get(),
      ),
    );
    const merged = uniqBy(
      found.flatMap(({ docs }) => docs),
      ({ id }) => id,
    );
    const page = orderBy(merged, [(post) => cursorAt(post).at, 'id'], ['desc', 'desc']).slice(
      0,
      size,
    );
    const last = page[size - 1];
    return succeed({ items: await show(server, userId, page), next: last ? cursorAt(last) : null });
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
