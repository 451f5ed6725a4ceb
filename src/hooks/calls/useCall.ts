// The call in hand, and earlier ones, for screens.
import { pick } from 'es-toolkit/object';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CallRecord } from '@domain/calls/call';
import { isEngaged } from '@domain/calls/machine';
import { matchesPerson } from '@domain/people/search';
import { isBlank } from '@domain/text';
import { useMember } from '@/context/services';
import type { CallsState } from '@/stores/callsStore';

export interface LoggedCall extends CallRecord {
  peerId: string;
  isMine: boolean;
}

interface CallLog {
  /** Undefined until the device has any of the list. */
  entries: LoggedCall[] | undefined;
  hasOlder: boolean;
  loadOlder(): void;
}

/** Draws a change at the next frame, so that the other phone is told of it first. */
export function useCall<Field extends keyof CallsState>(
  ...fields: Field[]
): Pick<CallsState, Field> {
  const { store } = useMember().calls;
  const select = useShallow((state: CallsState) => pick(state, fields));
  const subscribe = useCallback(
    (redraw: () => void) => store.subscribe(() => requestAnimationFrame(redraw)),
    [store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export function useIsInCall(): boolean {
  return useStore(useMember().calls.store, ({ phase }) => isEngaged(phase));
}

export function useCallLog(query: string): CallLog {
  const { calls, people, userId } = useMember();
  const listing = useStore(calls.store, ({ callLog }) => callLog);
  const searched = useStore(people.store, (state) => (isBlank(query) ? null : state.people));
  useEffect(() => calls.log.watch(), [calls]);

  const entries = listing?.entries
    .map((call) => {
      const isMine = call.callerId === userId;
      return { ...call, isMine, peerId: isMine ? call.calleeId : call.callerId };
    })
    .filter(({ peerId }) => {
      const peer = searched?.[peerId];
      return peer ? matchesPerson(query, peer) : !searched;
    });

  // With no match there is nothing to scroll, so a search goes further back by itself.
  const hasNoMatch = entries?.length === 0;
  useEffect(() => {
    if (hasNoMatch) calls.log.loadOlder();
  }, [calls, hasNoMatch, listing]);

  return { entries, hasOlder: listing?.hasOlder ?? false, loadOlder: calls.log.loadOlder };
}
