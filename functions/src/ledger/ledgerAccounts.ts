// Finds wallets and floats by when they last moved.
import type { Firestore, Query } from 'firebase-admin/firestore';
import { collections } from '@domain/paths';
import { SHARDS } from '@domain/shards';
import type { Instant } from '@domain/time';
import type { LedgerAccount } from '@domain/wallet/ledger';

/** The longest unchanged come first. */
export function changedSince(db: Firestore, kind: LedgerAccount['kind'], since: Instant): Query {
  return db
    .collection(collections[`${kind}s`])
    .where('shard', 'in', SHARDS)
    .where('updatedAt', '>=', new Date(since))
    .orderBy('updatedAt');
}
