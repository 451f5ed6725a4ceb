import fc from 'fast-check';
import { firstEditOf, withEndMoved } from '@domain/reels/edit';
import { hashtagKeyOf, hashtagsOf } from '@domain/reels/hashtags';
import { faded, interestMatch, taught } from '@domain/reels/interests';
import { scoreOf } from '@domain/reels/ranking';
import { checkReelLength } from '@domain/reels/reel';
import { pickRendition } from '@domain/reels/renditions';
import { succeed } from '@domain/result';
import { DAY_MS } from '@domain/time';
import { compactCount } from '@/i18n/compactCount';
import { createLocale } from '@/i18n/locale';
import { createScope } from '@/services/core/scope';
import { createLinkMeter } from '@/services/reels/linkMeter';
import { createPlayback } from '@/services/reels/playback';
import { createWatchLog } from '@/services/reels/watchLog';

const renditions = [
  { size: 360, bitsPerS: 250_000 },
  { size: 540, bitsPerS: 700_000 },
  { size: 720, bitsPerS: 1_750_000 },
];

test.each([
  [0, 360],
  [100_000, 360],
  [999_999, 360],
  [1_000_000, 540],
  [2_499_999, 540],
  [2_500_000, 720],
])('a link of %i bit/s gets %ip', (bitsPerS, size) => {
  expect(pickRendition(renditions, bitsPerS).size).toBe(size);
});

test('a reel lasts from 3 to 90 seconds', () => {
  expect(
    [2500, 3000, 90_000, 91_000].map((durationMs) => checkReelLength(durationMs).reason),
  ).toEqual(['reel-too-short', undefined, undefined, 'reel-too-long']);
});

test('hashtags end at punctuation, and are one however they are spelt', () => {
  expect(hashtagsOf('#أسود_الرافدين، # ## #Iraq! #iraq #هه\u200cولێر🌹')).toEqual([
    '#أسود_الرافدين',
    '#Iraq',
    '#هه\u200cولێر',
  ]);
  expect(hashtagKeyOf('#هه\u200cولێر')).toBe(hashtagKeyOf('#ھەولێر'));
  expect(hashtagKeyOf('#بغـــداد٢٠٢٧')).toBe(hashtagKeyOf('#بغداد_2027'));
});

test('counts are cut short, and never rounded up', () => {
  const counts = [999, 1000, 1999, 999_999, 2_500_000];
  expect(counts.map((count) => compactCount(count, createLocale('en')))).toEqual([
    '999',
    '1K',
    '1.9K',
    '999K',
    '2.5M',
  ]);
  expect(compactCount(1500, createLocale('ar'))).toBe('١٫٥ ألف');
});

test('the score is 0.5 interest, 0.3 engagement and 0.2 recency', () => {
  const now = 1000 * DAY_MS;
  const worst = { subjects: ['dull'], engagement: 0, createdAt: 0 };
  const score = (best) =>
    scoreOf({ ...worst, ...best }, { interests: { dull: -99, dear: 99 }, topEngagement: 40, now });
  expect(score({})).toBeCloseTo(0);
  expect(score({ subjects: ['dear'] })).toBeCloseTo(0.5);
  expect(score({ engagement: 40 })).toBeCloseTo(0.3);
  expect(score({ createdAt: now })).toBeCloseTo(0.2);
});

test('each signal teaches more than the last, and all fade', () => {
  const matchAfter = (signal, elapsedMs = 0) =>
    interestMatch(faded(taught({}, ['food'], signal), elapsedMs), ['food']);
  const matches = ['skipped', 'watched', 'finished', 'liked', 'commented', 'gifted'].map((signal) =>
    matchAfter(signal),
  );
  expect(matches[1]).toBe(0.5);
  expect(matches).toEqual([...new Set(matches)].sort());
  expect(matchAfter('gifted', 14 * DAY_MS)).toBeCloseTo(matchAfter('liked'));
  expect(matchAfter('skipped', 365 * DAY_MS)).toBeCloseTo(0.5);
});

