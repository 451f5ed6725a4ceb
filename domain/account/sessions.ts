// Signing other devices out. A token outlives that by an hour and can be refreshed, so its
// `auth_time`, which never changes, is compared with the account. firestore.rules does the same.
import { z } from 'zod';
import { SECOND_MS, type Instant } from '../time';

/** Both are values of `auth_time`, in seconds. */
export const endedSessionsSchema = z.object({ before: z.int(), except: z.int().nullable() });
export type EndedSessions = z.infer<typeof endedSessionsSchema>;

export function sessionsEndedAt(now: Instant, except: number | null): EndedSessions {
  return { before: Math.floor(now / SECOND_MS), except };
}

export function hasSessionEnded(ended: EndedSessions | null, authTime: number): boolean {
  return ended !== null && authTime < ended.before && authTime !== ended.except;
}
