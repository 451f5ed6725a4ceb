// Disappearing messages. A message holds its timer, and its expiry is derived from server time.
import { z } from 'zod';
import { hasPassed, SECOND_MS, type Instant } from '../time';

export const TIMERS_SECONDS = [86_400, 604_800] as const;
/** Any length, so that a message with a newer build's timer still disappears. */
export const timerSchema = z.int().positive();
export type TimerSeconds = z.infer<typeof timerSchema>;

interface Timed {
  createdAt: Instant;
  timerSeconds?: TimerSeconds;
}

/** Infinity for a message with no timer. */
export function expiryOf({ createdAt, timerSeconds }: Timed): Instant {
  return createdAt + (timerSeconds ?? Infinity) * SECOND_MS;
}

export function hasExpired(message: Timed, now: Instant): boolean {
  return hasPassed(expiryOf(message), now);
}

export function shortestTimer(
  ...timers: (TimerSeconds | null | undefined)[]
): TimerSeconds | undefined {
  const shortest = Math.min(...timers.map((seconds) => seconds ?? Infinity));
  return shortest < Infinity ? shortest : undefined;
}
