// A piece's totals and the member's like, with what they have not managed to send yet.
import { useStore } from 'zustand';
import { withLike, type Engagement, type Piece } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import { useMember } from '@/context/services';

export interface ListedPiece {
  piece: Piece;
  engagement: Engagement;
}

export function useEngagement(
  piece: Piece,
  engagement: Engagement,
): Engagement & { setLiked(isLiked: boolean): void } {
  const { likes } = useMember().engagement;
  const unsent = useStore(likes.pending, (pending) => pending[paths.piece(piece)]);
  const latest = unsent ? withLike(engagement, unsent.isLiked) : engagement;

  return {
    ...latest,
    setLiked(isLiked) {
      if (isLiked !== latest.isLiked) likes.add({ piece, isLiked });
    },
  };
}

export function useSaved(
  piece: Piece,
  engagement: Engagement,
): [boolean, (isSaved: boolean) => void] {
  const { saves } = useMember().engagement;
  const unsent = useStore(saves.pending, (pending) => pending[paths.piece(piece)]);
  return [(unsent ?? engagement).isSaved ?? false, (isSaved) => saves.add({ piece, isSaved })];
}

/** Its author, and a co-author who has accepted. */
export function usePieceOwnerIds({ kind, id }: Piece): string[] {
  const shown = useStore(useMember().pieces.store, (state) => state[kind][id]);
  if (!shown) return [];
  return 'ownerIds' in shown ? shown.ownerIds : [shown.authorId];
}
