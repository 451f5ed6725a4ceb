// The one way to notify the member: a toast in the app, the phone's tray outside it.
import { memoize } from 'es-toolkit/function';
import type { Language } from '@domain/language';
import { createLocale, type Locale } from '@/i18n/locale';
import type { AttentionStore } from '@/stores/attentionStore';
import type { ToastStore } from '@/stores/toastStore';
import type { Device } from '@/types/device';
import type { IconName } from '@/types/icon';
import type { Route } from '@/types/notifications';
import type { PreferencesService } from '../account/preferences';

const MAX_REMEMBERED = 500;

const MONEY_MARK = '💰';
const LIKE_THE_MONEY_MARK = /[💰💲💳💴💵💶💷💸🤑🪙👛🏦]/gu;

/** The tray has no seal, so money gets a mark that no name or message may carry there. */
function markedForTray(
  isMoney: boolean,
  title: string,
  body?: string,
): { title: string; body?: string } {
  if (isMoney) return { title: `${MONEY_MARK} ${title}`, body };
  return {
    title: title.replace(LIKE_THE_MONEY_MARK, ''),
    body: body?.replace(LIKE_THE_MONEY_MARK, ''),
  };
}

export interface LocalNotification {
  /** A notification that arrives twice is shown once. */
  id: string;
  channel: 'messages' | 'calls' | 'money' | 'other';
  icon: IconName;
  /** Where a tap leads. */
  route: Route;
  /** The body is left out when previews are off, so whatever is private belongs there. */
  describe(locale: Locale): { title: string; body?: string };
}

export interface Notifier {
  notify(notification: LocalNotification): void;
  /** Withdraws a notification that has been read, or is no longer true. */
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
    notify({ id, channel, icon, route, describe }) {
      if (toldIds.includes(id)) return;
      toldIds = [...toldIds, id].slice(-MAX_REMEMBERED);

      const locale = localeOf(preferences.language());
      const { title, body: preview } = describe(locale);
      const { showsPreviews } = preferences.store.getState();
      const body = showsPreviews ? preview : locale.t('notifications.withoutPreview');
      const isMoney = channel === 'money';
      if (attention.getState().isInForeground) {
        const onPress = (): void => attention.setState({ wantedRoute: route });
        toasts.setState({ toast: { id, icon, title, body, isMoney, onPress } });
        if (isMoney) device.playMoneyTone();
      } else {
        device.tray
          .show({ id, ...markedForTray(isMoney, title, body), route })
          .catch(device.reportError);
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
