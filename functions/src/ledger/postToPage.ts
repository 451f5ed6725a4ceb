// Writes a debt's payment, or its going back, on the debt's page, in the commit of the money.
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { lineOfEntry } from '@domain/debts/line';
import { debtPageSchema, withLine } from '@domain/debts/page';
import type { LedgerEntry } from '@domain/wallet/ledger';
import type { Writes } from '../platform/commit';
import { decode } from '../platform/documents';
import { writePage } from './writePage';

export async function postToPage(
  db: Firestore,
  writes: Writes,
  entry: LedgerEntry,
  seen: DocumentSnapshot[],
): Promise<void> {
  const path = entry.debtPagePath;
  if (!path) return;
  // A payment must meet the page as its plan saw it, or it could be more than is owed.
  const stored = seen.find(({ ref }) => ref.path === path) ?? (await db.doc(path).get());
  const page = decode(stored, debtPageSchema);
  // Its keeper has been purged.
  if (!page) return;
  const line = lineOfEntry(entry, page.keeperId);
  writePage(writes, stored, { page: withLine(page, line), line });
}
