// How long sign-in and the wallet stay locked after five wrong PINs.
import { useStore } from 'zustand';
import { useAppServices } from '@/context/services';
import { useCountdownMs } from '../useClock';

export function usePinLock(): { isLocked: boolean; remainingMs: number } {
  const { lockedUntil } = useStore(useAppServices().pinLock.store);
  const remainingMs = useCountdownMs(lockedUntil);
  return { isLocked: remainingMs > 0, remainingMs };
}
