// Who may see a piece, and what differs between a reel and a post.
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Piece } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { cutOffAmong } from '../people/isCutOff';

interface Kind {
  isPublished(piece: DocumentSnapshot): boolean;
  /** A block between the viewer and any of these hides it. */
  namedIds(piece: DocumentSnapshot): string[];
  coverKey(piece: DocumentSnapshot): string;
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
  },
};

export interface SeenPiece {
  authorId: string;
  snapshot: DocumentSnapshot;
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
    isPublished(snapshot) && (await cutOffAmong(db, viewerId, namedIds(snapshot))).size === 0;
  return isVisible
    ? succeed({ authorId: String(snapshot.get('authorId')), snapshot })
    : refuse('piece-gone');
}
