// A member's wallet, and what may be spent from it.
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { baghdadDate, storedInstant, type Instant } from '../time';
import type { Hold } from './hold';

export const walletSchema = z.object({
  balanceIqd: z.int(),
  heldIqd: z.int(),
  /** Sent on the Baghdad day of `lastSentAt`. No job resets it. */
  dailySentIqd: z.int(),
  lastSentAt: storedInstant.nullable(),
});
export type Wallet = z.infer<typeof walletSchema>;

export const EMPTY_WALLET: Wallet = {
  balanceIqd: 0,
  heldIqd: 0,
  dailySentIqd: 0,
  lastSentAt: null,
};

export function spendableIqd({ balanceIqd, heldIqd }: Wallet): number {
  return balanceIqd - heldIqd;
}

export function afterReleasing(wallet: Wallet, holds: Hold[]): Wallet {
  return { ...wallet, heldIqd: wallet.heldIqd - sumBy(holds, ({ amountIqd }) => amountIqd) };
}

export function sentTodayIqd({ dailySentIqd, lastSentAt }: Wallet, now: Instant): number {
  return lastSentAt !== null && baghdadDate(lastSentAt) >= baghdadDate(now) ? dailySentIqd : 0;
}
