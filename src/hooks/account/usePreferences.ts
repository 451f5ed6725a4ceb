// Language and appearance.
import { useStore } from 'zustand';
import { useAppServices } from '@/context/services';
import type { Preferences } from '@/stores/preferencesStore';

export function usePreferences(): Preferences & { choose(change: Partial<Preferences>): void } {
  const { device, preferences } = useAppServices();
  return {
    ...useStore(preferences.store),
    choose: (change) => void preferences.choose(change).catch(device.reportError),
  };
}
