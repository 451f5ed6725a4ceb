// Holds an amount for a day, under a code that an agent pays cash for.
import { pinRecordSchema } from '@domain/account/pin';
import { newerSessions } from '@domain/account/sessions';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { moveMoney } from '../ledger/moveMoney';
import { readOne } from '../platform/documents';
import type { Caller, Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';

// Every signed-in device can read the code, and the code alone buys cash.
async function checkDevices({ db }: Server, { userId, account, session }: Caller): Promise<Result> {
  const newer = newerSessions(account, session);
  if (newer.length === 0) return DONE;
  const pinRecord = await readOne(db, paths.pinRecord(userId), pinRecordSchema);
  const areConfirmed = newer.every(({ id }) => pinRecord?.confirmedIds.includes(id));
  return areConfirmed ? DONE : refuse('device-unconfirmed');
}

export const withdraw: Handler<'wallet.withdraw'> = {
  rateLimit: perHour(60),
  run: (server, caller, { idempotencyKey, pin, amountIqd }) =>
    moveMoney(server, {
      movement: { kind: 'withdrawal', actorId: caller.userId, amountIqd },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      checkParties: () => checkDevices(server, caller),
    }),
};
