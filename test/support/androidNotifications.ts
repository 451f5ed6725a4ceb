// Stands in for the Android half of react-native-notify-kit, after its Java and Kotlin sources.
// The library's own JavaScript, with its checks of every argument, runs on top of it.
const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const [DISMISSED, PRESS, ACTION_PRESS] = [0, 1, 2];
const SECRET = -1;
const MICROPHONE = 128;

/** `startTask` resolves when the headless task ends. */
export function createAndroidNotifications({ isInFront, emit, startTask }) {
  const report = (type, detail) =>
    isInFront() ? emit(EVENT, { type, detail }) : startTask(EVENT, { type, detail });
  const claimsMicrophone = (notice) =>
    Boolean(notice?.android.foregroundServiceTypes.includes(MICROPHONE));

  function startService(notice, mayStart = isInFront()) {
    const former = android.service;
    if (!former && !mayStart) throw new Error('ForegroundServiceStartNotAllowedException');
    if (claimsMicrophone(notice) && !claimsMicrophone(former) && !isInFront())
      throw new Error('SecurityException: the microphone cannot be claimed from the background');
    android.service = notice;
    if (!former) void startTask(SERVICE_TASK, { notification: notice });
  }

  const android = {
    channels: new Map(),
    shown: new Map(),
    scheduled: new Map(),
    service: null,
    pressedBeforeLaunch: null,
    batterySettingsOpened: 0,
    hasMicrophone: () => claimsMicrophone(android.service),
    on: (channelId) =>
      [...android.shown.values()].filter((one) => one.android.channelId === channelId),
    /** With the phone's default setting, which shows even private notifications whole. */
    onLockScreen: () =>
      [...android.shown.values()].filter((one) => one.android.visibility !== SECRET),
    /** The notification itself, or its button of this title. */
    press(notification, title?, input?) {
      const { actions, autoCancel, pressAction } = notification.android;
      if (autoCancel) android.shown.delete(notification.id);
      if (!title) return report(PRESS, { notification, pressAction });
      const button = actions.find((action) => action.title === title);
      return report(ACTION_PRESS, { notification, pressAction: button.pressAction, input });
    },
    swipe(notification) {
      android.shown.delete(notification.id);
      return report(DISMISSED, { notification });
    },
    /** As for an app whose battery use is unrestricted. */
    runSchedule: () => android.scheduled.forEach((notice) => startService(notice, true)),
    reboot() {
      android.shown.clear();
      android.service = null;
    },
    nativeModule: {
      addListener() {},
      removeListeners() {},
      getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
      createChannels: async (channels) =>
        channels.forEach((one) => android.channels.set(one.id, one)),
      async displayNotification(notification) {
        if (!android.channels.has(notification.android.channelId))
          throw new Error('No such channel');
        if (notification.android.asForegroundService) startService(notification);
        else android.shown.set(notification.id, notification);
      },
      getDisplayedNotifications: async () =>
        [...android.shown].map(([id, notification]) => ({ id, notification })),
      async cancelAllNotificationsWithIds(ids, type) {
        for (const id of ids) (type === 1 ? android.shown : android.scheduled).delete(id);
      },
      cancelDisplayedNotifications: async () => android.shown.clear(),
      createTriggerNotification: async (notice) => void android.scheduled.set(notice.id, notice),
      async getInitialNotification() {
        const pressed = android.pressedBeforeLaunch;
        android.pressedBeforeLaunch = null;
        return pressed;
      },
      stopForegroundService: async () => void (android.service = null),
      openBatteryOptimizationSettings: async () => void (android.batterySettingsOpened += 1),
    },
  };
  return android;
}
