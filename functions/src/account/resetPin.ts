// A forgotten PIN: one code begins the wait, and another, after it, sets the new PIN.
// It is public, because with two-factor on its owner cannot sign in.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { accountSchema, type Account } from '@domain/account/account';
import type { Address } from '@domain/account/address';
import { pendingReset, PIN_RESET_WAIT_MS, pinResetSchema } from '@domain/account/pinReset';
import { checkPinStrength } from '@domain/account/pinStrength';
import { findSession, withOnlySession, type SessionRef } from '@domain/account/sessions';
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { hasPassed, type Instant } from '@domain/time';
import { commitOptimistically } from '../platform/commit';
import { readAll, readOne } from '../platform/documents';
import type { PublicHandler } from '../platform/handler';
import type { Server } from '../platform/server';
import { addressPath, ownerSchema } from './addresses';
import { writeAccount } from './changeAccount';
import { checkCode } from './codes';
import { freshPin, hashPinOf } from './pinRecord';
import { sendSecurityNotice } from './securityNotices';
import { startSession } from './startSession';

interface Progress {
  stored: DocumentSnapshot;
  account: Account;
  /** Null if this address has not begun a reset. */
  readyAt: Instant | null;
  isReady: boolean;
}

async function readProgress({ db, now }: Server, address: Address): Promise<Result<Progress>> {
  const owner = await readOne(db, addressPath(address), ownerSchema);
  if (!owner) return refuse('pin-not-set');
  const [stored] = await readAll(db, paths.account(owner.userId));
  const account = accountSchema.parse(stored.data());
  if (account.isDisabled) return refuse('account-disabled');
  if (!account.hasPin) return refuse('pin-not-set');
  const reset = pendingReset(account.pinReset, now());
  const readyAt = reset?.addressKind === address.kind ? reset.readyAt : null;
  const isReady = readyAt !== null && hasPassed(readyAt, now());
  return succeed({ stored, account, readyAt, isReady });
}

async function beginWait(
  server: Server,
  { kind }: Address,
  { stored, account }: Progress,
): Promise<Instant> {
  const readyAt = server.now() + PIN_RESET_WAIT_MS;
  await stored.ref.update({ pinReset: pinResetSchema.encode({ addressKind: kind, readyAt }) });
  await sendSecurityNotice(server, { userId: stored.id, account }, 'resetBegun');
  return readyAt;
}

function replacePin(
  server: Server,
  address: Address,
  pinHash: string,
  kept: SessionRef | null,
): Promise<Result> {
  return commitOptimistically(server.db, async (writes) => {
    const progress = await readProgress(server, address);
    if (!progress.ok || !progress.value.isReady) return refuse('pin-reset-cancelled');
    const { stored, account } = progress.value;
    writes.update(server.db.doc(paths.pinRecord(stored.id)), freshPin(pinHash, kept));
    writeAccount(writes, stored, {
      ...withOnlySession(account, kept, server.now()),
      pinReset: null,
      pinLockedUntil: null,
    });
    return DONE;
  });
}

export const resetPin: PublicHandler<'account.resetPin'> = {
  isPublic: true,
  async run(server, context, { address, code, newPin, device }) {
    // Beginning the wait leaves the code good, for someone who then remembers their PIN.
    const proven = await checkCode(server, address, code, 'keep');
    if (!proven.ok) return proven;
    const progress = await readProgress(server, address);
    if (!progress.ok) return progress;

    const { stored, account, readyAt, isReady } = progress.value;
    if (!newPin) {
      if (isReady) return refuse('pin-new-required');
      return succeed({ readyAt: readyAt ?? (await beginWait(server, address, progress.value)) });
    }
    const strength = checkPinStrength(newPin, isReady ? account.birthDate : null);
    const redeemed = strength.ok ? await checkCode(server, address, code, 'use-up') : strength;
    if (!redeemed.ok) return redeemed;

    const userId = stored.id;
    const session = context.userId === userId ? findSession(account, context) : null;
    const replaced = await replacePin(
      server,
      address,
      await hashPinOf(server, userId, newPin),
      session,
    );
    if (!replaced.ok) return replaced;
    await sendSecurityNotice(server, { userId, account }, 'resetDone');
    const token = session ? null : await startSession(server, userId, { device, gavePin: true });
    return succeed({ token });
  },
};
