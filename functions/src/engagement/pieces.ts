// Who may see a piece, and what differs between a reel and a post.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Piece, PieceTotals } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import type { Signal } from '@domain/reels/interests';
import { heatOf } from '@domain/reels/ranking';
import { refuse, succeed, type Result } from '@domain/result';
import { storedInstant } from '@domain/time';
import { barriersTo, type Barrier } from '../people/visibility';
import type { Server } from '../platform/server';
import { learn } from './taste';

interface Kind {
  isPublished(piece: DocumentSnapshot): boolean;
  ownerIds(piece: DocumentSnapshot): string[];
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
    ownerIds: (post) => post.get('ownerIds'),
    coverKey: (post) => post.get('mediaKeys')[0],
  },
  reel: {
    isPublished: (reel) => reel.get('state') === 'ready',
    ownerIds: (reel) => [reel.get('authorId')],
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
  /** Its author, and a co-author who has accepted. */
  ownerIds: string[];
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

/** The viewer must be let in by every owner, unless the piece is theirs too or is offered to them. */
export function isVisible(
  viewerId: string,
  ownerIds: string[],
  piece: DocumentSnapshot,
  barriers: Map<string, Barrier>,
): boolean {
  const isInvited =
    piece.get('coAuthorId') === viewerId && piece.get('coAuthorState') === 'pending';
  const isParty = isInvited || ownerIds.includes(viewerId);
  return ownerIds.every((id) => !barriers.has(id) || (isParty && barriers.get(id) === 'private'));
}

/** A block or a private account reads the same as a deletion. */
export async function readPiece(
  server: Server,
  viewerId: string,
  piece: Piece,
): Promise<Result<SeenPiece>> {
  const kind = KINDS[piece.kind];
  const snapshot = await server.db.doc(paths.piece(piece)).get();
  if (!(await maySeePiece(server, viewerId, piece.kind, snapshot))) return refuse('piece-gone');
  const authorId = String(snapshot.get('authorId'));
  return succeed({ piece, authorId, ownerIds: kind.ownerIds(snapshot), snapshot });
}

export async function maySeePiece(
  server: Server,
  viewerId: string,
  kind: Piece['kind'],
  piece: DocumentSnapshot,
): Promise<boolean> {
  if (!KINDS[kind].isPublished(piece)) return false;
  const ownerIds = KINDS[kind].ownerIds(piece);
  return isVisible(viewerId, ownerIds, piece, await barriersTo(server, viewerId, ownerIds));
}
