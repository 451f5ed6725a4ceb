// How each piece of a page stands for the member who asked for it.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Engagement } from '@domain/engagement/piece';
import { collectionGroups } from '@domain/paths';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { totalsOf } from './totals';

const NO_GIFTS = { giftCount: 0, giftTotalIqd: 0 };

/** In the order of `pieces`. */
export async function readEngagements(
  { db, now }: Server,
  viewerId: string,
  pieces: DocumentSnapshot[],
): Promise<Engagement[]> {
  const readAt = now();
  const likes = await readAll(
    db,
    ...pieces.map(({ ref }) => ref.collection(collectionGroups.likes).doc(viewerId).path),
  );
  return pieces.map((piece, position) => ({
    totals: { ...totalsOf(piece), ...(piece.get('authorId') !== viewerId && NO_GIFTS) },
    isLiked: likes[position]?.exists ?? false,
    ...(piece.get('areCommentsOff') === true && { areCommentsOff: true }),
    readAt,
  }));
}
