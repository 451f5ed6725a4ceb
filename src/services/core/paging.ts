// Pages backwards through a collection. The id breaks ties, so nothing is skipped or repeated.
import { documentId, limit, orderBy, query, startAfter, type Query } from 'firebase/firestore';
import type { Instant } from '@domain/time';
import { toTimestamp } from './database';

export function newestFirst(
  source: Query,
  pageSize: number,
  olderThan?: { id: string; createdAt: Instant },
): Query {
  return query(
    source,
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(olderThan ? [startAfter(toTimestamp(olderThan.createdAt), olderThan.id)] : []),
    limit(pageSize),
  );
}
