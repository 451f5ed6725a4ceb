// Who follows whom. A follow is a mark on the follower's own edge, so it has no second copy and
// a popular member has no document that every follower writes.
import type { Firestore, Query } from 'firebase-admin/firestore';
import { followActivityIdOf } from '@domain/activity/activity';
import { collectionGroups, collections, paths } from '@domain/paths';
import { MAX_FOLLOWED, type FollowList } from '@domain/profiles/contracts';
import type { Writes } from '../platform/commit';
import { writeEdge } from './edges';

export function followsOf(db: Firestore, userId: string, side: FollowList): Query {
  const edges =
    side === 'following'
      ? db.collection(collections.edges(userId))
      : db.collectionGroup(collectionGroups.edges).where('otherId', '==', userId);
  return edges.where(side === 'requests' ? 'isRequested' : 'isFollowed', '==', true);
}

export async function followedIdsOf(db: Firestore, userId: string): Promise<string[]> {
  const { docs } = await followsOf(db, userId, 'following').select().limit(MAX_FOLLOWED).get();
  return docs.map(({ id }) => id);
}

export const acceptanceIdOf = (followedId: string): string => `accepted_${followedId}`;

/** Ends a follow or a request, and takes back what either was told of it. */
export function endFollow(
  db: Firestore,
  writes: Writes,
  followerId: string,
  followedId: string,
): void {
  const ended = { isFollowed: false, isRequested: false, isApproved: false };
  writeEdge(db, writes, { ownerId: followerId, otherId: followedId, ...ended });
  writes.delete(db.doc(paths.activity(followedId, followActivityIdOf(followerId))));
  writes.delete(db.doc(paths.activity(followerId, acceptanceIdOf(followedId))));
}
