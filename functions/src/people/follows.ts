// Who follows whom. A follow is a mark on the follower's own edge, so it has no second copy and
// a popular member has no document that every follower writes.
import type { Firestore, Query } from 'firebase-admin/firestore';
import { collectionGroups, collections } from '@domain/paths';
import { MAX_FOLLOWED, type FollowSide } from '@domain/profiles/contracts';

export function followsOf(db: Firestore, userId: string, side: FollowSide): Query {
  const edges =
    side === 'following'
      ? db.collection(collections.edges(userId))
      : db.collectionGroup(collectionGroups.edges).where('otherId', '==', userId);
  return edges.where('isFollowed', '==', true);
}

export async function followedIdsOf(db: Firestore, userId: string): Promise<string[]> {
  const { docs } = await followsOf(db, userId, 'following').select().limit(MAX_FOLLOWED).get();
  return docs.map(({ id }) => id);
}
