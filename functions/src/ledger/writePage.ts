// Writes a page of a debt book together with the line that changed it, so that a debt is always
// the sum of its lines.
import { invariant } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { debtLineSchema, type DebtLine } from '@domain/debts/line';
import { debtPageSchema, type DebtPage } from '@domain/debts/page';
import { paths } from '@domain/paths';
import { anyShard } from '@domain/shards';
import { unchangedSince, type Writes } from '../platform/commit';

export function writePage(
  writes: Writes,
  before: DocumentSnapshot,
  { page: changed, line }: { page: DebtPage; line?: DebtLine },
): DebtPage {
  const page = { ...changed, revision: changed.revision + 1 };
  const addedIqd = page.owedIqd - Number(before.get('owedIqd') ?? 0);
  invariant(addedIqd === (line?.amountIqd ?? 0), 'A debt changed by more or less than its line');

  const fields = {
    ...debtPageSchema.encode(page),
    shard: anyShard(),
    updatedAt: FieldValue.serverTimestamp(),
  };
  if (before.exists) writes.update(before.ref, fields, unchangedSince(before));
  else writes.create(before.ref, fields);
  if (line) {
    const path = paths.debtLine(page.keeperId, page.id, line.id);
    writes.create(before.ref.firestore.doc(path), debtLineSchema.encode(line));
  }
  return page;
}
