// Turns a recording into AAC in MP4. Chromium records only Opus, which iPhones do not play.
import { MAX_VOICE_MS } from '@domain/media/file';
import { refuse, succeed } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import type { Cleaner } from './cleaner';
import { AS_MP4, asAac, convert, probe } from './ffmpeg';

// A slow phone stops a little after it is told to.
const LONGEST_MS = MAX_VOICE_MS + 5 * SECOND_MS;

export const cleanVoice: Cleaner = async (received) => {
  const source = await probe(received);
  if (!source.ok) return source;
  const { audio, video } = source.value;
  if (!audio || video) return refuse('file-mislabelled');

  const filePath = `${received}.m4a`;
  const converted = await convert(received, [
    ...['-map', '0:a:0', '-t', String(LONGEST_MS / SECOND_MS + 1)],
    ...[...asAac(audio, '32k'), ...AS_MP4, filePath],
  ]);
  const stored = converted.ok ? await probe(filePath) : converted;
  if (!stored.ok) return stored;
  const { durationMs } = stored.value;
  if (durationMs > LONGEST_MS) return refuse('voice-too-long');
  return succeed({ filePath, durationMs: Math.min(durationMs, MAX_VOICE_MS) });
};
