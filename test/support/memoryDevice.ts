// A phone in memory, with the storage limits of Android.
import { randomUUID } from 'node:crypto';
import { succeed } from '@domain/result';
import { createMemoryCallTools } from './memoryCalls';
import { createIdleMediaTools, createMemoryFiles } from './memoryFiles';

export function createMemoryStorage({
  rows = {},
  totalBytes = 6_000_000,
  rowBytes = 2_000_000,
} = {}) {
  const bytesOf = (table) =>
    Object.entries(table).reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);
  const storage = {
    rows: { ...rows },
    totalBytes,
    usedBytes: () => bytesOf(storage.rows),
    getAllKeys: async () => Object.keys(storage.rows),
    multiGet: async (keys) => keys.map((key) => [key, storage.rows[key] ?? null]),
    async multiSet(entries) {
      const next = { ...storage.rows, ...Object.fromEntries(entries) };
      if (entries.some(([, value]) => Buffer.byteLength(value) > rowBytes))
        throw new Error('Row too big');
      if (bytesOf(next) > storage.totalBytes) throw new Error('database or disk is full');
      storage.rows = next;
    },
    async multiRemove(keys) {
      for (const key of keys) delete storage.rows[key];
    },
  };
  return storage;
}

export function createMemoryDevice(storage = createMemoryStorage()) {
  const secrets = new Map();
  const networkListeners = new Set();
  const device = {
    name: 'Test phone',
    storage,
    secrets,
    calls: createMemoryCallTools(),
    files: createMemoryFiles(),
    mediaTools: createIdleMediaTools(),
    errors: [],
    addressBook: succeed([]),
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    network: {
      watchMobileData: () => () => {},
      onChange(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
      announce: (isConnected) => networkListeners.forEach((listener) => listener(isConnected)),
    },
    appState: { currentState: 'active', addEventListener() {} },
    push: { register: async () => {}, unregister: async () => {}, onMessage() {} },
    tray: {
      shown: new Map(),
      show: async (notification) => device.tray.shown.set(notification.id, notification),
      dismiss: async (id) => device.tray.shown.delete(id),
      dismissAll: async () => device.tray.shown.clear(),
      onResponse() {},
    },
    languageTags: ['en'],
    newId: randomUUID,
    readAddressBook: async () => device.addressBook,
    moneyTones: 0,
    playMoneyTone: () => void (device.moneyTones += 1),
    reportError: (error) => void device.errors.push(error),
    switchDirection: async () => undefined,
  };
  return device;
}
