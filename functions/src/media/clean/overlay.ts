// A see-through picture that a phone drew of its canvas, to be laid over a video.
import { refuse, succeed, type Result } from '@domain/result';
import { loadSharp } from './loadSharp';
import { sniff } from './sniff';

interface Size {
  width: number;
  height: number;
}

/** Resolves to ffmpeg's arguments for it as an input. It is drawn anew, so ffmpeg never reads the member's own. */
export async function overlayInput(overlayPath: string, size: Size): Promise<Result<string[]>> {
  if ((await sniff(overlayPath)) !== 'png') return refuse('file-mislabelled');
  const fittedPath = `${overlayPath}.png`;
  return loadSharp()(overlayPath)
    .resize({ ...size, fit: 'fill' })
    .toFile(fittedPath)
    .then(
      () => succeed(['-f', 'png_pipe', '-i', fittedPath]),
      () => refuse('file-damaged'),
    );
}

/** Centres the first input on the canvas, as the phone showed it, under the second. */
export function overlayFilter({ width, height }: Size): string {
  const size = `${width}:${height}`;
  const fitted = `scale=iw*sar:ih,scale=${size}:force_original_aspect_ratio=decrease:force_divisible_by=2`;
  return `[0:V:0]${fitted},pad=${size}:-1:-1,setsar=1[video];[video][1:v]overlay`;
}
