// The accounts whose reels the member has asked not to be shown.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useMember } from '@/context/services';

export function useHiddenIds(): string[] {
  const { people } = useMember();
  const edges = useStore(people.store, (state) => state.edges);
  const hiding = useStore(people.hidings.pending);
  return useMemo(
    () =>
      Object.entries({ ...edges, ...hiding }).flatMap(([id, { isHidden }]) => (isHidden ? id : [])),
    [edges, hiding],
  );
}

export function useSetHidden(): (userId: string, isHidden: boolean) => void {
  const { hidings } = useMember().people;
  return (userId, isHidden) => hidings.add({ userId, isHidden });
}
