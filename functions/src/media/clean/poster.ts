// Chooses the frame that stands for a video: its first, unless that is far emptier than later ones.
import { existsSync } from 'node:fs';
import { range, sumBy } from 'es-toolkit';
import { SECOND_MS } from '@domain/time';
import { convert } from './ffmpeg';
import { loadSharp } from './loadSharp';

const SAMPLES = 5;
const MAX_STEP_S = 1.5;
const FULL_ENOUGH = 0.6;

async function fullnessOf(framePath: string): Promise<number> {
  const sharp = loadSharp();
  const { channels } = await sharp(await sharp(framePath).resize(64).toBuffer()).stats();
  // Contrast counts most, since a video may also fade in from white.
  return sumBy(channels, ({ mean, stdev }) => stdev + Math.min(mean, 255 - mean) / 2);
}

/** Resolves to the path of a JPEG, or to nothing if no frame can be decoded. */
export async function posterOf(videoPath: string, durationMs: number): Promise<string | undefined> {
  const stepS = Math.min(MAX_STEP_S, durationMs / SECOND_MS / SAMPLES);
  const sampled = await convert(videoPath, [
    ...['-vf', `select='isnan(prev_selected_t)+gte(t-prev_selected_t,${stepS})'`, '-vsync', 'vfr'],
    ...['-frames:v', String(SAMPLES), '-q:v', '2', `${videoPath}-%d.jpeg`],
  ]);
  const frames = range(1, SAMPLES + 1)
    .map((number) => `${videoPath}-${number}.jpeg`)
    .filter((framePath) => sampled.ok && existsSync(framePath));
  const fullness = await Promise.all(frames.map(fullnessOf));
  return frames[fullness.findIndex((one) => one >= FULL_ENOUGH * Math.max(...fullness))];
}
