// Issuing, checking and using up one-time codes. Only their hashes are stored.
import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { Address } from '@domain/account/address';
import {
  CODE_LIFETIME_MS,
  CODE_RESEND_WAIT_MS,
  CODE_TRIES,
  issuedCodeSchema,
} from '@domain/account/code';
import { SECRET_LENGTH } from '@domain/account/sixDigits';
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { hasPassed, type Instant } from '@domain/time';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { isSameDigest, pepperedDigest } from '../platform/digest';
import { decode, readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { addressKey } from './addresses';

function codePath(address: Address): string {
  return paths.code(addressKey(address));
}

function hashCode({ pepper }: Server, address: Address, code: string): string {
  return pepperedDigest(pepper, `code:${addressKey(address)}:${code}`);
}

export function randomSixDigits(): string {
  return String(randomInt(10 ** SECRET_LENGTH)).padStart(SECRET_LENGTH, '0');
}

/** `mayIssue` is asked only once the wait is over, so impatient taps use none of the rate limit. */
export function issueCode<Permit>(
  server: Server,
  address: Address,
  mayIssue: () => Promise<Result<Permit>>,
): Promise<Result<{ code: string; resendAt: Instant; permit: Permit }>> {
  return commitOptimistically(server.db, async (writes) => {
    const [snapshot] = await readAll(server.db, codePath(address));
    const unused = decode(snapshot, issuedCodeSchema);
    const now = server.now();
    if (unused && !hasPassed(unused.resendAt, now)) {
      return refuse('code-too-soon', { retryAt: unused.resendAt });
    }
    const permission = await mayIssue();
    if (!permission.ok) return permission;

    const code = randomSixDigits();
    const resendAt = now + CODE_RESEND_WAIT_MS;
    const issued = issuedCodeSchema.encode({
      codeHash: hashCode(server, address, code),
      triesLeft: CODE_TRIES,
      resendAt,
      expiresAt: now + CODE_LIFETIME_MS,
    });
    if (unused) writes.update(snapshot.ref, issued, unchangedSince(snapshot));
    else writes.create(snapshot.ref, issued);
    return succeed({ code, resendAt, permit: permission.value });
  });
}

export async function withdrawCode({ db }: Server, address: Address): Promise<void> {
  await db.doc(codePath(address)).delete();
}

// Right or wrong, the verdict waits for a committed write, so guesses sent at once still count.
export function checkCode(
  server: Server,
  address: Address,
  code: string,
  whenRight: 'keep' | 'use-up',
): Promise<Result> {
  return commitOptimistically(server.db, async (writes) => {
    const [snapshot] = await readAll(server.db, codePath(address));
    const issued = decode(snapshot, issuedCodeSchema);
    if (!issued || issued.triesLeft === 0 || hasPassed(issued.expiresAt, server.now())) {
      return refuse('code-expired');
    }
    const isRight = isSameDigest(issued.codeHash, hashCode(server, address, code));
    const triesLeft = isRight ? issued.triesLeft : issued.triesLeft - 1;
    if (isRight && whenRight === 'use-up') {
      writes.delete(snapshot.ref, unchangedSince(snapshot));
    } else {
      const judged = { triesLeft, revision: FieldValue.increment(1) };
      writes.update(snapshot.ref, judged, unchangedSince(snapshot));
    }
    if (isRight) return DONE;
    return triesLeft > 0 ? refuse('code-wrong', { triesLeft }) : refuse('code-expired');
  });
}

/**
 * Uses the code up once it and `secondFactor` both pass. The second factor is tried only after
 * a right code, so a stranger cannot spend someone's PIN tries.
 */
export async function redeemCode<Value>(
  server: Server,
  { address, code }: { address: Address; code: string },
  secondFactor: () => Promise<Result<Value>>,
): Promise<Result<Value>> {
  const first = await checkCode(server, address, code, 'keep');
  if (!first.ok) return first;
  const second = await secondFactor();
  if (!second.ok) return second;
  const usedUp = await checkCode(server, address, code, 'use-up');
  return usedUp.ok ? second : usedUp;
}
