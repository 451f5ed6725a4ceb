// The devices that are signed in. A token can be refreshed for ever, so each request compares it
// with the account. firestore.rules does the same.
import { z } from 'zod';
import { languageSchema } from '../language';
import { succeed } from '../result';
import { firstCharacters, tidyLine } from '../text';
import { DAY_MS, hasPassed, SECOND_MS, storedInstant, type Instant } from '../time';
import { typedInput } from '../validation';

export const MAX_SESSIONS = 20;
const ABANDONED_AFTER_MS = 30 * DAY_MS;
const MAX_DEVICE_NAME_CHARACTERS = 40;

/** What a device says of itself. The language is that of the notices sent by SMS and mail. */
export const deviceDetailsSchema = z.strictObject({
  name: typedInput((name) => succeed(firstCharacters(tidyLine(name), MAX_DEVICE_NAME_CHARACTERS))),
  language: languageSchema,
});
export type DeviceDetails = z.infer<typeof deviceDetailsSchema>;

export const sessionSchema = z.object({
  id: z.string(),
  deviceName: z.string(),
  signedInAt: storedInstant,
  lastUsedAt: storedInstant,
});
export type DeviceSession = z.infer<typeof sessionSchema>;
export type SessionRef = Pick<DeviceSession, 'id' | 'signedInAt'>;

export const sessionFields = {
  sessions: z.record(z.string(), sessionSchema).default({}),
  /** Ends the tokens of release 1, which name no session. Both are `auth_time`s, in seconds. */
  endedSessions: z.object({ before: z.int(), except: z.int().nullable() }).nullable(),
};
type Sessions = z.infer<z.ZodObject<typeof sessionFields>>;

export interface SessionClaims {
  sessionId?: string;
  /** When they signed in, in seconds. */
  authTime: number;
}

export function claimsOf(token: Record<string, unknown> = {}): SessionClaims {
  return {
    sessionId: z.string().safeParse(token.sessionId).data,
    authTime: Number(token.auth_time ?? 0),
  };
}

export function sessionIdOf({ sessionId, authTime }: SessionClaims): string {
  return sessionId ?? String(authTime);
}

/** Null once the session has ended. */
export function findSession(
  { sessions, endedSessions: ended }: Sessions,
  claims: SessionClaims,
): SessionRef | null {
  const { sessionId, authTime } = claims;
  const id = sessionIdOf(claims);
  if (sessions[id] || sessionId) return sessions[id] ?? null;
  const hasEnded = ended !== null && authTime < ended.before && authTime !== ended.except;
  return hasEnded ? null : { id, signedInAt: authTime * SECOND_MS };
}

export function isOlder(one: Pick<SessionRef, 'signedInAt'>, other: typeof one): boolean {
  return one.signedInAt < other.signedInAt;
}

export function hasOlderSession({ sessions }: Sessions, session: SessionRef): boolean {
  return Object.values(sessions).some((other) => isOlder(other, session));
}

export function newerSessions({ sessions }: Sessions, session: SessionRef): DeviceSession[] {
  return Object.values(sessions).filter((other) => isOlder(session, other));
}

export function withoutSessions(account: Sessions, ended: Pick<SessionRef, 'id'>[]): Sessions {
  const sessions = { ...account.sessions };
  let { endedSessions } = account;
  for (const { id } of ended) {
    delete sessions[id];
    // A release 1 token works without being listed, so it must also be ended by its time.
    if (!/^\d+$/.test(id)) continue;
    endedSessions = { before: Math.max(Number(id) + 1, endedSessions?.before ?? 0), except: null };
  }
  return { sessions, endedSessions };
}

export function withOnlySession(
  { sessions }: Sessions,
  kept: SessionRef | null,
  now: Instant,
): Sessions {
  return {
    sessions: kept
      ? { [kept.id]: sessions[kept.id] ?? { ...kept, deviceName: '', lastUsedAt: now } }
      : {},
    endedSessions: { before: Math.floor(now / SECOND_MS), except: null },
  };
}

/** A full list loses an abandoned device or else its newest, so sign-ins cannot push the owner out. */
export function withSession(account: Sessions, session: DeviceSession): Sessions {
  const others = Object.values(account.sessions)
    .filter(({ id }) => id !== session.id)
    .sort((one, other) => other.signedInAt - one.signedInAt);
  const abandoned = others.filter(({ lastUsedAt }) =>
    hasPassed(lastUsedAt + ABANDONED_AFTER_MS, session.lastUsedAt),
  );
  const evicted = others.length < MAX_SESSIONS ? [] : [...abandoned, ...others].slice(0, 1);
  const { sessions, endedSessions } = withoutSessions(account, evicted);
  return { sessions: { ...sessions, [session.id]: session }, endedSessions };
}
