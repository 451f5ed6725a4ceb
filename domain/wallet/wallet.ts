// A member's wallet, and what may be spent from it.
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { baghdadDate, hasPassed, storedInstant, type Instant } from '../time';
import type { Hold } from './hold';

const dailyCashSchema = z.object({ inIqd: z.int(), outIqd: z.int(), at: storedInstant });
export type DailyCash = z.infer<typeof dailyCashSchema>;

export const walletSchema = z.object({
  balanceIqd: z.int(),
  heldIqd: z.int(),
  /** That of its latest ledger entry. */
  sequence: z.int().optional(),
  /** Sent on the Baghdad day of `lastSentAt`. No job resets it. */
  dailySentIqd: z.int(),
  lastSentAt: storedInstant.nullable(),
  /** Topped up and paid out on the Baghdad day of `at`. */
  dailyCash: dailyCashSchema.optional(),
  /** Only the operator undoes it. */
  isFrozenByOperator: z.boolean().optional(),
  /** Set while the member has frozen it, with the time at which that device signed in. */
  freeze: z.object({ signedInAt: storedInstant }).nullable().default(null),
  /** What may still leave while a first PIN is on probation. */
  cap: z.object({ leftIqd: z.int(), until: storedInstant }).nullable().default(null),
});
export type Wallet = z.infer<typeof walletSchema>;

export const EMPTY_WALLET: Wallet = {
  balanceIqd: 0,
  heldIqd: 0,
  dailySentIqd: 0,
  lastSentAt: null,
  freeze: null,
  cap: null,
};

export function spendableIqd({ balanceIqd, heldIqd }: Wallet): number {
  return balanceIqd - heldIqd;
}

export function activeCap({ cap }: Wallet, now: Instant): Wallet['cap'] {
  return cap && !hasPassed(cap.until, now) ? cap : null;
}

export function afterReleasing(wallet: Wallet, holds: Hold[]): Wallet {
  return { ...wallet, heldIqd: wallet.heldIqd - sumBy(holds, ({ amountIqd }) => amountIqd) };
}

/** Another server's clock may be ahead, so a later day counts too. */
export function countsForToday(at: Instant, now: Instant): boolean {
  return baghdadDate(at) >= baghdadDate(now);
}

export function sentTodayIqd({ dailySentIqd, lastSentAt }: Wallet, now: Instant): number {
  return lastSentAt !== null && countsForToday(lastSentAt, now) ? dailySentIqd : 0;
}

export function cashToday({ dailyCash }: Wallet, now: Instant): DailyCash {
  return dailyCash && countsForToday(dailyCash.at, now)
    ? dailyCash
    : { inIqd: 0, outIqd: 0, at: now };
}
