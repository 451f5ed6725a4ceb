// Language and appearance, kept on the device.
import { memoize } from 'es-toolkit/function';
import type { StoreApi } from 'zustand/vanilla';
import { directionOfLanguage, pickLanguage, type Language } from '@domain/language';
import { createLocale, type Locale } from '@/i18n/locale';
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
  locale(): Locale;
  choose(change: Partial<Preferences>): Promise<void>;
}

export function createPreferences(rows: Rows, device: Device): PreferencesService {
  const store = createPreferencesStore();
  const language = (): Language => store.getState().language ?? pickLanguage(device.languageTags);
  const localeOf = memoize((chosen: Language) => createLocale(chosen));
  return {
    store,
    async restore() {
      const saved = await rows.read(KEY, preferencesSchema);
      if (saved) return store.setState(saved);
      // Android starts left to right in any language. The row keeps this restart to a single one.
      if (await rows.write(KEY, store.getState()))
        await device.switchDirection(directionOfLanguage(language()));
    },
    language,
    locale: () => localeOf(language()),
    async choose(change) {
      store.setState(change);
      await rows.write(KEY, store.getState());
      if (change.language) await device.switchDirection(directionOfLanguage(change.language));
    },
  };
}
