// Records for as long as its component is mounted and it is not stopped. Leaving the screen or the
// app ends the recording as any other interruption does, with nothing lost.
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useMember } from '@/context/services';
import { runRecording, type Levels, type Recording } from '@/services/media/runRecording';
import { useIsInForeground } from '../useIsInForeground';
import { useAudioFocus } from './useAudioFocus';

const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 24_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

function setRecordingMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** `onEnd` gets null if the microphone failed. */
export function useMicrophone(
  stopper: AbortController,
  onEnd: (recorded: Recording | null) => Promise<void>,
): Levels {
  const navigation = useNavigation();
  const { audioFocus } = useMember().media;
  const recorder = useAudioRecorder(SPEECH);
  const [levels, setLevels] = useState<Levels>({ durationMs: 0, loudness: [] });
  const kept = useRef(Promise.resolve());
  const end = useEffectEvent(onEnd);
  const isFocused = useIsFocused();
  const isOnScreen = useIsInForeground() && isFocused;

  // A locked recording has no touch to put off the screen's timeout.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAudioFocus(() => stopper.abort());
  useEffect(() => {
    kept.current = setRecordingMode(true)
      .then(() => runRecording(recorder, stopper.signal, setLevels))
      .catch(() => null)
      .then((recorded) => end(recorded))
      // Setting the mode under a call that has just begun would cut its microphone.
      .finally(() => audioFocus.isReserved() || setRecordingMode(false));
    return () => stopper.abort();
  }, [recorder, audioFocus, stopper]);
  useEffect(() => {
    if (!isOnScreen) stopper.abort();
  }, [isOnScreen, stopper]);
  // The recorder goes with the screen, so the screen waits until the recording is safe.
  usePreventRemove(true, ({ data }) => {
    stopper.abort();
    void kept.current.finally(() => navigation.dispatch(data.action));
  });

  return levels;
}
