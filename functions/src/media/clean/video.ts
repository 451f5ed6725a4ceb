// Turns a video into H.264 and AAC in MP4, which every phone plays, with no tags.
import { MAX_VIDEO_MS, MAX_VIDEO_PIXELS } from '@domain/media/file';
import { refuse, succeed } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import type { Cleaner } from './cleaner';
import { AS_H264, AS_MP4, asAac, convert, probe } from './ffmpeg';
import { cleanImage } from './image';
import { posterOf } from './poster';

const FIT = `scale='min(iw,${MAX_VIDEO_PIXELS})':'min(ih,${MAX_VIDEO_PIXELS})':force_original_aspect_ratio=decrease:force_divisible_by=2`;
const ENCODE = [
  ...AS_H264,
  ...['-crf', '26', '-maxrate', '2M', '-bufsize', '4M'],
  // A browser's recording claims 1,000 frames a second, which a constant rate would fill in.
  ...['-vsync', 'vfr'],
];
// PQ and HLG, as new phones record.
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
// HDR puts ordinary white at 203 nits. Mobius leaves the colours well below that as they are.
const TONE_MAP = [
  'zscale=min=bt2020nc:pin=bt2020:p=bt2020:t=linear:npl=203',
  'format=gbrpf32le',
  'zscale=p=bt709',
  'tonemap=mobius:param=0.6:desat=0',
  'zscale=t=bt709:m=bt709:r=tv',
].join();

export const cleanVideo: Cleaner = async (received) => {
  const source = await probe(received);
  if (!source.ok) return source;
  const { audio, video, format } = source.value;
  if (!video) return refuse('file-mislabelled');
  if (source.value.durationMs > MAX_VIDEO_MS) return refuse('video-too-long');

  const filePath = `${received}.mp4`;
  const isHdr = HDR_TRANSFERS.includes(video.color_transfer ?? '');
  const encode = [...ENCODE, '-vf', isHdr ? `${FIT},${TONE_MAP}` : FIT];
  // What a phone has compressed is only repacked, which keeps its rotation. AVI has no timestamps to keep.
  const isPlayable =
    video.codec_name === 'h264' &&
    /^yuvj?420p$/.test(video.pix_fmt ?? '') &&
    !isHdr &&
    format.format_name !== 'avi';
  const converted = await convert(received, [
    // A header may understate the length, or give none.
    ...['-t', String(MAX_VIDEO_MS / SECOND_MS + 60)],
    ...['-map', '0:V:0', ...(isPlayable ? ['-c:v', 'copy'] : encode)],
    ...['-map', '0:a:0?', ...asAac(audio, '96k'), ...AS_MP4, filePath],
  ]);
  if (!converted.ok) return converted;

  const stored = await probe(filePath);
  if (!stored.ok) return stored;
  if (stored.value.durationMs > MAX_VIDEO_MS) return refuse('video-too-long');
  const framePath = await posterOf(filePath, stored.value.durationMs);
  if (!framePath) return refuse('file-damaged');
  const frame = await cleanImage(framePath);
  return frame.ok
    ? succeed({ ...frame.value, filePath, durationMs: stored.value.durationMs })
    : frame;
};
