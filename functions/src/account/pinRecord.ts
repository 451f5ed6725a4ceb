// The one check of PINs, for sign-in, settings and money.
import { randomBytes, scrypt } from 'node:crypto';
import { without } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import {
  CLEAN_TALLY,
  countPinTry,
  lockRefusal,
  PIN_COST,
  pinRecordSchema,
  type PinRecord,
} from '@domain/account/pin';
import { hasOlderSession, MAX_SESSIONS, type SessionRef } from '@domain/account/sessions';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { isSameDigest, pepperedDigest } from '../platform/digest';
import { readAll } from '../platform/documents';
import type { Caller } from '../platform/handler';
import type { Server } from '../platform/server';

const HASH_BYTES = 32;
const SCRYPT_MEMORY_BYTES = 64 * 1024 * 1024;

export function newPinRecord(): PinRecord {
  return {
    pinSalt: randomBytes(16).toString('hex'),
    pinCost: PIN_COST,
    pinHash: null,
    ...CLEAN_TALLY,
    confirmedIds: [],
    unconfirmed: CLEAN_TALLY,
  };
}

/** Whose PIN is being tried, and from which device. There is no session at sign-in. */
export type PinSource = Omit<Caller, 'session'> & { session: SessionRef | null };

/** For a PIN set without the old one. Only the device that set it is known to have it. */
export function freshPin(pinHash: string, session: SessionRef | null): Partial<PinRecord> {
  const confirmedIds = session ? [session.id] : [];
  return { pinHash, ...CLEAN_TALLY, confirmedIds, unconfirmed: CLEAN_TALLY };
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

export function withConfirmed(confirmedIds: string[], { id }: SessionRef): string[] {
  return [...without(confirmedIds, id), id].slice(-MAX_SESSIONS);
}

/**
 * Every verdict comes with a write to the PIN record as it was read. So guesses sent at once are
 * counted one by one, and of two debits planned from one balance only one commits.
 */
export function verifyPin(
  { db, now }: Server,
  writes: Writes,
  pinSnapshot: DocumentSnapshot,
  { pinHash, account, session }: PinSource & { pinHash: string },
): Result {
  const pinRecord = pinRecordSchema.parse(pinSnapshot.data());
  if (pinRecord.pinHash === null) return refuse('pin-not-set');
  const { confirmedIds, unconfirmed } = pinRecord;
  const isOwners =
    session !== null && (confirmedIds.includes(session.id) || !hasOlderSession(account, session));
  const locked = lockRefusal(isOwners ? [pinRecord] : [pinRecord, unconfirmed], now());
  if (locked) return locked;

  const isRight = isSameDigest(pinRecord.pinHash, pinHash);
  const { tally, verdict } = countPinTry(isOwners ? pinRecord : unconfirmed, isRight, now());
  const judged = pinRecordSchema.encode({
    ...pinRecord,
    ...(isOwners ? tally : { unconfirmed: tally }),
    ...(isRight && session && { confirmedIds: withConfirmed(confirmedIds, session) }),
  });
  // A write that changes nothing keeps its update time, and would let a rival commit too.
  const revision = FieldValue.increment(1);
  writes.update(pinSnapshot.ref, { ...judged, revision }, unchangedSince(pinSnapshot));
  if (isOwners && tally.lockedUntil !== pinRecord.lockedUntil) {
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
  source: PinSource,
  pin: string | null | undefined,
  whenRight: (writes: Writes) => Promise<Result> = async () => DONE,
): Promise<Result> {
  if (!pin) return refuse('pin-required');
  const pinHash = await hashPinOf(server, source.userId, pin);
  return commitOptimistically(server.db, async (writes) => {
    const [pinRecord] = await readAll(server.db, paths.pinRecord(source.userId));
    const verdict = verifyPin(server, writes, pinRecord, { ...source, pinHash });
    return verdict.ok ? whenRight(writes) : verdict;
  });
}
