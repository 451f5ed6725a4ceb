// Turns a plan into writes: each balance moves with its entry, in the same commit.
import { randomUUID } from 'node:crypto';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import type { Instant } from '@domain/time';
import { ledgerEntrySchema, pursePath, type LedgerEntry } from '@domain/wallet/ledger';
import type { Plan, Posting } from '@domain/wallet/movement';
import type { Writes } from '../platform/commit';

const BALANCE_FIELD = { wallet: 'balanceIqd', float: 'floatIqd' } as const;

/** Returns the actor's entry, which is their receipt. */
export function postPlan(
  db: Firestore,
  writes: Writes,
  { postings: [own, ...others], dailySentIqd }: Plan,
  { idempotencyKey, now }: { idempotencyKey: string; now: Instant },
): LedgerEntry {
  const refId = randomUUID();

  function post({ purse, ...posting }: Posting, tally: object = {}): LedgerEntry {
    const path = pursePath(purse);
    const walletUserId = purse.ownerId;
    const entry = { ...posting, refId, walletUserId, idempotencyKey, createdAt: now };
    // An increment needs no read, so credits to one purse never conflict with each other.
    writes.update(db.doc(path), {
      [BALANCE_FIELD[purse.kind]]: FieldValue.increment(posting.amountIqd),
      updatedAt: FieldValue.serverTimestamp(),
      ...tally,
    });
    writes.create(db.doc(paths.ledgerEntry(path, refId)), ledgerEntrySchema.encode(entry));
    return entry;
  }

  const tally = dailySentIqd === undefined ? {} : { dailySentIqd, lastSentAt: new Date(now) };
  const receipt = post(own, tally);
  for (const posting of others) post(posting);
  return receipt;
}
