// The one way to tell the member of news: a toast in the app, the phone's tray outside it.
import { memoize } from 'es-toolkit/function';
import type { Language } from '@domain/language';
import { createLocale, type Locale } from '@/i18n/locale';
import type { AttentionStore } from '@/stores/attentionStore';
import type { ToastStore } from '@/stores/toastStore';
import type { Device } from '@/types/device';
import type { IconName } from '@/types/icon';
import type { Place } from '@/types/notifications';
import type { PreferencesService } from '../account/preferences';

const MAX_REMEMBERED = 500;

export interface News {
  /** News that arrives twice, by whatever road, is told once. */
  id: string;
  icon: IconName;
  /** Where a tap leads. */
  place: Place;
  /** The body is left out when previews are off, so whatever is private belongs there. */
  word(locale: Locale): { title: string; body?: string };
}

export interface Notifier {
  raise(news: News): void;
  /** Takes back news that has been read, or is no longer true. */
  withdraw(ids: string[]): void;
  withdrawAll(): void;
}

interface Parts {
  attention: AttentionStore;
  device: Device;
  preferences: PreferencesService;
  toasts: ToastStore;
}

export function createNotifier({ attention, device, preferences, toasts }: Parts): Notifier {
  const localeOf = memoize((language: Language) => createLocale(language));
  let toldIds: string[] = [];

  return {
    raise({ id, icon, place, word }) {
      if (toldIds.includes(id)) return;
      toldIds = [...toldIds, id].slice(-MAX_REMEMBERED);

      const locale = localeOf(preferences.language());
      const { title, body: preview } = word(locale);
      const { showsPreviews } = preferences.store.getState();
      const body = showsPreviews ? preview : locale.t('notifications.withoutPreview');
      if (attention.getState().isInForeground) {
        const onPress = (): void => attention.setState({ wantedPlace: place });
        toasts.setState({ toast: { id, icon, title, body, onPress } });
      } else {
        device.tray.show({ id, title, body, place }).catch(device.reportError);
      }
    },
    withdraw(ids) {
      for (const id of ids) {
        if (toasts.getState().toast?.id === id) toasts.setState({ toast: null });
        device.tray.dismiss(id).catch(device.reportError);
      }
    },
    withdrawAll() {
      toldIds = [];
      toasts.setState({ toast: null });
      device.tray.dismissAll().catch(device.reportError);
    },
  };
}
