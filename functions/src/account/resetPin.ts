// A forgotten PIN: one code begins the wait, and another, after it, sets the new PIN.
// It is public, because with two-factor on its owner cannot sign in.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { accountSchema } from '@domain/account/account';
import type { Address } from '@domain/account/address';
import { pendingReset, PIN_RESET_WAIT_MS, pinResetSchema } from '@domain/account/pinReset';
import { sessionsEndedAt } from '@domain/account/sessions';
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { hasPassed, type Instant } from '@domain/time';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll, readOne } from '../platform/documents';
import type { PublicHandler } from '../platform/handler';
import type { Server } from '../platform/server';
import { addressPath, ownerSchema } from './addresses';
import { redeemCode } from './codes';
import { hashPinOf } from './pinRecord';

interface Progress {
  account: DocumentSnapshot;
  /** Null if this address has not begun a reset. */
  readyAt: Instant | null;
  isReady: boolean;
}

async function readProgress({ db, now }: Server, address: Address): Promise<Result<Progress>> {
  const owner = await readOne(db, addressPath(address), ownerSchema);
  if (!owner) return refuse('pin-not-set');
  const [account] = await readAll(db, paths.account(owner.userId));
  const { hasPin, pinReset } = accountSchema.parse(account.data());
  if (!hasPin) return refuse('pin-not-set');
  const reset = pendingReset(pinReset, now());
  const readyAt = reset?.addressKind === address.kind ? reset.readyAt : null;
  return succeed({ account, readyAt, isReady: readyAt !== null && hasPassed(readyAt, now()) });
}

async function beginWait(
  { now }: Server,
  { kind }: Address,
  account: DocumentSnapshot,
): Promise<Instant> {
  const readyAt = now() + PIN_RESET_WAIT_MS;
  await account.ref.update({ pinReset: pinResetSchema.encode({ addressKind: kind, readyAt }) });
  return readyAt;
}

function replacePin(
  server: Server,
  address: Address,
  pinHash: string,
  keptAuthTime: number | null,
): Promise<Result> {
  return commitOptimistically(server.db, async (writes) => {
    const progress = await readProgress(server, address);
    if (!progress.ok || !progress.value.isReady) return refuse('pin-reset-cancelled');
    const { account } = progress.value;
    const endedSessions = sessionsEndedAt(server.now(), keptAuthTime);
    writes.update(server.db.doc(paths.pinRecord(account.id)), {
      pinHash,
      wrongTries: 0,
      lockedUntil: null,
    });
    writes.update(
      account.ref,
      { pinReset: null, pinLockedUntil: null, endedSessions },
      unchangedSince(account),
    );
    return DONE;
  });
}

export const resetPin: PublicHandler<'account.resetPin'> = {
  isPublic: true,
  async run(server, context, { address, code, newPin }) {
    const progress = await readProgress(server, address);
    // Nothing about the account is told before the code has passed.
    const redeemed = await redeemCode(server, { address, code }, async () =>
      progress.ok && progress.value.isReady && !newPin ? refuse('pin-new-required') : DONE,
    );
    if (!redeemed.ok) return redeemed;
    if (!progress.ok) return progress;

    const { account, readyAt } = progress.value;
    if (!newPin)
      return succeed({ readyAt: readyAt ?? (await beginWait(server, address, account)) });

    const isSignedIn = context.userId === account.id;
    const pinHash = await hashPinOf(server, account.id, newPin);
    const replaced = await replacePin(
      server,
      address,
      pinHash,
      isSignedIn ? context.authTime : null,
    );
    if (!replaced.ok) return replaced;
    return succeed({ token: isSignedIn ? null : await server.auth.createCustomToken(account.id) });
  },
};
