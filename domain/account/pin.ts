// Counting wrong PINs and locking after five.
import { z } from 'zod';
import { DONE, refuse, type Refusal, type Result } from '../result';
import { hasPassed, MINUTE_MS, storedInstant, type Instant } from '../time';

export const PIN_TRIES = 5;
export const PIN_LOCK_MS = 30 * MINUTE_MS;
export const PIN_COST = 2 ** 15;

export const pinRecordSchema = z.object({
  pinSalt: z.string(),
  /** scrypt's N. Each PIN record keeps its own, so that new ones can be given a higher cost. */
  pinCost: z.int().default(PIN_COST),
  pinHash: z.string().nullable(),
  wrongTries: z.int(),
  lockedUntil: storedInstant.nullable(),
});
export type PinRecord = z.infer<typeof pinRecordSchema>;
export type PinTally = Pick<PinRecord, 'wrongTries' | 'lockedUntil'>;

export function lockRefusal(lockedUntil: Instant | null, now: Instant): Refusal | null {
  if (lockedUntil === null || hasPassed(lockedUntil, now)) return null;
  return refuse('pin-locked', { retryAt: lockedUntil });
}

export function countPinTry(
  { wrongTries }: PinTally,
  isRight: boolean,
  now: Instant,
): { tally: PinTally; verdict: Result } {
  if (isRight) return { tally: { wrongTries: 0, lockedUntil: null }, verdict: DONE };

  const triesLeft = PIN_TRIES - wrongTries - 1;
  if (triesLeft > 0) {
    return {
      tally: { wrongTries: wrongTries + 1, lockedUntil: null },
      verdict: refuse('pin-wrong', { triesLeft }),
    };
  }
  const lockedUntil = now + PIN_LOCK_MS;
  return {
    tally: { wrongTries: 0, lockedUntil },
    verdict: refuse('pin-locked', { retryAt: lockedUntil }),
  };
}
