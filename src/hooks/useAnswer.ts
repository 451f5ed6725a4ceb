// Reads one thing from the server. It is read again whenever its screen comes back into view.
import { useQuery, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ActionInput, ActionName, ActionOutput } from '@domain/api';
import { refuse, type Result } from '@domain/result';
import { MINUTE_MS } from '@domain/time';
import { useMember } from '@/context/services';
import { answerOf, refusalIn } from '@/services/core/queries';
import { useIsInView } from './useIsInView';
import { useIsOffline } from './useIsOffline';
import { useOnTabPress } from './useOnTabPress';

const TYPING_PAUSE_MS = 350;
const STALE_ANSWERS: QueryFilters = {
  type: 'active',
  stale: true,
  predicate: ({ options }) => !('getNextPageParam' in options),
};

export interface Answer<Value> {
  /** Null while it is first being read. */
  result: Result<Value> | null;
  refresh(): void;
}

interface Options {
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
}

export function useAnswer<Value>(
  queryKey: QueryKey,
  read: () => Promise<Result<Value>>,
  { enabled = true, ...options }: Options = {},
): Answer<Value> {
  const { connection, queries } = useMember();
  const isOffline = useIsOffline();
  const { data, failureReason, refetch } = useQuery(
    {
      ...options,
      queryKey,
      queryFn: () => answerOf(connection, read),
      enabled: useIsInView() && enabled,
    },
    queries,
  );
  // Cancelled first, or it would sit out the rest of a backoff.
  const refresh = (): void =>
    void queries.cancelQueries({ queryKey, exact: true }).then(() => refetch());
  useOnTabPress(() => enabled && refresh());

  const refusal = isOffline ? refuse('offline') : failureReason && refusalIn(failureReason);
  return { result: enabled ? (data ?? refusal) : null, refresh };
}

/** With no input, nothing is asked. */
export function useActionAnswer<Name extends ActionName>(
  action: Name,
  input: ActionInput<Name> | null,
  options?: Options,
): Answer<ActionOutput<Name>> {
  const { request } = useMember();
  const read = async (): Promise<Result<ActionOutput<Name>>> =>
    input ? request(action, input) : refuse('invalid-request');
  return useAnswer([action, input], read, { ...options, enabled: input !== null });
}

/** Reads again what the screen shows, other than its paged lists. */
export function useRefreshScreen(): () => void {
  const { queries } = useMember();
  return () =>
    void queries.cancelQueries(STALE_ANSWERS).then(() => queries.refetchQueries(STALE_ANSWERS));
}

/** Asks about what is being typed, once the typing pauses. */
export function useAnswerAsTyped<Name extends ActionName>(
  action: Name,
  input: ActionInput<Name> | null,
): Result<ActionOutput<Name>> | null {
  const typed = JSON.stringify(input);
  const [pausedOn, setPausedOn] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return useActionAnswer(action, pausedOn === typed ? input : null, {
    staleTime: MINUTE_MS,
    gcTime: 0,
  }).result;
}
