// Posts as one member may see them. A query cannot honour blocks, so every list comes through here.
import { compact } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { asSeenBy, postSchema, type ShownPost } from '@domain/posts/post';
import { readEngagements } from '../engagement/readEngagements';
import { blockedAmong } from '../people/blocks';
import { decodeItem } from '../platform/documents';
import type { Server } from '../platform/server';

export async function showPosts(
  server: Server,
  viewerId: string,
  snapshots: DocumentSnapshot[],
): Promise<ShownPost[]> {
  const posts = snapshots.map((snapshot) => decodeItem(snapshot, postSchema));
  const namedIds = compact(posts).flatMap(({ ownerIds, taggedUserIds }) => [
    ...ownerIds,
    ...taggedUserIds,
  ]);
  const [blockedIds, engagements] = await Promise.all([
    blockedAmong(server.db, viewerId, namedIds),
    readEngagements(server, viewerId, snapshots),
  ]);
  return posts.flatMap((post, position) => {
    const engagement = engagements[position];
    if (!post || !engagement || post.ownerIds.some((id) => blockedIds.has(id))) return [];
    const taggedUserIds = post.taggedUserIds.filter((id) => !blockedIds.has(id));
    return { ...asSeenBy(viewerId, post), taggedUserIds, engagement };
  });
}
