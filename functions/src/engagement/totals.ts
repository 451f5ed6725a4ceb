// A piece's totals. One document takes few writes a second, so each like or gift commits a tally
// of its own, and one roll-up a second adds all that are waiting to the piece.
import { setTimeout as wait } from 'node:timers/promises';
import { mapValues, sumBy, uniqBy } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import {
  NO_TOTALS,
  pieceSchema,
  pieceTotalsSchema,
  type Piece,
  type PieceTotals,
} from '@domain/engagement/piece';
import { collectionGroups, collections, paths } from '@domain/paths';
import { SECOND_MS, storedInstant } from '@domain/time';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decodeItem } from '../platform/documents';
import type { Server } from '../platform/server';
import { forEachPage } from '../platform/sweep';
import { KINDS } from './pieces';

const MAX_AT_ONCE = 400;
const REST_MS = SECOND_MS;

export function totalsOf(piece: DocumentSnapshot): PieceTotals {
  return decodeItem(piece, pieceTotalsSchema, piece.get('totals') ?? {}) ?? NO_TOTALS;
}

/** Call `settleTotals` once it has committed. */
export function writeTally(
  db: Firestore,
  writes: Writes,
  piece: Piece,
  change: Partial<PieceTotals>,
): void {
  writes.create(db.collection(collections.tallies(piece)).doc(), { piece, change });
}

/** Resolves to whether more may be waiting. */
function rollUpPage(db: Firestore, piece: Piece): Promise<boolean> {
  return commitOptimistically(db, async (writes) => {
    // The piece is read first, so a roll-up that took these tallies meanwhile has changed it.
    const stored = await db.doc(paths.piece(piece)).get();
    const { docs } = await db.collection(collections.tallies(piece)).limit(MAX_AT_ONCE).get();
    const totals = mapValues(
      totalsOf(stored),
      (sum, name) => sum + sumBy(docs, (tally) => Number(tally.get(`change.${name}`) ?? 0)),
    );
    if (stored.exists && docs.length > 0)
      writes.update(
        stored.ref,
        { totals, ...KINDS[piece.kind].derive?.(stored, totals) },
        unchangedSince(stored),
      );
    for (const { ref } of docs) writes.delete(ref);
    return docs.length === MAX_AT_ONCE;
  });
}

async function rollUp(db: Firestore, piece: Piece): Promise<void> {
  if (await rollUpPage(db, piece)) await rollUp(db, piece);
}

/** How long to wait before rolling up. Null when a roll-up that is yet to start is booked. */
function bookRollUp(db: Firestore, piece: Piece): Promise<number | null> {
  return commitOptimistically(db, async (writes) => {
    const stored = await db.doc(paths.piece(piece)).get();
    const now = stored.readTime.toMillis();
    const bookedAt = storedInstant.safeParse(stored.get('countsAt')).data ?? 0;
    if (!stored.exists || bookedAt > now) return null;

    const countsAt = Math.max(now, bookedAt + REST_MS);
    writes.update(stored.ref, { countsAt: new Date(countsAt) }, unchangedSince(stored));
    return countsAt - now;
  });
}

export async function rollUpTotals(db: Firestore, piece: Piece): Promise<void> {
  const waitMs = await bookRollUp(db, piece);
  if (waitMs === null) return;
  await wait(waitMs);
  await rollUp(db, piece);
}

/** For tallies whose request died before its roll-up. */
export function rollUpForgottenTallies({ db }: Server): Promise<void> {
  return forEachPage(db.collectionGroup(collectionGroups.tallies), (page) => {
    const pieces = page.map((tally) => pieceSchema.parse(tally.get('piece')));
    return Promise.all(uniqBy(pieces, paths.piece).map((piece) => rollUp(db, piece)));
  });
}
