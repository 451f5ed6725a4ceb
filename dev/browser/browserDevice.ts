// A browser tab standing in for a phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { DONE, refuse, succeed } from '@domain/result';
import { playMoneyTone } from '@/native/moneyTone';
import { readPosition } from '@/native/position';
import type { Device, Network, SecureStore } from '@/types/device';
import { SAMPLE_ADDRESS_BOOK } from '../samples/people';
import { createBrowserCallTools } from './browserCallTools';
import { browserDocuments } from './browserDocuments';
import { browserFiles } from './browserFiles';
import { BrowserFrame, NoKeyboard } from './BrowserFrame';
import { BrowserMap } from './BrowserMap';
import { browserMediaTools } from './browserMediaTools';
import { browserPermissions } from './browserPermissions';
import { onDrop } from './browserShares';
import { onStep } from './browserSteps';
import { createBrowserTray } from './browserTray';
import { onAutoplayRefused } from './interruptedPlay';

const tabStore: SecureStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

const network: Network = {
  // Only a browser on a phone tells the kind of its connection.
  watchMobileData(listener) {
    const { connection } = navigator as { connection?: EventTarget & { type?: string } };
    const tell = (): void => listener(connection?.type === 'cellular');
    tell();
    connection?.addEventListener('change', tell);
    return () => connection?.removeEventListener('change', tell);
  },
  onChange(listener) {
    const listening = new AbortController();
    for (const event of ['online', 'offline']) {
      addEventListener(event, () => listener(navigator.onLine), { signal: listening.signal });
    }
    return () => listening.abort();
  },
};

export function createBrowserDevice(): Omit<Device, 'push'> {
  return {
    name: 'Browser',
    storage: AsyncStorage,
    secureStore: tabStore,
    calls: createBrowserCallTools(),
    documents: browserDocuments,
    files: browserFiles,
    mediaTools: browserMediaTools,
    network,
    appState: AppState,
    tray: createBrowserTray(),
    linksUrl: null,
    onShare: onDrop,
    onStep,
    onAutoplayRefused,
    languageTags: navigator.languages,
    newId: () => crypto.randomUUID(),
    readAddressBook: async () => succeed(SAMPLE_ADDRESS_BOOK),
    permissions: browserPermissions,
    confirmOwner: async ({ title }) =>
      confirm(`A phone would ask for a fingerprint or a face: ${title}`)
        ? DONE
        : refuse('owner-unconfirmed'),
    readPosition,
    openInMaps: null,
    openSettings: async () => alert('Permissions are under the icon beside the address bar.'),
    shareText: async (text) => prompt('A phone would open its share sheet with:', text),
    vibrate: () => undefined,
    // A page that has not been touched may not make a sound.
    playMoneyTone: () => navigator.userActivation.hasBeenActive && playMoneyTone(),
    // As an uncaught error, which fails a browser test.
    reportError: (error) => reportError(error),
    switchDirection: async () => undefined,
    Frame: BrowserFrame,
    KeyboardAvoider: NoKeyboard,
    MapView: BrowserMap,
  };
}
