// The single ledger writer. Every dinar that moves, moves here.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { floatSchema, type LedgerEntry } from '@domain/wallet/ledger';
import type { ActorFunds, Movement } from '@domain/wallet/movement';
import { operationSchema, type Operation } from '@domain/wallet/operation';
import { planMovement } from '@domain/wallet/planner';
import { walletSchema } from '@domain/wallet/wallet';
import { hashPinOf, judgePin } from '../account/guard';
import { commitOptimistically, type Writes } from '../platform/commit';
import { digest } from '../platform/digest';
import { decode, readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { postPlan } from './post';

type Credit = Extract<Movement, { kind: 'floatFunding' }>;

// Judging a PIN writes the actor's guard, which is what keeps two debits from sharing a balance.
// So only a movement that takes nothing from the actor may go without one.
type Authorised = { movement: Movement; pin: string } | { movement: Credit; pin: null };

export type Order = Authorised & {
  idempotencyKey: string;
  /** Checks that do not depend on funds, such as whether the payee can be reached. */
  checkParties?: () => Promise<Result>;
  /** Further writes that must commit with the money or not at all. */
  alsoWrite?: (writes: Writes, receipt: LedgerEntry) => void;
};

function fingerprintOf(movement: Movement): string {
  return digest(JSON.stringify(movement, Object.keys(movement).sort()));
}

function replay(operation: Operation, fingerprint: string): Result<LedgerEntry> {
  const isSameRequest = operation.fingerprint === null || operation.fingerprint === fingerprint;
  return isSameRequest ? operation.outcome : refuse('key-reused');
}

function fundsOf(wallet: DocumentSnapshot, float: DocumentSnapshot): ActorFunds {
  return {
    wallet: walletSchema.parse(wallet.data()),
    floatIqd: decode(float, floatSchema)?.floatIqd ?? 0,
  };
}

export async function moveMoney(server: Server, order: Order): Promise<Result<LedgerEntry>> {
  const { db } = server;
  const { movement, idempotencyKey, pin } = order;
  const { actorId } = movement;
  const fingerprint = fingerprintOf(movement);
  const [pinHash, parties] = await Promise.all([
    pin === null ? null : hashPinOf(server, actorId, pin),
    order.checkParties?.() ?? DONE,
  ]);

  // Refusals are returned, not thrown, or the count of wrong PINs would roll back with them.
  return commitOptimistically(db, async (writes) => {
    const [guard, wallet, float, operation] = await readAll(
      db,
      paths.guard(actorId),
      paths.wallet(actorId),
      paths.float(actorId),
      paths.operation(actorId, idempotencyKey),
    );
    const earlier = decode(operation, operationSchema);
    if (earlier) return replay(earlier, fingerprint);

    // A wrong PIN is not an outcome: the key stays usable.
    const verdict = pinHash === null ? DONE : judgePin(server, writes, guard, pinHash);
    if (!verdict.ok) return verdict;

    const now = server.now();
    const plan = parties.ok ? planMovement(movement, fundsOf(wallet, float), now) : parties;
    const outcome = plan.ok
      ? succeed(postPlan(db, writes, plan.value, { idempotencyKey, now }))
      : plan;
    writes.create(operation.ref, operationSchema.encode({ fingerprint, outcome }));
    if (outcome.ok) order.alsoWrite?.(writes, outcome.value);
    return outcome;
  });
}
