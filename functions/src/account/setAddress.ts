// Adds or replaces the account's number or e-mail address, with a code to the new one. A replaced
// address leads nowhere afterwards, so its next holder opens an empty account.
import type { Account } from '@domain/account/account';
import type { AddressKind } from '@domain/account/address';
import { checkEstablished } from '@domain/account/newDevice';
import type { ParsedInput } from '@domain/api';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import type { Writes } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Caller, Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { addressPath } from './addresses';
import { readBan } from './bannedAddresses';
import { changeAccount } from './changeAccount';
import { redeemCode } from './codes';
import { requirePin } from './pinRecord';
import { sendSecurityNotice } from './securityNotices';

/** A reset that the address began ends with it. */
export function releaseAddress(
  { db }: Server,
  writes: Writes,
  account: Account,
  kind: AddressKind,
): Partial<Account> {
  const { [kind]: value, pinReset } = account;
  if (value) writes.delete(db.doc(addressPath({ kind, value })));
  return { [kind]: null, pinReset: pinReset?.addressKind === kind ? null : pinReset };
}

async function setAddress(
  server: Server,
  caller: Caller,
  proof: ParsedInput<'account.addAddress'>,
  mode: 'add' | 'replace',
): Promise<Result> {
  const { address } = proof;
  const { kind, value } = address;
  if (caller.account[kind] === value) return DONE;

  const takesPin = mode === 'replace' || caller.account.hasPin;
  const redeemed = await redeemCode(server, proof, async () =>
    takesPin ? requirePin(server, caller, proof.pin) : DONE,
  );
  if (!redeemed.ok) return redeemed;

  const changed = await changeAccount(server, caller, async (account, writes) => {
    const allowed = checkEstablished(account, caller.session, server.now());
    if (!allowed.ok) return allowed;
    const [index] = await readAll(server.db, addressPath(address));
    if (index.exists || (await readBan(server, address))) return refuse('address-taken');
    if (mode === 'add' && account[kind]) return refuse('address-already-set');
    writes.create(index.ref, { userId: caller.userId });
    return succeed({ ...releaseAddress(server, writes, account, kind), [kind]: value });
  });
  if (changed.ok) await sendSecurityNotice(server, caller, 'addressChanged', [address]);
  return changed;
}

export const addAddress: Handler<'account.addAddress'> = {
  rateLimit: perHour(60),
  run: (server, caller, proof) => setAddress(server, caller, proof, 'add'),
};

// Not for the suspended, who could otherwise free their number for a clean account.
export const changeAddress: Handler<'account.changeAddress'> = {
  rateLimit: perHour(60),
  run: (server, caller, proof) => setAddress(server, caller, proof, 'replace'),
};
