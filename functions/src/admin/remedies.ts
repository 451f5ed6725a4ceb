// What the operator can stop: a wallet, an account's devices and sign-ins, or all money.
import { accountSchema, type Account } from '@domain/account/account';
import { withOnlySession } from '@domain/account/sessions';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { writeAccount } from '../account/changeAccount';
import { takeDebitLock } from '../account/pinRecord';
import { identityCardsOf } from '../agents/identityCards';
import { commitOptimistically, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import { writeAudit, type AdminContext } from './audit';

async function writeFreeze(
  { db }: AdminContext,
  writes: Writes,
  userId: string,
  isFrozenByOperator: boolean,
): Promise<void> {
  const [pinRecord] = await readAll(db, paths.pinRecord(userId));
  writes.update(db.doc(paths.wallet(userId)), { isFrozenByOperator });
  // A payment from their float that was planned before this commit must be planned again.
  takeDebitLock(writes, pinRecord);
}

export function setFrozen(admin: AdminContext, userId: string, isFrozen: boolean): Promise<Result> {
  return commitOptimistically(admin.db, async (writes) => {
    await writeFreeze(admin, writes, userId, isFrozen);
    writeAudit(admin, writes, isFrozen ? 'freeze' : 'unfreeze', { userId });
    return DONE;
  });
}

function changeMember(
  admin: AdminContext,
  userId: string,
  action: string,
  decide: (account: Account, writes: Writes) => Promise<Partial<Account>>,
): Promise<Result> {
  return commitOptimistically(admin.db, async (writes) => {
    const [stored] = await readAll(admin.db, paths.account(userId));
    const account = decode(stored, accountSchema);
    if (!account) return refuse('account-deleted');
    writeAccount(writes, stored, await decide(account, writes));
    writeAudit(admin, writes, action, { userId });
    return DONE;
  });
}

export function endSessions(admin: AdminContext, userId: string): Promise<Result> {
  return changeMember(admin, userId, 'end-sessions', async (account) =>
    withOnlySession(account, null, admin.now()),
  );
}

/** It freezes the wallet too, since a withdrawal's code buys cash with no sign-in. */
export function disable(admin: AdminContext, userId: string): Promise<Result> {
  return changeMember(admin, userId, 'disable', async (account, writes) => {
    await writeFreeze(admin, writes, userId, true);
    return { ...withOnlySession(account, null, admin.now()), pinReset: null, isDisabled: true };
  });
}

export function enable(admin: AdminContext, userId: string): Promise<Result> {
  return changeMember(admin, userId, 'enable', async () => ({ isDisabled: false }));
}

/** For a card that was mistyped, or was someone else's. */
export function forgetIdentity(admin: AdminContext, userId: string): Promise<Result> {
  return changeMember(admin, userId, 'forget-identity', async (_account, writes) => {
    for (const card of (await identityCardsOf(admin.db, userId).get()).docs)
      writes.delete(card.ref);
    return { identityCheckedAt: null };
  });
}

export function setMoneyPaused(admin: AdminContext, isPaused: boolean): Promise<void> {
  return commitOptimistically(admin.db, async (writes) => {
    writes.set(admin.db.doc(paths.moneyPause()), { isPaused });
    writeAudit(admin, writes, isPaused ? 'pause-money' : 'resume-money', {});
  });
}
