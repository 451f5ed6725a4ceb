// Language and appearance, kept on the device.
import type { StoreApi } from 'zustand/vanilla';
import { directionOfLanguage, pickLanguage, type Language } from '@domain/language';
import {
  createPreferencesStore,
  preferencesSchema,
  type Preferences,
} from '@/stores/preferencesStore';
import type { Device } from '@/types/device';
import type { Rows } from '../storage/rows';

const KEY = 'preferences';

export interface PreferencesService {
  store: StoreApi<Preferences>;
  restore(): Promise<void>;
  /** The member's choice, else the device's. */
  language(): Language;
  choose(change: Partial<Preferences>): Promise<void>;
}

export function createPreferences(rows: Rows, device: Device): PreferencesService {
  const store = createPreferencesStore();
  return {
    store,
    async restore() {
      store.setState((await rows.read(KEY, preferencesSchema)) ?? {});
    },
    language: () => store.getState().language ?? pickLanguage(device.languageTags),
    async choose(change) {
      store.setState(change);
      await rows.write(KEY, store.getState());
      if (change.language) await device.switchDirection(directionOfLanguage(change.language));
    },
  };
}
