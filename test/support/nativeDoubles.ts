// Doubles for what has native code or needs a network. The app's own adapters run for real.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `istikan://${path}`,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn(async () => ({})) },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  dismissNotificationAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setBadgeCountAsync: jest.fn(async () => true),
  setNotificationCategoryAsync: jest.fn(async () => ({})),
  setNotificationHandler: jest.fn(),
}));
jest.mock('react-native-notify-kit', () => {
  const { AppRegistry, AppState, DeviceEventEmitter, NativeModules } =
    jest.requireActual('react-native');
  const { createAndroidNotifications } = jest.requireActual('./androidNotifications');
  const providers = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => providers.set(name, provider));
  const android = createAndroidNotifications({
    isInFront: () => AppState.currentState === 'active',
    emit: (name, event) => DeviceEventEmitter.emit(name, event),
    startTask: (name, input) => providers.get(name)()(input),
  });
  NativeModules.NotifeeApiModule = android.nativeModule;
  return { ...jest.requireActual('react-native-notify-kit'), __esModule: true, android };
});
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => {
  const reasons = new Set();
  return {
    reasons,
    activateKeepAwakeAsync: async (reason) => reasons.add(reason),
    deactivateKeepAwake: async (reason) => reasons.delete(reason),
    useKeepAwake: jest.fn(),
  };
});

// With the real library's limits on keys and sizes.
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    deleteItemAsync: async (key) => items.delete(key),
    setItemAsync: jest.fn(async (key, value) => {
      if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) throw new Error('Refused');
      items.set(key, value);
    }),
  };
});

jest.mock('firebase/app', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: () => () => {}, signOut: async () => {} }));
jest.mock('firebase/functions', () => ({ httpsCallable: (answer) => answer }));
