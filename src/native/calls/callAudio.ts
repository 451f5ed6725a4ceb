// A call's tones, and where its sound comes out.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { CallAudio } from '@/types/calls';
import { TONES } from './tones';

const VIBRATION_PATTERN_MS = [0, 700, 1300];

export function createCallAudio(reportError: (error: unknown) => void): CallAudio {
  return {
    play(tone) {
      if (tone === 'ring') {
        // A silenced phone only vibrates.
        setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'doNotMix' }).catch(
          reportError,
        );
        Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      }
      const { source, repeats } = TONES[tone];
      // Or stopping a tone that leads into the call would end the call's audio session on iOS.
      const player = createAudioPlayer(source, { keepAudioSessionActive: repeats });
      player.loop = repeats;
      player.play();
      return () => {
        if (tone === 'ring') Vibration.cancel();
        player.pause();
        player.remove();
        player.release();
      };
    },
    route(media) {
      InCallManager.start({ media });
      return () => InCallManager.stop();
    },
    setLoudspeaker: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
  };
}
