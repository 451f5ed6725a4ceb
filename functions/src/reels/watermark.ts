// Draws the app's mark and a username, and lays them over a copy of a video.
import { escape } from 'es-toolkit';
import { succeed, type Result } from '@domain/result';
import { AS_H264, AS_MP4, convert } from '../media/clean/ffmpeg';
import { loadSharp } from '../media/clean/loadSharp';
import mark from './mark.json';

const MARK_SIDE = 44;
const MARGIN = 8;
// The longest username still fits across an upright reel.
const MAX_NAME_WIDTH = 400;
const IN_THE_CORNER = '[0:V:0][1:v]overlay=16:main_h-overlay_h-16[marked]';

async function drawWatermark(username: string, filePath: string): Promise<void> {
  const sharp = loadSharp();
  const lettering = {
    text: `<span foreground="white">@${escape(username)}</span>`,
    font: 'Vazirmatn SemiBold 24',
    fontfile: require.resolve('@expo-google-fonts/vazirmatn/600SemiBold/Vazirmatn_600SemiBold.ttf'),
    rgba: true,
  };
  const [icon, name] = await Promise.all([
    sharp(Buffer.from(mark)).resize(MARK_SIDE).png().toBuffer(),
    sharp({ text: lettering })
      .resize({ width: MAX_NAME_WIDTH, withoutEnlargement: true })
      .png()
      .toBuffer({ resolveWithObject: true }),
  ]);
  const [width, height] = [MARK_SIDE + name.info.width + 3 * MARGIN, MARK_SIDE + 2 * MARGIN];
  await sharp({ create: { width, height, channels: 4, background: '#0a1a3099' } })
    .composite([
      { input: icon, left: MARGIN, top: MARGIN },
      { input: name.data, left: height, top: Math.round((height - name.info.height) / 2) },
    ])
    .toFile(filePath);
}

/** Resolves to the path of the copy. */
export async function withWatermark(videoPath: string, username: string): Promise<Result<string>> {
  const [picturePath, markedPath] = [`${videoPath}.png`, `${videoPath}-marked.mp4`];
  await drawWatermark(username, picturePath);
  const converted = await convert(videoPath, [
    ...['-f', 'png_pipe', '-i', picturePath, '-filter_complex', IN_THE_CORNER, '-map', '[marked]'],
    ...[...AS_H264, '-crf', '24', '-map', '0:a:0?', '-c:a', 'copy', ...AS_MP4, markedPath],
  ]);
  return converted.ok ? succeed(markedPath) : converted;
}
