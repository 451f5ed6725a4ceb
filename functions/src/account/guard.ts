// The one judge of PINs, for sign-in, settings and money.
import { randomBytes, scrypt } from 'node:crypto';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { countPinTry, guardSchema, lockRefusal, PIN_COST, type Guard } from '@domain/account/pin';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { isSameDigest, pepperedDigest } from '../platform/digest';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';

const HASH_BYTES = 32;
const SCRYPT_MEMORY_BYTES = 64 * 1024 * 1024;

export function newGuard(): Guard {
  return {
    pinSalt: randomBytes(16).toString('hex'),
    pinCost: PIN_COST,
    pinHash: null,
    wrongTries: 0,
    lockedUntil: null,
  };
}

/** A million PINs fall to any hash, so the pepper keeps a stolen database from being tried. */
export function hashPin(pepper: string, { pinSalt, pinCost }: Guard, pin: string): Promise<string> {
  const options = { cost: pinCost, maxmem: SCRYPT_MEMORY_BYTES };
  return new Promise((resolve, reject) => {
    scrypt(pepperedDigest(pepper, `pin:${pin}`), pinSalt, HASH_BYTES, options, (error, hash) =>
      error ? reject(error) : resolve(hash.toString('hex')),
    );
  });
}

/** Slow by design: call it before a transaction, never inside one. */
export async function hashPinOf(server: Server, userId: string, pin: string): Promise<string> {
  const [snapshot] = await readAll(server.db, paths.guard(userId));
  return hashPin(server.pepper, guardSchema.parse(snapshot.data()), pin);
}

/**
 * Every verdict comes with a write to the guard as it was read. So guesses sent at once are
 * counted one by one, and of two debits planned from one balance only one commits.
 */
export function judgePin(
  { db, now }: Server,
  writes: Writes,
  guardSnapshot: DocumentSnapshot,
  pinHash: string,
): Result {
  const guard = guardSchema.parse(guardSnapshot.data());
  if (guard.pinHash === null) return refuse('pin-not-set');
  const locked = lockRefusal(guard.lockedUntil, now());
  if (locked) return locked;

  const { tally, verdict } = countPinTry(guard, isSameDigest(guard.pinHash, pinHash), now());
  const judged = guardSchema.encode({ ...guard, ...tally });
  // A write that changes nothing keeps its update time, and would let a rival commit too.
  const revision = FieldValue.increment(1);
  writes.update(guardSnapshot.ref, { ...judged, revision }, unchangedSince(guardSnapshot));
  if (tally.lockedUntil !== guard.lockedUntil) {
    writes.update(db.doc(paths.account(guardSnapshot.id)), { pinLockedUntil: judged.lockedUntil });
  }
  return verdict;
}

/** The same write with no PIN to judge. A deleted member's wallet can outlive their guard. */
export function touchGuard(writes: Writes, guardSnapshot: DocumentSnapshot): Result {
  const touched = { revision: FieldValue.increment(1) };
  if (guardSnapshot.exists)
    writes.update(guardSnapshot.ref, touched, unchangedSince(guardSnapshot));
  else writes.create(guardSnapshot.ref, touched);
  return DONE;
}

/** Judges the PIN and, if it is right, commits the writes of `whenRight` with the verdict. */
export async function requirePin(
  server: Server,
  userId: string,
  pin: string | null | undefined,
  whenRight?: (writes: Writes) => void,
): Promise<Result> {
  if (!pin) return refuse('pin-required');
  const pinHash = await hashPinOf(server, userId, pin);
  return commitOptimistically(server.db, async (writes) => {
    const [guard] = await readAll(server.db, paths.guard(userId));
    const verdict = judgePin(server, writes, guard, pinHash);
    if (verdict.ok) whenRight?.(writes);
    return verdict;
  });
}
