// What a device must wait for, since a code proves only that someone holds the SIM or the mailbox.
import { minBy } from 'es-toolkit/array';
import { DONE, refuse, type Result } from '../result';
import { DAY_MS, hasPassed, HOUR_MS, type Instant } from '../time';
import type { Account } from './account';
import { hasOlderSession, isOlder, type DeviceSession, type SessionRef } from './sessions';

export const PROBATION_MS = 72 * HOUR_MS;
export const PROBATION_CAP_IQD = 25_000;
const NEW_DEVICE_MS = DAY_MS;
const DORMANT_AFTER_MS = 90 * DAY_MS;

export function activeProbation({ pinProbation }: Account, now: Instant): Account['pinProbation'] {
  return pinProbation && !hasPassed(pinProbation.until, now) ? pinProbation : null;
}

export function mayUndoPin(account: Account, session: SessionRef, now: Instant): boolean {
  const probation = activeProbation(account, now);
  return probation !== null && isOlder(session, probation);
}

/**
 * Whether the device may do what could shut the owner out, given the PIN if there is one.
 * A PIN on probation may be a thief's own.
 */
export function checkEstablished(account: Account, session: SessionRef, now: Instant): Result {
  const probation = activeProbation(account, now);
  if (probation) return refuse('pin-too-new', { retryAt: probation.until });
  const retryAt = session.signedInAt + NEW_DEVICE_MS;
  const mustWait = !account.hasPin && hasOlderSession(account, session) && !hasPassed(retryAt, now);
  return mustWait ? refuse('device-too-new', { retryAt }) : DONE;
}

/** The first sign-in after `since`, though its device may have signed out again. */
export function signInAfter(
  { sessions, lastSignIn }: Account,
  since: Instant,
): DeviceSession | undefined {
  const all = [...Object.values(sessions), ...(lastSignIn ? [lastSignIn] : [])];
  return minBy(
    all.filter(({ signedInAt }) => signedInAt > since),
    ({ signedInAt }) => signedInAt,
  );
}

/** Carriers give an unused number to someone else, so a dormant account asks too. */
export function needsPinAtSignIn(account: Account, now: Instant): boolean {
  const { hasPin, twoFactorEnabled, lastUsedAt, createdAt } = account;
  const isDormant = hasPassed((lastUsedAt ?? createdAt) + DORMANT_AFTER_MS, now);
  return twoFactorEnabled || (hasPin && isDormant);
}

/** Any signed-in device can read a withdrawal's code, so a later sign-in with no PIN voids it. */
export function isCodeExposed(
  { lastSignInWithoutPinAt }: Account,
  withdrawal: { createdAt: Instant },
): boolean {
  return lastSignInWithoutPinAt !== null && lastSignInWithoutPinAt > withdrawal.createdAt;
}
