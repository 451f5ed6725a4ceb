// Android pauses JavaScript's timers off screen, and Firestore delivers through them. A foreground
// service keeps the process alive, and its headless task keeps the timers going.
import { getRecordingPermissionsAsync } from 'expo-audio';
import { AppState } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  TimeUnit,
  TriggerType,
  type IntervalTrigger,
  type Notification,
} from 'react-native-notify-kit';
import type { Locale } from '@/i18n/locale';
import type { PushChannel, Tray } from '@/types/notifications';
import { takeTurns } from '@/utils/takeTurns';
import { createChannels, LOOK } from './androidChannels';

const ID = 'service';
// Not `dataSync`, which Android stops after six hours.
const MESSAGING = AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING;
const MICROPHONE = AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;
// Android's shortest period. The schedule outlives a reboot, an update and a killed process.
const RESTART: IntervalTrigger = {
  type: TriggerType.INTERVAL,
  interval: 15,
  timeUnit: TimeUnit.MINUTES,
};
const SERVICE = {
  ...LOOK,
  asForegroundService: true,
  autoCancel: false,
  channelId: 'connection',
  onlyAlertOnce: true,
};

const connectedNotice = ({ t }: Locale): Notification => ({
  id: ID,
  title: t('notifications.connected'),
  android: { ...SERVICE, foregroundServiceTypes: [MESSAGING] },
});

const callNotice = ({ t }: Locale, hasMicrophone: boolean): Notification => ({
  id: ID,
  title: t('notifications.inCall'),
  android: {
    ...SERVICE,
    actions: [{ title: t('notifications.buttons.hangUp'), pressAction: { id: 'hangUp' } }],
    foregroundServiceTypes: hasMicrophone ? [MESSAGING, MICROPHONE] : [MESSAGING],
  },
});

/** An app has one such service, so the push channel and calls share it. */
export function createForegroundService(reportError: (error: unknown) => void): {
  push: PushChannel;
  showOngoingCall: Tray['showOngoingCall'];
} {
  const inTurn = takeTurns();
  let registered: Locale | null = null;
  let call: { locale: Locale; usesMicrophone: boolean; hasMicrophone: boolean } | null = null;
  let endTask: (() => void) | null = null;

  async function stop(): Promise<void> {
    // Stopping one that has not yet started crashes the app. Its task checks again once it runs.
    if (!endTask) return;
    await notifee.stopForegroundService();
    endTask();
    endTask = null;
  }

  async function apply(): Promise<void> {
    const onAir = call?.usesMicrophone ? call : null;
    const locale = call?.locale ?? registered;
    if (locale) await createChannels(locale);
    // A restart during a call would take the microphone from it.
    if (registered && !onAir)
      await notifee.createTriggerNotification(connectedNotice(registered), RESTART);
    else await notifee.cancelTriggerNotification(ID);
    if (!locale) return stop();

    // Android ends an app that claims the microphone without its permission, or from off screen.
    const mayRecord = onAir !== null && (await getRecordingPermissionsAsync()).granted;
    const isInFront = AppState.currentState === 'active';
    if (onAir) onAir.hasMicrophone ||= mayRecord && isInFront;
    if (endTask || isInFront)
      await notifee.displayNotification(
        onAir ? callNotice(locale, onAir.hasMicrophone) : connectedNotice(locale),
      );
  }

  const update = (): Promise<void> => inTurn(ID, apply).catch(reportError);

  AppState.addEventListener('change', (state) => {
    if (state === 'active' && (call || (registered && !endTask))) void update();
  });

  return {
    push: {
      delivery: 'live',
      register(locale) {
        registered = locale;
        return update();
      },
      unregister() {
        registered = null;
        return update();
      },
      onMessage: (handler) =>
        notifee.registerForegroundService(
          () =>
            new Promise((resolve) => {
              endTask = resolve;
              void handler(null).catch(reportError).then(update);
            }),
        ),
      openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
    },
    showOngoingCall(usesMicrophone, locale) {
      const shown = (call = { locale, usesMicrophone, hasMicrophone: false });
      void update();
      return () => {
        if (call !== shown) return;
        call = null;
        void update();
      };
    },
  };
}
