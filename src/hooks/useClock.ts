// The corrected time, for screens.
import { useCallback, useSyncExternalStore } from 'react';
import { hasPassed, MINUTE_MS, SECOND_MS, startOfBaghdadDay, type Instant } from '@domain/time';
import { useAppServices } from '@/context/services';

function useSampled(everyMs: number | null, sample: () => number): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = everyMs === null ? undefined : setInterval(onTick, everyMs);
      return () => clearInterval(timer);
    },
    [everyMs],
  );
  return useSyncExternalStore(subscribe, sample);
}

export function useNow(): () => Instant {
  return useAppServices().clock.now;
}

/** The start of today, so that "Today" becomes "Yesterday" on a screen left open. */
export function useToday(): Instant {
  const now = useNow();
  return useSampled(MINUTE_MS, () => new Date(now()).setHours(0, 0, 0, 0));
}

export function useBaghdadToday(): Instant {
  const now = useNow();
  return useSampled(SECOND_MS, () => startOfBaghdadDay(now()));
}

/** The latest of the deadlines to have passed, or zero. It stands for "now" in judging them. */
export function useLastPassed(deadlines: Instant[]): Instant {
  const now = useNow();
  return useSampled(deadlines.length > 0 ? SECOND_MS : null, () =>
    Math.max(0, ...deadlines.filter((deadline) => hasPassed(deadline, now()))),
  );
}

/** The time to the nearest half minute, for words that go stale slowly. */
export function useRoughNow(): Instant {
  const now = useNow();
  const stepMs = MINUTE_MS / 2;
  return useSampled(stepMs, () => Math.round(now() / stepMs) * stepMs);
}

/** The time since a start, in whole seconds' worth of milliseconds. */
export function useElapsedMs(startedAt: Instant | null): number {
  const now = useNow();
  return useSampled(startedAt === null ? null : SECOND_MS / 4, () =>
    startedAt === null ? 0 : Math.max(0, Math.floor((now() - startedAt) / SECOND_MS)) * SECOND_MS,
  );
}

/** The time left, in whole seconds' worth of milliseconds. Zero once it has passed. */
export function useCountdownMs(deadline: Instant | null): number {
  const now = useNow();
  return useSampled(
    deadline === null ? null : SECOND_MS / 2,
    () => Math.max(0, Math.ceil(((deadline ?? 0) - now()) / SECOND_MS)) * SECOND_MS,
  );
}
