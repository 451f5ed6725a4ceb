// The agents of the member's governorate, nearest first once their position is known.
import { sortBy } from 'es-toolkit/array';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Agent } from '@domain/agents/agent';
import type { GovernorateId } from '@domain/agents/governorates';
import type { Point } from '@domain/point';
import { useMember } from '@/context/services';
import { distanceKm } from '@/utils/distanceKm';
import { useMe } from '../account/useMe';
import { useAction, type RunningAction } from '../useAction';
import { usePermissions } from '../usePermissions';

export interface NearbyAgent extends Agent {
  awayKm: number | null;
}

interface AgentDirectory {
  governorate: GovernorateId | null;
  choose(governorate: GovernorateId): void;
  agents: NearbyAgent[] | undefined;
  isLocated: boolean;
  locating: RunningAction<[]>;
}

export function useAgentDirectory(): AgentDirectory {
  const { directory, store } = useMember().agents;
  const { account } = useMe();
  const permissions = usePermissions();
  const [chosen, setChosen] = useState<GovernorateId | null>(null);
  const [position, setPosition] = useState<Point | null>(null);
  const governorate = chosen ?? account?.governorate ?? null;
  const listed = useStore(store, (state) =>
    governorate ? state.directory[governorate] : undefined,
  );
  const locating = useAction(permissions.locate, { success: setPosition });
  const locate = useEffectEvent(() => locating.run());

  useEffect(() => {
    if (governorate) directory.load(governorate);
  }, [directory, governorate]);
  useEffect(() => {
    void permissions.isGranted('location').then((isGranted) => isGranted && locate());
  }, [permissions]);

  const agents = useMemo(() => {
    const measured = listed?.map((agent) => ({
      ...agent,
      awayKm: position && distanceKm(position, agent),
    }));
    return measured && sortBy(measured, ['awayKm', 'name']);
  }, [listed, position]);

  return {
    governorate,
    choose(choice) {
      setChosen(choice);
      directory.choose(choice);
    },
    agents,
    isLocated: position !== null,
    locating,
  };
}