describe('playback', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers().restoreAllMocks());

  /** A pager over reels of 30 s, on a link with a round trip of 100 ms. */
  function pagerOn(linkBitsPerS, savesData = false) {
    const fetched = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (_url, { headers }) => {
        const [start, end] = headers.range.match(/\d+/g);
        const bytes = new ArrayBuffer(end - start + 1);
        await new Promise((resolve) =>
          setTimeout(resolve, 100 + (8000 * bytes.byteLength) / linkBitsPerS),
        );
        return { status: 206, arrayBuffer: async () => bytes };
      });
    const scope = createScope((error) => {
      throw error;
    });
    const request = jest.fn(async () => null);
    const urls = { get: async (key) => succeed(key), forget() {} };
    const playback = createPlayback({
      meter: createLinkMeter(),
      urls,
      scope,
      watchLog: createWatchLog({ request, scope }),
    });
    const reel = (id) => ({ id: String(id), videoKey: `v${id}`, durationS: 30, renditions });
    const passing = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

    return {
      playback,
      fetched,
      passing,
      signals: () =>
        request.mock.calls.flatMap(([, { watches }]) =>
          watches.map(({ reelId, signal }) => `${reelId} ${signal}`),
        ),
      sources: () => Object.values(playback.store.getState().sources).map(({ uri }) => uri),
      show(id) {
        playback.show({ previous: reel(id - 1), current: reel(id), next: reel(id + 1) }, savesData);
        return passing(0);
      },
      report(id, positionS, bufferedS) {
        playback.onProgress(String(id), { positionS, bufferedS });
        return passing(2000);
      },
    };
  }

  test.each([
    [400_000, 'v2-360p.mp4'],
    [1_600_000, 'v2-540p.mp4'],
    [8_000_000, 'v2'],
  ])('starts small, then preloads what %i bit/s can carry', async (bitsPerS, next) => {
    const { show, report, sources } = pagerOn(bitsPerS);
    await show(1);
    await report(1, 0.5, 2);
    expect(sources()).toEqual(['v1-360p.mp4']);
    await report(1, 1, 30);
    expect(sources()).toEqual(['v1-360p.mp4', next]);
  });

  test('data saver keeps to 360p, and spends nothing on measuring', async () => {
    const { show, report, sources, fetched } = pagerOn(8_000_000, true);
    await show(1);
    await report(1, 1, 30);
    expect(sources()).toEqual(['v1-360p.mp4', 'v2-360p.mp4']);
    expect(fetched).not.toHaveBeenCalled();
  });

  test('a stall steps down from the same moment and stops the preload, but a blink does not', async () => {
    const { playback, show, report, sources, passing } = pagerOn(8_000_000);
    await show(1);
    await report(1, 1, 30);
    await show(2);
    await report(2, 7, 9);
    const endWait = playback.onWaiting();
    await passing(200);
    endWait();
    await passing(2000);
    expect(sources()).toEqual(['v1-360p.mp4', 'v2', 'v3']);

    playback.onWaiting();
    await passing(600);
    expect(sources()).toEqual(['v1-360p.mp4', 'v2-540p.mp4']);
    expect(playback.store.getState().sources[2].startS).toBe(7);
  });

  test('a player that fails is given one more try before the member is told', async () => {
    const { playback, show, passing } = pagerOn(400_000);
    await show(1);
    const refusals = [];
    for (let failures = 0; failures < 2; failures += 1) {
      playback.onError('1');
      await passing(0);
      refusals.push(playback.store.getState().refusal?.reason);
    }
    expect(refusals).toEqual([undefined, 'reel-unplayable']);
  });

  test('100 swipes, some of them back, never make more than three players', async () => {
    const { playback, show, report } = pagerOn(8_000_000);
    const counts = new Set();
    playback.store.subscribe(({ sources }) => counts.add(Object.keys(sources).length));
    for (let swipes = 0, id = 1; swipes < 100; swipes += 1, id += swipes % 7 ? 1 : -1) {
      await show(id);
      await report(id, 1, swipes % 3 ? 30 : 12);
    }
    expect(Math.max(...counts)).toBe(3);
  });

  test('tells a skip from a view and a finish, and says nothing of a reel that never started', async () => {
    const { show, report, signals, passing } = pagerOn(400_000, true);
    for (const [id, positionsS] of [
      [1, [0.7]],
      [2, [0]],
      [3, [1, 5]],
      [4, [3, 29.8, 0.1, 29.9]],
      [5, []],
    ]) {
      await show(id);
      for (const positionS of positionsS) await report(id, positionS, 30);
    }
    expect(signals()).toEqual([]);
    await passing(30_000);
    expect(signals()).toEqual(['1 skipped', '3 watched', '4 watched', '4 finished']);
  });
});

test('however its ends are dragged, a span is a reel’s length, within its video and around its cover', () => {
  const drags = fc.array(fc.tuple(fc.constantFrom('start', 'end'), fc.nat(400_000)));
  fc.assert(
    fc.property(fc.integer({ min: 2900, max: 400_000 }), drags, (durationMs, moves) => {
      const { startMs, endMs, coverMs } = moves.reduce(
        (edit, [end, toMs]) => withEndMoved(edit, end, toMs, durationMs),
        firstEditOf(durationMs),
      );
      const places = [0, startMs, coverMs, endMs, durationMs];
      expect(places).toEqual(places.toSorted((one, other) => one - other));
      expect(checkReelLength(endMs - startMs).ok).toBe(true);
    }),
  );
});
