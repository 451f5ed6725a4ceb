// The one check of PINs, for sign-in, settings and money.
import { randomBytes, scrypt } from 'node:crypto';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import {
  countPinTry,
  pinRecordSchema,
  lockRefusal,
  PIN_COST,
  type PinRecord,
} from '@domain/account/pin';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { isSameDigest, pepperedDigest } from '../platform/digest';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';

const HASH_BYTES = 32;
const SCRYPT_MEMORY_BYTES = 64 * 1024 * 1024;

export function newPinRecord(): PinRecord {
  return {
    pinSalt: randomBytes(16).toString('hex'),
    pinCost: PIN_COST,
    pinHash: null,
    wrongTries: 0,
    lockedUntil: null,
  };
}

/** A million PINs fall to any hash, so the pepper keeps a stolen database from being tried. */
export function hashPin(
  pepper: string,
  { pinSalt, pinCost }: PinRecord,
  pin: string,
): Promise<string> {
  const options = { cost: pinCost, maxmem: SCRYPT_MEMORY_BYTES };
  return new Promise((resolve, reject) => {
    scrypt(pepperedDigest(pepper, `pin:${pin}`), pinSalt, HASH_BYTES, options, (error, hash) =>
      error ? reject(error) : resolve(hash.toString('hex')),
    );
  });
}

/** Slow by design: call it before a transaction, never inside one. */
export async function hashPinOf(server: Server, userId: string, pin: string): Promise<string> {
  const [snapshot] = await readAll(server.db, paths.pinRecord(userId));
  return hashPin(server.pepper, pinRecordSchema.parse(snapshot.data()), pin);
}

/**
 * Every verdict comes with a write to the PIN record as it was read. So guesses sent at once are
 * counted one by one, and of two debits planned from one balance only one commits.
 */
export function verifyPin(
  { db, now }: Server,
  writes: Writes,
  pinSnapshot: DocumentSnapshot,
  pinHash: string,
): Result {
  const pinRecord = pinRecordSchema.parse(pinSnapshot.data());
  if (pinRecord.pinHash === null) return refuse('pin-not-set');
  const locked = lockRefusal(pinRecord.lockedUntil, now());
  if (locked) return locked;

  const { tally, verdict } = countPinTry(
    pinRecord,
    isSameDigest(pinRecord.pinHash, pinHash),
    now(),
  );
  const judged = pinRecordSchema.encode({ ...pinRecord, ...tally });
  // A write that changes nothing keeps its update time, and would let a rival commit too.
  const revision = FieldValue.increment(1);
  writes.update(pinSnapshot.ref, { ...judged, revision }, unchangedSince(pinSnapshot));
  if (tally.lockedUntil !== pinRecord.lockedUntil) {
    writes.update(db.doc(paths.account(pinSnapshot.id)), { pinLockedUntil: judged.lockedUntil });
  }
  return verdict;
}

/** The same write with no PIN to verify. A deleted member's wallet can outlive their PIN record. */
export function takeDebitLock(writes: Writes, pinSnapshot: DocumentSnapshot): Result {
  const touched = { revision: FieldValue.increment(1) };
  if (pinSnapshot.exists) writes.update(pinSnapshot.ref, touched, unchangedSince(pinSnapshot));
  else writes.create(pinSnapshot.ref, touched);
  return DONE;
}

/** Verifies the PIN and, if it is right, commits the writes of `whenRight` with the verdict. */
export async function requirePin(
  server: Server,
  userId: string,
  pin: string | null | undefined,
  whenRight?: (writes: Writes) => void,
): Promise<Result> {
  if (!pin) return refuse('pin-required');
  const pinHash = await hashPinOf(server, userId, pin);
  return commitOptimistically(server.db, async (writes) => {
    const [pinRecord] = await readAll(server.db, paths.pinRecord(userId));
    const verdict = verifyPin(server, writes, pinRecord, pinHash);
    if (verdict.ok) whenRight?.(writes);
    return verdict;
  });
}
