import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { sumBy } from 'es-toolkit';
import { logger } from 'firebase-functions';
import sharp from 'sharp';
import { previewKeyOf } from '@domain/media/file';
import { paths } from '@domain/paths';
import { reelIdOf } from '@domain/reels/reel';
import { renditionKeyOf } from '@domain/reels/renditions';
import { MINUTE_MS } from '@domain/time';
import { addSound, withdrawSound } from '@functions/admin/sounds';
import { encodeTask } from '@functions/encoders';
import { runEncoding, sweepEncodings } from '@functions/media/encodings';
import { readOne } from '@functions/platform/documents';
import { LEASE_MS } from '@functions/platform/lease';
import { storedReelSchema } from '@functions/reels/storedReel';
import { storeRenditions } from '@functions/reels/storeRenditions';
import { must } from '../../dev/samples/builders';
import { finishEncoding } from '../../dev/samples/finishEncoding';
import { uploadAs } from '../../dev/samples/uploadAs';
import { until } from '../support/eventually';
import { newMember, newMemberOf, read, server } from '../support/fixtures';
import {
  colourAt,
  decoded,
  frameOf,
  hasLocation,
  longVideo,
  looksOf,
  probed,
  taggedVideo,
  tone,
} from '../support/mediaFiles';
import { admin, newProject } from '../support/money';
import { outcomesAtOnce } from '../support/outcomes';
import { newReel, newSound, oneReel } from '../support/reels';

const soundId = randomUUID();
let author, folder;

/** The strength of one pitch in half a second. */
async function strengthOf(bytes, fromS, hertz) {
  const samples = [...(await decoded(bytes, `-ss ${fromS} -t 0.5 -vn -ac 1 -ar 8000 -f u8`))];
  const along = (wave) =>
    sumBy(samples, (sample, at) => (sample - 128) * wave((2 * Math.PI * hertz * at) / 8000));
  return Math.hypot(along(Math.sin), along(Math.cos));
}

/** Of half a second, by counting how often the wave crosses zero. */
async function pitchOf(bytes, fromS) {
  const samples = await decoded(bytes, `-ss ${fromS} -t 0.5 -vn -ac 1 -ar 8000 -f u8`);
  const rises = samples.filter((sample, at) => sample >= 128 && samples[at - 1] < 128).length;
  return Math.round(rises / 10) * 20;
}

const encoded = ({ videoKey }, on = server, { id } = author) =>
  finishEncoding(on, id, { kind: 'reel', id: reelIdOf(videoKey) });

/** In a project of its own, where no trigger takes the work. */
async function waitingReel() {
  const project = newProject();
  const member = await newMemberOf(project, { pin: undefined });
  const order = await orderOf({}, {}, project, member);
  expect(must(await member.act('publishReel', order))).toBe('processing');
  const task = { kind: 'reel', id: reelIdOf(order.videoKey) };
  return { project, member, order, ref: project.db.doc(paths.encoding(member.id, task)) };
}

async function orderOf(video, details = {}, on = server, { id } = author) {
  const { mediaKey } = must(
    await uploadAs(on, id, 'video', await taggedVideo({ seconds: 3, ...video })),
  );
  return { videoKey: mediaKey, caption: '', topics: [], soundId: null, ...details };
}

// The operator's own command adds the sound: 3 s, an octave above a test video's 440 Hz.
beforeAll(async () => {
  [author, folder] = await Promise.all([newMember(), mkdtemp(path.join(tmpdir(), 'istikan-'))]);
  const file = path.join(folder, 'high tone.wav');
  await writeFile(file, await decoded(await tone('wav', 6.2), '-af asetrate=16000 -f wav'));
  const command = ['--dev', 'add-sound', soundId, file, '--title', 'High', '--artist', 'Sine'];
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/admin/main.ts', ...command],
    { env: process.env },
  );
});
afterAll(() => rm(folder, { recursive: true }));

const TALL = ['360x640', '540x960', '720x1280'];
const WIDE = ['480x360', '720x540', '960x720'];

