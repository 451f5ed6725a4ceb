// The purge's point of no return. One commit removes who the member is, and notes the work to do.
import { accountSchema } from '@domain/account/account';
import { DELETION_WAIT_MS } from '@domain/account/deletion';
import { profileSchema } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { hasPassed } from '@domain/time';
import { addressPath } from '../account/addresses';
import { keepBan } from '../account/bannedAddresses';
import { identityCardsOf } from '../agents/identityCards';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Server } from '../platform/server';

export function closeAccount(server: Server, userId: string): Promise<void> {
  const { db, now } = server;
  return commitOptimistically(db, async (writes) => {
    const [stored, storedProfile] = await readAll(db, paths.account(userId), paths.profile(userId));
    const account = decode(stored, accountSchema);
    if (!account?.deletionRequestedAt) return;
    if (!hasPassed(account.deletionRequestedAt + DELETION_WAIT_MS, now())) return;

    const { phone, email, memberCode } = account;
    const profile = decode(storedProfile, profileSchema);
    const ownedDocuments = [
      phone && addressPath({ kind: 'phone', value: phone }),
      email && addressPath({ kind: 'email', value: email }),
      profile && paths.username(profile.username),
      paths.memberCode(memberCode),
      ...[paths.agent, paths.pinRecord, paths.presence, paths.settings].map((pathOf) =>
        pathOf(userId),
      ),
    ];
    for (const path of ownedDocuments) if (path) writes.delete(db.doc(path));
    for (const card of (await identityCardsOf(db, userId).get()).docs) writes.delete(card.ref);
    keepBan(server, writes, account);
    if (profile) writes.delete(storedProfile.ref, unchangedSince(storedProfile));
    writes.delete(stored.ref, unchangedSince(stored));
    writes.create(db.doc(paths.purge(userId)), { doneSteps: [] });
  });
}
