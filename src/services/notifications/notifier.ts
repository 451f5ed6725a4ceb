// The one way to notify the member: a toast in the app, the phone's tray outside it.
import { noop } from 'es-toolkit/function';
import type { Instant } from '@domain/time';
import { forDrawing } from '@/i18n/forDrawing';
import type { Locale } from '@/i18n/locale';
import type { AttentionStore } from '@/stores/attentionStore';
import type { ToastStore } from '@/stores/toastStore';
import type { Device } from '@/types/device';
import type { IconName } from '@/types/icon';
import type { NotificationChannel, Route, TrayButton } from '@/types/notifications';
import type { AppLock } from '../account/appLock';
import type { PreferencesService } from '../account/preferences';
import { createTrayGroups } from './trayGroups';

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
  channel: NotificationChannel;
  icon: IconName;
  /** Where a tap leads. */
  route: Route;
  buttons?: TrayButton[];
  /** On the `messages` channel, the tray joins those of one chat. Money always stands alone. */
  message?: { chatId: string; sentAt: Instant };
  /** If it has been shown already, only its words change, with no sound. */
  isReworded?: boolean;
  /** The body is left out when previews are off, so whatever is private belongs there. */
  describe(locale: Locale): { title: string; body?: string };
}

export interface Notifier {
  notify(notification: LocalNotification): void;
  /** Withdraws a notification that has been read, or is no longer true. */
  withdraw(ids: string[]): void;
  withdrawAll(): void;
  setBadge(count: number): void;
  /** Keeps a call going off screen, until the returned function is called. */
  showOngoingCall(usesMicrophone: boolean): () => void;
}

interface Parts {
  appLock: AppLock;
  attention: AttentionStore;
  device: Device;
  preferences: PreferencesService;
  toasts: ToastStore;
}

export function createNotifier({
  appLock,
  attention,
  device,
  preferences,
  toasts,
}: Parts): Notifier {
  const tray = createTrayGroups(device, preferences.locale);
  const setBadge = (count: number): void =>
    void device.tray.setBadge?.(count).catch(device.reportError);
  // Reply would let whoever holds the phone write past the app lock.
  const isOffered = (button: TrayButton): boolean =>
    button !== 'reply' || !appLock.store.getState().isOn;
  let toldIds: string[] = [];

  return {
    notify({ id, channel, icon, route, buttons = [], message, isReworded, describe }) {
      const isRepeat = toldIds.includes(id);
      if (isRepeat && !isReworded) return;
      toldIds = [...toldIds, id].slice(-MAX_REMEMBERED);

      const locale = preferences.locale();
      const { title, body: preview } = describe(locale);
      const { showsPreviews } = preferences.store.getState();
      const body = showsPreviews ? preview : locale.t('notifications.withoutPreview');
      const isMoney = channel === 'money';
      const drawn = (words: string): string => forDrawing(words, locale.direction);
      const trayWords = markedForTray(isMoney, drawn(title), body && drawn(body));
      if (isRepeat) {
        const { toast } = toasts.getState();
        if (toast?.id === id) toasts.setState({ toast: { ...toast, body } });
        tray.reword(id, trayWords.body);
      } else if (attention.getState().isInForeground) {
        const onPress = (): void => attention.setState({ wantedRoute: route });
        toasts.setState({ toast: { id, icon, title, body, isMoney, onPress } });
        if (isMoney) device.playMoneyTone();
      } else {
        const groupId = channel === 'messages' && message ? message.chatId : id;
        const line = { id, groupId, channel, route, sentAt: message?.sentAt ?? 0 };
        tray.add({
          ...line,
          ...trayWords,
          buttons: buttons.filter(isOffered),
        });
      }
    },
    withdraw(ids) {
      for (const id of ids) {
        if (toasts.getState().toast?.id === id) toasts.setState({ toast: null });
        tray.remove(id);
      }
    },
    withdrawAll() {
      toldIds = [];
      toasts.setState({ toast: null });
      tray.clear();
      setBadge(0);
    },
    setBadge,
    showOngoingCall: (usesMicrophone) =>
      device.tray.showOngoingCall?.(usesMicrophone, preferences.locale()) ?? noop,
  };
}
