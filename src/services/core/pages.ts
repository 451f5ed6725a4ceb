// Reads a Firestore query a page at a time.
import { limit, query, startAfter, type DocumentSnapshot, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import type { ServedPage } from '@domain/page';
import { succeed, type Result } from '@domain/result';
import type { Database } from './database';
import { MAX_PAGE_SIZE } from './paging';

const PAGE_SIZE = 24;

export type FetchPage<Item> = (
  after: DocumentSnapshot | null,
  size?: number,
) => Promise<Result<ServedPage<Item, DocumentSnapshot>>>;

/** `source` is a function, since building a query opens Firestore. */
export function pagesOf<Item>(
  database: Database,
  source: () => Query,
  schema: z.ZodType<Item>,
  keeps: (item: Item) => boolean = () => true,
): FetchPage<Item> {
  return async (after, size = PAGE_SIZE) => {
    const page = query(source(), ...(after ? [startAfter(after)] : []), limit(size));
    const fetched = await database.fetchPage(page);
    if (!fetched.ok) return fetched;
    return succeed({
      items: database.decode(fetched.value, schema).filter(keeps),
      next: fetched.value[size - 1] ?? null,
    });
  };
}

export async function allPages<Item>(
  fetchPage: FetchPage<Item>,
  after: DocumentSnapshot | null = null,
): Promise<Result<Item[]>> {
  const page = await fetchPage(after, MAX_PAGE_SIZE);
  if (!page.ok) return page;
  const rest = page.value.next ? await allPages(fetchPage, page.value.next) : succeed([]);
  return rest.ok ? succeed([...page.value.items, ...rest.value]) : rest;
}
