// Posts as one member may see them. A query cannot honour blocks or private accounts, so every list
// comes through here.
import { compact } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { asSeenBy, postSchema, type ShownPost } from '@domain/posts/post';
import { isVisible } from '../engagement/pieces';
import { readEngagements } from '../engagement/readEngagements';
import { blockedAmong } from '../people/blocks';
import { barriersTo } from '../people/visibility';
import { decodeItem } from '../platform/documents';
import type { Server } from '../platform/server';

export async function showPosts(
  server: Server,
  viewerId: string,
  snapshots: DocumentSnapshot[],
): Promise<ShownPost[]> {
  const posts = snapshots.map((snapshot) => decodeItem(snapshot, postSchema));
  const ownerIds = compact(posts).flatMap((post) => post.ownerIds);
  const taggedIds = compact(posts).flatMap((post) => post.taggedUserIds);
  const [barriers, blockedIds, engagements] = await Promise.all([
    barriersTo(server, viewerId, ownerIds),
    blockedAmong(server.db, viewerId, taggedIds),
    readEngagements(server, viewerId, snapshots),
  ]);
  return snapshots.flatMap((snapshot, position) => {
    const post = posts[position];
    const engagement = engagements[position];
    if (!post || !engagement || !isVisible(viewerId, post.ownerIds, snapshot, barriers)) return [];
    const taggedUserIds = post.taggedUserIds.filter((id) => !blockedIds.has(id));
    return { ...asSeenBy(viewerId, post), taggedUserIds, engagement };
  });
}
