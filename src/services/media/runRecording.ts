// Runs one recording until it is told to stop, is interrupted, or reaches the limit.
import { delay } from 'es-toolkit/promise';
import type { AudioRecorder } from 'expo-audio';
import { MAX_VOICE_MS } from '@domain/media/file';
import { loudnessOf } from '@domain/media/waveform';

const SAMPLE_EVERY_MS = 80;

export interface Levels {
  durationMs: number;
  loudness: number[];
}

export interface Recording extends Levels {
  uri: string | null;
}

export async function runRecording(
  recorder: Pick<AudioRecorder, 'getStatus' | 'prepareToRecordAsync' | 'record' | 'stop' | 'uri'>,
  signal: AbortSignal,
  onLevels: (levels: Levels) => void,
): Promise<Recording> {
  let levels: Levels = { durationMs: 0, loudness: [] };
  await recorder.prepareToRecordAsync();
  recorder.record();

  while (!signal.aborted && levels.durationMs < MAX_VOICE_MS) {
    await delay(SAMPLE_EVERY_MS, { signal }).catch(() => undefined);
    // Read before `stop`, which clears the length.
    const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
    levels = {
      durationMs: Math.min(Math.max(Math.round(durationMillis), levels.durationMs), MAX_VOICE_MS),
      loudness: [...levels.loudness, loudnessOf(metering)],
    };
    onLevels(levels);
    if (!isRecording) break;
  }

  await recorder.stop();
  return { ...levels, uri: recorder.uri };
}
