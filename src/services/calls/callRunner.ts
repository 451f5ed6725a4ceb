// Runs the state machine. The timer and the session follow from the phase, so no path through the
// machine can forget either.
import {
  callOnAir,
  isEngaged,
  step,
  timeLimitMs,
  type CallEvent,
  type Effect,
  type Phase,
} from '@domain/calls/machine';
import { BLANK_REPORT, type SideReport } from '@domain/calls/side';
import { NO_DETAILS, type CallDetails } from '@/stores/callsStore';
import { whileState } from '@/utils/whileState';
import { openSession, type CallSession, type SessionParts } from './callSession';

export interface CallRunner {
  /** Returns whether the event had any effect. */
  dispatch(event: CallEvent): boolean;
  hear(callId: string, peer: SideReport): void;
}

const idOf = (phase: Phase): string | null => (phase.name === 'idle' ? null : phase.call.id);

export function createCallRunner(parts: SessionParts): CallRunner {
  const { clock, scope, store, openSide } = parts;
  let session: CallSession | null = null;

  function perform(effect: Effect): void {
    if (effect.type === 'restart-ice') return session?.restartIce();
    const { call, ending, mergedInto = null } = effect;
    if (session?.callId === call.id) session.sayGoodbye(ending, mergedInto);
    else openSide(call)({ ...BLANK_REPORT, ending });
  }

  function detailsOnEntering(next: Phase): Partial<CallDetails> {
    const { phase, startedAt } = store.getState();
    const onAir = callOnAir(next);
    const goesOnAir = onAir !== null && onAir !== callOnAir(phase);
    return {
      ...(idOf(next) !== idOf(phase) && NO_DETAILS),
      ...(goesOnAir && {
        isCameraOn: onAir.startsWithCamera,
        isOnLoudspeaker: onAir.media === 'video',
      }),
      ...(next.name === 'talking' && { startedAt: startedAt ?? clock.now() }),
    };
  }

  function dispatch(event: CallEvent): boolean {
    if (scope.isClosed()) return false;
    const { phase } = store.getState();
    const [next, ...effects] = step(phase, event);
    // First, while the session that they speak of is still open.
    effects.forEach(perform);
    if (next !== phase) store.setState({ ...detailsOnEntering(next), phase: next });
    return next !== phase || effects.length > 0;
  }

  scope.onClose(
    whileState(
      store,
      ({ phase }) => isEngaged(phase) && phase.call.id,
      () => {
        const { phase } = store.getState();
        if (isEngaged(phase)) session = openSession(parts, phase.call, dispatch);
        return () => {
          session?.close();
          session = null;
        };
      },
    ),
  );
  whileState(
    store,
    ({ phase }) => phase,
    (phase) => {
      const limitMs = timeLimitMs(phase);
      return limitMs === null
        ? undefined
        : scope.after(limitMs, () => dispatch({ type: 'timeout' }));
    },
  );

  return {
    dispatch,
    hear(callId, peer) {
      if (session?.callId === callId) session.hear(peer);
    },
  };
}
