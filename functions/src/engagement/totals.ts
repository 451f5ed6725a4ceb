// A piece's totals. Each like, comment, view or gift commits a tally, which a roll-up adds to them.
import { mapValues, sumBy } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import {
  NO_TOTALS,
  pieceSchema,
  pieceTotalsSchema,
  type Piece,
  type PieceTotals,
} from '@domain/engagement/piece';
import { collectionGroups, collections } from '@domain/paths';
import { unchangedSince, type Writes } from '../platform/commit';
import { decodeItem } from '../platform/documents';
import type { RollUp } from '../platform/rollUp';
import { addViewings, type Viewing } from './dailyViews';
import { KINDS } from './pieces';

export function totalsOf(piece: DocumentSnapshot): PieceTotals {
  return decodeItem(piece, pieceTotalsSchema, piece.get('totals') ?? {}) ?? NO_TOTALS;
}

export function writeTally(
  db: Firestore,
  writes: Writes,
  piece: Piece,
  change: Partial<PieceTotals>,
  viewing?: Viewing,
): void {
  writes.create(db.collection(collections.tallies(piece)).doc(), {
    piece,
    change,
    ...(viewing && { viewing }),
  });
}

export const tallyRollUp: RollUp = {
  collectionId: collectionGroups.tallies,
  isWaiting: (tally) => tally.exists,
  waiting: (tallies) => tallies,

  apply(writes, stored, tallies) {
    for (const { ref } of tallies) writes.delete(ref);
    if (!stored.exists) return;
    const { kind } = pieceSchema.parse(tallies[0]?.get('piece'));
    const totals = mapValues(
      totalsOf(stored),
      (sum, name) => sum + sumBy(tallies, (tally) => Number(tally.get(`change.${name}`) ?? 0)),
    );
    const derived = KINDS[kind].derive?.(stored, totals);
    writes.update(stored.ref, { totals, ...derived }, unchangedSince(stored));
    addViewings(
      stored.ref.firestore,
      writes,
      stored.get('authorId'),
      tallies.flatMap((tally): Viewing[] => tally.get('viewing') ?? []),
    );
  },
};
