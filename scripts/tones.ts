// Makes the sounds of calls and of money with ffmpeg: notes that ring out like a spoon on a tea glass.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import type { CallTone } from '@/types/calls';

interface Tune {
  notesHz: number[];
  gapS: number;
  lengthS: number;
  volume: number;
}

const FOLDER = 'assets/tones';
const TUNES: Record<CallTone | 'money', Tune> = {
  // Up and down the first notes of maqam Hijaz on D.
  ring: { notesHz: [587, 622, 740, 784, 880, 784, 740, 880], gapS: 0.17, lengthS: 3, volume: 0.4 },
  ringback: { notesHz: [440, 587], gapS: 0.3, lengthS: 3, volume: 0.2 },
  ended: { notesHz: [587, 440, 294], gapS: 0.16, lengthS: 1.2, volume: 0.2 },
  // Coins dropped on a saucer.
  money: { notesHz: [988, 1319, 1175, 1319], gapS: 0.08, lengthS: 1, volume: 0.3 },
};

function strike(pitchHz: number, atS: number): string {
  const since = `max(t-${atS},0)`;
  const partial = (ratio: number): string => `sin(2*PI*${pitchHz * ratio}*${since})`;
  return `exp(-6*${since})*(${partial(1)}+0.3*${partial(2.76)})`;
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, { notesHz, gapS, lengthS, volume }] of Object.entries(TUNES)) {
  const wave = notesHz.map((pitchHz, index) => strike(pitchHz, index * gapS)).join('+');
  const source = `aevalsrc='${volume}*(${wave})':s=8000:d=${lengthS}`;
  const quietly = ['-y', '-loglevel', 'error'];
  execFileSync('ffmpeg', [
    ...quietly,
    '-f',
    'lavfi',
    '-i',
    source,
    '-bitexact',
    `${FOLDER}/${name}.wav`,
  ]);
}
