// Orders a collection for paging.
import {
  documentId,
  endBefore,
  limit,
  orderBy,
  query,
  startAfter,
  startAt,
  type Query,
} from 'firebase/firestore';
import type { Instant } from '@domain/time';
import { toTimestamp } from './database';

/** The most that the rules allow. */
export const MAX_PAGE_SIZE = 300;

/** The id breaks ties, so nothing is skipped or repeated. */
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

/**
 * The latest change first. Bounds, not filters: a filter would drop a document that has a write
 * pending, and a full page would then look short.
 */
export function changedBetween(source: Query, after: Instant, upTo?: Instant): Query {
  return query(
    source,
    orderBy('updatedAt', 'desc'),
    ...(upTo === undefined ? [] : [startAt(toTimestamp(upTo))]),
    endBefore(toTimestamp(after)),
  );
}
