// How each piece of a page stands for the member who asked for it.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Engagement } from '@domain/engagement/piece';
import { collectionGroups, collections } from '@domain/paths';
import { readExisting } from '../platform/documents';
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
  if (pieces.length === 0) return [];
  const piecePaths = pieces.map(({ ref }) => ref.path);
  const likePathOf = ({ ref }: DocumentSnapshot): string =>
    ref.collection(collectionGroups.likes).doc(viewerId).path;
  const [likes, saves] = await Promise.all([
    readExisting(db, collectionGroups.likes, pieces.map(likePathOf)),
    db.collection(collections.saves(viewerId)).where('piecePath', 'in', piecePaths).get(),
  ]);
  const savedPaths = saves.docs.map((save): unknown => save.get('piecePath'));
  return pieces.map((piece) => ({
    totals: { ...totalsOf(piece), ...(piece.get('authorId') !== viewerId && NO_GIFTS) },
    isLiked: likes.has(likePathOf(piece)),
    ...(savedPaths.includes(piece.ref.path) && { isSaved: true }),
    ...(piece.get('areCommentsOff') === true && { areCommentsOff: true }),
    readAt,
  }));
}
