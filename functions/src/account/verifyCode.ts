// Trades a code, and the PIN when two-factor is on, for a sign-in token.
import { accountSchema } from '@domain/account/account';
import { lockRefusal } from '@domain/account/pin';
import type { ParsedInput } from '@domain/api';
import { paths } from '@domain/paths';
import { DONE, succeed, type Result } from '@domain/result';
import { readOne } from '../platform/documents';
import type { PublicHandler } from '../platform/handler';
import type { Server } from '../platform/server';
import { addressPath, ownerSchema } from './addresses';
import { redeemCode } from './codes';
import { requirePin } from './pinRecord';
import { findOrOpenAccount } from './openAccount';

async function passSecondFactor(
  server: Server,
  { address, pin }: ParsedInput<'verifyCode'>,
): Promise<Result> {
  const owner = await readOne(server.db, addressPath(address), ownerSchema);
  const account = owner && (await readOne(server.db, paths.account(owner.userId), accountSchema));
  if (!account) return DONE;
  const locked = lockRefusal(account.pinLockedUntil, server.now());
  if (locked) return locked;
  return account.twoFactorEnabled ? requirePin(server, owner.userId, pin) : DONE;
}

export const verifyCode: PublicHandler<'verifyCode'> = {
  isPublic: true,
  async run(server, _context, proof) {
    const redeemed = await redeemCode(server, proof, () => passSecondFactor(server, proof));
    if (!redeemed.ok) return redeemed;
    const userId = await findOrOpenAccount(server, proof.address);
    return succeed({ token: await server.auth.createCustomToken(userId) });
  },
};
