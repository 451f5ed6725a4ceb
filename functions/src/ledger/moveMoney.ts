// The single ledger writer. Every dinar that moves or is held, moves or is held here.
import { flattenObject } from 'es-toolkit';
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import type { Movement, MovementKind, Plan, ReceiptOf } from '@domain/wallet/movement';
import { operationSchema, type Operation, type Receipt } from '@domain/wallet/operation';
import { planMovement } from '@domain/wallet/planner';
import { hashPinOf, verifyPin, takeDebitLock } from '../account/pinRecord';
import { commitOptimistically, type Writes } from '../platform/commit';
import { digest } from '../platform/digest';
import type { Caller } from '../platform/handler';
import type { Server } from '../platform/server';
import { postPlan } from './post';
import { readLedgerState } from './readLedgerState';

type NeedsNoPin = Extract<
  MovementKind,
  | 'holdCancellation'
  | 'holdExpiry'
  | 'eidiyaOpening'
  | 'eidiyaRecall'
  | 'floatFunding'
  | 'floatRedemption'
  | 'balancePayout'
>;

export interface Order<Made extends Movement> {
  movement: Made;
  /** The server's own keys hold an underscore, which an app's cannot. */
  idempotencyKey: string;
  pin: Made['kind'] extends NeedsNoPin ? null : { digits: string; from: Caller };
  /** Checks that do not depend on funds, such as whether the payee can be reached. */
  checkParties?(): Promise<Result<unknown>>;
  /** Further writes that must commit with the money or not at all. */
  alsoWrite?(writes: Writes, receipt: ReceiptOf<Made>, plan: Plan): void | Promise<void>;
}

function fingerprintOf(movement: Movement): string {
  return digest(JSON.stringify(Object.entries(flattenObject(movement)).sort()));
}

function replay(operation: Operation, fingerprint: string): Result<Receipt> {
  const isSameRequest = operation.fingerprint === null || operation.fingerprint === fingerprint;
  return isSameRequest ? operation.outcome : refuse('key-reused');
}

export async function moveMoney<Made extends Movement>(
  server: Server,
  order: Order<Made>,
): Promise<Result<ReceiptOf<Made>>> {
  const { db } = server;
  const { movement, idempotencyKey, pin } = order;
  const { actorId } = movement;
  const fingerprint = fingerprintOf(movement);
  const [pinTry, parties] = await Promise.all([
    pin && hashPinOf(server, actorId, pin.digits).then((pinHash) => ({ ...pin.from, pinHash })),
    order.checkParties?.() ?? DONE,
  ]);

  // Refusals are returned, not thrown, or the count of wrong PINs would roll back with them.
  async function attempt(writes: Writes): Promise<Result<Receipt>> {
    const { pinRecord, earlier, funds, seen } = await readLedgerState(db, movement, idempotencyKey);
    if (earlier) return replay(earlier, fingerprint);

    // Either way the PIN record is written, which keeps two debits from sharing a balance.
    const verdict = pinTry
      ? verifyPin(server, writes, pinRecord, pinTry)
      : takeDebitLock(writes, pinRecord);
    // A wrong PIN is not an outcome: the key stays usable.
    if (!verdict.ok) return verdict;

    const now = server.now();
    const plan = parties.ok ? planMovement(movement, funds, now) : parties;
    const outcome = plan.ok
      ? succeed(postPlan(db, writes, plan.value, { actorId, seen, idempotencyKey, now }))
      : plan;
    const operation = db.doc(paths.operation(actorId, idempotencyKey));
    writes.create(operation, operationSchema.encode({ fingerprint, outcome }));
    if (plan.ok && outcome.ok) {
      await order.alsoWrite?.(writes, outcome.value as ReceiptOf<Made>, plan.value);
    }
    return outcome;
  }

  return commitOptimistically(db, attempt) as Promise<Result<ReceiptOf<Made>>>;
}
