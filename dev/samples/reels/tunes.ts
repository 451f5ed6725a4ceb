// The sample tunes: a plucked string over a hand drum, computed sample by sample.
import { CLIP_S, type SampleSoundId } from './catalog';
import { scatter, wave } from './drawing';

export const SAMPLE_RATE = 44_100;
const ROOT_HZ = 293.66;

/** Semitones above D, with a dot for a rest. In the rhythm, D is the low stroke and t the high. */
const TUNES: Record<SampleSoundId, { notes: string; rhythm: string }> = {
  'sample-hijaz': { notes: '0 1 4 5 7 . 8 7 5 4 5 7 . 10 8 7 5 4 1 4 1 0 0 .', rhythm: 'Dt.tD.t.' },
  'sample-chobi': {
    notes: '5 5 3 5 7 5 3 1.5 3 3 1.5 3 5 3 1.5 0 5 5 7 8 7 5 3 5 3 1.5 3 1.5 0 . 0 .',
    rhythm: 'DDD.t.tt',
  },
  'sample-halparke': {
    notes: '7 7 8 7 5 3 5 5 7 5 3 1 3 3 5 3 1 0 1 3 1 0 . 0 7 8 10 8 7 5 3 5 1 0 . .',
    rhythm: 'D.tDt.',
  },
  'sample-tigris': { notes: '0 3 7 12 10 7 8 . 5 8 7 3 2 3 0 .', rhythm: 'D..t' },
};

function pluck(pitchHz: number, sinceS: number): number {
  const partials = [1, 2, 3, 4, 5].map(
    (n) => (wave(n * pitchHz * sinceS) * Math.exp(-3.5 * n * sinceS)) / n,
  );
  return 0.22 * Math.min(1, 400 * sinceS) * partials.reduce((sum, one) => sum + one);
}

const STROKES: Record<string, (sinceS: number) => number> = {
  D: (sinceS) => 0.35 * wave(90 * sinceS) * Math.exp(-16 * sinceS),
  t: (sinceS) => 0.25 * (scatter(1000 * sinceS) - 0.5) * Math.exp(-60 * sinceS),
};

/** What rings past the end is added to the start, so that it loops without a click. */
export function playTune(id: SampleSoundId): Float32Array {
  const { notes, rhythm } = TUNES[id];
  const beats = notes.split(' ');
  const samples = new Float32Array(CLIP_S * SAMPLE_RATE);

  for (const [beat, note] of beats.entries()) {
    const start = Math.round((beat * samples.length) / beats.length);
    const stroke = STROKES[rhythm.charAt(beat % rhythm.length)];
    for (let offset = 0; offset < 1.5 * SAMPLE_RATE; offset += 1) {
      const [at, sinceS] = [(start + offset) % samples.length, offset / SAMPLE_RATE];
      const string = note === '.' ? 0 : pluck(ROOT_HZ * 2 ** (Number(note) / 12), sinceS);
      samples[at] = (samples[at] ?? 0) + string + (stroke?.(sinceS) ?? 0);
    }
  }
  return samples;
}