test.each([
  [
    'portrait',
    { flags: '-pix_fmt yuv420p -vf scale=180:320,setsar=1', seconds: 4 },
    true,
    TALL,
    880,
  ],
  ['landscape', {}, false, WIDE, 440],
  ['rotated', { isRotated: true }, true, ['360x480', '540x720', '720x960'], 880],
  ['HEVC', { codec: 'libx265', extension: 'mov' }, true, WIDE, 880],
  ['silent', { isSilent: true }, true, WIDE, 880],
  ['silent, with no sound chosen,', { isSilent: true }, false, WIDE, null],
])('a %s video becomes three clean sizes', async (_name, video, hasSound, sizes, pitchHz) => {
  const order = await orderOf(video, { soundId: hasSound ? soundId : null });
  expect(must(await author.act('publishReel', order))).toBe('processing');
  // Nobody asks again: the trigger finishes it.
  await until(async () => (await read(paths.reel(reelIdOf(order.videoKey)))).state === 'ready');
  const { videoKey, renditions, durationS } = await oneReel(author, reelIdOf(order.videoKey));

  const inspecting = renditions.map(async ({ size, bitsPerS }) => {
    const bytes = await server.bucket.read(renditionKeyOf(videoKey, size));
    const { streams, format } = await probed(bytes);
    const [picture, sound] = streams;
    expect([picture.codec_name, picture.side_data_list]).toEqual(['h264', undefined]);
    expect(bitsPerS / Number(format.bit_rate)).toBeCloseTo(1, 1);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    expect(await hasLocation(bytes)).toBe(false);
    // Near the end, where a shorter sound must have come round again.
    expect(sound ? await pitchOf(bytes, durationS - 0.6) : null).toBe(pitchHz);
    return `${picture.width}x${picture.height}`;
  });
  expect(await Promise.all(inspecting)).toEqual(sizes);

  const frame = await decoded(await server.bucket.read(videoKey), '-frames:v 1 -f mjpeg');
  const poster = await server.bucket.read(previewKeyOf(videoKey));
  for (const picture of [frame, poster])
    expect((await looksOf(picture)).top).toBe(video.isRotated ? 'red' : 'blue');
});

test('a reel has its chosen span, cover, text and mix, even when its encoding runs twice', async () => {
  const project = newProject();
  const member = await newMemberOf(project, { pin: undefined });
  const upload = async (kind, bytes) =>
    must(await uploadAs(project, member.id, kind, await bytes)).mediaKey;
  const whiteBand =
    '<svg width="270" height="480"><rect width="270" height="48" fill="white"/></svg>';
  const [videoKey, overlayKey] = await Promise.all([
    upload('video', longVideo()),
    upload('document', sharp(Buffer.from(whiteBand)).png().toBuffer()),
  ]);
  // Silent for 2 s, and then 880 Hz.
  const filePath = path.join(folder, 'late tone.m4a');
  await writeFile(
    filePath,
    await decoded(
      await tone('wav', 6),
      '-af asetrate=16000,adelay=2000 -movflags empty_moov -f ipod',
    ),
  );
  must(
    await addSound(
      project,
      { id: soundId, title: 'Late', artist: 'Sine' },
      { filePath, durationS: 5 },
    ),
  );

  const edit = {
    startMs: 51_000,
    endMs: 55_000,
    coverMs: 55_000,
    soundStartMs: 2000,
    soundPercent: 75,
    overlayKey,
  };
  const order = { videoKey, caption: '', topics: [], soundId, edit };
  must(await member.act('publishReel', order));
  const reel = await readOne(project.db, paths.reel(reelIdOf(videoKey)), storedReelSchema);
  must(await storeRenditions(project, reel));
  must(await encoded(order, project, member));

  const video = await project.bucket.read(videoKey);
  expect(Number((await probed(video)).format.duration)).toBeCloseTo(4, 0);
  const pictures = await Promise.all([
    frameOf(video, 0),
    frameOf(video, 3),
    project.bucket.read(previewKeyOf(videoKey)),
  ]);
  const coloursAt = (y) => Promise.all(pictures.map((picture) => colourAt(picture, 0.5, y)));
  expect(await coloursAt(0.5)).toEqual(['green', 'blue', 'blue']);
  expect(await coloursAt(0.05)).toEqual(['white', 'white', 'white']);
  expect((await strengthOf(video, 0.5, 880)) / (await strengthOf(video, 0.5, 440))).toBeCloseTo(
    3,
    0,
  );
  expect((await project.bucket.list(videoKey)).join()).not.toContain('source');
});

