// Makes a reel's three sizes in one run of ffmpeg, so that the video is decoded once.
import { stat } from 'node:fs/promises';
import { checkReelLength } from '@domain/reels/reel';
import { RENDITION_SIZES, type Rendition, type RenditionSize } from '@domain/reels/renditions';
import { succeed, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { AS_H264, AS_MP4, convert, probe } from '../media/clean/ffmpeg';

// The smallest fits within 70% of a 400 kbit/s link.
const CAPS_KBITS_PER_S: Record<RenditionSize, { video: number; audio: number }> = {
  360: { video: 220, audio: 32 },
  540: { video: 750, audio: 64 },
  720: { video: 1600, audio: 96 },
};
const LONGEST_ASPECT = 2.4;

export interface Encoded extends Rendition {
  filePath: string;
}

function settingsFor(size: RenditionSize): string[] {
  const { video, audio } = CAPS_KBITS_PER_S[size];
  const long = size * LONGEST_ASPECT;
  const box = `'if(gt(iw,ih),${long},${size})':'if(gt(iw,ih),${size},${long})'`;
  const fit = `scale=${box}:force_original_aspect_ratio=decrease:force_divisible_by=2`;
  return [
    ...['-vf', `scale=iw*sar:ih,${fit},setsar=1`, '-fpsmax', '30', '-g', '60'],
    ...AS_H264,
    // A buffer of one second keeps the first frame small, and leaves no burst for a link to fail on.
    ...['-crf', '26', '-maxrate', `${video}k`, '-bufsize', `${video}k`],
    ...['-c:a', 'aac', '-b:a', `${audio}k`, '-ar', '44100', '-ac', size === 360 ? '1' : '2'],
  ];
}

export function bitsPerSecond(sizeBytes: number, durationS: number): number {
  return Math.round((8 * sizeBytes) / durationS);
}

/** A sound takes the place of the video's own, and repeats if it is the shorter. */
export async function encodeRenditions(
  videoPath: string,
  soundPath: string | null,
): Promise<Result<Encoded[]>> {
  const source = await probe(videoPath);
  if (!source.ok) return source;
  const length = checkReelLength(source.value.durationMs);
  if (!length.ok) return length;

  const durationS = source.value.durationMs / SECOND_MS;
  const outputs = RENDITION_SIZES.map((size) => ({ size, filePath: `${videoPath}-${size}p.mp4` }));
  const converted = await convert(videoPath, [
    ...(soundPath ? ['-stream_loop', '-1', '-f', 'mov', '-i', soundPath] : []),
    ...outputs.flatMap(({ size, filePath }) => [
      ...['-map', '0:V:0', '-map', soundPath ? '1:a:0' : '0:a:0?', '-t', String(durationS)],
      ...[...settingsFor(size), ...AS_MP4, filePath],
    ]),
  ]);
  if (!converted.ok) return converted;

  const measured = outputs.map(async (output) => ({
    ...output,
    bitsPerS: bitsPerSecond((await stat(output.filePath)).size, durationS),
  }));
  return succeed(await Promise.all(measured));
}
