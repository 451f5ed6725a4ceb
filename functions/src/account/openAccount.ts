// Finds the account of a proven address, or opens one.
import { randomInt, randomUUID } from 'node:crypto';
import { accountSchema } from '@domain/account/account';
import type { Address } from '@domain/account/address';
import { pinRecordSchema } from '@domain/account/pin';
import { paths } from '@domain/paths';
import { MEMBER_CODE_LENGTH, withCheckDigit } from '@domain/wallet/memberCode';
import { EMPTY_WALLET, walletSchema } from '@domain/wallet/wallet';
import { commitOptimistically } from '../platform/commit';
import { readOne } from '../platform/documents';
import type { Server } from '../platform/server';
import { addressPath, ownerSchema } from './addresses';
import { newPinRecord } from './pinRecord';
import { readBan } from './bannedAddresses';

function randomMemberCode(): string {
  const least = 10 ** (MEMBER_CODE_LENGTH - 2);
  return withCheckDigit(String(randomInt(least, 10 * least)));
}

export function findOrOpenAccount(server: Server, address: Address): Promise<string> {
  const { db, now } = server;
  return commitOptimistically(db, async (writes) => {
    const owner = await readOne(db, addressPath(address), ownerSchema);
    if (owner) return owner.userId;

    const userId = randomUUID();
    const memberCode = randomMemberCode();
    const account = accountSchema.encode({
      role: 'member',
      phone: null,
      email: null,
      [address.kind]: address.value,
      birthDate: null,
      memberCode,
      governorate: null,
      activitySeenAt: 0,
      hasPin: false,
      twoFactorEnabled: false,
      pinLockedUntil: null,
      pinReset: null,
      pinProbation: null,
      sessions: {},
      endedSessions: null,
      lastSignIn: null,
      lastSignInWithoutPinAt: null,
      lastUsedAt: null,
      language: 'ar',
      suspension: await readBan(server, address),
      deletionRequestedAt: null,
      claimReference: null,
      createdAt: now(),
    });
    writes.create(db.doc(addressPath(address)), { userId });
    // A code that is taken fails the commit, and the next attempt draws another.
    writes.create(db.doc(paths.memberCode(memberCode)), { userId });
    writes.create(db.doc(paths.account(userId)), account);
    writes.create(db.doc(paths.pinRecord(userId)), pinRecordSchema.encode(newPinRecord()));
    writes.create(db.doc(paths.wallet(userId)), walletSchema.encode(EMPTY_WALLET));
    return userId;
  });
}
