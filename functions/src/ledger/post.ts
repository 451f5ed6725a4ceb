// Turns a plan into writes: each balance moves with its entry or its hold, in the same commit.
import { randomUUID } from 'node:crypto';
import { invariant } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import type { Instant } from '@domain/time';
import { holdSchema, type Hold } from '@domain/wallet/hold';
import {
  BALANCE_FIELD,
  ledgerEntrySchema,
  pursePath,
  type LedgerEntry,
} from '@domain/wallet/ledger';
import type { Plan, Posting } from '@domain/wallet/movement';
import type { Receipt } from '@domain/wallet/operation';
import { randomSixDigits } from '../account/codes';
import { writeActivity } from '../activity/writeActivity';
import { unchangedSince, type Writes } from '../platform/commit';

interface Occasion {
  actorId: string;
  /** The holds as the plan saw them. */
  holdSnapshots: DocumentSnapshot[];
  idempotencyKey: string;
  now: Instant;
}

export function postPlan(
  db: Firestore,
  writes: Writes,
  { postings, refId = randomUUID(), opensHold, endsHolds = [], dailySentIqd, issuedIqd }: Plan,
  { actorId, holdSnapshots, idempotencyKey, now }: Occasion,
): Receipt {
  // An increment needs no read, so credits to one purse never conflict with each other.
  function add(path: string, field: string, amountIqd: number, alsoSet: object = {}): void {
    const updatedAt = FieldValue.serverTimestamp();
    writes.update(db.doc(path), {
      [field]: FieldValue.increment(amountIqd),
      updatedAt,
      ...alsoSet,
    });
  }

  function post({ purse, ...posting }: Posting): LedgerEntry {
    const path = pursePath(purse);
    const walletUserId = purse.ownerId;
    const isOwn = walletUserId === actorId;
    const entry = { ...posting, refId, walletUserId, idempotencyKey, createdAt: now };
    const tally = isOwn && dailySentIqd ? { dailySentIqd, lastSentAt: new Date(now) } : {};
    add(path, BALANCE_FIELD[purse.kind], posting.amountIqd, tally);
    writes.create(db.doc(paths.ledgerEntry(path, refId)), ledgerEntrySchema.encode(entry));
    if (!isOwn) {
      writeActivity(db, writes, walletUserId, {
        kind: 'money',
        id: refId,
        actorId,
        entry,
        createdAt: now,
      });
    }
    return entry;
  }

  function open(planned: Omit<Hold, 'id' | 'code'>): Hold {
    const hold = { ...planned, id: refId, code: randomSixDigits() };
    add(paths.wallet(hold.userId), 'heldIqd', hold.amountIqd);
    writes.create(db.doc(paths.hold(hold.userId, hold.id)), holdSchema.encode(hold));
    return hold;
  }

  function end(hold: Hold): Hold {
    const seen = holdSnapshots.find(({ id }) => id === hold.id);
    invariant(seen, 'A plan ended a hold that was not read');
    add(paths.wallet(hold.userId), 'heldIqd', -hold.amountIqd);
    // Without the precondition, a cancellation and a payout could both commit.
    writes.update(seen.ref, { state: hold.state, agentId: hold.agentId }, unchangedSince(seen));
    return hold;
  }

  if (issuedIqd) {
    writes.create(db.doc(paths.issuance(refId)), {
      amountIqd: issuedIqd,
      createdAt: new Date(now),
    });
  }
  const [receipt] = [
    ...postings.map(post),
    ...(opensHold ? [open(opensHold)] : []),
    ...endsHolds.map(end),
  ];
  invariant(receipt, 'A plan did nothing');
  return receipt;
}
