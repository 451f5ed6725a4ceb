// A feed's reels, without those that have since been deleted, dismissed, hidden or blocked.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Feed } from '@domain/reels/contracts';
import type { ShownReel } from '@domain/reels/reel';
import { useMember } from '@/context/services';
import { useActionPages, type Pages } from '../usePages';
import { useHiddenIds } from './useHidden';

export interface ReelPages extends Pages<ShownReel> {
  /** The reel with this id, or the one that has taken its place. */
  positionOf(reelId: string | null): number;
}

/** A grid and the pager that it opens share one list. */
export function useReelPages(feed: Feed, visit?: number): ReelPages {
  const { people, pieces, reels } = useMember();
  const dismissed = useStore(reels.dismissed);
  const records = useStore(pieces.store, (state) => state.reel);
  const edges = useStore(people.store, (state) => state.edges);
  const hiddenIds = useHiddenIds();
  // Hiding an account does not shut the member out of its profile, or of a card sent to them.
  const wasAskedFor = ['author', 'one', 'saved'].includes(feed.kind);
  const isRanked = !wasAskedFor && feed.kind !== 'following';
  const pages = useActionPages('reels.list', { feed }, { isRanked, visit });
  const listed = pages.items;
  const items = useMemo(
    () =>
      listed
        ?.flatMap(({ id }) => records[id] ?? [])
        .filter(
          ({ id, authorId }) =>
            !edges[authorId]?.isBlocked &&
            (wasAskedFor || !(dismissed[id] ?? hiddenIds.includes(authorId))),
        ) ?? null,
    [listed, records, edges, dismissed, hiddenIds, wasAskedFor],
  );

  function positionOf(reelId: string | null): number {
    const listedIds = listed?.map(({ id }) => id) ?? [];
    const earlierIds = new Set(listedIds.slice(0, Math.max(listedIds.indexOf(reelId ?? ''), 0)));
    const position = items?.filter(({ id }) => earlierIds.has(id)).length ?? 0;
    return Math.min(position, (items?.length ?? 0) - 1);
  }

  return { ...pages, items, positionOf };
}
