// A list that is read from the server a page at a time.
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { refuse, type Refusal } from '@domain/result';
import { useMember } from '@/context/services';
import type { FetchPage, Page } from '@/services/core/pages';
import { useAction, type RunningAction } from './useAction';
import { useIsOffline } from './useIsOffline';

export interface Pages<Item> {
  /** Null until the first page has come. */
  items: Item[] | null;
  refusal: Refusal | null;
  /** Null at the end of the list. */
  more: RunningAction<[]> | null;
  refresh(): void;
}

/** It starts again when `version` changes and, unless it keeps its place, when the connection returns. */
export function usePages<Item>(
  fetchFirst: FetchPage<Item>,
  version: unknown,
  { keepsItsPlace = false } = {},
): Pages<Item> {
  const { connection } = useMember();
  const isOffline = useIsOffline();
  const [page, setPage] = useState<Page<Item> | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const fetchNow = useEffectEvent(fetchFirst);
  const [refreshes, countRefresh] = useReducer((count: number) => count + 1, 0);
  const loaded = useRef<unknown[] | null>(null);

  useEffect(() => {
    if (keepsItsPlace && isEqual(loaded.current, [version, refreshes])) return undefined;
    let isCurrent = true;
    void connection.whenOnline().then(async () => {
      const first = isCurrent && (await fetchNow());
      if (!first || !isCurrent) return;
      setRefusal(first.ok ? null : first);
      if (!first.ok) return;
      loaded.current = [version, refreshes];
      setPage(first.value);
    });
    return () => {
      isCurrent = false;
    };
  }, [connection, version, refreshes, isOffline, keepsItsPlace]);

  const fetchNext: FetchPage<Item> = async () =>
    isOffline ? refuse('offline') : (page?.next ?? fetchFirst)();
  const more = useAction(fetchNext, {
    success: ({ items, next }) =>
      setPage((latest) =>
        latest === page ? { items: [...(page?.items ?? []), ...items], next } : latest,
      ),
  });
  const firstRefusal = isOffline ? refuse('offline') : refusal;
  return {
    items: page?.items ?? null,
    refusal: page ? more.refusal : firstRefusal,
    more: (page ? page.next : refusal) ? more : null,
    refresh: () => countRefresh(),
  };
}
