// Money set aside for a withdrawal. It writes no ledger entry until it is paid, and it ends once.
import { z } from 'zod';
import { DAY_MS, hasPassed, storedInstant, type Instant } from '../time';

export const HOLD_LIFETIME_MS = DAY_MS;
export const MAX_PENDING_WITHDRAWALS = 5;

export const holdSchema = z.object({
  /** Also the reference of the entries that pay it. */
  id: z.string(),
  userId: z.string(),
  amountIqd: z.int(),
  code: z.string(),
  state: z.enum(['pending', 'completed', 'expired', 'cancelled']),
  agentId: z.string().nullable(),
  createdAt: storedInstant,
  expiresAt: storedInstant,
});
export type Hold = z.infer<typeof holdSchema>;
export type HoldState = Hold['state'];

/** Expired, though nothing has released it yet. */
export function hasLapsed({ state, expiresAt }: Hold, now: Instant): boolean {
  return state === 'pending' && hasPassed(expiresAt, now);
}

export function stateOf(hold: Hold, now: Instant): HoldState {
  return hasLapsed(hold, now) ? 'expired' : hold.state;
}
