// The agents of the member's governorate, nearest first once their position is known.
import { minBy, sortBy } from 'es-toolkit/array';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Agent } from '@domain/agents/agent';
import { GOVERNORATE_IDS, GOVERNORATES, type GovernorateId } from '@domain/agents/governorates';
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
  governorate: GovernorateId;
  choose(governorate: GovernorateId): void;
  agents: NearbyAgent[] | undefined;
  isLocated: boolean;
  locating: RunningAction<[]>;
}

/** Until the member chooses: the one whose capital is nearest, or else the most populous. */
function likelyGovernorate(position: Point | null): GovernorateId {
  const nearest =
    position && minBy(GOVERNORATE_IDS, (id) => distanceKm(position, GOVERNORATES[id]));
  return nearest ?? 'baghdad';
}

export function useAgentDirectory(): AgentDirectory {
  const { directory, store } = useMember().agents;
  const { account } = useMe();
  const permissions = usePermissions();
  const [chosen, setChosen] = useState<GovernorateId | null>(null);
  const [position, setPosition] = useState<Point | null>(null);
  const governorate = chosen ?? account?.governorate ?? likelyGovernorate(position);
  const listed = useStore(store, (state) => state.directory[governorate]);
  const locating = useAction(permissions.locate, { success: setPosition });
  const locate = useEffectEvent(() => locating.run());

  useEffect(() => directory.load(governorate), [directory, governorate]);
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
