// The private, server-written side of a member.
import { z } from 'zod';
import { governorateSchema } from '../agents/governorates';
import { openEnum } from '../builds';
import { languageSchema } from '../language';
import { suspensionSchema } from '../moderation/suspension';
import { DONE, refuse, type Result } from '../result';
import { statusAudienceSchema } from '../statuses/audience';
import { hasPassed, storedInstant, type Instant } from '../time';
import type { Address, AddressKind } from './address';
import { isMinor } from './birthDate';
import { pinResetSchema } from './pinReset';
import { sessionFields, sessionSchema } from './sessions';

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
  /** Absent until it is chosen. Read it with `isPrivateAccount`. */
  isPrivate: z.boolean().optional(),
  hidesReadReceipts: z.boolean().optional(),
  hasPin: z.boolean(),
  twoFactorEnabled: z.boolean(),
  /** A copy of the PIN record's lock, so that every device can count it down. */
  pinLockedUntil: storedInstant.nullable(),
  pinReset: pinResetSchema.nullable(),
  /** A first PIN from a new device, with the time at which that device signed in. */
  pinProbation: z
    .object({ signedInAt: storedInstant, until: storedInstant })
    .nullable()
    .default(null),
  ...sessionFields,
  /** It outlives its session, so that signing out again does not hide a sign-in. */
  lastSignIn: sessionSchema.nullable().default(null),
  lastSignInWithoutPinAt: storedInstant.nullable().default(null),
  lastUsedAt: storedInstant.nullable().default(null),
  language: languageSchema.default('ar'),
  suspension: suspensionSchema.nullable(),
  /** Set by the operator. Nobody can sign in. */
  isDisabled: z.boolean().optional(),
  /** When an agent saw the member's identity card. */
  identityCheckedAt: storedInstant.nullish(),
  deletionRequestedAt: storedInstant.nullable(),
  /** Set with the request. It leads the operator to the wallet after the purge. */
  claimReference: z.string().nullable().default(null),
  createdAt: storedInstant,
});
export type Account = z.infer<typeof accountSchema>;

export function hasProfile(account: Account): boolean {
  return account.birthDate !== null;
}

export function addressesOf(account: Pick<Account, AddressKind>): Address[] {
  return (['phone', 'email'] as const).flatMap((kind) =>
    account[kind] ? [{ kind, value: account[kind] }] : [],
  );
}

/** Staff hold other people's money and reports, so a code alone must not open their console. */
export function checkRole(account: Account, role: Role): Result {
  if (account.role !== role) return refuse('not-allowed');
  return account.twoFactorEnabled ? DONE : refuse('two-factor-required');
}

export function isUnderAge({ birthDate }: Account, now: Instant): boolean {
  return birthDate !== null && isMinor(birthDate, now);
}

export function isPrivateAccount(account: Account, now: Instant): boolean {
  return account.isPrivate ?? isUnderAge(account, now);
}

export function isSuspended({ suspension }: Account, now: Instant): boolean {
  return suspension !== null && (suspension.until === null || !hasPassed(suspension.until, now));
}
