// The private, server-written side of a member.
import { z } from 'zod';
import { governorateSchema } from '../agents/governorates';
import { openEnum } from '../builds';
import { suspensionSchema } from '../moderation/suspension';
import { statusAudienceSchema } from '../statuses/audience';
import { hasPassed, storedInstant, type Instant } from '../time';
import { isMinor } from './birthDate';
import { pinResetSchema } from './pinReset';
import { endedSessionsSchema } from './sessions';

export const roleSchema = z.enum(['member', 'agent', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

export const accountSchema = z.object({
  role: openEnum(roleSchema, 'member'),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** Null until the profile is set up. */
  birthDate: z.string().nullable(),
  memberCode: z.string(),
  governorate: governorateSchema.nullable(),
  activitySeenAt: storedInstant,
  /** What the status editor starts with. Contacts, until the member chooses. */
  statusAudience: statusAudienceSchema.optional(),
  hasPin: z.boolean(),
  twoFactorEnabled: z.boolean(),
  /** A copy of the PIN record's lock, so that every device can count it down. */
  pinLockedUntil: storedInstant.nullable(),
  pinReset: pinResetSchema.nullable(),
  endedSessions: endedSessionsSchema.nullable(),
  suspension: suspensionSchema.nullable(),
  deletionRequestedAt: storedInstant.nullable(),
  /** Set with the request. It leads the operator to the wallet after the purge. */
  claimReference: z.string().nullable().default(null),
  createdAt: storedInstant,
});
export type Account = z.infer<typeof accountSchema>;

export function hasProfile(account: Account): boolean {
  return account.birthDate !== null;
}

export function isUnderAge({ birthDate }: Account, now: Instant): boolean {
  return birthDate !== null && isMinor(birthDate, now);
}

export function isSuspended({ suspension }: Account, now: Instant): boolean {
  return suspension !== null && (suspension.until === null || !hasPassed(suspension.until, now));
}
