// Money set aside for a withdrawal or an Eidiya. It writes no ledger entry until it is paid, and it
// ends once.
import { z } from 'zod';
import { DAY_MS, hasPassed, storedInstant, type Instant } from '../time';
import { eidiyaSchema } from './eidiya';

export const HOLD_LIFETIME_MS = DAY_MS;
export const MAX_PENDING_WITHDRAWALS = 5;

const anyHoldSchema = z.object({
  /** Also the reference of the entries that pay a withdrawal, or the id of an Eidiya's card. */
  id: z.string(),
  userId: z.string(),
  /** An Eidiya's falls with each share that is opened. */
  amountIqd: z.int(),
  state: z.enum(['pending', 'completed', 'expired', 'cancelled']),
  createdAt: storedInstant,
  expiresAt: storedInstant,
});

export const withdrawalSchema = anyHoldSchema.extend({
  kind: z.literal('withdrawal').default('withdrawal'),
  code: z.string(),
  agentId: z.string().nullable(),
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

export const eidiyaHoldSchema = anyHoldSchema.extend({ ...eidiyaSchema.shape, chatId: z.string() });
export type EidiyaHold = z.infer<typeof eidiyaHoldSchema>;

export const holdSchema = z.union([withdrawalSchema, eidiyaHoldSchema]);
export type Hold = z.infer<typeof holdSchema>;
export type HoldState = Hold['state'];

/** The writer draws its id, and a withdrawal's code. */
export type PlannedHold = Omit<Withdrawal, 'id' | 'code'> | Omit<EidiyaHold, 'id'>;

export function newHold(
  userId: string,
  amountIqd: number,
  now: Instant,
): Omit<z.infer<typeof anyHoldSchema>, 'id'> {
  return { userId, amountIqd, state: 'pending', createdAt: now, expiresAt: now + HOLD_LIFETIME_MS };
}

export function heldIqdOf({ state, amountIqd }: Hold): number {
  return state === 'pending' ? amountIqd : 0;
}

/** Expired, though nothing has released it yet. */
export function hasLapsed({ state, expiresAt }: Hold, now: Instant): boolean {
  return state === 'pending' && hasPassed(expiresAt, now);
}

export function stateOf(hold: Hold, now: Instant): HoldState {
  return hasLapsed(hold, now) ? 'expired' : hold.state;
}

export function countPending(holds: Hold[], kind: Hold['kind'], now: Instant): number {
  return holds.filter((hold) => hold.kind === kind && stateOf(hold, now) === 'pending').length;
}
