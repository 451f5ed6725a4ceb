// The notification tray of iOS.
import * as Notifications from 'expo-notifications';
import { setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { Locale } from '@/i18n/locale';
import type { Tray, TrayButton } from '@/types/notifications';
import { askToNotify, mayNotify } from './permission';
import { dataOf, responseOf } from './trayResponse';

// The library gives a button no time in the background, so a reply would wait there unsent.
const OPEN_THE_APP: TrayButton[] = ['answer', 'reply'];

// The Keychain refuses this item while the phone is locked.
const isUnlocked = (): Promise<boolean> =>
  setItemAsync('isUnlocked', 'yes', { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }).then(
    () => true,
    () => false,
  );

/** Resolves to the id of a category with these buttons. */
async function categoryOf(buttons: TrayButton[], { t }: Locale): Promise<string | undefined> {
  if (buttons.length === 0) return undefined;
  const actions = buttons.map((button) => ({
    identifier: button,
    buttonTitle: t(`notifications.buttons.${button}`),
    options: {
      isAuthenticationRequired: button !== 'decline',
      opensAppToForeground: OPEN_THE_APP.includes(button),
    },
    ...(button === 'reply' && {
      textInput: { placeholder: '', submitButtonTitle: t('chats.send') },
    }),
  }));
  const id = buttons.join('_');
  await Notifications.setNotificationCategoryAsync(id, actions);
  return id;
}

async function isPresented(id: string): Promise<boolean> {
  const presented = await Notifications.getPresentedNotificationsAsync();
  return presented.some(({ request }) => request.identifier === id);
}

export function createIosTray(reportError: (error: unknown) => void): Tray {
  // Or one raised behind the app lock, with the app in front, would be dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldPlaySound: true,
      shouldSetBadge: false,
      shouldShowBanner: true,
      shouldShowList: true,
    }),
  });

  return {
    askPermission: askToNotify,
    isAllowed: mayNotify,
    async show({ id, channel, title, body, route, buttons, isCorrection }, locale) {
      if (!(await mayNotify()) || (isCorrection && !(await isPresented(id)))) return;
      const showsBody = channel === 'calls' || (await isUnlocked());
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          ...(showsBody ? { title, body } : { title: locale.t('notifications.somethingNew') }),
          categoryIdentifier: await categoryOf(buttons, locale),
          data: dataOf(route),
          interruptionLevel: isCorrection ? 'passive' : 'active',
          sound: !isCorrection && (channel === 'money' ? 'money.wav' : true),
        },
        trigger: null,
      });
    },
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    setBadge: (count) => Notifications.setBadgeCountAsync(count),
    onResponse(handler) {
      function respond(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const { actionIdentifier, notification, userText } = response;
        handler(responseOf(actionIdentifier, notification.request.content.data, userText)).catch(
          reportError,
        );
      }
      respond(Notifications.getLastNotificationResponse());
      Notifications.addNotificationResponseReceivedListener(respond);
    },
  };
}
