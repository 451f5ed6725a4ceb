// Plays a sound file.
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';
import { SECOND_MS } from '@domain/time';
import type { MediaTools } from '@/types/media';
import { setKeepAwake } from './keepAwake';

const UPDATE_EVERY_MS = 100;

export const openSound: MediaTools['openSound'] = async (uri, onStatus) => {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  let loaded: { player: AudioPlayer; listening: { remove(): void } } | null = null;
  let leftAtS = 0;

  function load(): AudioPlayer {
    if (loaded) return loaded.player;
    const player = createAudioPlayer(uri, { updateInterval: UPDATE_EVERY_MS });
    player.shouldCorrectPitch = true;
    const listening = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({
        isPlaying: status.playing,
        hasEnded: status.didJustFinish || Boolean(status.error),
        positionMs: status.currentTime * SECOND_MS,
      }),
    );
    if (leftAtS > 0) void player.seekTo(leftAtS);
    loaded = { player, listening };
    return player;
  }

  function pause(): void {
    loaded?.player.pause();
    setKeepAwake(uri, false);
  }

  function unload(): void {
    loaded?.listening.remove();
    pause();
    loaded?.player.remove();
    loaded?.player.release();
    loaded = null;
  }

  // On returning, the library restarts a player that was playing, even if it was paused meanwhile.
  const leaving = AppState.addEventListener('change', (state) => {
    if (state !== 'background' || !loaded) return;
    leftAtS = loaded.player.currentTime;
    unload();
    onStatus({ isPlaying: false, hasEnded: false, positionMs: leftAtS * SECOND_MS });
  });

  load();
  return {
    play() {
      load().play();
      setKeepAwake(uri, true);
    },
    pause,
    seekTo: (positionMs) => load().seekTo(positionMs / SECOND_MS),
    setSpeed: (speed) => load().setPlaybackRate(speed, 'high'),
    setVolume(volume) {
      load().volume = volume;
    },
    close() {
      leaving.remove();
      unload();
    },
  };
};
