// Plays a sound file.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SECOND_MS } from '@domain/time';
import type { MediaTools } from '@/types/media';

const UPDATE_EVERY_MS = 100;

export const openSound: MediaTools['openSound'] = async (uri, onStatus) => {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  const player = createAudioPlayer(uri, { updateInterval: UPDATE_EVERY_MS });
  player.shouldCorrectPitch = true;
  const listening = player.addListener('playbackStatusUpdate', (status) =>
    onStatus({
      isPlaying: status.playing,
      hasEnded: status.didJustFinish || Boolean(status.error),
      positionMs: status.currentTime * SECOND_MS,
    }),
  );
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionMs) => player.seekTo(positionMs / SECOND_MS),
    setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
    close() {
      listening.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
};
