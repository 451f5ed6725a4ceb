// One phone's part in a call, as a pure function from a phase and an event to the next phase.
import { SECOND_MS } from '../time';
import { RING_MS, type CallKind, type Ending } from './call';

export const CONNECT_MS = 30 * SECOND_MS;
export const RECONNECT_TRY_MS = 10 * SECOND_MS;
export const RECONNECT_TRIES = 3;
const SHOW_ENDING_MS = 2.5 * SECOND_MS;

export interface LiveCall {
  id: string;
  peerId: string;
  role: 'caller' | 'callee';
  media: CallKind;
  /** Whether this member chose to be seen. */
  startsWithCamera: boolean;
}

export type EndReason = Ending | 'elsewhere';

/**
 *     idle ─ dial ───→ calling ─ answered ─┐
 *     idle ─ incoming → ringing ─ accept ──┴→ connecting → talking ⇄ reconnecting
 *
 * Any of these can end: in `over`, which says why for a moment, or in `idle` if the member knows.
 */
export type Phase =
  | { name: 'idle' }
  | { name: 'calling' | 'connecting' | 'talking'; call: LiveCall }
  | { name: 'ringing'; call: LiveCall; ringsForMs: number }
  | { name: 'reconnecting'; call: LiveCall; triesLeft: number }
  | { name: 'over'; call: LiveCall; endReason: EndReason };
type Engaged = Exclude<Phase, { name: 'idle' | 'over' }>;

export type CallEvent =
  | { type: 'dial'; call: LiveCall }
  | { type: 'incoming'; call: LiveCall; ringsForMs: number }
  | { type: 'hang-up' | 'timeout' }
  | { type: 'accept'; callId: string; withCamera: boolean }
  | { type: 'answered' | 'refused' | 'linked' | 'unlinked' | 'broken'; callId: string }
  | { type: 'ended'; callId: string; endReason: EndReason };

export type Effect =
  { type: 'end'; call: LiveCall; ending: Ending; mergedInto?: string } | { type: 'restart-ice' };
type Step = [next: Phase, ...effects: Effect[]];

export const IDLE: Phase = { name: 'idle' };

export function isEngaged(phase: Phase): phase is Engaged {
  return phase.name !== 'idle' && phase.name !== 'over';
}

/** The microphone and camera are open for this call, and at no other time. */
export function callOnAir(phase: Phase): LiveCall | null {
  return isEngaged(phase) && phase.name !== 'ringing' ? phase.call : null;
}

/** How long a phase lasts before its `timeout`. */
export function timeLimitMs(phase: Phase): number | null {
  switch (phase.name) {
    case 'idle':
    case 'talking':
      return null;
    case 'calling':
      return RING_MS;
    case 'ringing':
      return phase.ringsForMs;
    case 'connecting':
      return CONNECT_MS;
    case 'reconnecting':
      return RECONNECT_TRY_MS;
    case 'over':
      return SHOW_ENDING_MS;
  }
}

function giveUp(call: LiveCall, ending: Ending): Step {
  return [
    { name: 'over', call, endReason: ending },
    { type: 'end', call, ending },
  ];
}

function answer(call: LiveCall, withCamera: boolean): Phase {
  const startsWithCamera = withCamera && call.media === 'video';
  return { name: 'connecting', call: { ...call, startsWithCamera } };
}

// Only the caller makes offers, so two restarts never cross.
function reconnect(call: LiveCall, triesLeft: number): Step {
  if (triesLeft === 0) return giveUp(call, 'dropped');
  const next: Phase = { name: 'reconnecting', call, triesLeft };
  return call.role === 'caller' ? [next, { type: 'restart-ice' }] : [next];
}

function onSecondCall(phase: Engaged, call: LiveCall, ringsForMs: number): Step {
  const current = phase.call;
  if (call.id === current.id) return [phase];
  if (call.peerId !== current.peerId) return [phase, { type: 'end', call, ending: 'busy' }];

  // Both called at once. Each phone keeps the call with the lower id.
  if (phase.name === 'calling' && call.id < current.id) {
    return [
      answer(call, current.startsWithCamera),
      { type: 'end', call: current, ending: 'merged', mergedInto: call.id },
    ];
  }
  // Their app died, and they are calling again.
  const ringing: Phase = { name: 'ringing', call, ringsForMs };
  if (phase.name === 'ringing') return [ringing];
  if (phase.name === 'connecting' && current.role === 'callee')
    return [ringing, { type: 'end', call: current, ending: 'failed' }];
  if (phase.name !== 'reconnecting') return [phase];
  return [ringing, { type: 'end', call: current, ending: 'dropped' }];
}

function onTimeout(phase: Engaged): Step {
  switch (phase.name) {
    case 'ringing':
      return [IDLE];
    case 'calling':
      return giveUp(phase.call, 'unanswered');
    case 'connecting':
      return giveUp(phase.call, 'failed');
    case 'reconnecting':
      return reconnect(phase.call, phase.triesLeft - 1);
    case 'talking':
      return [phase];
  }
}

function whileEngaged(phase: Engaged, event: CallEvent): Step {
  const { name, call } = phase;
  if ('callId' in event && event.callId !== call.id) return [phase];
  switch (event.type) {
    case 'dial': {
      const isTheirRing = name === 'ringing' && event.call.peerId === call.peerId;
      return [isTheirRing ? answer(call, event.call.startsWithCamera) : phase];
    }
    case 'incoming':
      return onSecondCall(phase, event.call, event.ringsForMs);
    case 'accept':
      return [name === 'ringing' ? answer(call, event.withCamera) : phase];
    case 'answered':
      return [name === 'calling' ? { name: 'connecting', call } : phase];
    case 'linked':
      return [name === 'connecting' || name === 'reconnecting' ? { name: 'talking', call } : phase];
    case 'unlinked':
      return name === 'talking' ? reconnect(call, RECONNECT_TRIES) : [phase];
    case 'broken':
      return name === 'ringing' ? [phase] : giveUp(call, 'failed');
    case 'refused':
      return [IDLE];
    case 'hang-up': {
      const ending = name === 'ringing' ? 'declined' : name === 'calling' ? 'cancelled' : 'hung-up';
      return [IDLE, { type: 'end', call, ending }];
    }
    case 'ended': {
      const { endReason } = event;
      const endsSilently = name === 'ringing' && endReason !== 'elsewhere';
      return [endsSilently ? IDLE : { name: 'over', call, endReason }];
    }
    case 'timeout':
      return onTimeout(phase);
  }
}

/** An event that changes nothing returns the same phase object. */
export function step(phase: Phase, event: CallEvent): Step {
  if (isEngaged(phase)) return whileEngaged(phase, event);
  if (event.type === 'dial') return [{ name: 'calling', call: event.call }];
  if (event.type === 'incoming') {
    return [{ name: 'ringing', call: event.call, ringsForMs: event.ringsForMs }];
  }
  return [event.type === 'timeout' || event.type === 'hang-up' ? IDLE : phase];
}
