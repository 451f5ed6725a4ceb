// Finds the account of a proven address, or opens one.
import { randomUUID } from 'node:crypto';
import { accountSchema } from '@domain/account/account';
import type { Address } from '@domain/account/address';
import { guardSchema } from '@domain/account/pin';
import { paths } from '@domain/paths';
import { EMPTY_WALLET, walletSchema } from '@domain/wallet/wallet';
import { commitOptimistically } from '../platform/commit';
import { readOne } from '../platform/documents';
import type { Server } from '../platform/server';
import { addressPath, ownerSchema } from './addresses';
import { newGuard } from './guard';

export function findOrOpenAccount({ db, now }: Server, address: Address): Promise<string> {
  return commitOptimistically(db, async (writes) => {
    const owner = await readOne(db, addressPath(address), ownerSchema);
    if (owner) return owner.userId;

    const userId = randomUUID();
    const account = accountSchema.encode({
      role: 'member',
      phone: null,
      email: null,
      [address.kind]: address.value,
      birthDate: null,
      hasPin: false,
      twoFactorEnabled: false,
      pinLockedUntil: null,
      suspension: null,
      deletionRequestedAt: null,
      createdAt: now(),
    });
    writes.create(db.doc(addressPath(address)), { userId });
    writes.create(db.doc(paths.account(userId)), account);
    writes.create(db.doc(paths.guard(userId)), guardSchema.encode(newGuard()));
    writes.create(db.doc(paths.wallet(userId)), walletSchema.encode(EMPTY_WALLET));
    return userId;
  });
}
