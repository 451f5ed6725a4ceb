// Local notifications. No push token is ever asked for.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Route, Tray } from '@/types/notifications';

const CHANNEL_ID = 'news';

export const tray: Tray = {
  async askPermission(name) {
    // Android shows its question only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  async show({ id, title, body, route }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { place: route } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  onTap(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const route = response?.notification.request.content.data?.place;
      if (!route) return;
      Notifications.clearLastNotificationResponse();
      listener(route as Route);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
