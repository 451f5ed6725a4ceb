// Finds wallets, floats and debts by when they last moved.
import type { Firestore, Query } from 'firebase-admin/firestore';
import { collectionGroups, collections } from '@domain/paths';
import { SHARDS } from '@domain/shards';
import type { Instant } from '@domain/time';
import type { LedgerAccount } from '@domain/wallet/ledger';

type Kind = LedgerAccount['kind'] | 'debtPage';

export function allOf(db: Firestore, kind: Kind): Query {
  return kind === 'debtPage'
    ? db.collectionGroup(collectionGroups.debtPages)
    : db.collection(collections[`${kind}s`]);
}

/** The longest unchanged come first. */
export function changedSince(db: Firestore, kind: Kind, since: Instant): Query {
  return allOf(db, kind)
    .where('shard', 'in', SHARDS)
    .where('updatedAt', '>=', new Date(since))
    .orderBy('updatedAt');
}
