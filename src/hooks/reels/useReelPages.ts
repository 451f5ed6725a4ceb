// A feed's reels, without those that the member has since deleted, hidden or blocked.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Feed } from '@domain/reels/contracts';
import { useMember } from '@/context/services';
import type { ListedReel } from '@/types/reels';
import { usePublishedCount } from '../publishing/usePublications';
import { usePages, type Pages } from '../usePages';
import { useHiddenIds } from './useHidden';

export interface ReelPages extends Pages<ListedReel> {
  /** The reel with this id, or the one that has taken its place. */
  positionOf(reelId: string | null): number;
}

export function useReelPages(feed: Feed, known?: ListedReel[]): ReelPages {
  const { people, reels, userId } = useMember();
  const isOwnGrid = feed.kind === 'author' && feed.userId === userId && !known;
  const publishedCount = usePublishedCount('reel');
  const version = isOwnGrid ? publishedCount : 0;
  const deletedIds = useStore(reels.store, (state) => state.deletedIds);
  const edges = useStore(people.store, (state) => state.edges);
  const hiddenIds = useHiddenIds();
  const pages = usePages(reels.pages(feed, known), version, { keepsItsPlace: true });
  // Hiding an account does not shut the member out of its profile, or of a card sent to them.
  const wasAskedFor = feed.kind === 'author' || feed.kind === 'one';

  const listed = pages.items;
  const items = useMemo(
    () =>
      listed?.filter(
        ({ id, authorId }) =>
          !deletedIds.includes(id) &&
          !edges[authorId]?.isBlocked &&
          (wasAskedFor || !hiddenIds.includes(authorId)),
      ) ?? null,
    [listed, deletedIds, edges, hiddenIds, wasAskedFor],
  );

  function positionOf(reelId: string | null): number {
    const earlier = new Set(
      listed?.slice(
        0,
        Math.max(
          listed.findIndex(({ id }) => id === reelId),
          0,
        ),
      ),
    );
    const position = items?.filter((reel) => earlier.has(reel)).length ?? 0;
    return Math.min(position, (items?.length ?? 0) - 1);
  }

  return { ...pages, items, positionOf };
}
