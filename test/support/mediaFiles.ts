// Makes real photos, videos and sounds, and inspects them with ffprobe.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';

const run = promisify(execFile);
const SECONDS_OF_LATITUDE = 123_456_789;
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:Description exif:GPSLatitude="33,20.7654N"/></x:xmpmeta>`;

async function withFile(extension, work) {
  const file = path.join(tmpdir(), `istikan-${randomUUID()}.${extension}`);
  return work(file).finally(() => rm(file, { force: true }));
}

/** With GPS tags. It lies on its side: upright, it is 240 by 320 with red above blue. */
export function taggedPhoto(format = 'jpeg') {
  const halves = `<svg width="320" height="240"><rect width="320" height="240" fill="blue"/><rect width="160" height="240" fill="red"/></svg>`;
  const gps = { GPSLatitudeRef: 'N', GPSLatitude: `33/1 20/1 ${SECONDS_OF_LATITUDE}/10000000` };
  return sharp(Buffer.from(halves))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: gps })
    .withXmp(XMP)
    .toFormat(format)
    .toBuffer();
}

export async function looksOf(picture) {
  const { data, info } = await sharp(picture, { autoOrient: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [red, , blue] = data.subarray((info.width - 1) * info.channels);
  return { width: info.width, height: info.height, top: red > blue ? 'red' : 'blue' };
}
export const UPRIGHT = { width: 240, height: 320, top: 'red' };

const ffmpeg = (extension, args) =>
  withFile(extension, async (file) => {
    await run('ffmpeg', ['-v', 'error', ...args.split(' '), file]);
    return readFile(file);
  });

/** With a location tag. It is 320 by 240, or looks like `UPRIGHT` when rotated. */
export async function taggedVideo({
  extension = 'mp4',
  codec = 'libx264',
  seconds = 1,
  isSilent = false,
  isRotated = false,
  flags = '-pix_fmt yuv420p',
} = {}) {
  const tag = '-metadata location=+33.3152+044.3661/';
  const picture = '-f lavfi -i color=blue:s=320x240:r=10,drawbox=w=160:color=red:t=fill';
  const sources = isSilent ? picture : `${picture} -f lavfi -i sine`;
  const video = await ffmpeg(extension, `${sources} -t ${seconds} -c:v ${codec} ${flags} ${tag}`);
  if (isRotated) {
    // The track's display matrix, set as a phone held upright sets it.
    const matrixAt = video.indexOf('tkhd') + 44;
    [0, 1, 0, -1, 0].forEach((cell, index) => video.writeInt32BE(cell << 16, matrixAt + 4 * index));
  }
  return video;
}

export const tone = (extension, seconds) =>
  ffmpeg(extension, `-f lavfi -i sine=r=8000 -t ${seconds}`);

export const probed = (bytes) =>
  withFile('bin', async (file) => {
    await writeFile(file, bytes);
    const { stdout } = await run('ffprobe', [
      '-v',
      'error',
      '-show_format',
      '-show_streams',
      '-of',
      'json',
      file,
    ]);
    return JSON.parse(stdout);
  });

export async function hasLocation(bytes) {
  const seconds = Buffer.alloc(4);
  seconds.writeUInt32LE(SECONDS_OF_LATITUDE);
  const traces = [seconds, Buffer.from(seconds).reverse(), '20.7654', '33.3152'];
  if (traces.some((trace) => bytes.includes(trace))) return true;
  const picture = await sharp(bytes)
    .metadata()
    .catch(() => null);
  if (picture) return String(picture.xmp).includes('20.7654');
  return /"location/i.test(JSON.stringify(await probed(bytes)));
}
