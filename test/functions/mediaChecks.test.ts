import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import sharp from 'sharp';
import { previewKeyOf } from '@domain/media/file';
import { collections } from '@domain/paths';
import { must } from '../../dev/samples/builders';
import { uploadAs } from '../../dev/samples/uploadAs';
import { db, newMember, server } from '../support/fixtures';
import {
  animation,
  fadingVideo,
  hasLocation,
  hdrVideo,
  longScreenshot,
  looksOf,
  probed,
  taggedPhoto,
  taggedVideo,
  tenHourVideo,
  tone,
  UPRIGHT,
  videoWithXmp,
} from '../support/mediaFiles';

let member;
beforeAll(async () => (member = await newMember()));

const upload = (kind, bytes) => uploadAs(server, member.id, kind, bytes);
const stored = async (key) => Buffer.from(await server.bucket.read(key));
const cut = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.8));
const codecsOf = async (bytes) => (await probed(bytes)).streams.map((stream) => stream.codec_name);

test.each(['jpeg', 'png', 'webp'])(
  'a %s photo loses its location and stays upright, also as a document',
  async (format) => {
    const original = await taggedPhoto(format);
    expect(await hasLocation(original)).toBe(true);
    const photo = must(await upload('image', original));
    const document = must(await upload('document', original));
    expect(photo).toMatchObject({ width: 240, height: 320 });
    for (const key of [photo.mediaKey, previewKeyOf(photo.mediaKey), document.mediaKey]) {
      expect(await hasLocation(await stored(key))).toBe(false);
      expect(await looksOf(await stored(key))).toEqual(UPRIGHT);
    }
  },
);

test.each([
  ['a rotated MP4', { isRotated: true }, ['h264', 'aac']],
  ['a silent MOV', { extension: 'mov', isSilent: true }, ['h264']],
  ['rotated HEVC', { extension: 'mov', codec: 'libx265', isRotated: true }, ['h264', 'aac']],
  ['a WebM', { extension: 'webm', codec: 'libvpx' }, ['h264', 'aac']],
])('%s becomes a playable video with no location', async (_name, options, codecs) => {
  const original = await taggedVideo(options);
  expect(await hasLocation(original)).toBe(true);
  const video = must(await upload('video', original));
  const { top, ...size } = options.isRotated ? UPRIGHT : { width: 320, height: 240, top: 'blue' };
  expect(video).toMatchObject({ ...size, durationMs: expect.closeTo(1000, -2.5) });
  expect(await looksOf(await stored(previewKeyOf(video.mediaKey)))).toEqual({ ...size, top });
  expect(await codecsOf(await stored(video.mediaKey))).toEqual(codecs);
  expect(await hasLocation(await stored(video.mediaKey))).toBe(false);
});

async function posterColourOf(video) {
  const { mediaKey } = must(await upload('video', video));
  const { channels } = await sharp(await stored(previewKeyOf(mediaKey))).stats();
  return channels.map(({ mean }) => mean);
}

test('a long screenshot stays wide enough to read', async () => {
  expect(must(await upload('image', await longScreenshot()))).toMatchObject({
    width: 793,
    height: 10_576,
  });
});

test.each(['gif', 'webp'])('an animated %s moves, in its preview too', async (format) => {
  const { mediaKey, ...measures } = must(await upload('image', await animation(format)));
  expect(measures).toMatchObject({ width: 120, height: 90 });
  for (const key of [mediaKey, previewKeyOf(mediaKey)])
    expect(await sharp(await stored(key)).metadata()).toMatchObject({
      pages: 3,
      height: 90,
      delay: [300, 300, 300],
    });
});

test.each(['arib-std-b67', 'smpte2084'])('HDR video in %s keeps its colours', async (transfer) => {
  const near = (level) => expect.closeTo(level, -1.6);
  expect(await posterColourOf(await hdrVideo(transfer))).toEqual([200, 100, 40].map(near));
});

test('a video that fades in has a picture for its poster', async () => {
  expect(Math.min(...(await posterColourOf(await fadingVideo())))).toBeGreaterThan(50);
});

test.each(['mpeg4', 'libx264'])('an AVI of %s is converted', async (codec) => {
  const { mediaKey } = must(await upload('video', await taggedVideo({ extension: 'avi', codec })));
  expect(await codecsOf(await stored(mediaKey))).toEqual(['h264', 'aac']);
});

