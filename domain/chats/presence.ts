// Typing, online and last seen.
import { z } from 'zod';
import { hasPassed, MINUTE_MS, SECOND_MS, storedInstant, type Instant } from '../time';

export const TYPING_EVERY_MS = 5 * SECOND_MS;
export const TYPING_LASTS_MS = 7 * SECOND_MS;
export const HEARTBEAT_MS = 2 * MINUTE_MS;
const ONLINE_LASTS_MS = HEARTBEAT_MS + 20 * SECOND_MS;

export const typingSchema = z.object({ userId: z.string(), typedAt: storedInstant });
export type Typing = z.infer<typeof typingSchema>;

export const presenceSchema = z.object({
  isShared: z.boolean().default(true),
  isOnline: z.boolean(),
  /** Null while it is not shared. */
  seenAt: storedInstant.nullable(),
});
export type Presence = z.infer<typeof presenceSchema>;

/** A phone that dies says no goodbye, so being online runs out by itself. */
export function isOnlineAt({ isOnline, seenAt }: Presence, now: Instant): boolean {
  return isOnline && seenAt !== null && !hasPassed(seenAt + ONLINE_LASTS_MS, now);
}
