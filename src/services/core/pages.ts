// A list that is read from the server while a screen shows it, and not kept.
import { limit, query, startAfter, type DocumentSnapshot, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import type { PageCursor, ServedPage } from '@domain/page';
import { succeed, type Result } from '@domain/result';
import { withRetry } from './retry';
import type { MemberContext } from './memberContext';

const PAGE_SIZE = 24;

export interface Page<Item> {
  items: Item[];
  next: FetchPage<Item> | null;
}
/** A server action decides its own size. */
export type FetchPage<Item> = (size?: number) => Promise<Result<Page<Item>>>;

export function pagesOf<Item>(
  context: MemberContext,
  source: Query,
  schema: z.ZodType<Item>,
  keeps: (item: Item) => boolean = () => true,
): FetchPage<Item> {
  const { database } = context;
  const after =
    (last?: DocumentSnapshot): FetchPage<Item> =>
    async (size = PAGE_SIZE) => {
      const page = query(source, ...(last ? [startAfter(last)] : []), limit(size));
      const fetched = await withRetry(context, () => database.fetchPage(page));
      if (!fetched.ok) return fetched;
      return succeed({
        items: database.decode(fetched.value, schema).filter(keeps),
        next: fetched.value.length < size ? null : after(fetched.value.at(-1)),
      });
    };
  return after();
}

/** For a list that a server action reads, such as one that must honour blocks. */
export function pagesFrom<Item, Cursor = PageCursor>(
  fetchAfter: (
    cursor: NoInfer<Cursor> | null,
  ) => Promise<Result<ServedPage<Item, NoInfer<Cursor>>>>,
): FetchPage<Item> {
  const after =
    (cursor: Cursor | null): FetchPage<Item> =>
    async () => {
      const fetched = await fetchAfter(cursor);
      if (!fetched.ok) return fetched;
      const { items, next } = fetched.value;
      return succeed({ items, next: next === null ? null : after(next) });
    };
  return after(null);
}
