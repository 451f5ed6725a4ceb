// A call's tones, and where its sound comes out.
import { once } from 'es-toolkit/function';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { PermissionsAndroid, Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { RING_MS } from '@domain/calls/call';
import { SECOND_MS } from '@domain/time';
import type { CallAudio } from '@/types/calls';
import { takeTurns } from '@/utils/takeTurns';
import { TONES } from './tones';

const ANDROID_12 = 31;
const BUZZ_MS = 700;
const REST_MS = 1300;
// A silenced phone only vibrates.
const RINGING = { playsInSilentMode: false, interruptionMode: 'doNotMix' } as const;
// On Android, a tone that asks for the audio focus is paused when the call takes it.
const ON_AIR = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' } as const;

// From Android 12 a call finds a Bluetooth headset only with this permission. A refusal leaves the
// earpiece and the loudspeaker.
async function askForHeadsets(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
}

async function setLoudspeaker(isOn: boolean): Promise<void> {
  InCallManager.setForceSpeakerphoneOn(isOn);
  if (isOn || Platform.OS !== 'android') return;
  // There, "off" forces the earpiece. A route that is not connected is passed over.
  await InCallManager.chooseAudioRoute('WIRED_HEADSET');
  await InCallManager.chooseAudioRoute('BLUETOOTH');
}

// The phone's own ringtone, at its ring volume and under its silent mode. The pattern plays once.
function startAndroidRingtone(): void {
  const length = Math.ceil(RING_MS / (BUZZ_MS + REST_MS));
  const pattern = [0, ...Array.from({ length }, () => [BUZZ_MS, REST_MS]).flat()];
  InCallManager.startRingtone('_DEFAULT_', pattern, 'default', RING_MS / SECOND_MS);
}

export function createCallAudio(reportError: (error: unknown) => void): CallAudio {
  // A mode takes a moment to set, and setting one undoes the call's routing.
  const inTurn = takeTurns();
  const queue = (step: () => unknown): void =>
    void inTurn('audio', async () => step()).catch(reportError);

  return {
    // Once a launch, since even a question that the phone answers itself pauses the app.
    askForHeadsets: once(askForHeadsets),
    play(tone) {
      if (tone === 'ring' && Platform.OS === 'android') {
        queue(startAndroidRingtone);
        return () => queue(() => InCallManager.stopRingtone());
      }
      if (tone === 'ring') {
        queue(() => setAudioModeAsync(RINGING));
        Vibration.vibrate([0, BUZZ_MS, REST_MS], true);
      }
      const { source, repeats } = TONES[tone];
      // Or stopping a tone that leads into the call would end the call's audio session on iOS.
      const player = createAudioPlayer(source, { keepAudioSessionActive: repeats });
      player.loop = repeats;
      queue(() => player.play());
      return () => {
        if (tone === 'ring') Vibration.cancel();
        queue(() => {
          player.pause();
          player.remove();
          player.release();
        });
      };
    },
    route(media) {
      if (Platform.OS === 'android') queue(() => setAudioModeAsync(ON_AIR));
      queue(() => InCallManager.start({ media }));
      return () => queue(() => InCallManager.stop());
    },
    setLoudspeaker: (isOn) => queue(() => setLoudspeaker(isOn)),
  };
}
