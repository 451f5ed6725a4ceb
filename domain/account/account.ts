// The private, server-written side of a member.
import { z } from 'zod';
import { hasPassed, storedInstant, type Instant } from '../time';

export const roleSchema = z.enum(['member', 'agent', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

export const accountSchema = z.object({
  role: roleSchema,
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** Null until the profile is set up. */
  birthDate: z.string().nullable(),
  hasPin: z.boolean(),
  twoFactorEnabled: z.boolean(),
  /** A copy of the guard's lock, so that every device can count it down. */
  pinLockedUntil: storedInstant.nullable(),
  /** `until` is null for a permanent suspension. */
  suspension: z.object({ until: storedInstant.nullable() }).nullable(),
  deletionRequestedAt: storedInstant.nullable(),
  createdAt: storedInstant,
});
export type Account = z.infer<typeof accountSchema>;

export function hasProfile(account: Account): boolean {
  return account.birthDate !== null;
}

export function isSuspended({ suspension }: Account, now: Instant): boolean {
  return suspension !== null && (suspension.until === null || !hasPassed(suspension.until, now));
}
