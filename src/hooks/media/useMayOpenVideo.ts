// Whether a video player may exist now.
import { Platform } from 'react-native';
import { useIsInCall } from '../calls/useCall';

/** On iOS even a muted one sets the audio session to playback, which cuts a call's microphone. */
export function useMayOpenVideo(): boolean {
  return !useIsInCall() || Platform.OS !== 'ios';
}
