// What is heard in each phase of a call, and where.
import { callOnAir, isEngaged, type Phase } from '@domain/calls/machine';
import type { CallsStore } from '@/stores/callsStore';
import type { CallAudio, CallTone } from '@/types/calls';
import { whileState } from '@/utils/whileState';
import type { Scope } from '../core/scope';
import type { AudioFocus } from '../media/audioFocus';

const TONE_OF: Partial<Record<Phase['name'], CallTone>> = {
  calling: 'ringback',
  over: 'ended',
  ringing: 'ring',
};

export function soundCalls(
  scope: Scope,
  store: CallsStore,
  audio: CallAudio,
  audioFocus: AudioFocus,
): void {
  scope.onClose(whileState(store, ({ phase }) => isEngaged(phase), audioFocus.reserve));
  scope.onClose(
    whileState(
      store,
      ({ phase }) => callOnAir(phase),
      ({ media }) => audio.route(media),
    ),
  );
  scope.onClose(whileState(store, ({ phase }) => TONE_OF[phase.name], audio.play));
}
