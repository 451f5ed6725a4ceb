// The little of React Native that the app needs with no screen. As on Android, timers run only
// while the app is in front or a headless task is under way.
import { EventEmitter } from 'node:events';
import { createAndroidNotifications } from './androidNotifications';
import { installPhoneTimers } from './phoneTimers';

const events = new EventEmitter();
const taskProviders = new Map();
const runningTasks = new Set();

function addListener(name, listener) {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}

export const AppState = { currentState: 'active', addEventListener: addListener };
const isInFront = () => AppState.currentState === 'active';

export function setAppState(state) {
  AppState.currentState = state;
  events.emit('change', state);
}

export async function runHeadless(task) {
  runningTasks.add(task);
  await task().finally(() => runningTasks.delete(task));
}

export const timers = installPhoneTimers(() => isInFront() || runningTasks.size > 0);

export const android = createAndroidNotifications({
  isInFront,
  emit: (name, event) => events.emit(name, event),
  startTask: (name, input) => runHeadless(() => taskProviders.get(name)()(input)),
});

/** Ends the app's process. What Android has scheduled stays. */
export function powerOff() {
  events.removeAllListeners('change');
  runningTasks.clear();
  timers.clear();
  android.reboot();
}

export const AppRegistry = {
  registerHeadlessTask: (name, provider) => taskProviders.set(name, provider),
};
export const Platform = { OS: 'android' };
export const TurboModuleRegistry = { getEnforcing: () => android.nativeModule };
export class NativeEventEmitter {
  addListener = addListener;
}
