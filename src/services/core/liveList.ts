// A list that grows at its head: the newest page live and cached, older pages on request.
import { uniqBy } from 'es-toolkit/array';
import { endAt, query as narrowed, type Query } from 'firebase/firestore';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Instant } from '@domain/time';
import type { Listing } from '@/stores/listing';
import { toTimestamp } from './database';
import { withRetry } from './retry';
import type { MemberContext } from './memberContext';
import { newestFirst } from './paging';
import { watchOnceOnline } from './watchOnceOnline';

const PAGE_SIZE = 30;

export interface LiveList {
  restore(): Promise<void>;
  /** Returns a function that stops watching. With `since`, older items stay as the device has them. */
  watch(since?: Instant): () => void;
  loadOlder(): void;
}

export interface Source<Item> {
  query(): Query;
  schema: z.ZodType<Item>;
  /** The id of an item's document. */
  idOf(item: Item): string;
  olderPageSize?: number;
  runsOffScreen?: boolean;
  /** For what the member can lose the right to read. */
  mayBeDenied?: boolean;
  isEvictable?: true;
}

function firstPageOf<Item>({ entries, hasOlder }: Listing<Item>): Listing<Item> {
  return { entries: entries.slice(0, PAGE_SIZE), hasOlder: hasOlder || entries.length > PAGE_SIZE };
}

export function createLiveList<
  Field extends string,
  Item extends { createdAt: Instant },
  State extends Partial<Record<Field, Listing<Item>>>,
>(
  context: MemberContext,
  store: StoreApi<State>,
  field: Field,
  { query, schema, idOf, olderPageSize = PAGE_SIZE, isEvictable, ...watching }: Source<Item>,
): LiveList {
  const { cache, database, scope } = context;
  const cached = (): Listing<Item> | undefined => store.getState()[field];
  const set = (listing: Listing<Item>): void =>
    store.setState((state) => ({ ...state, [field]: listing }));
  const lastIdOf = (items: Item[] = []): string | undefined => items.slice(-1).map(idOf)[0];
  let isLoadingOlder = false;

  function pageAfter(item?: Item): Query {
    if (!item) return newestFirst(query(), PAGE_SIZE);
    return newestFirst(query(), olderPageSize, { id: idOf(item), createdAt: item.createdAt });
  }

  /** Older items stay only if they join up with the newest page. */
  function withOlder(newest: Listing<Item>): Listing<Item> {
    const older = cached();
    const joinId = lastIdOf(newest.entries);
    if (!newest.hasOlder || !older?.entries.some((item) => idOf(item) === joinId)) return newest;
    return {
      entries: uniqBy([...newest.entries, ...older.entries], idOf),
      hasOlder: older.hasOlder,
    };
  }

  function listen(since?: Instant): () => void {
    const page = pageAfter();
    return database.watchQuery(since ? narrowed(page, endAt(toTimestamp(since))) : page, {
      ...watching,
      onValue({ docs }) {
        const entries = database.decode(docs, schema);
        const isFull = docs.length === PAGE_SIZE;
        const known = cached();
        const earlier = known?.entries.filter(({ createdAt }) => since && createdAt < since) ?? [];
        const listing =
          since && known && !isFull
            ? { ...known, entries: uniqBy([...entries, ...earlier], idOf) }
            : withOlder({ entries, hasOlder: isFull });
        set(listing);
        cache.write(field, () => firstPageOf(listing), isEvictable && { isEvictable });
      },
    });
  }

  async function loadOlder(): Promise<void> {
    const before = cached();
    if (isLoadingOlder || !before?.hasOlder) return;
    isLoadingOlder = true;
    const page = await withRetry(context, () =>
      database.fetchPage(pageAfter(before.entries.at(-1))),
    );
    isLoadingOlder = false;
    if (!page.ok) return;

    const entries = cached()?.entries ?? [];
    if (lastIdOf(entries) !== lastIdOf(before.entries)) return loadOlder();
    set({
      entries: [...entries, ...database.decode(page.value, schema)],
      hasOlder: page.value.length === olderPageSize,
    });
  }

  return {
    async restore() {
      const savedSchema = z.object({ entries: z.array(z.output(schema)), hasOlder: z.boolean() });
      const saved = await cache.read(field, savedSchema);
      if (saved) set(saved);
    },
    watch: (since) => watchOnceOnline(context, () => listen(since)),
    loadOlder: () => scope.run(loadOlder()),
  };
}
