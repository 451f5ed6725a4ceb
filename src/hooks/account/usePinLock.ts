// How long sign-in and the wallet stay locked after five wrong PINs.
import { useStore } from 'zustand';
import type { Instant } from '@domain/time';
import { useAppServices } from '@/context/services';
import { useCountdownMs } from '../useClock';

export function usePinLock(): {
  isLocked: boolean;
  remainingMs: number;
  lockedUntil: Instant | null;
  address?: string;
} {
  const lock = useStore(useAppServices().pinLock.store);
  const remainingMs = useCountdownMs(lock.lockedUntil);
  return { ...lock, isLocked: remainingMs > 0, remainingMs };
}
