// Time is milliseconds in logic and on the device, and a Firestore timestamp in documents.
import { z } from 'zod';

/** Milliseconds since 1970. Server timestamps keep their microseconds as a fraction. */
export type Instant = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Iraq keeps UTC+3 all year.
const BAGHDAD_OFFSET_MS = 3 * HOUR_MS;

/** The calendar date in Baghdad, as `YYYY-MM-DD`. */
export function baghdadDate(at: Instant): string {
  return new Date(at + BAGHDAD_OFFSET_MS).toISOString().slice(0, 10);
}

/** As `YYYY-MM-DD HH:mm:ss`. */
export function baghdadDateAndTime(at: Instant): string {
  return new Date(at + BAGHDAD_OFFSET_MS).toISOString().slice(0, 19).replace('T', ' ');
}

export function startOfBaghdadDay(at: Instant): Instant {
  return Date.parse(baghdadDate(at)) - BAGHDAD_OFFSET_MS;
}

/** The same day and hour in another month, or on its last day if it is too short. */
export function addBaghdadMonths(at: Instant, months: number): Instant {
  const moved = new Date(at + BAGHDAD_OFFSET_MS);
  const day = moved.getUTCDate();
  moved.setUTCMonth(moved.getUTCMonth() + months);
  if (moved.getUTCDate() !== day) moved.setUTCDate(0);
  return moved.getTime() - BAGHDAD_OFFSET_MS;
}

/** As `YYYY-MM`. */
export function baghdadMonth(at: Instant, monthsLater = 0): string {
  return baghdadDate(addBaghdadMonths(at, monthsLater)).slice(0, 7);
}

/** The one test of a deadline. Sweeps only tidy up what this already treats as over. */
export function hasPassed(deadline: Instant, now: Instant): boolean {
  return now >= deadline;
}

export interface TimestampParts {
  seconds: number;
  nanoseconds: number;
}

export function toInstant({ seconds, nanoseconds }: TimestampParts): Instant {
  return seconds * SECOND_MS + nanoseconds / 1e6;
}

/** Exact to the microsecond, so that a cursor lands on the message it was taken from. */
export function toTimestampParts(at: Instant): TimestampParts {
  const microseconds = Math.round(at * 1000);
  return { seconds: Math.floor(microseconds / 1e6), nanoseconds: (microseconds % 1e6) * 1000 };
}

/** Decodes a timestamp of either Firebase SDK, and encodes a `Date`, which both store as one. */
export const storedInstant = z.codec(
  z.union([z.object({ seconds: z.number(), nanoseconds: z.number() }), z.date()]),
  z.number(),
  {
    decode: (stored) => (stored instanceof Date ? stored.getTime() : toInstant(stored)),
    encode: (at) => new Date(at),
  },
);
