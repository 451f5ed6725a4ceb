// Plays the sound of money arriving. It sets no audio mode, so a call or a recording carries on.
import { createAudioPlayer } from 'expo-audio';
import { SECOND_MS } from '@domain/time';
import money from '../../assets/tones/money.wav';

const RELEASE_AFTER_MS = 2 * SECOND_MS;

export function playMoneyTone(): void {
  // Or its end would also end a call's audio session on iOS.
  const player = createAudioPlayer(money, { keepAudioSessionActive: true });
  player.play();
  setTimeout(() => {
    player.remove();
    player.release();
  }, RELEASE_AFTER_MS);
}
