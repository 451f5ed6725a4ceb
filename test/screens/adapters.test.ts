import NetInfo from '@react-native-community/netinfo';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { AppState } from 'react-native';
import { readAddressBook } from '@/native/addressBook';
import { createNetwork } from '@/native/network';
import { createSecureStore } from '@/native/secureStore';

const keychain = jest.requireMock('expo-secure-store');
const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';

test('the secure store takes Firebase’s key and a long value, and removes all of it', async () => {
  const store = createSecureStore();
  for (const value of ['🌹س'.repeat(3000), 'short']) {
    await store.setItem(FIREBASE_KEY, value);
    expect(await store.getItem(FIREBASE_KEY)).toBe(value);
  }
  await store.removeItem(FIREBASE_KEY);
  expect([await store.getItem(FIREBASE_KEY), keychain.items.size]).toEqual([null, 0]);
});

test('a write that dies halfway leaves the earlier session whole', async () => {
  const store = createSecureStore();
  await store.setItem(FIREBASE_KEY, 'a'.repeat(3000));
  keychain.setItemAsync.mockRejectedValueOnce(new Error('Killed'));
  await expect(store.setItem(FIREBASE_KEY, 'b'.repeat(3000))).rejects.toThrow('Killed');
  expect(await store.getItem(FIREBASE_KEY)).toBe('a'.repeat(3000));
});

test('the network reports real changes and a return from the background, and no repeats', () => {
  const heard = [];
  createNetwork().onChange((isConnected) => heard.push(isConnected));
  const [onNetInfo] = NetInfo.addEventListener.mock.lastCall;
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  for (const type of ['wifi', 'wifi', 'none', 'cellular', 'cellular'])
    onNetInfo({ type, isConnected: type !== 'none' });
  for (const state of ['inactive', 'active', 'background', 'inactive', 'active']) onAppState(state);
  expect(heard).toEqual([false, true, true]);
});

test('the address book copes with a contact that has no name or no number', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Contact.getAllDetails.mockResolvedValueOnce([
    { fullName: null, phones: [{ number: '0770' }, {}] },
  ]);
  expect(await readAddressBook()).toEqual({ ok: true, value: [{ name: '', numbers: ['0770'] }] });
});
