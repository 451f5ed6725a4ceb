// The real adapters, gathered for an entry to hand in.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, Linking, Platform, Share } from 'react-native';
import type { Device } from '@/types/device';
import { readAddressBook } from './addressBook';
import { createPhoneCallTools } from './calls/phoneCallTools';
import { confirmOwner } from './confirmOwner';
import { phoneDocuments } from './documents';
import { phoneFiles } from './files';
import { onShare } from './incomingShares';
import { PhoneFrame, PhoneKeyboardAvoider, switchDirection } from './layout';
import { limitStreamCache, phoneMediaTools } from './mediaTools';
import { playMoneyTone } from './moneyTone';
import { createNetwork } from './network';
import { createPhoneNotifications } from './notifications/phoneNotifications';
import { openInMaps } from './otherApps';
import { phonePermissions } from './permissions';
import { canShowMap, PhoneMap } from './PhoneMap';
import { readPosition } from './position';
import { hideFromRecents } from './recents';
import { createSecureStore } from './secureStore';

function nameOfPhone(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createPhoneDevice(
  reportError: Device['reportError'],
  linksUrl: string | null = null,
): Device {
  const { push, tray } = createPhoneNotifications(reportError);
  limitStreamCache().catch(reportError);
  return {
    name: nameOfPhone(),
    storage: AsyncStorage,
    secureStore: createSecureStore(),
    calls: createPhoneCallTools(reportError),
    documents: phoneDocuments,
    files: phoneFiles,
    mediaTools: phoneMediaTools,
    network: createNetwork(),
    appState: AppState,
    push,
    tray,
    linksUrl,
    onShare,
    hideFromRecents: Platform.OS === 'android' ? hideFromRecents : undefined,
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    newId: randomUUID,
    readAddressBook,
    permissions: phonePermissions,
    confirmOwner,
    readPosition,
    openInMaps,
    openSettings: () => Linking.openSettings(),
    shareText: (message) => Share.share({ message }),
    vibrate(feeling) {
      const { Success, Error: Failure } = NotificationFeedbackType;
      notificationAsync(feeling === 'success' ? Success : Failure).catch(reportError);
    },
    playMoneyTone,
    reportError,
    // A service that outlived the restart would have lost the task that keeps the timers going.
    switchDirection: (direction) => switchDirection(direction, push.unregister),
    Frame: PhoneFrame,
    KeyboardAvoider: PhoneKeyboardAvoider,
    MapView: canShowMap() ? PhoneMap : null,
  };
}
