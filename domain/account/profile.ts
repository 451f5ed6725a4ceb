// What others see of a member: their name and username.
import { z } from 'zod';
import { mediaKeySchema } from '../media/file';
import { refuse, succeed, type Result } from '../result';
import { foldTyped, isBlank, isLongerThan, tidyLine } from '../text';
import { typedInput } from '../validation';

export const MAX_NAME_CHARACTERS = 40;
export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 24;
const MAX_TYPED_LENGTH = 400;

const STAFF_WORDS =
  /^(admin|administrator|agent|help|moderator|official|root|security|staff|support|system|wallet)$/;

export function parseDisplayName(typed: string): Result<string> {
  if (typed.length > MAX_TYPED_LENGTH) return refuse('name-too-long');
  const name = tidyLine(typed);
  if (isBlank(name)) return refuse('name-empty');
  return isLongerThan(name, MAX_NAME_CHARACTERS) ? refuse('name-too-long') : succeed(name);
}

export function parseUsername(typed: string): Result<string> {
  if (typed.length > MAX_TYPED_LENGTH) return refuse('username-length');
  const username = foldTyped(typed).toLowerCase().replace(/^@|@$/, '');
  if (!/^[a-z0-9_]*$/.test(username)) return refuse('username-characters');
  if (username.length < MIN_USERNAME_LENGTH || username.length > MAX_USERNAME_LENGTH) {
    return refuse('username-length');
  }
  return succeed(username);
}

/** Names that could pass for Istikan's own, with or without digits and underscores. */
export function isReservedUsername(username: string): boolean {
  const letters = username.replace(/[\d_]/g, '');
  return STAFF_WORDS.test(letters) || letters.includes('istikan');
}

export const profileFormSchema = z.strictObject({
  displayName: typedInput(parseDisplayName),
  username: typedInput(parseUsername),
});
export type ProfileForm = z.infer<typeof profileFormSchema>;

export const profileSchema = z.object({
  displayName: z.string(),
  username: z.string(),
  isAgent: z.boolean(),
  avatarKey: mediaKeySchema.nullish(),
  bio: z.string().optional(),
  /** A copy of the account's, for other people's screens. */
  isPrivate: z.boolean().optional(),
  /** When it last changed who may see what the member publishes. Apps then ask again. */
  accessChangedAt: z.number().optional(),
});
export type Profile = z.infer<typeof profileSchema>;

export const personSchema = profileSchema.extend({
  id: z.string(),
  /** The device's mark on someone whose profile has gone. Their names are then empty. */
  isDeleted: z.literal(true).optional(),
  /** Their own name, where the device shows the one from its address book as `displayName`. */
  profileName: z.string().optional(),
  /** A screen's mark on someone to whom nothing that it shows may lead. */
  isNameOnly: z.literal(true).optional(),
});
export type Person = z.infer<typeof personSchema>;

export function nameOnly(id: string, person: Person | undefined): Person {
  const { displayName = '…', isDeleted } = person ?? {};
  return { id, displayName, username: '', isAgent: false, isDeleted, isNameOnly: true };
}
