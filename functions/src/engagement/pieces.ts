// Who may see a piece, and what differs between a reel and a post.
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Piece, PieceTotals } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import type { Signal } from '@domain/reels/interests';
import { heatOf } from '@domain/reels/ranking';
import { refuse, succeed, type Result } from '@domain/result';
import { storedInstant } from '@domain/time';
import { blockedAmong } from '../people/blocks';
import type { Server } from '../platform/server';
import { learn } from './taste';

interface Kind {
  isPublished(piece: DocumentSnapshot): boolean;
  /** A block between the viewer and any of these hides it. */
  namedIds(piece: DocumentSnapshot): string[];
  coverKey(piece: DocumentSnapshot): string;
  /** Fields that are stored with new totals. */
  derive?(piece: DocumentSnapshot, totals: PieceTotals): object;
  onEngaged?(
    server: Server,
    userId: string,
    piece: DocumentSnapshot,
    signal: Signal,
  ): Promise<void>;
}

export const KINDS: Record<Piece['kind'], Kind> = {
  post: {
    isPublished: (post) => post.exists,
    namedIds: (post) => post.get('ownerIds'),
    coverKey: (post) => post.get('mediaKeys')[0],
  },
  reel: {
    isPublished: (reel) => reel.get('state') === 'ready',
    namedIds: (reel) => [reel.get('authorId')],
    coverKey: (reel) => reel.get('videoKey'),
    derive: (reel, totals) => ({
      heat: heatOf(totals, storedInstant.parse(reel.get('createdAt'))),
    }),
    onEngaged: (server, userId, reel, signal) => learn(server, userId, [{ reel, signal }]),
  },
};

export interface SeenPiece {
  piece: Piece;
  authorId: string;
  snapshot: DocumentSnapshot;
}

/** Call it once a like, a comment or a gift has committed. */
export async function noteEngagement(
  server: Server,
  userId: string,
  { piece, snapshot }: SeenPiece,
  signal: Signal,
): Promise<void> {
  await KINDS[piece.kind].onEngaged?.(server, userId, snapshot, signal);
}

/** A block reads the same as a deletion. */
export async function readPiece(
  db: Firestore,
  viewerId: string,
  piece: Piece,
): Promise<Result<SeenPiece>> {
  const { isPublished, namedIds } = KINDS[piece.kind];
  const snapshot = await db.doc(paths.piece(piece)).get();
  const isVisible =
    isPublished(snapshot) && (await blockedAmong(db, viewerId, namedIds(snapshot))).size === 0;
  return isVisible
    ? succeed({ piece, authorId: String(snapshot.get('authorId')), snapshot })
    : refuse('piece-gone');
}
