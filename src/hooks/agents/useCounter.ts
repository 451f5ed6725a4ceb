// An agent's float, their day, and serving members.
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { floatDay, type FloatDay } from '@domain/agents/day';
import type { Instant } from '@domain/time';
import { useMember } from '@/context/services';
import type { AgentsService } from '@/services/agents/agentsService';

export function useCounterActions(): Pick<AgentsService, 'cashOut' | 'topUp'> {
  return useMember().agents;
}

export function useFloatIqd(): number | null {
  const { agents } = useMember();
  useEffect(() => agents.watchFloat(), [agents]);
  return useStore(agents.store, (state) => state.floatIqd);
}

/** Null until every entry since `startsAt` is here: totals of part of a day would be wrong. */
export function useFloatDay(startsAt: Instant): FloatDay | null {
  const { floatStatement, store } = useMember().agents;
  const floatIqd = useFloatIqd();
  const statement = useStore(store, (state) => state.floatStatement);
  const isWhole = !statement?.hasOlder || (statement.entries.at(-1)?.createdAt ?? 0) < startsAt;

  useEffect(() => floatStatement.watch(), [floatStatement]);
  useEffect(() => {
    if (!isWhole) floatStatement.loadOlder();
  }, [floatStatement, isWhole, statement]);

  return useMemo(
    () =>
      statement && isWhole && floatIqd !== null
        ? floatDay(floatIqd, statement.entries, startsAt)
        : null,
    [floatIqd, isWhole, startsAt, statement],
  );
}
