// The bars of a voice message, from the levels that the microphone reported.
export const WAVEFORM_BARS = 40;
const TOP_STEP = 15;
const SILENCE_DB = -55;

/** From 0 to 1. */
export function loudnessOf(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

/** Each bar is the peak of its stretch, scaled so that a quiet speaker still fills the height. */
export function encodeWaveform(loudness: number[]): string {
  const peak = Math.max(...loudness, 0.3);
  const perBar = loudness.length / WAVEFORM_BARS;
  return Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const stretch = loudness.slice(Math.floor(bar * perBar), Math.ceil((bar + 1) * perBar));
    return Math.round((Math.max(0, ...stretch) / peak) * TOP_STEP).toString(16);
  }).join('');
}

export function decodeWaveform(waveform: string): number[] {
  return Array.from(waveform, (digit) => parseInt(digit, 16) / TOP_STEP);
}
