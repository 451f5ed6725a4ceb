// The optional lock on the whole app, which the phone's own fingerprint, face or screen lock opens.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DONE, type Result } from '@domain/result';
import { MINUTE_MS } from '@domain/time';
import type { Device, OwnerPrompt } from '@/types/device';

const KEY = 'locksApp';
// Long enough to pick a photo or copy a code from another app.
const GRACE_MS = MINUTE_MS;

interface AppLockState {
  isOn: boolean;
  /** open → away on leaving the app. Then back to open within the grace, or else to locked. */
  phase: 'open' | 'away' | 'locked';
}

export interface AppLock {
  store: StoreApi<AppLockState>;
  restore(): Promise<void>;
  /** For each new window, before it opens a sheet: a sheet copies the setting only as it opens. */
  protectWindow(): Promise<void>;
  noteForeground(isInForeground: boolean): void;
  unlock(prompt: OwnerPrompt): Promise<Result>;
  /** Either way, it takes the phone's owner. */
  turn(isOn: boolean, prompt: OwnerPrompt): Promise<Result>;
  /** At sign-out, so that the next member does not inherit it. */
  forget(): Promise<void>;
}

export function createAppLock(device: Device): AppLock {
  const { secureStore } = device;
  const store = createStore<AppLockState>(() => ({ isOn: false, phase: 'open' }));
  let leftAt = 0;

  async function save(isOn: boolean): Promise<void> {
    await (isOn ? secureStore.setItem(KEY, 'on') : secureStore.removeItem(KEY));
    if (isOn !== store.getState().isOn) await device.hideFromRecents?.(isOn);
    store.setState({ isOn, phase: 'open' });
  }

  return {
    store,
    async restore() {
      if (await secureStore.getItem(KEY)) store.setState({ isOn: true, phase: 'locked' });
    },
    async protectWindow() {
      if (store.getState().isOn) await device.hideFromRecents?.(true).catch(device.reportError);
    },
    noteForeground(isInForeground) {
      const { isOn, phase } = store.getState();
      if (isOn && phase === 'open' && !isInForeground) {
        leftAt = Date.now();
        store.setState({ phase: 'away' });
      } else if (phase === 'away' && isInForeground) {
        // Setting the phone's clock back earns no grace.
        const awayMs = Date.now() - leftAt;
        store.setState({ phase: awayMs >= 0 && awayMs < GRACE_MS ? 'open' : 'locked' });
      }
    },
    async unlock(prompt) {
      const proof = await device.confirmOwner(prompt);
      if (!proof.ok && proof.reason !== 'no-screen-lock') return proof;
      // Only its owner can have removed the phone's screen lock, and they must not be shut out.
      await save(proof.ok);
      return DONE;
    },
    async turn(isOn, prompt) {
      const proof = await device.confirmOwner(prompt);
      if (proof.ok) await save(isOn);
      return proof;
    },
    forget: () => save(false),
  };
}
