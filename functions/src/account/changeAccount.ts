// Changes an account from what it holds at the commit, not from what the gate read before it.
import { pick } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { accountSchema, type Account } from '@domain/account/account';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Caller } from '../platform/handler';
import type { Server } from '../platform/server';
import { requirePin } from './pinRecord';

type Decision = Result<Partial<Account>>;
type Decide = (account: Account, writes: Writes) => Decision | Promise<Decision>;

export function writeAccount(
  writes: Writes,
  stored: DocumentSnapshot,
  change: Partial<Account>,
): void {
  const fields = accountSchema.encode({ ...accountSchema.parse(stored.data()), ...change });
  const changed = pick(fields, Object.keys(change) as (keyof Account)[]);
  writes.update(stored.ref, changed, unchangedSince(stored));
}

async function attempt(
  { db }: Server,
  { userId, session, account: atGate }: Caller,
  writes: Writes,
  decide: Decide,
): Promise<Result> {
  const [stored] = await readAll(db, paths.account(userId));
  const account = decode(stored, accountSchema);
  if (!account) return refuse('account-deleted');
  if (atGate.sessions[session.id] && !account.sessions[session.id]) return refuse('session-ended');
  const change = await decide(account, writes);
  if (!change.ok) return change;
  writeAccount(writes, stored, change.value);
  return DONE;
}

export function changeAccount(server: Server, caller: Caller, decide: Decide): Promise<Result> {
  return commitOptimistically(server.db, (writes) => attempt(server, caller, writes, decide));
}

export function changeAccountWithPin(
  server: Server,
  caller: Caller,
  pin: string,
  decide: Decide,
): Promise<Result> {
  return requirePin(server, caller, pin, (writes) => attempt(server, caller, writes, decide));
}

export function changeAccountWithPinIfAny(
  server: Server,
  caller: Caller,
  pin: string | null | undefined,
  decide: Decide,
): Promise<Result> {
  if (pin) return changeAccountWithPin(server, caller, pin, decide);
  return changeAccount(server, caller, (account, writes) =>
    account.hasPin ? refuse('pin-required') : decide(account, writes),
  );
}
