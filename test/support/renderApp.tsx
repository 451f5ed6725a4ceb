// The whole app on the phone's own adapters, with a scripted server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { refuse } from '@domain/result';
import { createPhoneDevice } from '@/native/phoneDevice';
import { createAppServices } from '@/services/appServices';
import { App } from '../../App';
import savedDevice from './storage/format-1.json';

// A screen's code is compiled when it is first shown.
configure({ asyncUtilTimeout: 60_000 });

let services;

// Services live outside React and fill their stores from real timers and storage, as on a phone, so
// no `act` could hold their updates. React then draws those by itself, and tests wait for the result,
// as inside Testing Library's own `waitFor`. Each `act` and `fireEvent` still turns this on for itself.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const appStateListeners = new Set();

// Each test is a new launch, which an earlier one's listeners do not hear.
beforeEach(() => {
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.requireMock('react-native-notify-kit').android.reboot();
});

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const listener of [...appStateListeners]) listener(state);
  });

afterEach(async () => {
  services?.session.store.getState().member?.close();
  await AsyncStorage.clear();
  jest.requireMock('expo-secure-store').items.clear();
});

/** `answers` holds the result of each action. The rest are unreachable. */
export async function renderApp({ isSignedIn = true, answers = {}, opensOn = 'Istikan' } = {}) {
  const errors = [];
  const device = createPhoneDevice((error) => errors.push(error));
  if (isSignedIn) {
    await device.storage.multiSet(Object.entries(savedDevice.rows));
    for (const [key, value] of Object.entries(savedDevice.secrets))
      await device.secureStore.setItem(key, value);
  }
  const functions = jest.fn(async ({ action }) => ({
    data: { result: answers[action] ?? refuse('unreachable'), serverNow: Date.now() },
  }));
  services = createAppServices({ ...device, languageTags: ['en'] }, () => ({ functions }));
  render(<App services={services} />);
  await screen.findByRole('heading', { name: opensOn });
  return { errors, functions, services, member: services.session.store.getState().member };
}

/** Clears the saved device's payment in doubt, and keeps it from deciding that it is offline. */
export function readyToPay({ connection, wallet }) {
  const stayOnline = () =>
    connection.isOffline() && connection.store.setState({ status: 'connecting' });
  connection.store.subscribe(stayOnline);
  act(() => {
    wallet.store.setState({ payment: null });
    stayOnline();
  });
}

export async function press(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(control));
}

/** Android's back button, as the screen beneath any sheet hears it. */
export const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));

/** Pulls the uppermost sheet down by its top, and lets go. */
export function dragSheet(distance) {
  const top = screen.getAllByTestId('sheet-top').at(-1);
  fireEvent(top, 'responderGrant', { nativeEvent: { pageY: 300 } });
  fireEvent(top, 'responderRelease', { nativeEvent: { pageY: 300 + distance } });
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
