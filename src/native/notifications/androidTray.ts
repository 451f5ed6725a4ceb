// Android's notification tray.
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  type AndroidAction,
  type Event,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { RING_MS } from '@domain/calls/call';
import type { Locale } from '@/i18n/locale';
import type { Tray, TrayButton, TrayNotification } from '@/types/notifications';
import { takeTurns } from '@/utils/takeTurns';
import { asHtml, createChannels, LOOK } from './androidChannels';
import { askToNotify, mayNotify } from './permission';
import { dataOf, responseOf } from './trayResponse';

const OPEN = { id: 'default' };
const LOCK_SCREEN_ID = 'lockScreen';

// The app itself is never drawn over the lock, so it is the notification that rings there.
const RINGING: NotificationAndroid = {
  autoCancel: false,
  category: AndroidCategory.CALL,
  fullScreenAction: OPEN,
  importance: AndroidImportance.HIGH,
  lightUpScreen: true,
  ongoing: true,
  timeoutAfter: RING_MS,
  visibility: AndroidVisibility.PUBLIC,
};
// A merely private one shows whole on the lock screen, unless the owner has changed a setting.
const OFF_THE_LOCK_SCREEN: NotificationAndroid = {
  showTimestamp: true,
  visibility: AndroidVisibility.SECRET,
};

function actionOf(button: TrayButton, { t }: Locale): AndroidAction {
  const title = t(`notifications.buttons.${button}`);
  return {
    title,
    // Android gives the microphone only to an app that has come to the front.
    pressAction: { id: button, ...(button === 'answer' && { launchActivity: 'default' }) },
    ...(button === 'reply' && { input: { placeholder: title, allowGeneratedReplies: false } }),
  };
}

async function display(notification: TrayNotification, locale: Locale): Promise<void> {
  const { id, channel, title, body = '', route, buttons, count, isCorrection } = notification;
  await notifee.displayNotification({
    id,
    title: asHtml(title),
    body: asHtml(body.split('\n').at(-1) ?? ''),
    data: dataOf(route),
    android: {
      ...LOOK,
      ...(channel === 'calls' ? RINGING : OFF_THE_LOCK_SCREEN),
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) } }),
      actions: buttons.map((button) => actionOf(button, locale)),
      badgeCount: count,
      channelId: channel,
      onlyAlertOnce: isCorrection,
      pressAction: OPEN,
    },
  });
}

/** Says on the lock screen that something is waiting, and nothing more. */
async function displayOnLockScreen({ t }: Locale): Promise<void> {
  await notifee.displayNotification({
    id: LOCK_SCREEN_ID,
    title: t('notifications.somethingNew'),
    android: {
      ...LOOK,
      channelId: 'lockScreen',
      pressAction: OPEN,
      visibility: AndroidVisibility.PUBLIC,
    },
  });
}

async function dismiss(id: string): Promise<void> {
  await notifee.cancelDisplayedNotification(id);
  const hidesAny = (await notifee.getDisplayedNotifications()).some(
    (shown) =>
      shown.id !== id && shown.notification.android?.visibility === AndroidVisibility.SECRET,
  );
  if (!hidesAny) await notifee.cancelDisplayedNotification(LOCK_SCREEN_ID);
}

async function show(notification: TrayNotification, locale: Locale): Promise<void> {
  if (!(await mayNotify())) return;
  if (notification.isCorrection) {
    const shown = await notifee.getDisplayedNotifications();
    if (!shown.some(({ id }) => id === notification.id)) return;
  }
  await createChannels(locale);
  await display(notification, locale);
  if (notification.channel !== 'calls') await displayOnLockScreen(locale);
}

export function createAndroidTray(reportError: (error: unknown) => void): Tray {
  // The library works on several threads, and the lock screen's line depends on all the others.
  const inTurn = takeTurns();
  const tray: Tray = {
    // Android shows its question only once a channel exists.
    askPermission: (locale) => createChannels(locale).then(askToNotify),
    isAllowed: mayNotify,
    show: (notification, locale) => inTurn('tray', () => show(notification, locale)),
    dismiss: (id) => inTurn('tray', () => dismiss(id)),
    dismissAll: () => inTurn('tray', () => notifee.cancelDisplayedNotifications()),
    onResponse(handler) {
      async function respond({ notification, pressAction, input }: Event['detail']): Promise<void> {
        // Without one it came in the launch's extras, which any app can write.
        if (pressAction) await handler(responseOf(pressAction.id, notification?.data, input));
      }

      async function onEvent({ type, detail }: Event): Promise<void> {
        if (![EventType.PRESS, EventType.ACTION_PRESS, EventType.DISMISSED].includes(type)) return;
        const { id, android } = detail.notification ?? {};
        await Promise.all([
          respond(detail),
          id && android?.autoCancel && tray.dismiss(id),
          // The library also keeps a press for the next launch, until it is asked for.
          notifee.getInitialNotification(),
        ]);
      }

      notifee.onBackgroundEvent((event) => onEvent(event).catch(reportError));
      notifee.onForegroundEvent((event) => void onEvent(event).catch(reportError));
      notifee
        .getInitialNotification()
        .then((pressed) => respond(pressed ?? {}))
        .catch(reportError);
    },
  };
  return tray;
}
