// Cuts a crash report down to where it happened. An error's message can quote anything, from a PIN
// to a private line of chat, so fields are kept by name and no free text is among them.
import type { ErrorEvent, Exception } from '@sentry/react-native';
import { omit, pick } from 'es-toolkit/object';

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: stacktrace?.frames?.map((frame) => omit(frame, ['vars'])) },
  };
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    ...pick(event, [
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    type: undefined,
    contexts: { os, device: device && pick(device, ['model', 'family', 'memory_size']) },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
