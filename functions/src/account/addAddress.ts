// Adds an e-mail address to an account opened by phone, or the other way round.
import { accountSchema } from '@domain/account/account';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { addressPath } from './addresses';
import { redeemCode } from './codes';
import { requirePin } from './pinRecord';

export const addAddress: Handler<'account.addAddress'> = {
  rateLimit: perHour(60),
  async run(server, { userId, account }, proof) {
    const { kind, value } = proof.address;
    if (account[kind] === value) return DONE;

    const redeemed = await redeemCode(server, proof, async () =>
      account.hasPin ? requirePin(server, userId, proof.pin) : DONE,
    );
    if (!redeemed.ok) return redeemed;

    const { db } = server;
    return commitOptimistically(db, async (writes) => {
      const [index, current] = await readAll(db, addressPath(proof.address), paths.account(userId));
      if (index.exists) return refuse('address-taken');
      if (accountSchema.parse(current.data())[kind]) return refuse('address-already-set');
      writes.create(index.ref, { userId });
      writes.update(current.ref, { [kind]: value }, unchangedSince(current));
      return DONE;
    });
  },
};
