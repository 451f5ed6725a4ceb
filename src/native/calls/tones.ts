// The sounds of a call. `npm run tones` makes them.
import type { CallTone } from '@/types/calls';
import ended from '../../../assets/tones/ended.wav';
import ring from '../../../assets/tones/ring.wav';
import ringback from '../../../assets/tones/ringback.wav';

export const TONES: Record<CallTone, { source: number; repeats: boolean }> = {
  ended: { source: ended, repeats: false },
  ring: { source: ring, repeats: true },
  ringback: { source: ringback, repeats: true },
};
