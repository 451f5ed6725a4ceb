import fc from 'fast-check';
import { CHUNK_SIZES, chunksOf, MAX_FILE_BYTES, MEGABYTE } from '@domain/media/file';
import { tidyFileName } from '@domain/media/fileName';
import { fitPhoto } from '@domain/media/photoSize';
import { tidyPoint } from '@domain/point';
import { blankLocation } from '@functions/media/clean/blankLocation';
import { chunksOfUpload } from '@functions/media/uploadPlan';
import { createLocale } from '@/i18n/locale';
import { createScope } from '@/services/core/scope';
import { createCacheTrimmer } from '@/services/media/cacheTrimmer';
import { batchDownloadUrls } from '@/services/media/downloadUrls';
import { unlessStalled } from '@/services/media/unlessStalled';
import { hasLocation, taggedPhoto } from '../../support/mediaFiles';
import { createMemoryFiles } from '../../support/memoryFiles';

afterEach(() => jest.useRealTimers());

test('chunks cover a file exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_FILE_BYTES }), (size) => {
      const end = chunksOf(size).reduce(
        (at, { start, length }) => (at === start && length > 0 ? at + length : NaN),
        0,
      );
      expect(end).toBe(size);
    }),
  );
});

test('chunks of any sizes, arriving in any order, cover a file exactly', () => {
  const round = fc.tuple(fc.constantFrom(...CHUNK_SIZES), fc.nat(4), fc.boolean());
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2 * MEGABYTE }),
      fc.array(round),
      (declaredBytes, rounds) => {
        const upload = { key: 'key', declaredBytes };
        const arrived = [];
        for (const [size, lucky, isLate] of rounds) {
          const planned = chunksOfUpload(upload, isLate ? [] : arrived, size);
          arrived.push(
            ...planned.filter((_, index) => index % 5 === lucky).map(({ name }) => name),
          );
        }
        const chunks = chunksOfUpload(upload, arrived);
        expect(
          chunks.reduce((at, { start, length }) => (at === start ? at + length : NaN), 0),
        ).toBe(declaredBytes);
        arrived.push(...chunks.map(({ name }) => name));
        expect(chunksOfUpload(upload, arrived).every(({ hasArrived }) => hasArrived)).toBe(true);
      },
    ),
  );
});

test.each([
  [4000, 3000, 2048, 1536],
  [1080, 2400, 1024, 2276],
  [1080, 14_400, 793, 10_576],
  [1, 60_000, 1, 16_383],
])('a photo of %i by %i is kept at %i by %i', (width, height, ...kept) => {
  expect(Object.values(fitPhoto({ width, height }, 2048))).toEqual(kept);
});

test.each([
  ['عقد الإيجار ٢٠٢٦.pdf', 'عقد الإيجار ٢٠٢٦.pdf'],
  ['../../secret.txt', '_.._secret.txt'],
  ['photo\u202Egpj.apk', 'photogpj.apk'],
  ['..', '_'],
  ['50% #2.pdf', '50% #2.pdf'],
  [`${'س'.repeat(70)}2.pdf`, `${'س'.repeat(70)}2.pdf`],
  [`${'س'.repeat(300)}2.docx`, `${'س'.repeat(62)}…${'س'.repeat(61)}2.docx`],
])('the name %j is saved as %j', (given, tidy) => expect(tidyFileName(given)).toBe(tidy));

test('any name becomes one that a file system takes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (given) => {
      expect(tidyFileName(given)).toMatch(/^[^./\0][^/\0]*$/);
      expect(Buffer.byteLength(tidyFileName(given))).toBeLessThanOrEqual(255);
    }),
  );
});

test.each([
  ['en', 12, '1 KB'],
  ['en', 1.26 * MEGABYTE, '1.3 MB'],
  ['ar', 1.5 * MEGABYTE, '١٫٥ م.ب'],
])('in %s, %d bytes read %s', (language, bytes, words) =>
  expect(createLocale(language).format.fileSize(bytes)).toBe(words),
);

test('a pin dragged around the world is still on it', () => {
  expect(tidyPoint({ lat: 33.312345678, lng: 404.4 })).toEqual({ lat: 33.31235, lng: 44.4 });
});

test('blanking a motion photo changes its coordinates and leaves its picture alone', async () => {
  const photo = await taggedPhoto();
  const motionPhoto = Buffer.concat([
    photo,
    Buffer.from('xyz+33.3152+044.3661/II*\0\xff', 'latin1'),
  ]);
  blankLocation(motionPhoto);
  expect(await hasLocation(motionPhoto)).toBe(false);
  const scanAt = photo.lastIndexOf(Buffer.from([0xff, 0xda]));
  expect(motionPhoto.subarray(scanAt, photo.length)).toEqual(photo.subarray(scanAt));
});

test('a slow transfer goes on, and one that stands still for a minute is given up', async () => {
  jest.useFakeTimers();
  let progress;
  const outer = { onProgress: jest.fn(), signal: new AbortController().signal };
  void unlessStalled(
    createScope(jest.fn()),
    outer,
    (given) => new Promise(() => (progress = given)),
  );
  for (let step = 0; step < 10; step += 1) {
    jest.advanceTimersByTime(59_000);
    progress.onProgress(step / 10);
  }
  expect(progress.signal.aborted).toBe(false);
  jest.advanceTimersByTime(60_000);
  expect(progress.signal.aborted).toBe(true);
});

test('the cache keeps the newest gigabyte', async () => {
  const files = createMemoryFiles();
  for (let index = 0; index < 12; index += 1)
    files.disk.set(`cache/${index}/file`, { length: MAX_FILE_BYTES });
  await createCacheTrimmer(files, 'cache')(1);
  expect(files.beneath('cache')).toHaveLength(10);
  expect(files.beneath('cache')[0]).toBe('cache/2/file');
});

test('40 photos on a screen cost two calls', async () => {
  const request = jest.fn(async (_action, { keys }) => ({
    ok: true,
    value: Object.fromEntries(keys.map((key) => [key, `url of ${key}`])),
  }));
  const getUrl = batchDownloadUrls(request);
  const urls = await Promise.all(Array.from({ length: 40 }, (_, index) => getUrl(`${index}`)));
  expect(urls.map(({ value }) => value)).toEqual(urls.map((_, index) => `url of ${index}`));
  expect(request).toHaveBeenCalledTimes(2);
});
