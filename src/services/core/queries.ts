// One member's cache of what is read by request and reply. A query's key starts with the name of
// its action, or of its list.
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { ActionName } from '@domain/api';
import { isTransient, refuse, type Refusal, type Result } from '@domain/result';
import type { Connection } from './connection';
import type { MemberRequests } from './memberRequests';
import { backoffMs } from './retry';
import type { Scope } from './scope';

const MAX_RETRIES = 5;

/** The member's own changes, and the reads that each makes stale. */
const MADE_STALE: [changes: ActionName[], reads: ActionName[]][] = [
  [
    ['people.setBlocked', 'people.setFollowed'],
    ['people.count', 'people.listFollows', 'posts.list', 'reels.list'],
  ],
  [
    ['posts.accept', 'posts.delete', 'posts.publish', 'posts.untie'],
    ['people.count', 'posts.list'],
  ],
  [
    ['people.acceptFollower', 'people.removeFollower'],
    ['people.count', 'people.listFollows'],
  ],
  [['publishReel'], ['reels.list']],
  [['engagement.pinComment'], ['engagement.listComments']],
  [['wallet.payBill', 'wallet.payDebt', 'wallet.transfer'], ['wallet.checkPayee']],
  [['moderation.appeal'], ['moderation.listSanctions']],
  [['moderation.lift'], ['moderation.getRecord', 'moderation.listSuspended']],
];

/** TanStack Query knows a failure only as something thrown. */
export class RefusedError extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.reason);
  }
}

export function refusalIn(error: Error): Refusal {
  return error instanceof RefusedError ? error.refusal : refuse('unexpected');
}

/** For a query's function. A refusal is an answer to keep, unless asking again may help. */
export async function answerOf<Value>(
  connection: Connection,
  read: () => Promise<Result<Value>>,
): Promise<Result<Value>> {
  await connection.whenOnline();
  const result = await read();
  if (!result.ok && isTransient(result.reason)) throw new RefusedError(result);
  return result;
}

export function createQueries(
  { connection, onSuccess, scope }: MemberRequests & { connection: Connection; scope: Scope },
  reportError: (error: unknown) => void,
): QueryClient {
  const queries = new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => error instanceof RefusedError || scope.isClosed() || reportError(error),
    }),
    defaultOptions: {
      queries: {
        // `answerOf` waits for the server. The library would ask whether the phone has a network.
        networkMode: 'always',
        retry: (retries, error) => retries < MAX_RETRIES && isTransient(refusalIn(error).reason),
        retryDelay: (retries, error) => backoffMs(retries + 1, refusalIn(error).reason),
      },
    },
  });

  for (const [changes, reads] of MADE_STALE) {
    onSuccess(changes, () => {
      for (const read of reads) scope.run(queries.invalidateQueries({ queryKey: [read] }));
    });
  }
  connection.store.subscribe(({ status }) => {
    if (status === 'online')
      scope.run(
        queries.refetchQueries({
          type: 'active',
          predicate: ({ state }) => !!state.error && !state.data,
        }),
      );
  });
  scope.onClose(() => queries.clear());
  return queries;
}
