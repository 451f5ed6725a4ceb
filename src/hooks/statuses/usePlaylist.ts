// Steps through statuses, passing over any that goes meanwhile.
import { useState } from 'react';
import { useStore } from 'zustand';
import { openingOf, stepFrom, type ListedStatus, type Step } from '@domain/statuses/playlist';
import { useMember } from '@/context/services';

export interface Playing {
  current: ListedStatus;
  /** All of the current author's. */
  siblings: ListedStatus[];
  nextId: string | undefined;
  /** Changes with each step, even one that stays on the same status. */
  turn: string;
  step(step: Step): void;
}

/** Null once there is nothing left to play. */
export function usePlaylist(playlist: ListedStatus[], firstAuthorId: string): Playing | null {
  const statuses = useStore(useMember().statuses.store, (state) => state.statuses);
  const [{ wanted, steps }, setCursor] = useState({
    wanted: openingOf(playlist, firstAuthorId),
    steps: 0,
  });
  const isLive = ({ id }: ListedStatus): boolean => statuses[id] !== null;
  const live = playlist.filter(isLive);
  const current = wanted && playlist.slice(playlist.indexOf(wanted)).find(isLive);
  if (!current) return null;

  return {
    current,
    siblings: live.filter(({ authorId }) => authorId === current.authorId),
    nextId: stepFrom(live, current, 'next')?.id,
    turn: `${current.id}/${steps}`,
    step: (step) => setCursor({ wanted: stepFrom(live, current, step), steps: steps + 1 }),
  };
}
