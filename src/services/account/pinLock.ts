// The device's memory of a PIN lock, so that its countdown survives a restart.
// It only ever repeats what the server said.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Refusal } from '@domain/result';
import type { Instant } from '@domain/time';
import type { Device } from '@/types/device';

const KEY = 'pinLockedUntil';

interface PinLockState {
  lockedUntil: Instant | null;
}

export interface PinLock {
  store: StoreApi<PinLockState>;
  restore(): Promise<void>;
  set(lockedUntil: Instant | null): void;
  noteRefusal(refusal: Refusal): void;
}

export function createPinLock({ secureStore, reportError }: Device): PinLock {
  const store = createStore<PinLockState>(() => ({ lockedUntil: null }));

  function set(lockedUntil: Instant | null): void {
    if (lockedUntil === store.getState().lockedUntil) return;
    store.setState({ lockedUntil });
    const saving = lockedUntil
      ? secureStore.setItem(KEY, String(lockedUntil))
      : secureStore.removeItem(KEY);
    saving.catch(reportError);
  }

  return {
    store,
    async restore() {
      store.setState({ lockedUntil: Number(await secureStore.getItem(KEY)) || null });
    },
    set,
    noteRefusal({ reason, retryAt }) {
      if (reason === 'pin-locked' && retryAt) set(retryAt);
    },
  };
}
