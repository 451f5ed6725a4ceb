// Records for as long as its component is mounted and it is not stopped. Leaving the screen or the
// app ends the recording as any other interruption does, with nothing lost.
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useMember } from '@/context/services';
import { takeRecording, type Levels, type Take } from '@/services/media/takeRecording';
import { useIsInForeground } from '../useIsInForeground';
import { useSpeaker } from './useSpeaker';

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
  onEnd: (take: Take | null) => Promise<void>,
): Levels {
  const navigation = useNavigation();
  const { speaker } = useMember().media;
  const recorder = useAudioRecorder(SPEECH);
  const [levels, setLevels] = useState<Levels>({ durationMs: 0, loudness: [] });
  const kept = useRef(Promise.resolve());
  const end = useEffectEvent(onEnd);
  const isFocused = useIsFocused();
  const isOnScreen = useIsInForeground() && isFocused;

  useSpeaker(() => stopper.abort());
  useEffect(() => {
    kept.current = setRecordingMode(true)
      .then(() => takeRecording(recorder, stopper.signal, setLevels))
      .catch(() => null)
      .then((take) => end(take))
      // Setting the mode under a call that has just begun would cut its microphone.
      .finally(() => speaker.isReserved() || setRecordingMode(false));
    return () => stopper.abort();
  }, [recorder, speaker, stopper]);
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
