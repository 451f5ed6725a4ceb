// The device's memory of a PIN lock, so that its countdown survives a restart.
// It only ever repeats what the server said.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Refusal } from '@domain/result';
import type { Instant } from '@domain/time';
import type { Device } from '@/types/device';

const KEY = 'pinLockedUntil';

interface PinLockState {
  lockedUntil: Instant | null;
  /** The number or e-mail address that is locked, when nobody is signed in. */
  address?: string;
}

export interface PinLock {
  store: StoreApi<PinLockState>;
  restore(): Promise<void>;
  set(lockedUntil: Instant | null, address?: string): void;
  noteRefusal(refusal: Refusal): void;
}

export function createPinLock({ secureStore, reportError }: Device): PinLock {
  const store = createStore<PinLockState>(() => ({ lockedUntil: null }));

  function set(lockedUntil: Instant | null, address?: string): void {
    const known = store.getState();
    if (lockedUntil === known.lockedUntil && address === known.address) return;
    store.setState({ lockedUntil, address });
    const saving = lockedUntil
      ? secureStore.setItem(KEY, [lockedUntil, address].join(' ').trim())
      : secureStore.removeItem(KEY);
    saving.catch(reportError);
  }

  return {
    store,
    async restore() {
      const [lockedUntil, address] = (await secureStore.getItem(KEY))?.split(' ') ?? [];
      store.setState({ lockedUntil: Number(lockedUntil) || null, address });
    },
    set,
    noteRefusal({ reason, retryAt }) {
      if (reason === 'pin-locked' && retryAt) set(retryAt);
    },
  };
}
