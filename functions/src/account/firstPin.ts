// Sets a PIN for someone who has not given one. From a new device it starts on probation.
import type { Account } from '@domain/account/account';
import { checkEstablished, PROBATION_CAP_IQD, PROBATION_MS } from '@domain/account/newDevice';
import { checkPinStrength } from '@domain/account/pinStrength';
import { collections, paths } from '@domain/paths';
import { succeed, type Result } from '@domain/result';
import { activeCap, walletSchema } from '@domain/wallet/wallet';
import { unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Caller } from '../platform/handler';
import type { Server } from '../platform/server';
import { changeAccount } from './changeAccount';
import { freshPin, hashPinOf } from './pinRecord';
import { sendSecurityNotice } from './securityNotices';

async function isNewerThanMoney({ db }: Server, { userId, session }: Caller): Promise<boolean> {
  const earlier = [paths.wallet(userId), paths.float(userId)].map((path) =>
    db
      .collection(collections.ledger(path))
      .where('createdAt', '<', new Date(session.signedInAt))
      .limit(1)
      .get(),
  );
  return (await Promise.all(earlier)).some(({ empty }) => !empty);
}

/** `decide` refuses, or gives what else changes with the PIN. */
export async function setFirstPin(
  server: Server,
  caller: Caller,
  pin: string,
  decide: (account: Account) => Result<Partial<Account>>,
): Promise<Result> {
  const { userId, session } = caller;
  const strength = checkPinStrength(pin, caller.account.birthDate);
  if (!strength.ok) return strength;
  const now = server.now();
  const [pinHash, isAfterMoney] = await Promise.all([
    hashPinOf(server, userId, pin),
    isNewerThanMoney(server, caller),
  ]);
  // Even with no money, a PIN must not spare a device the wait of its first day.
  const isOnProbation =
    isAfterMoney ||
    !checkEstablished({ ...caller.account, hasPin: false, pinProbation: null }, session, now).ok;
  const until = now + PROBATION_MS;

  const set = await changeAccount(server, caller, async (account, writes) => {
    const change = decide(account);
    if (!change.ok) return change;
    const [pinRecord, wallet] = await readAll(
      server.db,
      paths.pinRecord(userId),
      paths.wallet(userId),
    );
    // Undoing one probation with another does not refill the cap.
    const leftIqd = activeCap(walletSchema.parse(wallet.data()), now)?.leftIqd ?? PROBATION_CAP_IQD;
    writes.update(pinRecord.ref, freshPin(pinHash, session), unchangedSince(pinRecord));
    writes.update(wallet.ref, { cap: isOnProbation ? { leftIqd, until: new Date(until) } : null });
    const pinProbation = isOnProbation ? { signedInAt: session.signedInAt, until } : null;
    return succeed({ ...change.value, hasPin: true, pinLockedUntil: null, pinProbation });
  });
  if (set.ok && isOnProbation) await sendSecurityNotice(server, caller, 'firstPin');
  return set;
}
