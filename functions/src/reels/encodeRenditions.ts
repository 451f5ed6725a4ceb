// Makes a reel's three sizes in one run of ffmpeg, so that the video is decoded once.
import { stat } from 'node:fs/promises';
import type { ReelEdit } from '@domain/reels/edit';
import { checkReelLength } from '@domain/reels/reel';
import { RENDITION_SIZES, type Rendition, type RenditionSize } from '@domain/reels/renditions';
import { succeed, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { AS_H264, AS_MP4, convert, probe } from '../media/clean/ffmpeg';
import { overlayFilter, overlayInput } from '../media/clean/overlay';

// The smallest fits within 70% of a 400 kbit/s link.
export const CAPS_KBITS_PER_S: Record<RenditionSize, { video: number; audio: number }> = {
  360: { video: 220, audio: 32 },
  540: { video: 750, audio: 64 },
  720: { video: 1600, audio: 96 },
};
const LONGEST_ASPECT = 2.4;
const LARGEST_CANVAS = { width: 720, height: 1280 };

export interface Encoded extends Rendition {
  filePath: string;
}

function scaleTo(size: RenditionSize): string {
  const long = size * LONGEST_ASPECT;
  const box = `'if(gt(iw,ih),${long},${size})':'if(gt(iw,ih),${size},${long})'`;
  return `scale=iw*sar:ih,scale=${box}:force_original_aspect_ratio=decrease:force_divisible_by=2,setsar=1`;
}

const labelsOf = (name: string): string =>
  RENDITION_SIZES.map((size) => `[${name}${size}]`).join('');

function pictureFilters(hasOverlay: boolean): string[] {
  const source = hasOverlay ? `${overlayFilter(LARGEST_CANVAS)},` : '[0:V:0]';
  return [
    `${source}split=${RENDITION_SIZES.length}${labelsOf('whole')}`,
    ...RENDITION_SIZES.map((size) => `[whole${size}]${scaleTo(size)}[picture${size}]`),
  ];
}

function soundFilter(input: number, hasOwnSound: boolean, edit?: ReelEdit): string {
  const { soundStartMs = 0, soundPercent = 100 } = edit ?? {};
  const added = `[${input}:a:0]atrim=start=${soundStartMs / SECOND_MS},asetpts=PTS-STARTPTS,volume=${soundPercent / 100}`;
  const mixed =
    hasOwnSound && soundPercent < 100
      ? `${added}[added];[0:a:0]volume=${1 - soundPercent / 100}[own];[added][own]amix=normalize=0`
      : added;
  return `${mixed},asplit=${RENDITION_SIZES.length}${labelsOf('sound')}`;
}

function settingsFor(size: RenditionSize): string[] {
  const { video, audio } = CAPS_KBITS_PER_S[size];
  return [
    ...['-fpsmax', '30', '-g', '60'],
    ...AS_H264,
    // A buffer of one second keeps the first frame small, and leaves no burst for a link to fail on.
    ...['-crf', '26', '-maxrate', `${video}k`, '-bufsize', `${video}k`],
    ...['-c:a', 'aac', '-b:a', `${audio}k`, '-ar', '44100', '-ac', size === 360 ? '1' : '2'],
  ];
}

export function bitsPerSecond(sizeBytes: number, durationS: number): number {
  return Math.round((8 * sizeBytes) / durationS);
}

/** A sound repeats if it is the shorter. Unless the edit mixes them, it replaces the video's own. */
export async function encodeRenditions(
  videoPath: string,
  soundPath: string | null,
  { edit, overlayPath }: { edit?: ReelEdit; overlayPath?: string | null } = {},
): Promise<Result<Encoded[]>> {
  const source = await probe(videoPath);
  if (!source.ok) return source;
  const { startMs = 0, endMs = Infinity } = edit ?? {};
  const durationMs = Math.min(endMs, source.value.durationMs) - startMs;
  const length = checkReelLength(durationMs);
  if (!length.ok) return length;

  const overlay = overlayPath ? await overlayInput(overlayPath, LARGEST_CANVAS) : succeed([]);
  if (!overlay.ok) return overlay;

  const durationS = durationMs / SECOND_MS;
  const filters = pictureFilters(Boolean(overlayPath));
  if (soundPath) filters.push(soundFilter(overlayPath ? 2 : 1, Boolean(source.value.audio), edit));
  const outputs = RENDITION_SIZES.map((size) => ({ size, filePath: `${videoPath}-${size}p.mp4` }));
  const converted = await convert(
    videoPath,
    [
      ...overlay.value,
      ...(soundPath ? ['-stream_loop', '-1', '-f', 'mov', '-i', soundPath] : []),
      ...['-filter_complex', filters.join(';')],
      ...outputs.flatMap(({ size, filePath }) => [
        ...['-map', `[picture${size}]`, '-map', soundPath ? `[sound${size}]` : '0:a:0?'],
        ...['-t', String(durationS), ...settingsFor(size), ...AS_MP4, filePath],
      ]),
    ],
    startMs,
  );
  if (!converted.ok) return converted;

  const measured = outputs.map(async (output) => ({
    ...output,
    bitsPerS: bitsPerSecond((await stat(output.filePath)).size, durationS),
  }));
  return succeed(await Promise.all(measured));
}
