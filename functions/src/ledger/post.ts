// Turns a plan into writes: each balance moves with its entry or its hold, in the same commit.
import { randomUUID } from 'node:crypto';
import { invariant } from 'es-toolkit';
import {
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import type { Instant } from '@domain/time';
import { withDueIds } from '@domain/wallet/bill';
import { heldIqdOf, holdSchema, type Hold, type PlannedHold } from '@domain/wallet/hold';
import {
  BALANCE_FIELD,
  ledgerEntrySchema,
  ledgerAccountPath,
  type LedgerEntry,
} from '@domain/wallet/ledger';
import type { Plan, Posting } from '@domain/wallet/movement';
import type { Receipt } from '@domain/wallet/operation';
import { randomSixDigits } from '../account/codes';
import { writeActivity } from '../activity/writeActivity';
import { unchangedSince, type Writes } from '../platform/commit';

interface PostingContext {
  actorId: string;
  /** The holds, bill or entry as the plan saw them. */
  seen: DocumentSnapshot[];
  idempotencyKey: string;
  now: Instant;
}

export function postPlan(
  db: Firestore,
  writes: Writes,
  plan: Plan,
  { actorId, seen, idempotencyKey, now }: PostingContext,
): Receipt {
  const { postings, refId = randomUUID(), capLeftIqd, dailySentIqd, issuedIqd } = plan;
  const { opensHold, changedHolds = [], changedBill, returnedEntry } = plan;
  const tally = dailySentIqd ? { dailySentIqd, lastSentAt: new Date(now) } : {};

  // An increment needs no read, so credits to one ledger account never conflict with each other.
  function add(path: string, field: string, amountIqd: number, alsoSet: object = {}): void {
    const updatedAt = FieldValue.serverTimestamp();
    writes.update(db.doc(path), {
      [field]: FieldValue.increment(amountIqd),
      updatedAt,
      ...alsoSet,
    });
  }

  function post({ ledgerAccount, ...posting }: Posting): LedgerEntry {
    const path = ledgerAccountPath(ledgerAccount);
    const walletUserId = ledgerAccount.ownerId;
    const isOwn = walletUserId === actorId;
    const entry = { ...posting, refId, walletUserId, idempotencyKey, createdAt: now };
    add(path, BALANCE_FIELD[ledgerAccount.kind], posting.amountIqd, isOwn ? tally : {});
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

  function open(planned: PlannedHold): Hold {
    const hold =
      planned.kind === 'withdrawal'
        ? { ...planned, id: refId, code: randomSixDigits() }
        : { ...planned, id: refId };
    add(paths.wallet(hold.userId), 'heldIqd', hold.amountIqd, tally);
    writes.create(db.doc(paths.hold(hold.userId, hold.id)), holdSchema.encode(hold));
    return hold;
  }

  // Without the precondition, a cancellation and a payout could both commit.
  function rewrite(path: string, fields: DocumentData): DocumentSnapshot {
    const before = seen.find(({ ref }) => ref.path === path);
    invariant(before, 'A plan changed a document that was not read');
    writes.update(before.ref, fields, unchangedSince(before));
    return before;
  }

  function change(hold: Hold): Hold {
    const before = rewrite(paths.hold(hold.userId, hold.id), holdSchema.encode(hold));
    const releasedIqd = heldIqdOf(holdSchema.parse(before.data())) - heldIqdOf(hold);
    add(paths.wallet(hold.userId), 'heldIqd', -releasedIqd);
    if (hold.state === 'expired') {
      writeActivity(db, writes, hold.userId, {
        kind: `${hold.kind}Expired`,
        id: hold.id,
        actorId: hold.userId,
        amountIqd: releasedIqd,
        createdAt: now,
      });
    }
    return hold;
  }

  if (changedBill) rewrite(paths.bill(changedBill.id), withDueIds(changedBill));
  if (capLeftIqd !== undefined) {
    writes.update(db.doc(paths.wallet(actorId)), { 'cap.leftIqd': capLeftIqd });
  }
  if (returnedEntry) {
    for (const { ledgerAccount } of postings) {
      const path = paths.ledgerEntry(ledgerAccountPath(ledgerAccount), returnedEntry.refId);
      if (ledgerAccount.ownerId === actorId) rewrite(path, { isReturned: true });
      else writes.update(db.doc(path), { isReturned: true });
    }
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
    ...changedHolds.map(change),
  ];
  invariant(receipt, 'A plan did nothing');
  return receipt;
}
