// Pages backwards through a query. The document breaks ties, so nothing is skipped or repeated.
import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';
import type { PageCursor } from '@domain/page';
import { toTimestampParts } from '@domain/time';

export function newestAfter(
  source: Query,
  timeField: string,
  after: PageCursor | null,
  pathOf: (id: string) => string,
): Query {
  const ordered = source.orderBy(timeField, 'desc').orderBy(FieldPath.documentId(), 'desc');
  if (!after) return ordered;
  const { seconds, nanoseconds } = toTimestampParts(after.at);
  return ordered.startAfter(
    new Timestamp(seconds, nanoseconds),
    source.firestore.doc(pathOf(after.id)),
  );
}

export async function countOf(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
