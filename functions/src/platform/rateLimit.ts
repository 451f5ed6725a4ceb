// Fixed-window rate limits.
import { FieldValue } from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { digest } from './digest';
import type { Server } from './server';

export interface RateLimit {
  max: number;
  windowMs: number;
}

export function perHour(max: number): RateLimit {
  return { max, windowMs: HOUR_MS };
}

export function perDay(max: number): RateLimit {
  return { max, windowMs: DAY_MS };
}

/** One subscriber may hold a whole IPv6 /48, so its addresses count as one. */
export function networkOf(ip: string): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toNormalizedString().split(':', 3).join(':') : ip;
}

/** Counts before it reads, so a burst can be refused early but never slips past. */
export async function consumeRateLimit(
  { db, now }: Server,
  subject: string,
  { max, windowMs }: RateLimit,
  cost = 1,
): Promise<Result> {
  const windowEndsAt = (Math.floor(now() / windowMs) + 1) * windowMs;
  const counter = db.doc(paths.rateLimit(digest(`${subject}:${windowEndsAt}`)));
  await counter.set(
    { spent: FieldValue.increment(cost), expiresAt: new Date(windowEndsAt) },
    { merge: true },
  );
  const spent = Number((await counter.get()).get('spent'));
  return spent > max ? refuse('too-many-requests', { retryAt: windowEndsAt }) : DONE;
}
