// The accounts whose reels the member has asked not to be shown.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useMember } from '@/context/services';
import { useDevice } from '../useDevice';
import { useToaster } from '../useToasts';

export function useHiddenIds(): string[] {
  const { people, reels } = useMember();
  const edges = useStore(people.store, (state) => state.edges);
  const hiding = useStore(reels.store, (state) => state.hiding);
  return useMemo(
    () =>
      Object.entries({ ...edges, ...hiding }).flatMap(([id, { isHidden }]) => (isHidden ? id : [])),
    [edges, hiding],
  );
}

export function useSetHidden(): (userId: string, isHidden: boolean) => void {
  const { reels } = useMember();
  const { reportError } = useDevice();
  const toaster = useToaster();
  return (userId, isHidden) =>
    void reels
      .setHidden(userId, isHidden)
      .then((saved) => saved.ok || toaster.explain(saved), reportError);
}
