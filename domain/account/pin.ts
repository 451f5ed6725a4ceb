// Counting wrong PINs and locking after five.
import { z } from 'zod';
import { DONE, refuse, type Refusal, type Result } from '../result';
import { DAY_MS, hasPassed, MINUTE_MS, storedInstant, type Instant } from '../time';

export const PIN_TRIES = 5;
export const PIN_LOCK_MS = 30 * MINUTE_MS;
export const PIN_COST = 2 ** 15;
const SHORT_LOCKS = 3;
const LONG_LOCK_MS = DAY_MS;

const tallySchema = z.object({
  wrongTries: z.int(),
  lockedUntil: storedInstant.nullable(),
  locksInARow: z.int().default(0),
});
export type PinTally = z.infer<typeof tallySchema>;

export const CLEAN_TALLY: PinTally = { wrongTries: 0, lockedUntil: null, locksInARow: 0 };

export const pinRecordSchema = tallySchema.extend({
  pinSalt: z.string(),
  /** scrypt's N. Each PIN record keeps its own, so that new ones can be given a higher cost. */
  pinCost: z.int().default(PIN_COST),
  pinHash: z.string().nullable(),
  /** The sessions that have given the right PIN. */
  confirmedIds: z.array(z.string()).default([]),
  /** Tries at sign-in and from newer, unconfirmed devices count apart: they must not lock the owner out. */
  unconfirmed: tallySchema.default(CLEAN_TALLY),
});
export type PinRecord = z.infer<typeof pinRecordSchema>;

export function lockRefusal(tallies: PinTally[], now: Instant): Refusal | null {
  const retryAt = Math.max(...tallies.map(({ lockedUntil }) => lockedUntil ?? 0));
  return hasPassed(retryAt, now) ? null : refuse('pin-locked', { retryAt });
}

export function countPinTry(
  { wrongTries, locksInARow }: PinTally,
  isRight: boolean,
  now: Instant,
): { tally: PinTally; verdict: Result } {
  if (isRight) return { tally: CLEAN_TALLY, verdict: DONE };

  const triesLeft = PIN_TRIES - wrongTries - 1;
  if (triesLeft > 0) {
    return {
      tally: { wrongTries: wrongTries + 1, lockedUntil: null, locksInARow },
      verdict: refuse('pin-wrong', { triesLeft }),
    };
  }
  const lockedUntil = now + (locksInARow < SHORT_LOCKS ? PIN_LOCK_MS : LONG_LOCK_MS);
  return {
    tally: { wrongTries: 0, lockedUntil, locksInARow: locksInARow + 1 },
    verdict: refuse('pin-locked', { retryAt: lockedUntil }),
  };
}
