// Decides a payment whose reply was lost. "Not found" could mean "still on its way", so an
// unused key is closed for good: the request can no longer pay if it arrives late.
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { operationSchema, type Operation } from '@domain/wallet/operation';
import { commitOptimistically } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

const ABANDONED: Operation = { fingerprint: null, outcome: refuse('payment-abandoned') };

export const settle: Handler<'wallet.settle'> = {
  rateLimit: perHour(1200),
  allowsSuspended: true,
  run: ({ db }, { userId }, { idempotencyKey }) =>
    commitOptimistically(db, async (writes) => {
      const [snapshot] = await readAll(db, paths.operation(userId, idempotencyKey));
      const operation = decode(snapshot, operationSchema);
      if (!operation) writes.create(snapshot.ref, operationSchema.encode(ABANDONED));
      return succeed({ outcome: (operation ?? ABANDONED).outcome });
    }),
};
