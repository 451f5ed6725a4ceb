// A piece's totals and the member's like, with what they have changed since it was listed.
import { useStore } from 'zustand';
import type { Engagement, Piece } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import { useMember } from '@/context/services';
import { latestEngagement } from '@/stores/engagementStore';
import { useDevice } from '../useDevice';
import { useToaster } from '../useToasts';

export function useEngagement(
  piece: Piece,
  engagement: Engagement,
): Engagement & { setLiked(isLiked: boolean): void } {
  const { store, setLiked } = useMember().engagement;
  const { reportError } = useDevice();
  const toaster = useToaster();
  const path = paths.piece(piece);
  const like = useStore(store, ({ likes }) => likes[path]);
  const commentCount = useStore(store, ({ commentCounts }) => commentCounts[path]);
  const latest = latestEngagement(engagement, { like, commentCount });

  return {
    ...latest,
    setLiked(isLiked) {
      if (isLiked !== latest.isLiked)
        setLiked(piece, isLiked).then((saved) => saved.ok || toaster.explain(saved), reportError);
    },
  };
}
