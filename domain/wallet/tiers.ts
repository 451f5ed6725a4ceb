// How much a wallet may hold, and how much cash may go in and out of it in a day.
import { z } from 'zod';
import { isUnderAge, type Account } from '../account/account';
import type { Instant } from '../time';

const limitSchema = z.int().positive();
const tierLimitsSchema = z.object({
  balanceIqd: limitSchema,
  dailyCashInIqd: limitSchema,
  dailyCashOutIqd: limitSchema,
});
export type TierLimits = z.infer<typeof tierLimitsSchema>;

export const tiersSchema = z.object({
  basic: tierLimitsSchema,
  standard: tierLimitsSchema,
  verified: tierLimitsSchema,
});
export type Tiers = z.infer<typeof tiersSchema>;
export type Tier = keyof Tiers;

function limitsDefaultingTo(amountIqd: number): z.ZodPrefault<z.ZodType<TierLimits>> {
  const limit = limitSchema.default(amountIqd);
  return z
    .strictObject({ balanceIqd: limit, dailyCashInIqd: limit, dailyCashOutIqd: limit })
    .prefault({});
}

/** A section of the operator's settings. Any figure may be left out. */
export const tierSettingsSchema: z.ZodType<Tiers> = z
  .strictObject({
    basic: limitsDefaultingTo(500_000),
    standard: limitsDefaultingTo(5_000_000),
    verified: limitsDefaultingTo(25_000_000),
  })
  .prefault({});

export const DEFAULT_TIERS = tierSettingsSchema.parse(undefined);

/** An identity card does not lift a teenager, or someone with no mobile number. */
export function tierOf(account: Account, now: Instant): Tier {
  if (isUnderAge(account, now) || !account.phone) return 'basic';
  return account.identityCheckedAt ? 'verified' : 'standard';
}
