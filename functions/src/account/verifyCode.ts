// Trades a code, and the PIN if the account asks for it, for a sign-in token.
import { accountSchema } from '@domain/account/account';
import { needsPinAtSignIn } from '@domain/account/newDevice';
import { lockRefusal, pinRecordSchema } from '@domain/account/pin';
import type { ParsedInput } from '@domain/api';
import { paths } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { decode, readAll, readOne } from '../platform/documents';
import type { PublicHandler } from '../platform/handler';
import type { Server } from '../platform/server';
import { addressPath, ownerSchema } from './addresses';
import { redeemCode } from './codes';
import { requirePin } from './pinRecord';
import { findOrOpenAccount } from './openAccount';
import { startSession } from './startSession';

/** Succeeds with whether the PIN was asked for. */
async function passSecondFactor(
  server: Server,
  { address, pin }: ParsedInput<'verifyCode'>,
): Promise<Result<boolean>> {
  const { db, now } = server;
  const userId = (await readOne(db, addressPath(address), ownerSchema))?.userId;
  if (!userId) return succeed(false);
  const [stored, storedPin] = await readAll(db, paths.account(userId), paths.pinRecord(userId));
  const [account, pinRecord] = [decode(stored, accountSchema), decode(storedPin, pinRecordSchema)];
  if (!account || !pinRecord) return succeed(false);
  if (account.isDisabled) return refuse('account-disabled');
  const locked = lockRefusal([pinRecord, pinRecord.unconfirmed], now());
  if (locked) return locked;
  if (!needsPinAtSignIn(account, now())) return succeed(false);
  const verdict = await requirePin(server, { userId, account, session: null }, pin);
  return verdict.ok ? succeed(true) : verdict;
}

export const verifyCode: PublicHandler<'verifyCode'> = {
  isPublic: true,
  async run(server, _context, proof) {
    const redeemed = await redeemCode(server, proof, () => passSecondFactor(server, proof));
    if (!redeemed.ok) return redeemed;
    const userId = await findOrOpenAccount(server, proof.address);
    const signIn = { device: proof.device, gavePin: redeemed.value };
    return succeed({ token: await startSession(server, userId, signIn) });
  },
};
