// Signing other devices out. A token outlives that by an hour and can be refreshed, so its
// `auth_time`, which never changes, is compared with the account. firestore.rules does the same.
import { z } from 'zod';

/** Both are values of `auth_time`, in seconds. */
export const endedSessionsSchema = z.object({ before: z.int(), except: z.int().nullable() });
export type EndedSessions = z.infer<typeof endedSessionsSchema>;

export function hasSessionEnded(ended: EndedSessions | null, authTime: number): boolean {
  return ended !== null && authTime < ended.before && authTime !== ended.except;
}