test('a video sent as a document keeps its codec and rotation, and loses its location', async () => {
  const original = await taggedVideo({ codec: 'libx265', isRotated: true });
  const bytes = await stored(must(await upload('document', original)).mediaKey);
  expect(await hasLocation(bytes)).toBe(false);
  expect((await probed(bytes)).streams[0]).toMatchObject({
    codec_name: 'hevc',
    side_data_list: [{ rotation: -90 }],
  });
});

test('a video sent as a document loses the location in its XMP', async () => {
  const original = await videoWithXmp();
  expect(await hasLocation(original)).toBe(true);
  const { mediaKey } = must(await upload('document', original));
  expect(await hasLocation(await stored(mediaKey))).toBe(false);
});

test('a small file that lasts ten hours is refused', async () => {
  expect((await upload('video', await tenHourVideo())).reason).toBe('video-too-long');
});

test('a failure of ffmpeg’s own is a fault, and the upload waits for another try', async () => {
  const [sender, voice] = await Promise.all([newMember(), tone('m4a', 1)]);
  const folder = await mkdtemp(`${tmpdir()}/istikan-`);
  const failing = '#!/bin/sh\necho "No space left on device" >&2\nexit 1';
  await writeFile(`${folder}/ffprobe`, failing, { mode: 0o755 });
  const replaced = jest.replaceProperty(process, 'env', { ...process.env, PATH: folder });
  await expect(
    uploadAs(server, sender.id, 'voice', voice).finally(() => replaced.restore()),
  ).rejects.toThrow('ffprobe failed with 1: No space left');
  await rm(folder, { recursive: true });

  const { docs } = await db.collection(collections.uploads).where('ownerId', '==', sender.id).get();
  expect(must(await sender.act('finishUpload', { key: docs[0].id })).durationMs).toBeGreaterThan(0);
});

test.each(['webm', 'm4a'])('a voice message in %s becomes AAC', async (extension) => {
  const voice = must(await upload('voice', await tone(extension, 2)));
  expect(voice.durationMs).toBeCloseTo(2000, -3);
  expect(await codecsOf(await stored(voice.mediaKey))).toEqual(['aac']);
});

test('a text that happens to open like a video is stored as it came', async () => {
  const original = Buffer.from('Get free tea on Fridays');
  expect(await stored(must(await upload('document', original)).mediaKey)).toEqual(original);
});

test.each([
  ['an empty file', 'document', () => Buffer.alloc(0), 'file-empty'],
  ['a byte over 100 MB', 'document', () => ({ length: 100 * 2 ** 20 + 1 }), 'file-too-large'],
  ['a cut JPEG', 'image', () => taggedPhoto().then(cut), 'file-damaged'],
  ['a cut PNG', 'image', () => taggedPhoto('png').then(cut), 'file-damaged'],
  [
    'an MP4 cut before its index',
    'video',
    async () => (await taggedVideo()).subarray(0, 4000),
    'file-damaged',
  ],
  [
    'an MP4 cut after its index',
    'video',
    () => taggedVideo({ flags: '-movflags +faststart' }).then(cut),
    'file-damaged',
  ],
  ['a cut WebM', 'voice', () => tone('webm', 3).then(cut), 'file-damaged'],
  [
    'a drawing with a script as a photo',
    'image',
    () => Buffer.from('<svg width="9" height="9"><script/></svg>'),
    'file-mislabelled',
  ],
  [
    'a playlist as a video',
    'video',
    () => Buffer.from('#EXTM3U\n#EXTINF:1,\nreceived\n'),
    'file-mislabelled',
  ],
  ['a sound as a video', 'video', () => tone('m4a', 1), 'file-mislabelled'],
  ['a video as a voice message', 'voice', taggedVideo, 'file-mislabelled'],
  ['a voice message of 5:10', 'voice', () => tone('m4a', 310), 'voice-too-long'],
])('%s is refused, and nothing of it is stored', async (_name, kind, make, reason) => {
  const before = await server.bucket.list(member.id);
  expect(await upload(kind, await make())).toEqual({ ok: false, reason });
  expect(await server.bucket.list(member.id)).toEqual(before);
});
