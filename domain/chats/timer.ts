// Disappearing messages. A message holds its timer, and its expiry is derived from server time.
import { z } from 'zod';
import { hasPassed, SECOND_MS, type Instant } from '../time';

export const TIMERS_SECONDS = [86_400, 604_800] as const;
export const timerSchema = z.literal(TIMERS_SECONDS);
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
  return TIMERS_SECONDS.find((seconds) => timers.includes(seconds));
}
