// Proves a plan and turns it into writes: each balance moves with its entry or its hold, in the
// same commit. A plan that fails a proof is a bug, so it throws and nothing commits.
import { randomUUID } from 'node:crypto';
import { invariant, sumBy } from 'es-toolkit';
import type { DocumentData, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import type { Instant } from '@domain/time';
import { withDueIds } from '@domain/wallet/bill';
import { heldIqdOf, holdSchema, type Hold, type PlannedHold } from '@domain/wallet/hold';
import { ledgerEntrySchema, ledgerAccountPath, type LedgerEntry } from '@domain/wallet/ledger';
import {
  counterpartyIdOf,
  isOperators,
  type Movement,
  type Plan,
  type Posting,
} from '@domain/wallet/movement';
import type { Receipt } from '@domain/wallet/operation';
import { randomSixDigits } from '../account/codes';
import { writeActivity } from '../activity/writeActivity';
import { unchangedSince, type Writes } from '../platform/commit';
import { openBalances } from './balances';

interface PostingContext {
  movement: Movement;
  /** The ledger accounts, holds, bill or entry as the plan saw them. */
  seen: DocumentSnapshot[];
  idempotencyKey: string;
  now: Instant;
}

function provePostings({ postings, issuedIqd = 0 }: Plan, movement: Movement): void {
  const ownerIds = [movement.actorId, counterpartyIdOf(movement)];
  for (const [index, { amountIqd, ledgerAccount }] of postings.entries()) {
    invariant(Number.isSafeInteger(amountIqd) && amountIqd !== 0, 'A posting is not whole dinars');
    // The safeguards checked these two, in this order.
    invariant(ledgerAccount.ownerId === ownerIds[index], 'A posting is for the wrong party');
  }
  invariant(
    sumBy(postings, ({ amountIqd }) => amountIqd) === issuedIqd,
    'The postings do not balance',
  );
  invariant(issuedIqd === 0 || isOperators(movement), 'Only the operator issues money');
}

export function postPlan(
  db: Firestore,
  writes: Writes,
  plan: Plan,
  { movement, seen, idempotencyKey, now }: PostingContext,
): Receipt {
  provePostings(plan, movement);
  const { actorId } = movement;
  const { postings, refId = randomUUID(), capLeftIqd, dailyCash, dailySentIqd, issuedIqd } = plan;
  const { opensHold, changedHolds = [], changedBill, returnedEntry } = plan;

  function find(path: string): DocumentSnapshot {
    const before = seen.find(({ ref }) => ref.path === path);
    invariant(before?.exists, 'A plan changed a document that was not read');
    return before;
  }
  const balances = openBalances(find);

  function setOnWallet(ownerId: string, fields: DocumentData): void {
    Object.assign(balances.of({ kind: 'wallet', ownerId }).otherFields, fields);
  }

  // Without the precondition, a cancellation and a payout could both commit.
  function rewrite(path: string, fields: DocumentData): DocumentSnapshot {
    const before = find(path);
    writes.update(before.ref, fields, unchangedSince(before));
    return before;
  }

  function post({ ledgerAccount, ...posting }: Posting): LedgerEntry {
    const path = ledgerAccountPath(ledgerAccount);
    const walletUserId = ledgerAccount.ownerId;
    const isOwn = walletUserId === actorId;
    const balance = balances.of(ledgerAccount);
    balance.balanceIqd += posting.amountIqd;
    balance.sequence += 1;
    const entry = {
      ...posting,
      refId,
      walletUserId,
      balanceAfterIqd: balance.balanceIqd,
      sequence: balance.sequence,
      idempotencyKey,
      createdAt: now,
    };
    writes.create(db.doc(paths.ledgerEntry(path, refId)), ledgerEntrySchema.encode(entry));
    if (returnedEntry) {
      const returnedPath = paths.ledgerEntry(path, returnedEntry.refId);
      const reversed = posting.reversesRefId && { reversedIqd: Math.abs(posting.amountIqd) };
      if (isOwn) rewrite(returnedPath, { isReturned: true, ...reversed });
      else writes.update(db.doc(returnedPath), { isReturned: true, ...reversed });
    }
    if (!isOwn || movement.kind === 'reversal') {
      writeActivity(db, writes, walletUserId, {
        kind: 'money',
        id: refId,
        actorId: posting.counterpartyId ?? actorId,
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
    balances.of({ kind: 'wallet', ownerId: hold.userId }).heldIqd += hold.amountIqd;
    writes.create(db.doc(paths.hold(hold.userId, hold.id)), holdSchema.encode(hold));
    return hold;
  }

  function change(hold: Hold): Hold {
    const before = rewrite(paths.hold(hold.userId, hold.id), holdSchema.encode(hold));
    const releasedIqd = heldIqdOf(holdSchema.parse(before.data())) - heldIqdOf(hold);
    balances.of({ kind: 'wallet', ownerId: hold.userId }).heldIqd -= releasedIqd;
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
  if (capLeftIqd !== undefined) setOnWallet(actorId, { 'cap.leftIqd': capLeftIqd });
  if (dailySentIqd) setOnWallet(actorId, { dailySentIqd, lastSentAt: new Date(now) });
  if (dailyCash) {
    const { userId, inIqd, outIqd, at } = dailyCash;
    setOnWallet(userId, { dailyCash: { inIqd, outIqd, at: new Date(at) } });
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
  balances.write(writes);
  return receipt;
}
