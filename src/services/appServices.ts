// The services that outlive any one member. An entry builds them and hands them to `App`.
import { once } from 'es-toolkit/function';
import type { DeviceDetails } from '@domain/account/sessions';
import { createAttentionStore, type AttentionStore } from '@/stores/attentionStore';
import { createToastStore, type ToastStore } from '@/stores/toastStore';
import type { Device } from '@/types/device';
import { onceSuccessful } from '@/utils/onceSuccessful';
import { createAppLock, type AppLock } from './account/appLock';
import { createPinLock, type PinLock } from './account/pinLock';
import { createPreferences, type PreferencesService } from './account/preferences';
import { createSignIn, type SignIn } from './account/signIn';
import { createRequest } from './core/api';
import type { Backend } from './core/backend';
import { createClock, type Clock } from './core/clock';
import { openMember } from './memberServices';
import { createBackground } from './notifications/background';
import { createNotifier } from './notifications/notifier';
import { respondToTray } from './notifications/trayResponses';
import { watchAppState } from './notifications/watchAppState';
import { createSession, type Session } from './session';
import { DEVICE_PREFIX, upgradeStorage } from './storage/format';
import { openRows } from './storage/rows';
import { createUpdates, type Updates } from './updates';

export interface AppServices {
  appLock: AppLock;
  attention: AttentionStore;
  clock: Clock;
  device: Device;
  pinLock: PinLock;
  preferences: PreferencesService;
  session: Session;
  signIn: SignIn;
  toasts: ToastStore;
  updates: Updates;
  /** Loads what the device holds, once. It needs no network. */
  restore(): Promise<void>;
}

export function createAppServices(device: Device, openBackend: () => Backend): AppServices {
  const getBackend = once(openBackend);
  const rows = openRows(device.storage, DEVICE_PREFIX);
  const clock = createClock(rows);
  const pinLock = createPinLock(device);
  const preferences = createPreferences(rows, device);
  const request = createRequest(getBackend, clock, {
    fault: (error) => device.reportError(error),
    refusal(refusal): void {
      if (refusal.reason === 'update-required') updates.require(refusal.updateUrl ?? null);
      pinLock.noteRefusal(refusal);
      session.noteRefusal(refusal);
    },
  });
  const describeDevice = (): DeviceDetails => ({
    name: device.name,
    language: preferences.language(),
  });
  const updates = createUpdates(rows, request);
  const attention = createAttentionStore();
  const toasts = createToastStore();
  const appLock = createAppLock(device);
  const notifier = createNotifier({ appLock, attention, device, preferences, toasts });
  const session = createSession({
    device,
    getBackend,
    pinLock,
    request,
    updates,
    openMember: (userId) =>
      openMember(userId, {
        attention,
        request,
        clock,
        describeDevice,
        device,
        getBackend,
        notifier,
        pinLock,
        updates,
      }),
  });

  session.store.subscribe(({ member }) => {
    if (!member) appLock.forget().catch(device.reportError);
  });

  const restore = onceSuccessful(async (): Promise<void> => {
    await Promise.all([upgradeStorage(device.storage), updates.restore()]);
    await Promise.all([
      appLock.restore(),
      clock.restore(),
      pinLock.restore(),
      preferences.restore(),
      session.restore(),
    ]);
    background.register();
  });
  const background = createBackground({ attention, device, preferences, session, restore });
  watchAppState(device, appLock, attention);
  respondToTray({ attention, background, device, notifier });

  return {
    appLock,
    attention,
    clock,
    device,
    pinLock,
    preferences,
    session,
    signIn: createSignIn(request, getBackend, { describeDevice, pinLock }),
    toasts,
    updates,
    restore,
  };
}
