// Pages backwards through a query. The document breaks ties, so nothing is skipped or repeated.
import { chunk, orderBy, uniqBy } from 'es-toolkit';
import {
  FieldPath,
  Timestamp,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { PageCursor, ServedPage } from '@domain/page';
import { storedInstant, toTimestampParts } from '@domain/time';
import { VALUES_PER_QUERY } from './documents';

interface Paging {
  after: PageCursor | null;
  size: number;
  pathOf(id: string): string;
  timeField?: string;
}

export function newestAfter(
  source: Query,
  timeField: string,
  after: PageCursor | null,
  pathOf: (id: string) => string,
): Query {
  const ordered = source
    // This leaves out a document whose time is not a time.
    .where(timeField, '>=', new Date(0))
    .orderBy(timeField, 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  if (!after) return ordered;
  const { seconds, nanoseconds } = toTimestampParts(after.at);
  return ordered.startAfter(
    new Timestamp(seconds, nanoseconds),
    source.firestore.doc(pathOf(after.id)),
  );
}

export function containingAny(source: Query, field: string, values: string[]): Query[] {
  return chunk(values, VALUES_PER_QUERY).map((some) =>
    source.where(field, 'array-contains-any', some),
  );
}

/** One page of several queries taken together. */
export async function newestPage(
  sources: Query[],
  { after, size, pathOf, timeField = 'createdAt' }: Paging,
): Promise<ServedPage<QueryDocumentSnapshot>> {
  const timeOf = (stored: QueryDocumentSnapshot): number =>
    storedInstant.parse(stored.get(timeField));
  const pages = await Promise.all(
    sources.map((source) => newestAfter(source, timeField, after, pathOf).limit(size).get()),
  );
  const found = uniqBy(
    pages.flatMap(({ docs }) => docs),
    ({ id }) => id,
  );
  const items = orderBy(found, [timeOf, 'id'], ['desc']).slice(0, size);
  const last = items[size - 1];
  return { items, next: last ? { at: timeOf(last), id: last.id } : null };
}

export async function countOf(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
