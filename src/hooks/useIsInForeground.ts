// Whether the app is in front of the member. Behind the app lock, it is not.
import { useStore } from 'zustand';
import { useAppServices } from '@/context/services';

export function useIsInForeground(): boolean {
  return useStore(useAppServices().attention, ({ isInForeground }) => isInForeground);
}
