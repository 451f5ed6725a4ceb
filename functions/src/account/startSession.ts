// Lists a device before it is given a token, so that no sign-in can go unseen.
import { randomUUID } from 'node:crypto';
import { accountSchema } from '@domain/account/account';
import { pinRecordSchema } from '@domain/account/pin';
import { withSession, type DeviceDetails } from '@domain/account/sessions';
import { paths } from '@domain/paths';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { writeAccount } from './changeAccount';
import { withConfirmed } from './pinRecord';

/** Resolves to the sign-in token. */
export async function startSession(
  { auth, db, now }: Server,
  userId: string,
  { device, gavePin }: { device?: DeviceDetails; gavePin: boolean },
): Promise<string> {
  const signedInAt = now();
  const session = {
    id: randomUUID(),
    deviceName: device?.name ?? '',
    signedInAt,
    lastUsedAt: signedInAt,
  };
  await commitOptimistically(db, async (writes) => {
    const [stored, pinRecord] = await readAll(db, paths.account(userId), paths.pinRecord(userId));
    const account = accountSchema.parse(stored.data());
    // Disabled since its code was checked. A token whose session is not listed opens nothing.
    if (account.isDisabled) return;
    writeAccount(writes, stored, {
      ...withSession(account, session),
      lastSignIn: session,
      lastUsedAt: signedInAt,
      language: device?.language ?? account.language,
      ...(!gavePin && { lastSignInWithoutPinAt: signedInAt }),
    });
    if (!gavePin) return;
    const confirmedIds = withConfirmed(
      pinRecordSchema.parse(pinRecord.data()).confirmedIds,
      session,
    );
    writes.update(pinRecord.ref, { confirmedIds }, unchangedSince(pinRecord));
  });
  return auth.createCustomToken(userId, { sessionId: session.id });
}
