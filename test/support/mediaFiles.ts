// Makes real photos, videos and sounds, and inspects them with ffprobe.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { range } from 'es-toolkit';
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

export function longScreenshot() {
  const lines = range(120).map(
    (line) =>
      `<text x="60" y="${80 + 120 * line}" font-size="44">Line ${line + 1} of a long screenshot</text>`,
  );
  const page = `<svg width="1080" height="14400"><rect width="1080" height="14400" fill="white"/>${lines.join('')}</svg>`;
  return sharp(Buffer.from(page)).png({ compressionLevel: 1 }).toBuffer();
}

/** A black H on a clear ground, in over a megabyte. */
export function lettersOnClear() {
  const letter = `<svg width="560" height="560"><path d="M180 140v280M180 280h200M380 140v280" stroke="black" stroke-width="50"/></svg>`;
  return sharp(Buffer.from(letter)).png({ compressionLevel: 0 }).toBuffer();
}

export function animation(format) {
  const frames = ['red', 'green', 'blue'].map((background) => ({
    create: { width: 120, height: 90, channels: 3, background },
  }));
  return sharp(frames, { join: { animated: true } })
    .toFormat(format, { delay: [300, 300, 300] })
    .toBuffer();
}

/** An orange of (200, 100, 40), as a phone records it in HDR. */
export const hdrVideo = (transfer) =>
  ffmpeg(
    'mp4',
    `-f lavfi -i color=0xc86428:s=64x64:r=5,format=gbrp,zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:npl=203:r=tv,format=yuv420p10le -t 1 -c:v libx265 -x265-params log-level=none -color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc`,
  );

export const tenHourVideo = () =>
  ffmpeg('mp4', '-f lavfi -i color=blue:s=16x16:r=1/60 -t 36000 -pix_fmt yuv420p');

/** With its coordinates only in an XMP box, as editing programs leave them. */
export async function videoWithXmp() {
  const box = Buffer.concat([
    Buffer.from('....uuid'),
    Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex'),
    Buffer.from(XMP),
  ]);
  box.writeUInt32BE(box.length);
  return Buffer.concat([await fadingVideo(), box]);
}

export const fadingVideo = () =>
  ffmpeg('mp4', '-f lavfi -i smptebars=s=160x120:r=10,fade=in:st=0.5:d=1 -t 3 -pix_fmt yuv420p');