test('others can take a video out only if its author allows, and then with a watermark', async () => {
  const [fan, { id: reelId, videoKey }] = await Promise.all([newMember(), newReel(author)]);
  const exporting = () => fan.act('reels.export', { reelId });
  expect((await exporting()).reason).toBe('export-not-allowed');
  must(await author.act('reels.setAllowsExport', { reelId, allowsExport: true }));
  expect(must(await exporting())).toBeNull();
  must(await finishEncoding(server, fan.id, { kind: 'export', id: reelId }));

  const key = must(await exporting());
  expect(must(await fan.act('media.getDownloadUrls', { keys: [key] }))).toHaveProperty([key]);
  const frame = await frameOf(await server.bucket.read(key), 1);
  expect(await colourAt(frame, 27 / 540, 898 / 960)).toMatch(/blue|cyan/);
  const name = await sharp(frame)
    .extract({ left: 76, top: 890, width: 120, height: 48 })
    .toBuffer();
  expect((await sharp(name).stats()).channels[2].max).toBeGreaterThan(220);
  must(await author.act('reels.delete', { reelId }));
  expect(await server.bucket.list(videoKey)).toEqual([]);
});

test('the length, the caption and the sound are checked again', async () => {
  const withdrawn = await newSound();
  await withdrawSound(admin, withdrawn.id);
  const good = await orderOf({});
  const orders = [
    await orderOf({ seconds: 2 }),
    await orderOf({ seconds: 92, isSilent: true, flags: '-pix_fmt yuv420p -r 1' }),
    { ...good, caption: '🌹'.repeat(301) },
    { ...good, soundId: withdrawn.id },
  ];
  const answers = await Promise.all(orders.map((order) => author.act('publishReel', order)));
  expect(answers.map(({ reason }) => reason)).toEqual([
    'reel-too-short',
    'reel-too-long',
    'reel-caption-too-long',
    'sound-withdrawn',
  ]);
});

test('a reel that failed is seen by nobody, and retries at once process it once', async () => {
  const { project, member, order } = await waitingReel();
  const withWrite = (write) => ({ ...project, bucket: { ...project.bucket, write } });
  jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
  const failed = await encoded(
    order,
    withWrite(() => Promise.reject(new Error('Disk full'))),
    member,
  );
  expect(failed.reason).toBe('reel-not-processed');
  expect(must(await member.act('reels.listUnfinished', {}))).toEqual([{ order, hasFailed: true }]);
  expect(await oneReel(member, reelIdOf(order.videoKey))).toBeUndefined();
  expect(must(await member.act('media.getDownloadUrls', { keys: [order.videoKey] }))).toEqual({});

  const write = jest.fn(project.bucket.write);
  expect(await outcomesAtOnce(3, () => member.act('publishReel', order))).toEqual({ ok: 3 });
  expect(await outcomesAtOnce(3, () => encoded(order, withWrite(write), member))).toEqual({
    ok: 3,
  });
  expect(must(await member.act('publishReel', order))).toBe('ready');
  expect(write).toHaveBeenCalledTimes(3);
  expect(must(await member.act('reels.listUnfinished', {}))).toEqual([]);
});

test('a worker keeps its reel for as long as it works, and loses it soon after it dies', async () => {
  const { project, member, order, ref } = await waitingReel();
  const leasedUntil = async () =>
    (await project.db.collection('leases').get()).docs[0].get('expiresAt').toMillis();
  const timers = jest.spyOn(global, 'setInterval');
  let now = Date.now();
  const later = { ...project, now: () => now };
  const hangs = jest.fn(() => new Promise(() => {}));
  void runEncoding(later, ref, hangs);
  await until(() => hangs.mock.calls.length > 0);
  const [renew] = timers.mock.lastCall;
  clearInterval(timers.mock.results.at(-1).value);

  now += LEASE_MS;
  renew();
  await until(async () => (await leasedUntil()) > now);
  await runEncoding(later, ref, encodeTask);
  expect(await oneReel(member, reelIdOf(order.videoKey))).toBeUndefined();
  now += MINUTE_MS;
  await runEncoding(later, ref, encodeTask);
  expect(await oneReel(member, reelIdOf(order.videoKey))).toBeDefined();
});

test('the job restarts an encoding that nobody finished, and in the end gives it up', async () => {
  const { project, ref } = await waitingReel();
  const before = await ref.get();
  await sweepEncodings(project);
  const restarted = await ref.get();
  expect([restarted.updateTime.isEqual(before.updateTime), restarted.get('refusal')]).toEqual([
    false,
    null,
  ]);

  const later = { ...project, now: () => Date.now() + 31 * MINUTE_MS };
  await sweepEncodings(later);
  expect((await ref.get()).get('refusal.reason')).toBe('media-not-processed');
  await sweepEncodings(later);
  expect((await ref.get()).exists).toBe(false);
});
