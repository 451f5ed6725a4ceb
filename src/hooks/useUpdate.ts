// Whether this build must be updated before it can go on.
import { useStore } from 'zustand';
import { useAppServices } from '@/context/services';
import type { Updates, UpdatesState } from '@/services/updates';

export function useUpdate(): UpdatesState & Pick<Updates, 'checkAgain'> {
  const { store, checkAgain } = useAppServices().updates;
  return { ...useStore(store), checkAgain };
}
