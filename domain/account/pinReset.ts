// Resetting a forgotten PIN. The wait gives the owner time to stop someone who took their SIM.
import { z } from 'zod';
import { DAY_MS, hasPassed, storedInstant, type Instant } from '../time';

export const PIN_RESET_WAIT_MS = 7 * DAY_MS;
// A reset that stayed ready for ever would spare a later thief the wait.
const READY_FOR_MS = 7 * DAY_MS;

export const pinResetSchema = z.object({
  /** Only a code to the address that began it can finish it. */
  addressKind: z.enum(['phone', 'email']),
  readyAt: storedInstant,
});
export type PinReset = z.infer<typeof pinResetSchema>;

export function pendingReset(reset: PinReset | null, now: Instant): PinReset | null {
  return reset && !hasPassed(reset.readyAt + READY_FOR_MS, now) ? reset : null;
}
