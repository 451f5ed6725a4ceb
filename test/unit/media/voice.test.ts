import fc from 'fast-check';
import { decodeWaveform, encodeWaveform, loudnessOf } from '@domain/media/waveform';
import { succeed } from '@domain/result';
import { createScope } from '@/services/core/scope';
import { createAudioFocus } from '@/services/media/audioFocus';
import { runRecording } from '@/services/media/runRecording';
import { createVoicePlayer } from '@/services/media/voicePlayer';
import { createMediaStateStore } from '@/stores/mediaStore';

afterEach(() => jest.useRealTimers());

test('a waveform follows the levels', () => {
  const levels = [...Array(100).fill(-160), ...Array(100).fill(-20)].map(loudnessOf);
  expect(decodeWaveform(encodeWaveform(levels))).toEqual([
    ...Array(20).fill(0),
    ...Array(20).fill(1),
  ]);
});

test('any levels give the 40 bars that the rules allow', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -160, max: 5 }), { maxLength: 4000, size: 'max' }),
      (levels) => {
        expect(encodeWaveform(levels.map(loudnessOf))).toMatch(/^[0-9a-f]{40}$/);
      },
    ),
  );
});

test.each([
  ['the limit', Infinity, 300_000],
  ['a phone call', 8000, 7920],
])('%s ends a recording and keeps it', async (_name, interruptedAtMs, durationMs) => {
  jest.useFakeTimers({ now: 0 });
  const recorder = {
    uri: null,
    prepareToRecordAsync: async () => undefined,
    record: jest.fn(),
    getStatus: () =>
      Date.now() < interruptedAtMs
        ? { isRecording: true, durationMillis: Date.now(), metering: -10 }
        : { isRecording: false, durationMillis: 0 },
    stop: async () => (recorder.uri = 'take.m4a'),
  };
  const taking = runRecording(recorder, new AbortController().signal, () => undefined);
  await jest.advanceTimersByTimeAsync(301_000);
  expect(await taking).toMatchObject({ uri: 'take.m4a', durationMs });
});

test('only the last chosen voice message plays, and it gives way to other sound', async () => {
  const playing = new Set();
  const openSound = async (uri) => ({
    play: () => playing.add(uri),
    pause: () => playing.delete(uri),
    close: () => playing.delete(uri),
    setSpeed: jest.fn(),
  });
  const audioFocus = createAudioFocus();
  const player = createVoicePlayer(
    { userId: 'me', device: { mediaTools: { openSound } }, scope: createScope(jest.fn()) },
    createMediaStateStore(),
    { audioFocus, downloads: { fetch: async ({ key }) => succeed(key) } },
  );
  await player.play({ key: 'first' });
  await Promise.all([player.play({ key: 'second' }), player.play({ key: 'third' })]);
  expect([...playing]).toEqual(['third']);
  audioFocus.acquire(jest.fn());
  expect([...playing]).toEqual([]);
});
