// The single ledger writer. Every dinar that moves or is held, moves or is held here.
import { flattenObject } from 'es-toolkit';
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { baghdadDate, type Instant } from '@domain/time';
import {
  counterpartyIdOf,
  type ActorFunds,
  type Movement,
  type MovementKind,
  type OperatorKind,
  type Plan,
  type ReceiptOf,
} from '@domain/wallet/movement';
import { operationSchema, type Operation, type Receipt } from '@domain/wallet/operation';
import { planMovement } from '@domain/wallet/planner';
import { hashPinOf, verifyPin, takeDebitLock } from '../account/pinRecord';
import { writeActivity } from '../activity/writeActivity';
import { commitOptimistically, type Writes } from '../platform/commit';
import { digest } from '../platform/digest';
import type { Caller } from '../platform/handler';
import { inTurn } from '../platform/inTurn';
import type { Server } from '../platform/server';
import { postPlan } from './post';
import { postToPage } from './postToPage';
import { readLedgerState } from './readLedgerState';

type NeedsNoPin = Extract<
  MovementKind,
  'holdCancellation' | 'holdExpiry' | 'eidiyaOpening' | 'eidiyaRecall' | OperatorKind
>;

export interface Order<Made extends Movement> {
  movement: Made;
  /** The server's own keys hold an underscore, which an app's cannot. */
  idempotencyKey: string;
  pin: Made['kind'] extends NeedsNoPin ? null : { digits: string; from: Caller };
  /** Checks that do not depend on funds, such as whether the payee can be reached. */
  checkParties?(): Promise<Result<unknown>>;
  /** A last check, made afresh at each attempt. It writes only if it passes. */
  authorize?(writes: Writes): Promise<Result>;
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

/** Someone who cannot be paid because of their own limit is told, once a day for each payer. */
function planOrTell(
  { db }: Server,
  writes: Writes,
  movement: Movement,
  funds: ActorFunds,
  now: Instant,
): Result<Plan> {
  const plan = planMovement(movement, funds, now);
  if (plan.ok || !plan.userId) return plan;
  const { actorId } = movement;
  writeActivity(db, writes, plan.userId, {
    kind: 'limitReached',
    id: `limit_${actorId}_${baghdadDate(now)}`,
    actorId,
    ...('isNameOnly' in movement && { isNameOnly: true }),
    createdAt: now,
  });
  return refuse(plan.reason);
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

  function record(writes: Writes, outcome: Result<Receipt>): Result<Receipt> {
    const operation = db.doc(paths.operation(actorId, idempotencyKey));
    writes.create(operation, operationSchema.encode({ fingerprint, outcome }));
    return outcome;
  }

  // Refusals are returned, not thrown, or the count of wrong PINs would roll back with them.
  async function attempt(writes: Writes): Promise<Result<Receipt>> {
    const { pinRecord, earlier, funds, seen } = await readLedgerState(
      server,
      movement,
      idempotencyKey,
    );
    if (earlier) return replay(earlier, fingerprint);

    // Either way the PIN record is written, which keeps two debits from sharing a balance.
    const verdict = pinTry
      ? verifyPin(server, writes, pinRecord, pinTry)
      : takeDebitLock(writes, pinRecord);
    // A wrong PIN is not an outcome: the key stays usable.
    if (!verdict.ok) return verdict;

    const now = server.now();
    const plan = parties.ok ? planOrTell(server, writes, movement, funds, now) : parties;
    // The server's own keys cannot be drawn again, so a pause or a limit must not use one up.
    if (!plan.ok) return pin ? record(writes, plan) : plan;
    const authorized = (await order.authorize?.(writes)) ?? DONE;
    if (!authorized.ok) return authorized;

    const receipt = postPlan(db, writes, plan.value, { movement, seen, idempotencyKey, now });
    if ('refId' in receipt) await postToPage(db, writes, receipt, seen);
    await order.alsoWrite?.(writes, receipt as ReceiptOf<Made>, plan.value);
    return record(writes, succeed(receipt));
  }

  // Many people may pay one person at the same moment.
  const queue = counterpartyIdOf(movement) ?? actorId;
  const outcome = await inTurn(server, queue, () => commitOptimistically(db, attempt));
  return outcome as Result<ReceiptOf<Made>>;
}
