// Turns a video into H.264 and AAC in MP4, which every phone plays, with no tags.
import { existsSync } from 'node:fs';
import { MAX_VIDEO_PIXELS } from '@domain/media/file';
import { refuse, succeed } from '@domain/result';
import type { Cleaner } from './cleaner';
import { AS_H264, AS_MP4, asAac, convert, probe } from './ffmpeg';
import { cleanImage } from './image';

const FIT = `scale='min(iw,${MAX_VIDEO_PIXELS})':'min(ih,${MAX_VIDEO_PIXELS})':force_original_aspect_ratio=decrease:force_divisible_by=2`;
const ENCODE = [
  ...AS_H264,
  ...['-crf', '26', '-maxrate', '2M', '-bufsize', '4M', '-vf', FIT],
  // A browser's recording claims 1,000 frames a second, which a constant rate would fill in.
  ...['-vsync', 'vfr'],
];

export const cleanVideo: Cleaner = async (received) => {
  const source = await probe(received);
  if (!source.ok) return source;
  const { audio, video } = source.value;
  if (!video) return refuse('file-mislabelled');

  const [filePath, framePath] = [`${received}.mp4`, `${received}.jpeg`];
  // What a phone has compressed is only repacked, which keeps its rotation.
  const isPlayable = video.codec_name === 'h264' && /^yuvj?420p$/.test(video.pix_fmt ?? '');
  const converted = await convert(received, [
    ...['-map', '0:V:0', ...(isPlayable ? ['-c:v', 'copy'] : ENCODE)],
    ...['-map', '0:a:0?', ...asAac(audio, '96k'), ...AS_MP4, filePath],
  ]);
  if (!converted.ok) return converted;

  const [stored, framed] = await Promise.all([
    probe(filePath),
    convert(filePath, ['-frames:v', '1', '-q:v', '2', framePath]),
  ]);
  if (!stored.ok) return stored;
  if (!framed.ok || !existsSync(framePath)) return refuse('file-damaged');
  const frame = await cleanImage(framePath);
  return frame.ok
    ? succeed({ ...frame.value, filePath, durationMs: stored.value.durationMs })
    : frame;
};
