// Reads a list from the server a page at a time. It is read again when its screen comes back into
// view, is pulled down, or has its tab pressed.
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ActionInput, ActionName, ActionOutput } from '@domain/api';
import type { PageCursor, ServedPage } from '@domain/page';
import { isTransient, refuse, type Refusal, type Result } from '@domain/result';
import { MINUTE_MS } from '@domain/time';
import { useMember } from '@/context/services';
import type { FetchPage } from '@/services/core/pages';
import { answerOf, refusalIn, RefusedError } from '@/services/core/queries';
import { useIsInView } from './useIsInView';
import { useIsOffline } from './useIsOffline';
import { useOnTabPress } from './useOnTabPress';

// Every page is read again, which is too much for a step back from one of its items.
const LONG_LIST_FRESH_FOR_MS = 5 * MINUTE_MS;

export interface Pages<Item> {
  /** Null until the first page has come. */
  items: Item[] | null;
  refusal: Refusal | null;
  /** The next page, or another try. Null at the end of the list. */
  more: { run(): void; isBusy: boolean } | null;
  refresh(): void;
}

interface Options {
  /** It would come back in another order, so only the member has it read again. */
  isRanked?: boolean;
  /** Another value starts it afresh. */
  visit?: number;
  /** Nothing of it stays in memory once its screen has closed. */
  isForgotten?: boolean;
  enabled?: boolean;
}

function usePages<Item, Cursor>(
  key: QueryKey,
  fetchPage: (after: Cursor | null) => Promise<Result<ServedPage<Item, Cursor>>>,
  { isRanked = false, visit = 0, isForgotten = false, enabled = true }: Options = {},
): Pages<Item> {
  const { connection, queries } = useMember();
  const isOffline = useIsOffline();
  const queryKey = [...key, visit];
  const { data, failureReason, fetchNextPage, hasNextPage, isFetchingNextPage, refetch } =
    useInfiniteQuery(
      {
        queryKey,
        async queryFn({ pageParam }) {
          const page = await answerOf(connection, () => fetchPage(pageParam as Cursor | null));
          if (!page.ok) throw new RefusedError(page);
          return page.value;
        },
        initialPageParam: null as Cursor | null,
        getNextPageParam: ({ next }) => next,
        enabled: useIsInView() && enabled,
        staleTime({ state }) {
          const [first, ...rest] = state.data?.pages ?? [];
          if (isRanked && first?.items.length) return 'static';
          return rest.length > 0 ? LONG_LIST_FRESH_FOR_MS : 0;
        },
        ...((isRanked || isForgotten) && { gcTime: 0 }),
        ...(isForgotten && { placeholderData: keepPreviousData }),
      },
      queries,
    );

  async function readAgain(): Promise<void> {
    await queries.cancelQueries({ queryKey, exact: true });
    queries.setQueryData<InfiniteData<unknown>>(
      queryKey,
      (all) => all && { pages: all.pages.slice(0, 1), pageParams: all.pageParams.slice(0, 1) },
    );
    await refetch();
  }
  const refresh = (): void => void readAgain();
  useOnTabPress(() => isRanked || refresh());

  const failure = failureReason && refusalIn(failureReason);
  // What was read earlier goes when the member loses the right to it.
  const isWithdrawn =
    failure && !isTransient(failure.reason) && failure.reason !== 'too-many-requests';
  const items = useMemo(
    () => (data && !isWithdrawn ? data.pages.flatMap((page) => page.items) : null),
    [data, isWithdrawn],
  );
  const refusal = isOffline && (!items || isFetchingNextPage) ? refuse('offline') : failure;

  if (!items) return { items, refusal, more: failure && { run: refresh, isBusy: false }, refresh };
  const run = (): void => void fetchNextPage({ cancelRefetch: failure !== null });
  return {
    items,
    refusal,
    more: hasNextPage ? { run, isBusy: isFetchingNextPage && !refusal } : null,
    refresh,
  };
}

type PagedAction = {
  [Name in ActionName]: ActionOutput<Name> extends ServedPage<unknown> ? Name : never;
}[ActionName];
type ItemOf<Name extends PagedAction> = ActionOutput<Name>['items'][number];

/** For a list that a server action reads, such as one that must honour blocks. */
export function useActionPages<Name extends PagedAction>(
  action: Name,
  input: Omit<ActionInput<Name>, 'after'>,
  options?: Options,
): Pages<ItemOf<Name>> {
  const { request } = useMember();
  const fetchPage = (after: PageCursor | null): Promise<Result<ServedPage<ItemOf<Name>>>> =>
    request(action, { ...input, after } as ActionInput<Name>);
  return usePages([action, input], fetchPage, options);
}

/** For a Firestore query. While a changed key is being read, the earlier items stay. */
export function useDocumentPages<Item>(
  key: QueryKey,
  fetchPage: FetchPage<Item>,
  enabled = true,
): Pages<Item> {
  return usePages(key, fetchPage, { isForgotten: true, enabled });
}
