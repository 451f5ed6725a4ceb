// Whose statuses there are to see.
import { groupBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { statusesOf, type ListedStatus } from '@domain/statuses/playlist';
import type { Instant } from '@domain/time';
import { useMember } from '@/context/services';

export const RING_GROUPS = ['new', 'seen', 'muted'] as const;
export type RingGroup = (typeof RING_GROUPS)[number];

export interface ListedRing {
  authorId: string;
  group: RingGroup;
  statuses: ListedStatus[];
  latestAt: Instant;
}

export function useStatusesOf(authorId: string): ListedStatus[] {
  const { store } = useMember().statuses;
  const ring = useStore(store, ({ rings }) => rings[authorId]);
  const seen = useStore(store, ({ seenStatuses }) => ring && seenStatuses);
  return useMemo(() => statusesOf(ring, seen ?? {}), [ring, seen]);
}

/** Other people's, the latest first. Null until this device has heard from the server. */
export function useRingGroups(): Partial<Record<RingGroup, ListedRing[]>> | null {
  const {
    people,
    statuses: { store },
    userId,
  } = useMember();
  const rings = useStore(store, (state) => (state.hasRings ? state.rings : null));
  const seen = useStore(store, (state) => state.seenStatuses);
  const edges = useStore(people.store, (state) => state.edges);

  return useMemo(() => {
    if (!rings) return null;
    const listed = Object.values(rings).flatMap((ring): ListedRing | [] => {
      const { authorId } = ring;
      const statuses = statusesOf(ring, seen);
      const latest = statuses.at(-1);
      if (!latest || authorId === userId) return [];
      const unmuted = statuses.every(({ isSeen }) => isSeen) ? 'seen' : 'new';
      const group = edges[authorId]?.isStatusMuted ? 'muted' : unmuted;
      return { authorId, group, statuses, latestAt: latest.createdAt };
    });
    listed.sort((one, other) => other.latestAt - one.latestAt);
    return groupBy(listed, ({ group }) => group);
  }, [rings, seen, edges, userId]);
}
