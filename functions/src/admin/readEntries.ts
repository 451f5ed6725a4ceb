// A ledger account's entries over a stretch of time.
import { sortBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { collections } from '@domain/paths';
import type { Instant } from '@domain/time';
import { ledgerEntrySchema, type LedgerEntry } from '@domain/wallet/ledger';
import { forEachPage } from '../platform/sweep';

export interface Period {
  from: Instant;
  /** The first moment that is left out. */
  until: Instant;
}

/** Oldest first. */
export async function readEntries(
  db: Firestore,
  ledgerAccountPath: string,
  { from, until }: Period,
): Promise<LedgerEntry[]> {
  const entries: LedgerEntry[] = [];
  await forEachPage(
    db
      .collection(collections.ledger(ledgerAccountPath))
      .where('createdAt', '>=', new Date(from))
      .where('createdAt', '<', new Date(until)),
    async (page) => entries.push(...page.map((stored) => ledgerEntrySchema.parse(stored.data()))),
    Infinity,
  );
  return sortBy(entries, [({ sequence }) => sequence ?? 0]);
}
